import { feedTitles, postAs } from '../backend/testing/news.js';
import { uploadPhoto } from '../backend/testing/photos.js';
import { expect, test } from './support/index.js';
import { button } from './support/locators.js';
import {
  expectTitles,
  expectUnread,
  inStep,
  restartOffline,
  rowsOf,
  scrollFeed,
  shownText,
  storedText,
} from './support/news.js';

const searchBox = (page) => page.getByLabel('Search the news');

test('after one start on Home, a cold start offline has the pins, the newest 200 in full and their images', async ({
  building,
  openApp,
}) => {
  const { manager } = building;
  await postAs(manager, 'Old pin', { pinned: true, imageKey: await uploadPhoto(manager) });
  await Promise.all(Array.from({ length: 60 }, () => postAs(manager, 'Too old')));
  await postAs(manager, 'Two hundredth', { body: `${'Длинный текст. '.repeat(600)}Ёлка в конце` });
  await Promise.all(Array.from({ length: 199 }, (_, index) => postAs(manager, `Post ${index}`)));
  const page = await openApp(await building.addResident());
  const lastImage = page.waitForResponse(/\/media\/[\w-]+$/);
  await expect.poll(() => storedText(page)).toContain('Two hundredth');
  await (await lastImage).finished();
  await inStep(page);

  await restartOffline(page, '/news');
  await expect(shownText(page, /No connection\. Updated/)).toBeVisible();
  await rowsOf(page).filter({ hasText: 'Old pin' }).click();
  await expect(button(page, /open full screen/).locator('img')).toHaveJSProperty('naturalWidth', 64);
  await button(page, 'Back').click();

  let olderRequests = 0;
  page.on('request', (request) => (olderRequests += Number(/\/news\?.*limit=100/.test(request.url()))));
  await expect
    .poll(() => scrollFeed(page, 100_000).then(() => button(page, 'Try again').isVisible()))
    .toBe(true);
  for (const pixels of [-600, 600, -600, 600]) {
    await scrollFeed(page, pixels);
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
  }
  expect(olderRequests).toBe(1);

  await searchBox(page).fill('ЕЛКУ');
  await expectTitles(page, ['Two hundredth']);
  await expect(shownText(page, /only posts saved on this phone/)).toBeVisible();
});

test('a pin that ends at 18:00 Moscow time ends then on a phone in Vladivostok, with no connection', async ({
  building,
  openApp,
}) => {
  await postAs(building.manager, 'Pin', { pinned: true, pinnedUntil: '2027-01-20T18:00:00+03:00' });
  await postAs(building.manager, 'Newer');
  const page = await openApp(await building.addResident(), { path: '/news', timezoneId: 'Asia/Vladivostok' });
  await inStep(page);
  // An answer that came while the clock was being replaced would give the app a wrong offset.
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.network.goOffline();
  await page.clock.install();
  await restartOffline(page, '/news');
  await expectTitles(page, ['Pin', 'Newer']);

  // It was 12:00 in Moscow at the start, and so already past 18:00 in Vladivostok.
  await page.clock.fastForward('05:55:00');
  await expect(rowsOf(page).first()).toContainText('5 h ago');
  await expectTitles(page, ['Pin', 'Newer']);
  await page.clock.fastForward('00:05:01');
  await expectTitles(page, ['Newer', 'Pin']);
});

test('read marks made offline count at once, survive a restart, and cover nothing newer', async ({
  building,
  openApp,
}) => {
  const { manager } = building;
  const resident = await building.addResident();
  const renewed = await postAs(manager, 'Renewed');
  await postAs(manager, 'Second');
  await postAs(manager, 'Third');
  const page = await openApp(resident, { path: '/news' });
  await inStep(page);
  await restartOffline(page, '/news');

  await rowsOf(page).filter({ hasText: 'Renewed' }).click();
  await expect(page.getByRole('heading', { name: 'Renewed' })).toBeVisible();
  await button(page, 'Back').click();
  await expectUnread(page, 2);
  await restartOffline(page, '/news');
  await expectUnread(page, 2);
  await button(page, 'Mark all read').click();
  await expectUnread(page, 0);

  await manager.patch(`/news/${renewed.id}`, { body: 'A new date.', notify: true });
  await postAs(manager, 'Newer');
  await page.network.goOnline();
  await expect.poll(() => feedTitles(resident, '?unread=true')).toEqual(['Newer', 'Renewed']);
  await expectUnread(page, 2);
});

test('an edit, an unpin and a withdrawal made while the app was closed reach its cache', async ({
  building,
  openApp,
}) => {
  const { manager } = building;
  const resident = await building.addResident();
  const pin = await postAs(manager, 'Pin', { pinned: true });
  const mistake = await postAs(manager, 'Mistake');
  const typo = await postAs(manager, 'Tpyo');
  const page = await openApp(resident);
  await inStep(page);
  await page.goto('about:blank');

  await manager.patch(`/news/${pin.id}`, { pinned: false });
  await manager.patch(`/news/${typo.id}`, { title: 'Typo' });
  await manager.delete(`/news/${mistake.id}`);
  await page.visit(`/news/${mistake.id}`);
  await expect(shownText(page, 'This post is no longer available')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain('Mistake');

  await restartOffline(page, '/news');
  await expectTitles(page, ['Typo', 'Pin']);
  await expectUnread(page, 2);
});
