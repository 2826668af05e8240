import { expect, expectAccessible, test } from './support/index.js';
import { field, press } from './support/locators.js';
import { dictate, furnish } from './support/staff-readings.js';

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
