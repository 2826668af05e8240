import { OUTAGE, postAs, unreadOf, updateAs } from '../backend/testing/news.js';
import { uploadPhoto } from '../backend/testing/photos.js';
import {
  expect,
  expectAccessible,
  signInThroughScreens,
  tapLastNotification,
  test,
} from './support/index.js';
import { button } from './support/locators.js';
import {
  drawnTitles,
  expectTitles,
  expectUnread,
  inStep,
  rowsOf,
  scrollFeed,
  setHidden,
  shownText,
  storedText,
} from './support/news.js';

const NOTIFIED = { permissions: ['notifications'] };

test('acceptance check 10: a pinned post is pushed to a resident and heads the News feed', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  await postAs(building.manager, 'Older post');
  const phone = await openApp(resident, { path: '/news', ...NOTIFIED });
  const desk = await openApp(building.manager, { path: '/staff/news' });
  await inStep(phone);
  await setHidden(phone, true);

  await button(desk, 'New post').click();
  await desk.getByRole('textbox', { name: 'Title' }).fill('Roof repairs');
  await desk.getByRole('textbox', { name: 'Text' }).fill('They start on Monday.');
  await desk.getByRole('switch', { name: 'Pin to the top' }).click();
  await button(desk, 'Preview').click();
  await button(desk, 'Publish').click();
  await expect(shownText(desk, 'Read in 0 of 1 apartment')).toBeVisible();

  await expect
    .poll(() => phone.notifications)
    .toMatchObject([{ title: 'Roof repairs', body: 'They start on Monday.' }]);
  await setHidden(phone, false);
  await postAs(building.manager, 'Newer post');
  await expectTitles(phone, ['Roof repairs', 'Newer post', 'Older post']);
  await expect(rowsOf(phone).filter({ hasText: 'Roof repairs' })).toContainText('Pinned');
  await expectAccessible(phone);

  await tapLastNotification(phone);
  await expect(phone.getByRole('heading', { name: 'Roof repairs' })).toBeVisible();
  await expect.poll(() => unreadOf(resident)).toBe(2);
});

test('a post that is published arrives with a banner that opens it, and goes if it is withdrawn', async ({
  building,
  openApp,
}) => {
  const page = await openApp(await building.addResident());
  await inStep(page);
  const banner = page.getByRole('alert').getByRole('button', { name: /Mistake/ });
  // So long a text is shown for over 20 seconds, so the banner's own timer is not what removes it in time.
  const mistake = await postAs(building.manager, `Mistake ${'x '.repeat(95)}`, { body: 'y '.repeat(40) });
  await expect(banner).toBeVisible();
  await building.manager.delete(`/news/${mistake.id}`);
  await expect(banner).toBeHidden({ timeout: 18_000 });

  const body = 'See https://example.org/plan, or call 8 (912) 345-67-89.';
  await postAs(building.manager, 'Roof repairs', { body, imageKey: await uploadPhoto(building.manager) });

  await page
    .getByRole('alert')
    .getByRole('button', { name: /Roof repairs/ })
    .click();
  await expect(page.getByRole('link')).toHaveText(['https://example.org/plan', '8 (912) 345-67-89']);
  await expectAccessible(page);
  await button(page, /open full screen/).click();
  await expect(button(page, 'Zoom in')).toBeVisible();
});

test('receive 3, read them, receive 1: every count shows 1, on both devices, with notifications denied', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  const phone = await openApp(resident, { path: '/news', notificationPermission: 'denied' });
  const tablet = await openApp(resident);
  for (const page of [phone, tablet]) await inStep(page);
  await phone.evaluate(() => void (navigator.setAppBadge = async (count) => (window.badge = count)));
  for (const title of ['First', 'Second', 'Third']) await postAs(building.manager, title);
  await expectUnread(phone, 3);

  await rowsOf(phone).filter({ hasText: 'First' }).click();
  await expectUnread(tablet, 2);
  await phone.goBack();
  await button(phone, 'Mark all read').press('Enter');
  await expectUnread(tablet, 0);
  await postAs(building.manager, 'Fourth');

  for (const page of [phone, tablet]) await expectUnread(page, 1);
  await expect(shownText(tablet, '1 unread post')).toBeVisible();
  await expect.poll(() => phone.evaluate(() => window.badge)).toBe(1);
  await phone.getByRole('radio', { name: 'Unread · 1' }).click();
  await expectTitles(phone, ['Fourth']);
  expect(await unreadOf(resident)).toBe(1);
});

