import { OUTAGE, URGENT, feedTitles, pdfOf, postAs, updateAs } from '../backend/testing/news.js';
import { uploadPhoto } from '../backend/testing/photos.js';
import { expect, expectAccessible, hearsEvents, signInThroughScreens, test } from './support/index.js';
import { button, heading, press } from './support/locators.js';
import { chooseFile, downloaded, inStep, restartOffline, shownText } from './support/news.js';

const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
const toggle = (page, name) => page.getByRole('switch', { name }).click();

async function fillAll(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

test('an urgent outage from a template: blanks, a draft across a restart, entrances, texts that are not set up and reach', async ({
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
    'Start date': '2026-01-20',
    'Start time': '11:00',
    'End date': '2026-01-20',
    'End time': '18:00',
  });
  await expect(shownText(page, 'This time has passed. Check the date and the year.')).toBeVisible();
  await field(page, 'Start date').fill('20277-01-20');
  await expect(shownText(page, 'Check the year.')).toBeVisible();
  await fillAll(page, { 'Start date': '2027-01-20', 'End date': '2027-01-20' });
  await page.getByRole('checkbox', { name: 'Entrance 1' }).click();
  await toggle(page, 'Urgent');
  await toggle(page, /^Text those/);
  await expect(shownText(page, 'Texts are not set up')).toBeVisible();

  await page.visit('/staff/news');
  await button(page, 'Continue the draft').click();
  await button(page, 'Preview').click();
  await expect(heading(page, 'Preview')).toBeVisible();
  await page.goBack();
  await button(page, 'Preview').click();
  await expect(shownText(page, 'Reaches 2 apartments. With the app: 2.')).toBeVisible();
  await expect(shownText(page, 'Hot water will be off for a new valve.')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(shownText(page, 'Read in 0 of 2 apartments')).toBeVisible();

  const [post] = (await reader.get('/news')).items;
  expect(post).toMatchObject({ urgent: true, endsAt: '2027-01-20T15:00:00.000Z' });
  expect(await feedTitles(outsider)).toEqual([]);
  await reader.post(`/news/${post.id}/read`);
  await building.restart({ now: '2027-01-20T09:20:00Z' });
  await page.reload();
  await expect(shownText(page, 'Read in 1 of 2 apartments')).toBeVisible();
  await expect(shownText(page, 'Texts are not set up')).toBeVisible();
  await expect(shownText(page, 'Texts sent')).toBeHidden();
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

  for (const text of ['In the yard.', 'On the roof.']) {
    await button(page, 'Edit').click();
    await field(page, 'Text').fill(text);
    await save('Schedule');
    await button(page, 'View').click();
    await expect(shownText(page, text)).toBeVisible();
    await page.goBack();
  }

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

test('a stale editor neither undoes an extension nor claims to postpone a post that is out', async ({
  building,
  openApp,
}) => {
  const { manager } = building;
  const outage = await postAs(manager, 'Valve', OUTAGE);
  const page = await openApp(manager, { path: `/staff/news/edit?id=${outage.id}` });
  await field(page, 'Title').fill('New valve');
  const { endsAt } = await updateAs(manager, outage, { endsAt: '2027-01-20T21:00:00+03:00' });
  await page.reload();
  await press(page, 'Preview');
  await expect(shownText(page, /until 20 January 2027, 21:00/)).toBeVisible();
  await press(page, 'Save anyway');
  await expect(page).toHaveURL(new RegExp(`news/${outage.id}$`));
  await expect.poll(() => manager.get(`/news/${outage.id}`)).toMatchObject({ title: 'New valve', endsAt });

  const planned = await postAs(manager, 'Later', { publishAt: '2027-01-20T13:00:00+03:00' });
  await page.visit(`/staff/news/edit?id=${planned.id}`);
  await field(page, 'Publish at').fill('16:00');
  await press(page, 'Preview');
  await manager.patch(`/news/${planned.id}`, { publishAt: null });
  await expect(shownText(page, /has gone out and can’t be postponed/)).toBeVisible();
  await press(page, 'Save anyway');
  await expect(shownText(page, /^Not saved/)).toBeVisible();
});

test('an editor whose post is withdrawn says so, offers no saving, and keeps the typed text', async ({
  building: { manager },
  openApp,
}) => {
  const { id } = await postAs(manager, 'Valve');
  const page = await openApp(manager, { path: `/staff/news/edit?id=${id}` });
  await field(page, 'Text').fill('Words worth keeping');
  await press(page, 'Preview');
  await expect(button(page, 'Save')).toBeVisible();
  await hearsEvents(page);
  await manager.delete(`/news/${id}`);
  await expect(shownText(page, /withdrawn/)).toBeVisible();
  await expect(button(page, 'Save')).toBeHidden();

  await press(page, 'Back');
  await expect(field(page, 'Text')).toHaveValue('Words worth keeping');
  await expect(shownText(page, /withdrawn/)).toBeVisible();
  await expect(button(page, 'Preview')).toBeHidden();
});

test('after a lost answer, a new announcement in the same draft goes out apart, even if the first was withdrawn', async ({
  building: { manager },
  openApp,
}) => {
  const page = await openApp(manager, { path: '/staff/news/edit' });
  await fillAll(page, { Title: 'First words', Text: 'Text' });
  await press(page, 'Preview');
  page.network.loseAnswer(/^POST \/news$/);
  await press(page, 'Publish');
  await expect(shownText(page, /can’t be reached/)).toBeVisible();
  await manager.delete(`/news/${(await manager.get('/news')).items[0].id}`);

  await press(page, 'Back');
  await field(page, 'Title').fill('Other news');
  await press(page, 'Preview');
  await press(page, 'Publish');
  await press(page, 'Publish as a separate post');
  await expect.poll(() => feedTitles(manager)).toEqual(['Other news']);
});

test('a meeting with a document, for chosen apartments: shared as text, opened after sign-in, kept offline', async ({
  building,
  openApp,
}) => {
  const { manager, addApartment, newPhone } = building;
  const phone = newPhone();
  await building.link(await addApartment(), phone);
  for (let more = 0; more < 3; more++) await addApartment();
  const desk = await openApp(manager, {
    path: '/staff/news/edit',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await desk.getByRole('radio', { name: 'Meeting' }).click();
  await fillAll(desk, { Title: 'Budget', Text: 'Come.', 'Start date': '2027-01-25', 'Start time': '19:00' });
  await expect(shownText(desk, /less than 10 days away/)).toBeVisible();
  await chooseFile(desk, 'Attach a document', 'Fake.pdf', Buffer.from('PK'));
  await expect(shownText(desk, /This is not a PDF/)).toBeVisible();
  await chooseFile(desk, 'Attach a document', 'Смета.pdf', pdfOf());
  await expect(button(desk, 'Remove Смета.pdf')).toBeVisible();
  await toggle(desk, 'Pin to the top');
  await desk.getByRole('checkbox', { name: 'Chosen apartments' }).click();
  await field(desk, 'Apartment numbers').fill('1-3, 40');
  await expect(shownText(desk, 'The building has no such numbers: 40')).toBeVisible();
  await field(desk, 'Apartment numbers').fill('1-3');
  await expect(shownText(desk, 'Reaches 3 apartments. With the app: 0.')).toBeVisible();
  await expectAccessible(desk);
  await press(desk, 'Preview');
  await press(desk, 'Publish');
  await press(desk, 'Yes, it is');
  await expect(shownText(desk, 'Pinned until 25 January, 22:00')).toBeVisible();
  await press(desk, 'Share as text');
  await expect(shownText(desk, /The text is copied/)).toBeVisible();
  const text = await desk.evaluate(() => navigator.clipboard.readText());
  expect(text).toMatch(/^Budget\n\n25 January 2027, 19:00\nApartments: 1–3\n\nCome\./);

  const path = /\/app(\/news\/\S+)$/.exec(text)[1];
  const page = await openApp(null, { path });
  await signInThroughScreens(page, building, phone);
  await expect(heading(page, 'Budget')).toBeVisible();
  await expectAccessible(page);
  const calendar = (await downloaded(page, 'Add to calendar')).content.toString();
  expect(calendar).toMatch(/DTSTART:20270125T160000Z\r\n[^]*BEGIN:VALARM[^]*TRIGGER:-P1D/);
  await downloaded(page, /Смета\.pdf/);
  await inStep(page);
  await restartOffline(page, path);
  expect(await downloaded(page, /Смета\.pdf/)).toEqual({ name: 'Смета.pdf', content: pdfOf() });
});

test('the lobby notice has the image and the app’s code, and markup stays text', async ({
  building: { manager },
  openApp,
}) => {
  const title = '<b>5%</b> & more';
  const body = 'One </p><script>x</script>\nTwo';
  const { id } = await postAs(manager, title, { ...URGENT, body, imageKey: await uploadPhoto(manager) });
  const desk = await openApp(manager, { path: `/staff/news/${id}` });
  await press(desk, 'Print for the lobby');
  const notice = desk.frameLocator('#print');
  await expect(notice.locator('h1')).toHaveText(title);
  await expect(notice.locator('body > p')).toHaveText(body);
  await expect(notice.locator('b, script')).toHaveCount(0);
  await expect(notice.locator('img')).toHaveJSProperty('naturalWidth', 64);
  await expect(notice.locator('footer:has(svg)')).toContainText('/app/');
});
