import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { readSheet } from 'read-excel-file/node';
import { meterMaker } from '../backend/testing/meters.js';
import { uploadPhoto } from '../backend/testing/photos.js';
import { expect, expectAccessible, test } from './support/index.js';
import { field, press } from './support/locators.js';
import { choose, closeWindow, dialog, dictate, furnish, group } from './support/staff-readings.js';

test.use({
  serverEnv: { RAS_SMS: fileURLToPath(new URL('../backend/testing/sms-printer.js', import.meta.url)) },
});

test('the board follows readings as they come, and reminds those missing', async ({ building, openApp }) => {
  const [, meter] = await furnish(building, {});
  const [slow] = await furnish(building, {});
  const page = await openApp(await building.addStaff(), { path: '/staff/readings' });
  await expect(page.getByText('0 of 2 readings are in')).toBeVisible();
  await expectAccessible(page);

  await meter.send('125');
  await expect(page.getByText('1 of 2 readings are in')).toBeVisible();
  await expect(group(page, 'Apartment 1')).toBeHidden();
  const { seq } = await slow.get('/events');
  await press(page, 'Remind');
  await expect(page.getByText('Apartments that will be notified in the app: 1')).toBeVisible();
  await page.getByRole('switch', { name: 'Send texts too' }).click();
  await expect(page.getByText(/^Texts to send: 1\./)).toBeVisible();
  await press(page, 'Send the reminder');
  await expect(page.getByText('Apartments reminded: 1. Texts queued: 1')).toBeVisible();
  expect((await slow.get(`/events?after=${seq}`)).items.map(({ type }) => type)).toEqual(['meters.reminder']);

  await press(page, 'Remind');
  await expect(
    dialog(page).getByText(/^Last reminder: .*The next one in the app can go after/s),
  ).toBeVisible();
  await page.keyboard.press('Escape');
  await press(page, 'Previous month');
  await expect(page.getByText('No meters in this month')).toBeVisible();
});

