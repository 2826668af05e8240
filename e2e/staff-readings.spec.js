import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { readSheet } from 'read-excel-file/node';
import { meterMaker } from '../backend/testing/meters.js';
import { uploadPhoto } from '../backend/testing/photos.js';
import { expect, expectAccessible, test } from './support/index.js';
import { field, press } from './support/locators.js';

test.use({
  serverEnv: { RAS_SMS: fileURLToPath(new URL('../backend/testing/sms-printer.js', import.meta.url)) },
});

const group = (within, name) => within.getByRole('group', { name, exact: true });
const choose = (page, name) => page.getByRole('radio', { name }).click();
const dialog = (page) => page.getByRole('dialog').last();

async function furnish(building, ...meters) {
  const resident = await building.addResident();
  const addMeter = meterMaker(building.manager, resident);
  const added = [];
  for (const fields of meters) added.push(await addMeter(fields));
  return [resident, ...added];
}

async function dictate(page, text) {
  await page.keyboard.type(text);
  await page.keyboard.press('Enter');
}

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

test('phoned-in readings go in from the keyboard alone, under the same rules and hints', async ({
  building,
  openApp,
}) => {
  const [, cold, hot] = await furnish(building, {}, { type: 'hot_water', lastValue: '5.200' });
  const [, next] = await furnish(building, {});
  const page = await openApp(await building.addStaff(), { path: '/staff/readings' });
  await press(page, 'Enter phoned-in readings');
  await expect(field(page, 'Apartment')).toBeFocused();
  await dictate(page, 'кв. 1');

  await expect(field(page, 'Cold water')).toBeFocused();
  await dictate(page, '119');
  await expect(page.getByText(/can’t be less than.*120\.500/)).toBeVisible();
  await page.keyboard.press('ControlOrMeta+A');
  await dictate(page, '125,5');
  await expect(field(page, 'Hot water')).toBeFocused();
  await dictate(page, '7350');
  await expect(page.getByText('Saved: 125.500')).toBeVisible();
  await expect(field(page, 'Cold water')).toHaveValue('');
  await expectAccessible(page);
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: 'Save 7.350' })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByText('Apartment 1: 2 readings saved.')).toBeVisible();

  await expect(field(page, 'Apartment')).toBeFocused();
  await dictate(page, '2');
  await expect(field(page, 'Cold water')).toBeFocused();
  await dictate(page, '468.2');
  await press(page, 'Keep 468.2');
  await expect(page.getByText('Apartment 2: 1 reading saved.')).toBeVisible();
  const stored = (await Promise.all([cold, hot, next].map((meter) => meter.readings()))).flat();
  expect(stored.map(({ value, source }) => `${value} ${source}`)).toEqual([
    '125.500 phone',
    '7.350 phone',
    '468.200 phone',
  ]);
});