test('Home, the banner and the post tell one state of an outage, for all of a person’s apartments', async ({
  building,
  openApp,
}) => {
  const { manager, addApartment } = building;
  const resident = await building.addResident(await addApartment({ entrance: 1 }));
  await building.link(await addApartment({ entrance: 2 }), resident.phone);
  const on = (day, from = '09:00', to = '18:00') => ({
    startsAt: `2027-01-${day}T${from}:00+03:00`,
    endsAt: `2027-01-${day}T${to}:00+03:00`,
  });
  const post = await postAs(manager, 'Valve', { ...OUTAGE, ...on(20, '09:00', '15:00') });
  await postAs(manager, 'Cables', { ...OUTAGE, service: 'electricity', entrances: [2], ...on(21) });
  await postAs(manager, 'Pipes', { ...OUTAGE, service: 'gas', ...on(28) });
  const page = await openApp(resident);
  await inStep(page);
  const cards = page.getByTestId('event-card').filter({ visible: true });
  const water = cards.filter({ hasText: /hot water/i });
  const edit = (fields) => manager.patch(`/news/${post.id}`, fields);
  await expect(cards).toHaveText([
    /No hot water.*until 15:00/,
    /Electricity will be off.*Tomorrow, 09:00–\u206018:00.*Entrance 2/,
  ]);

  await updateAs(manager, post, { endsAt: on(20).endsAt });
  await edit({ endsAt: on(20, '09:00', '21:00').endsAt, notify: true });
  // A banner stays a few seconds, so it is found and tapped in one step.
  await page
    .getByRole('alert')
    .getByRole('button', { name: /Valve.*No hot water until 21:00/s })
    .click();
  await expect(page).toHaveURL(/news\/.+/);
  await expect(cards).toHaveText([/until 21:00/]);
  await expect(shownText(page, /18:00/)).toBeHidden();

  await button(page, 'Back').click();
  await expect(water).toContainText('until 21:00');
  await updateAs(manager, post, { restored: true });
  const desk = await openApp(manager, { path: `/staff/news/${post.id}` });
  await button(desk, 'Add an update').click();
  await desk.getByRole('textbox', { name: 'Note' }).fill('Let it run');
  await button(desk, 'Publish').click();
  await expect(water).toContainText(/Hot water is back.*Let it run/);
  await edit(on(21, '10:00'));
  await expect(water).toContainText(/Hot water will be off.*Tomorrow, 10:00–\u206018:00/);
});

