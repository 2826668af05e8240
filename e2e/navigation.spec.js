import { expect, expectAccessible, test } from './support/index.js';
import { heading } from './support/locators.js';

const button = (page, name) => page.getByRole('button', { name });

test('linking a phone opens Home with no restart, and unlinking closes it', async ({ building, openApp }) => {
  const newcomer = await building.signIn();
  const apartment = await building.addApartment({ number: '7' });
  const page = await openApp(newcomer);
  await expect(heading(page, 'Awaiting link')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);

  await building.link(apartment, newcomer.phone);
  await expect(heading(page, 'Apartment 7')).toBeVisible();

  await building.unlink(apartment, newcomer);
  await expect(heading(page, 'Awaiting link')).toBeVisible();
});

test('the chosen apartment is remembered', async ({ building, openApp }) => {
  const resident = await building.addResident();
  await building.link(await building.addApartment({ number: '15А' }), resident.phone, 'tenant');
  const page = await openApp(resident);

  await button(page, 'Switch apartment').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Apartment 15А' }).click();
  await expect(heading(page, 'Apartment 15А')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Apartment 15А')).toBeVisible();
});

test('the manager of an empty building starts on the Staff tab, with a hint', async ({
  building,
  openApp,
}) => {
  const page = await openApp(building.manager);
  await expect(heading(page, 'Set up your building')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([/News/, /Staff/]);
  await expect(button(page, 'Staff roles')).toBeVisible();
  await expectAccessible(page);

  await building.link(await building.addApartment(), building.newPhone());
  await expect(page.getByText('Step 2 of 3. Contacts')).toBeVisible();
});

test('each role reaches only its own screens', async ({ building, openApp }) => {
  const dispatcher = await openApp(await building.addStaff('dispatcher'));
  await expect(button(dispatcher, 'Request board')).toBeVisible();
  await expect(button(dispatcher, /^Apartments/)).toBeVisible();
  await expect(button(dispatcher, /News editor|Staff roles/)).toHaveCount(0);
  await dispatcher.visit('/staff/import-register');
  await expect(dispatcher).toHaveURL(/\/app\/staff$/);

  const resident = await openApp(await building.addResident(), { path: '/staff' });
  await expect(heading(resident, 'Apartment 1')).toBeVisible();
  await expect(resident.getByRole('tab', { name: 'Staff' })).toBeHidden();
});

test('an unknown address leads back to the start', async ({ building, openApp }) => {
  const page = await openApp(await building.addResident(), { path: '/no-such-page' });
  await button(page, 'Go to the start').click();
  await expect(heading(page, 'Apartment 1')).toBeVisible();
});

test('Home says when there is no connection', async ({ building, openApp }) => {
  const page = await openApp(await building.addResident());
  await expect(page.getByRole('img', { name: 'Connected', exact: true })).toBeVisible();
  await page.network.goOffline();
  await expect(page.getByRole('status').filter({ hasText: 'No connection' })).toBeVisible();
  await page.network.goOnline();
  await expect(page.getByRole('img', { name: 'Connected', exact: true })).toBeVisible();
});