test('a suspicious reading is corrected beside its photo, and another is marked as right', async ({
  building,
  openApp,
}) => {
  const [resident, slipped] = await furnish(building, {});
  const [, leaking] = await furnish(building, {});
  await slipped.send('1253', { photoKey: await uploadPhoto(resident) });
  await leaking.send('468.2');
  const page = await openApp(building.manager, { path: '/staff/readings' });
  await choose(page, 'Suspicious · 2');
  await expect(group(page, 'Apartment 1').getByRole('img', { name: 'Cold water' })).toBeVisible();
  await expectAccessible(page);

  await press(group(page, 'Apartment 1'), 'Correct');
  await press(page, 'Fill in 125.300');
  await expect(page.getByText('Use: 4.8 m³')).toBeVisible();
  await press(page, 'Save');
  await expect(page.getByText('Fill in this field.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Reason').fill('By the photo');
  await press(page, 'Save');
  await expect(group(page, 'Apartment 1')).toBeHidden();
  await press(group(page, 'Apartment 2'), 'It is right');
  await expect(page.getByText('Nothing looks suspicious')).toBeVisible();
  expect([(await slipped.listed()).lastValue, (await leaking.listed()).lastValue]).toEqual([
    '125.300',
    '468.200',
  ]);
});

test('a disputed value is settled in one step, and its negative use is then suspicious', async ({
  building,
  openApp,
}) => {
  const [resident, meter] = await furnish(building, { lastValue: '130.5' });
  await meter.refused('422 below_last', '128.3', { disputed: true, photoKey: await uploadPhoto(resident) });
  const page = await openApp(building.manager, { path: '/staff/readings' });
  await choose(page, 'Disputed · 1');
  await expect(page.getByRole('img', { name: 'Cold water' })).toBeVisible();
  await press(page, 'Accept 128.300');
  await expect(page.getByText('No disputed readings are waiting')).toBeVisible();
  await choose(page, 'Suspicious · 1');
  await expect(page.getByText(/^The use is negative/)).toBeVisible();
});

test('after closing, late readings are decided, the paper box is typed in, and the export notes the change', async ({
  building,
  openApp,
}) => {
  const [, taken] = await furnish(building, {});
  const [, declined] = await furnish(building, {});
  await closeWindow(building);
  for (const meter of [taken, declined]) await meter.refused('422 window_closed', '125');
  const page = await openApp(building.manager, { path: '/staff/readings' });
  await choose(page, 'Late · 2');
  await press(group(page, 'Apartment 1'), 'Accept');
  await expect(field(page, 'Right value')).toHaveValue('125.000');
  await press(dialog(page), 'Accept');
  await expect(group(page, 'Apartment 1')).toBeHidden();
  await press(group(page, 'Apartment 2'), 'Decline');
  await expect(dialog(page)).toContainText(/Decline the reading \d+\.\d+\?/);
  await press(dialog(page), 'Decline');
  await expect(page.getByText('No late readings are waiting')).toBeVisible();

  async function download(name) {
    const [file] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
    await expect(page.getByRole('dialog')).toBeHidden();
    return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
  }
  await press(page, 'Export');
  const xlsx = await download('Excel (XLSX)');
  expect(xlsx.name).toBe('readings-2027-01.xlsx');
  expect((await readSheet(xlsx.bytes)).slice(1).map((row) => [row[3], row[6], row[9]])).toEqual([
    [taken.serial, 4.5, 'Corrected: Reading accepted outside the window'],
    [declined.serial, null, 'Missing'],
  ]);
  await press(page, 'Round sheet');
  await press(page, 'Print');
  await expect(page.frameLocator('#print').locator('tbody')).toHaveText(`2Cold water${declined.serial}120.5`);
  expect((await download('CSV')).bytes.toString()).toContain(`${declined.serial};;120,500;;2027-01`);

  await press(page, 'Fill in the missing');
  await expect(field(page, 'Apartment')).toBeFocused();
  await dictate(page, '2');
  await expect(field(page, 'Cold water')).toBeFocused();
  await dictate(page, '124');
  await expect(page.getByText('Apartment 2: 1 reading saved.')).toBeVisible();
  expect((await declined.listed()).current.source).toBe('paper');
  await page.goBack();
  await expect(page.getByText(/^Exported: .* Values changed since: 1\./)).toBeVisible();
  await press(page, 'Export');
  await choose(page, 'For each apartment');
  expect((await download('CSV')).bytes.toString()).toContain('Cold water: current');
});

test('at a desk, a search returns the list to its top', async ({ building, openApp }) => {
  const addMeter = meterMaker(building.manager);
  for (let number = 10; number < 20; number += 1) {
    await addMeter({}, { apartment: await building.addApartment({ number: String(number) }) });
  }
  const page = await openApp(building.manager, {
    path: '/staff/readings',
    viewport: { width: 1280, height: 600 },
    isMobile: false,
  });
  await group(page, 'Apartment 10').hover();
  await page.mouse.wheel(0, 900);
  await expect(group(page, 'Apartment 10')).not.toBeInViewport();
  await page.getByRole('searchbox').fill('1');
  await expect(group(page, 'Apartment 10')).toBeInViewport();
});

test('offline, a list that cannot be loaded keeps the filters, and another month gets none of this one’s figures', async ({
  building,
  openApp,
}) => {
  await furnish(building, {});
  const page = await openApp(building.manager, { path: '/staff/readings' });
  const retry = page.getByRole('button', { name: 'Try again' });
  await expect(group(page, 'Apartment 1')).toBeVisible();
  await page.network.goOffline();
  await choose(page, 'All · 1');
  await expect(retry).toBeVisible();
  await choose(page, 'Missing · 1');
  await expect(group(page, 'Apartment 1')).toBeVisible();

  await press(page, 'Previous month');
  await expect(retry).toBeVisible();
  await expect(page.getByText('December 2026')).toBeVisible();
  await expect(page.getByText(/^0 of 1 reading/)).toBeHidden();
});
