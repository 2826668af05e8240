import { feedTitles, postAs } from '../backend/testing/news.js';
import { plainImage } from '../backend/testing/photos.js';
import { expect, expectAccessible, test } from './support/index.js';
import { button } from './support/locators.js';
import { expectTitles, rowsOf, shownText } from './support/news.js';

const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
const toggle = (page, name) => page.getByRole('switch', { name }).click();

async function fillAll(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

test('an urgent outage from a template: blanks, a draft across a restart, entrances, texts and reach', async ({
  building,
  openApp,
}) => {
  const { manager, addResident, addApartment } = building;
  const reader = await addResident(await addApartment({ entrance: 1 }));
  const silent = await addResident(await addApartment({ entrance: 1 }));
  const outsider = await addResident(await addApartment({ entrance: 2 }));
  const page = await openApp(manager, { path: '/staff/news/edit', timezoneId: 'Asia/Vladivostok' });

  await button(page, 'Start from a template').click();
  await button(page, /Hot water will be off/).click();
  await button(page, 'Preview').click();
  await expect(shownText(page, 'Check: Blanks in the template, Start date, End date')).toBeVisible();
  await expectAccessible(page);
  await fillAll(page, {
    '[the work being done]': 'a new valve',
    'Start date': '2027-01-20',
    'Start time': '11:00',
    'End date': '2027-01-20',
    'End time': '18:00',
  });
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose/).click();
  await (
    await chooser
  ).setFiles({ name: 'a.png', mimeType: 'image/png', buffer: await plainImage().png().toBuffer() });
  await expect(button(page, /^Remove/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Entrance 1' }).click();
  await toggle(page, 'Urgent');
  await toggle(page, /^Text those/);
  await expect(shownText(page, 'to 2 people at most')).toBeVisible();

  await page.visit('/staff/news');
  await button(page, 'Continue the draft').click();
  await button(page, 'Preview').click();
  await expect(shownText(page, 'Reaches 2 apartments')).toBeVisible();
  await expect(shownText(page, 'Hot water will be off for a new valve.')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(shownText(page, 'Texts go out at 12:1')).toBeVisible();

  const [post] = (await reader.get('/news')).items;
  expect(post).toMatchObject({
    urgent: true,
    endsAt: '2027-01-20T15:00:00.000Z',
    imageKey: expect.any(String),
  });
  expect(await feedTitles(outsider)).toEqual([]);
  await reader.post(`/news/${post.id}/read`);
  await building.restart({ now: '2027-01-20T09:20:00Z' });
  await page.reload();
  await expect(shownText(page, 'Read in 1 of 2 apartments')).toBeVisible();
  await expect(shownText(page, 'Texts sent: 1')).toBeVisible();
  await expect(shownText(page, `Apartment ${silent.apartment.number}`)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Add an update').click();
  await field(page, 'End time').fill('20:00');
  await button(page, 'Publish').click();
  await expect
    .poll(() => reader.get(`/news/${post.id}`))
    .toMatchObject({ endsAt: '2027-01-20T17:00:00.000Z', read: false });
});

test('a manager schedules a post, sends it early, edits, unpins and withdraws it', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  const page = await openApp(building.manager, { path: '/staff/news/edit' });
  const feed = async () => (await resident.get('/news')).items;
  async function save(label) {
    await button(page, 'Preview').click();
    await button(page, label).click();
  }

  await toggle(page, 'Pin to the top');
  await toggle(page, 'Unpin at a set time');
  await toggle(page, 'Publish later');
  await fillAll(page, {
    Title: 'Metting',
    Text: 'In the hall.',
    'Unpin on': '2027-01-25',
    'Unpin at': '18:00',
  });
  await fillAll(page, { 'Publish on': '2027-01-19', 'Publish at': '10:00' });
  await button(page, 'Preview').click();
  await expect(shownText(page, 'This time has passed.')).toBeVisible();
  await field(page, 'Publish on').fill('2027-01-21');
  await save('Schedule');
  await expect(button(page, 'Withdraw')).toBeVisible();
  expect(await feed()).toEqual([]);

  await button(page, 'Edit').click();
  await toggle(page, 'Publish later');
  await save('Publish');
  await expect.poll(feed).toMatchObject([{ pinned: true, pinnedUntil: '2027-01-25T15:00:00.000Z' }]);

  await button(page, 'Edit').click();
  await field(page, 'Title').fill('Meeting');
  await save('Save');
  await button(page, 'Unpin').click();
  await expect.poll(feed).toMatchObject([{ title: 'Meeting', pinned: false }]);

  await button(page, 'Withdraw').click();
  await page
    .getByRole('alertdialog')
    .or(page.getByRole('dialog'))
    .getByRole('button', { name: 'Withdraw' })
    .click();
  await expect.poll(feed).toEqual([]);
});

test('a lost answer keeps the draft, and publishing again makes one post with the latest words', async ({
  building,
  openApp,
}) => {
  const page = await openApp(building.manager, { path: '/staff/news/edit' });
  await fillAll(page, { Title: 'First words', Text: 'Text' });
  await button(page, 'Preview').click();
  page.network.loseAnswer(/^POST \/news$/);
  await button(page, 'Publish').click();
  await expect(shownText(page, /can’t be reached/)).toBeVisible();

  await button(page, 'Back').click();
  await field(page, 'Title').fill('Better words');
  await button(page, 'Preview').click();
  await button(page, 'Publish').click();
  await expect.poll(() => feedTitles(building.manager)).toEqual(['Better words']);
});

test('<b> and % stay text in the feed, the search and the lobby notice', async ({ building, openApp }) => {
  const title = '<b>5%</b> & more';
  const body = 'One </p><script>x</script>\nTwo';
  await postAs(building.manager, 'Plain 5 b');
  const { id } = await postAs(building.manager, title, { body });

  const phone = await openApp(await building.addResident(), { path: '/news' });
  await expectTitles(phone, [title, 'Plain 5 b']);
  for (const search of ['%', '<b>']) {
    await phone.getByLabel('Search the news').fill(search);
    await expectTitles(phone, [title]);
  }
  await expect(rowsOf(phone).locator('b')).toHaveCount(0);

  const desk = await openApp(building.manager, { path: `/staff/news/${id}` });
  await button(desk, 'Print for the lobby').click();
  const notice = desk.frameLocator('#print');
  await expect(notice.locator('h1')).toHaveText(title);
  await expect(notice.locator('body > p')).toHaveText(body);
  await expect(notice.locator('b, script')).toHaveCount(0);
  const download = desk.waitForEvent('download');
  await button(desk, 'Share the notice').click();
  expect((await download).suggestedFilename()).toBe('notice-2027-01-20.html');
});
