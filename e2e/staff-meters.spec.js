import { expect, expectAccessible, test } from './support/index.js';
import { field, press } from './support/locators.js';
import { choose, closeWindow, dialog, furnish, group } from './support/staff-readings.js';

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
  await press(dialog(page).filter({ hasText: 'Take this meter out of use?' }), 'Take out of use');
  await expect(page.getByText(/^No meters yet/)).toBeVisible();
});