test('a phoned-in value that could not be saved is said so, and outlives a reload', async ({
  building,
  openApp,
}) => {
  const [, meter] = await furnish(building, {});
  const page = await openApp(building.manager, { path: '/staff/readings/phoned?number=1' });
  await expect(field(page, 'Cold water')).toBeFocused();
  await page.network.goOffline();
  await dictate(page, '125');
  await expect(page.getByText(/server can’t be reached/)).toBeVisible();

  await page.network.goOnline();
  await page.reload();
  await expect(field(page, 'Cold water')).toHaveValue('125');
  await press(page, 'Save and go to the next apartment');
  await expect(page.getByText('Apartment 1: 1 reading saved.')).toBeVisible();
  expect(await meter.readings()).toHaveLength(1);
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

test('an owner of two is asked which, and two swapped values change places', async ({
  building,
  openApp,
}) => {
  const [owner] = await furnish(building, {});
  const [neighbour, cold, hot] = await furnish(building, {}, { type: 'hot_water', lastValue: '464.25' });
  await building.manager.post(`/apartments/${neighbour.apartment.id}/residents`, {
    phone: owner.phone,
    kind: 'owner',
  });
  const page = await openApp(building.manager, { path: '/staff/readings/phoned' });
  await expect(field(page, 'Apartment')).toBeFocused();
  await dictate(page, owner.phone);
  await press(page, 'Apartment 2');
  await field(page, 'Cold water').fill('467.1');
  await field(page, 'Hot water').fill('125');
  await page.keyboard.press('Enter');
  await expect(page.getByText('This looks like the value of another meter: Cold water.')).toBeVisible();
  await press(page, 'Swap them');
  await expect(page.getByText('Apartment 2: 2 readings saved.')).toBeVisible();
  expect([(await cold.listed()).lastValue, (await hot.listed()).lastValue]).toEqual(['125.000', '467.100']);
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

/** Closes January's window, which has been open until now. */
const closeWindow = ({ manager }) => manager.patch('/settings', { meterWindowEnd: 18 });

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

test('a correction names the device that it writes to, and questions a slip in a closed month', async ({
  building,
  openApp,
}) => {
  const [, meter] = await furnish(building, {});
  await meter.send('125.3');
  await closeWindow(building);
  await meter.replace('126', '0');
  const page = await openApp(building.manager, { path: `/staff/apartments/${meter.apartmentId}` });
  await press(page, 'Correct');
  await expect(dialog(page)).toContainText('NEW-1');
  await choose(page, 'January 2027');
  await expect(dialog(page)).toContainText(meter.serial);
  await field(page, 'Right value').fill('12.53');
  await field(page, 'Reason').fill('By the photo');
  await expect(dialog(page)).toContainText(/Previous: 120\.500.*Use: -107\.97/);
  await press(page, 'Save');
  await expect(page.getByText('Save 12.53?')).toBeVisible();
  await press(page, 'Cancel');

  await choose(page, 'The new meter');
  await field(page, 'Right value').fill('0.4');
  await field(page, 'Reason').fill('By the act');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  const { current, lastValue } = await meter.listed();
  expect([current.use, lastValue]).toEqual(['4.800', '0.400']);
});

test('a manager adds a meter, edits it, replaces it, mends that, and takes it out of use', async ({
  building,
  openApp,
}) => {
  const [resident] = await furnish(building);
  const page = await openApp(building.manager, { path: `/staff/apartments/${resident.apartment.id}` });
  const meter = group(page, 'Hot water');
  async function save(fields) {
    for (const [name, text] of Object.entries(fields)) await field(page, name).fill(text);
    await press(page, 'Save');
  }

  await press(page, 'Add a meter');
  await choose(page, 'Hot water');
  await expectAccessible(page);
  await save({ 'Serial number': '0077', 'Starting value': '550' });
  await expect(meter).toContainText('550.000 m³');
  await press(meter, 'Details');
  await save({ Location: 'Kitchen' });
  await expect(meter).toContainText('Kitchen');

  await press(meter, 'Replace');
  await save({
    'Old meter’s final value': '53.1',
    'New meter’s first value': '0',
    'New meter’s serial number': '0088',
  });
  await expect(page.getByText(/can’t be less than.*550\.000/)).toBeVisible();
  await save({ 'Old meter’s final value': '583.1' });
  await expect(meter).toContainText('0088');
  await press(meter, 'History');
  await press(page, 'Correct the replacement');
  await save({ 'Old meter’s final value': '553.1' });
  await expect(page.getByRole('dialog')).toBeHidden();

  const [{ id }] = (await resident.get(`/apartments/${resident.apartment.id}/meters`)).items;
  await resident.post(`/meters/${id}/readings`, { clientId: crypto.randomUUID(), value: '2' });
  await expect(meter).toContainText('January: 5.1 m³');
  await expectAccessible(page);

  await press(meter, 'Replace');
  await save({
    'Old meter’s final value': '1',
    'New meter’s first value': '0',
    'New meter’s serial number': '0099',
  });
  await expect(page.getByText(/^2\.000 was sent this month/)).toBeVisible();
  await press(page, 'Save 1');
  await expect(meter).toContainText('January: 4.1 m³');

  await press(meter, 'Details');
  await press(page, 'Take out of use');
  await page.getByRole('button', { name: 'Take out of use' }).last().click();
  await expect(page.getByText(/^No meters yet/)).toBeVisible();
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