test('posts published between pages neither repeat, go missing nor move the list', async ({
  building,
  openApp,
}) => {
  const { manager } = building;
  const titles = Array.from({ length: 230 }, (_, index) => `Post ${index}`);
  const oldest = await postAs(manager, 'The oldest ёлка');
  await Promise.all(titles.map((title) => postAs(manager, title)));
  const page = await openApp(await building.addResident(), {
    path: '/news',
    viewport: { width: 390, height: 2000 },
  });
  await inStep(page);

  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill('ЕЛКИ');
  await expectTitles(page, ['The oldest ёлка']);
  await button(page, 'Clear').click();
  await expect(rowsOf(page).nth(5)).toBeVisible();

  const seen = new Set(await drawnTitles(page));
  await scrollFeed(page, 700);
  const row = rowsOf(page).filter({ has: page.getByText([...seen][5], { exact: true }) });
  await expect.poll(async () => (await row.boundingBox()).y).toBeLessThan(400);
  const place = await row.boundingBox();
  await postAs(manager, 'Latest');
  await expect(button(page, '1 new post')).toBeVisible();
  expect(await row.boundingBox()).toEqual(place);

  // Every frame that is looked at is kept, and judged only afterwards, so that no retry can hide a repeated row.
  const frames = [];
  async function readOn() {
    frames.push(await drawnTitles(page));
    frames.at(-1).forEach((title) => seen.add(title));
    const isDrawnAhead = await rowsOf(page).evaluateAll((rows) =>
      rows.some((one) => one.getBoundingClientRect().top > 1200),
    );
    if (isDrawnAhead) await scrollFeed(page, 1000);
    return seen.has(oldest.title);
  }
  await expect.poll(readOn, { intervals: [50], timeout: 45_000 }).toBe(true);
  expect(frames.filter((drawn) => new Set(drawn).size < drawn.length)).toEqual([]);
  expect(seen).toEqual(new Set([...titles, oldest.title]));

  await button(page, '1 new post').press('Enter');
  await expect.poll(async () => (await drawnTitles(page))[0]).toBe('Latest');

  // The server's first pages of a filter hold only what the phone has already, and the list must go on past them.
  await page.getByRole('radio', { name: 'Notices' }).press('Enter');
  await expect.poll(() => scrollFeed(page, 100_000).then(() => drawnTitles(page))).toContain(oldest.title);
});

test('A signs out with a request in flight and B signs in: nothing of A appears, and A’s notification opens nothing', async ({
  building,
  openApp,
}) => {
  const { manager, addResident, addApartment, link } = building;
  const anna = await addResident(await addApartment({ entrance: 1 }));
  const borisPhone = building.newPhone();
  await link(await addApartment({ entrance: 2 }), borisPhone);
  await postAs(manager, 'For everyone');
  const page = await openApp(anna, { path: '/news', ...NOTIFIED });
  await inStep(page);
  await setHidden(page, true);
  await postAs(manager, 'Only for Anna', { entrances: [1] });
  await expect.poll(() => page.notifications).toHaveLength(1);
  await setHidden(page, false);

  let held;
  await page.context().route(/\/news\?/, async (route) => (held = { route, response: await route.fetch() }), {
    times: 1,
  });
  await manager.patch('/settings', { contactText: 'Makes every app refetch' });
  await expect.poll(() => held !== undefined).toBe(true);

  await page.getByRole('tab', { name: /Home/ }).click();
  await button(page, 'Profile').press('Enter');
  await button(page, 'Sign out').click();
  await page
    .getByRole('alertdialog')
    .or(page.getByRole('dialog'))
    .getByRole('button', { name: 'Sign out' })
    .click();
  await page.waitForURL(/phone/);
  await signInThroughScreens(page, building, borisPhone);
  await held.route.fulfill({ response: held.response });
  await tapLastNotification(page);

  await page.getByRole('tab', { name: /^News/ }).click();
  await expectTitles(page, ['For everyone']);
  await inStep(page);
  await expectUnread(page, 1);
  await expect(page).toHaveURL(/\/app\/news$/);
  expect(await storedText(page)).not.toContain('Only for Anna');
});

test('a feed that is covered by a post or another tab keeps its place and draws no more rows', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  for (let number = 1; number <= 120; number++) await postAs(building.manager, `Post ${number}`);
  const page = await openApp(resident, { path: '/news' });
  await inStep(page);
  await expect(rowsOf(page).first()).toBeVisible();
  await scrollFeed(page, 3000);
  await expect.poll(() => drawnTitles(page)).not.toContain('Post 120');
  const row = rowsOf(page).filter({ hasText: (await drawnTitles(page))[4] });
  await row.click({ trial: true });
  const place = await scrollFeed(page, 0);

  await row.click();
  await expect(page).toHaveURL(/news\/.+/);
  await expect.poll(() => unreadOf(resident)).toBe(119);
  await page.goBack();
  await page.getByRole('tab', { name: /^Home/ }).click();
  await page.getByRole('tab', { name: /^News/ }).click();
  expect(await page.getByTestId('post-row').count()).toBeLessThan(30);
  expect(await scrollFeed(page, 0)).toBe(place);
});
