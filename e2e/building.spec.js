import { expect, expectAccessible, test } from './support/index.js';
import { button, choose, field, heading, press } from './support/locators.js';

test("settings are checked, outlive a restart unsaved, and tell of a colleague's change and keep it", async ({
  building,
  openApp,
}) => {
  const page = await openApp(building.manager, { path: '/staff/settings' });
  await field(page, 'Name').fill('ТСЖ «Берёзка»');
  await field(page, 'First day of readings').fill('32');
  await field(page, 'Link to the privacy notice').fill('berezka.example/privacy');
  await page.getByRole('radio', { name: /Omsk/ }).click();
  await page.reload();
  await press(page, 'Save');
  await expect(page.getByText('Enter a whole number from 1 to 31.')).toBeVisible();
  await expectAccessible(page);

  await building.manager.patch('/settings', { contactText: 'Подъезд 1' });
  await expect(field(page, 'Contacts')).toHaveValue('Подъезд 1');
  await field(page, 'First day of readings').fill('20');
  await expect(page.getByText('Contacts: Подъезд 1')).toBeVisible();
  await press(page, 'Save anyway');
  await expect(page.getByText('starting with https://')).toBeVisible();

  await field(page, 'Link to the privacy notice').fill('https://berezka.example/privacy');
  await page.network.goOffline();
  await press(page, 'Save');
  await expect(page.getByText('The server can’t be reached')).toBeVisible();
  await page.network.goOnline();
  await press(page, 'Save');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(await building.anonymous.get('/settings')).toMatchObject({
    associationName: 'ТСЖ «Берёзка»',
    contactText: 'Подъезд 1',
    privacyUrl: 'https://berezka.example/privacy',
    timeZone: 'Asia/Omsk',
    meterWindowStart: 20,
    meterWindowEnd: 25,
  });

  await field(page, 'Name').fill('Опечатка');
  await press(page, 'Discard changes');
  await press(page.getByRole('dialog'), 'Discard changes');
  await expect(field(page, 'Name')).toHaveValue('ТСЖ «Берёзка»');
});

test('a manager adds an apartment, edits it, links a phone and unlinks it', async ({ building, openApp }) => {
  await building.addApartment({ number: '12а' });
  const page = await openApp(building.manager, { path: '/staff/apartments' });
  await press(page, 'Add an apartment');
  await field(page, 'Number').fill('кв. 012 А');
  await field(page, 'Area, m²').fill('54,3');
  await press(page, 'Save');
  await expect(page.getByText('The building already has number 12а.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Number').fill('14');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Apartment 14' })).toBeVisible();

  await press(page, 'Edit the apartment');
  await field(page, 'Entrance').fill('2');
  await press(page, 'Save');
  await expect(page.getByText('Entrance 2 · 54.3 m²')).toBeVisible();

  await press(page, 'Link a phone');
  await field(page, 'Phone number').fill('8 912 345');
  await press(page, 'Link');
  await expect(page.getByText('Enter a number of 11 digits')).toBeVisible();
  await field(page, 'Phone number').fill('8 912 345 67 89');
  await field(page, 'Full name').fill('Ёлкина Анна');
  await press(page, 'Link');
  await expect(page.getByText('Link +7 912 345-67-89 to apartment 14?')).toBeVisible();
  await press(page, 'Yes, link');
  await expect(page.getByText('Owner since 20 January')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Back');
  await page.getByRole('searchbox').fill('елкина');
  await expect(page.getByRole('button', { name: /Apartment 12а/ })).toBeHidden();
  await page.getByRole('button', { name: /Apartment 14/ }).click();
  const resident = await building.signIn('+79123456789');
  await press(page, 'Unlink +7 912 345-67-89');
  await press(page, 'Cancel');
  expect((await resident.get('/me')).apartments).toHaveLength(1);
  await press(page, 'Unlink +7 912 345-67-89');
  await press(page, 'Yes, unlink');
  await expect(button(page, 'Unlink +7 912 345-67-89')).toBeHidden();
  expect((await resident.get('/me')).apartments).toEqual([]);
  await expect(page.getByText('Has the owner changed?')).toBeVisible();
  await press(page, 'Change of owner');
  await expect(page.getByRole('dialog', { name: /owner/ })).toBeVisible();
});

test('a mistaken apartment is turned into a parking place, and then deleted', async ({
  building,
  openApp,
}) => {
  await building.addApartment({ number: '3' });
  const page = await openApp(building.manager, { path: '/staff/apartments' });
  await page.getByRole('button', { name: /Apartment 3/ }).click();
  await press(page, 'Edit the apartment');
  await choose(page, 'Parking place');
  await press(page, 'Save');
  await expect(heading(page, 'Parking place 3')).toBeVisible();
  await press(page, 'Delete from the list');
  await press(page, 'Yes, delete');
  await expect(page.getByText('No apartments yet')).toBeVisible();
});

test('a dispatcher reads an apartment and opens its chat, but changes nothing', async ({
  building,
  openApp,
}) => {
  const { apartment } = await building.addResident();
  const page = await openApp(await building.addStaff(), { path: `/staff/apartments/${apartment.id}` });
  await expect(page.getByText('Owner since')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Edit|Link a phone|Unlink|Delete|Change of owner/ }),
  ).toHaveCount(0);
  await press(page, 'Open the chat');
  await expect(page.getByText('Write below to start the conversation.')).toBeVisible();
});

test('a manager gives and takes roles, and the last manager stays', async ({ building, openApp }) => {
  const colleague = await building.signIn('+79123456789');
  const page = await openApp(building.manager, { path: '/staff/roles' });
  const colleagueRow = page.getByRole('button', { name: /\+7 912 345-67-89/ });
  async function save() {
    await press(page, 'Save');
    await press(page, 'Confirm');
  }

  await press(page, 'Add a staff member');
  await field(page, 'Phone number').fill('89123456789');
  await save();
  await expect(colleagueRow).toContainText('Dispatcher');
  expect((await colleague.get('/me')).user.role).toBe('dispatcher');
  await expectAccessible(page);

  await colleagueRow.click();
  await page.getByRole('radio', { name: 'Not staff' }).click();
  await save();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(colleagueRow).toBeHidden();

  await page.getByRole('button', { name: /You/ }).click();
  await page.getByRole('radio', { name: 'Dispatcher' }).click();
  await save();
  await expect(page.getByText('The building needs a manager.')).toBeVisible();
});
