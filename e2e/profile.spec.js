import { randomUUID } from 'node:crypto';
import { say } from '../backend/testing/chat.js';
import { write } from './support/chat.js';
import { expect, expectAccessible, test } from './support/index.js';
import { button, press } from './support/locators.js';

const signInHeading = (page) => page.getByRole('heading', { name: 'Sign in' });

test('Profile shows the account, explains denied notifications and switches the language', async ({
  building,
  openApp,
}) => {
  await building.manager.patch('/settings', { contactText: 'Подъезд 1', privacyUrl: 'https://dom.example/' });
  const resident = await building.addResident(undefined, { phone: '+79123456789' });
  const page = await openApp(resident, { path: '/profile', notificationPermission: 'denied' });
  for (const text of ['+7 912 345-67-89', '54.3 m² · Account 000001', 'Подъезд 1', 'blocks notifications']) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await expect(page.getByRole('link', { name: 'Privacy notice' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Русский' }).click();
  await expect(page.getByText('54,3 м² · Лицевой счёт 000001')).toBeVisible();
});

test('a category that is switched off stays off, and is still counted', async ({ building, openApp }) => {
  const resident = await building.addResident();
  const page = await openApp(resident, { path: '/profile' });
  await page.getByRole('switch', { name: 'Chat' }).click();
  await page.reload();
  await expect(page.getByRole('switch', { name: 'Chat' })).not.toBeChecked();
  await press(page, 'Back');

  await say(building.manager, { apartmentId: resident.apartment.id, text: 'Завтра отключат воду' });
  await expect(page.getByRole('tab', { name: /Chat.*1/ })).toBeVisible();
  expect(await page.getByText('Завтра отключат воду').count()).toBe(0);
});

test('an unlinked user is warned of an unsent message at sign-out', async ({ building, openApp }) => {
  const page = await openApp(await building.signIn());
  await button(page, 'Profile').waitFor();
  page.network.cut();
  await write(page, 'Привяжите меня');
  await page.getByText('Queued').waitFor();
  await press(page, 'Profile');
  await press(page, 'Sign out');
  await expect(page.getByText('1 reading or message is not sent yet')).toBeVisible();
  page.network.restore();
  await press(page, 'Sign out anyway');
  await expect(signInHeading(page)).toBeVisible();
});

test('deleting an account signs out and takes its thread from the open inbox', async ({
  building,
  openApp,
}) => {
  const newcomer = await building.signIn();
  await say(newcomer, { text: 'Ошибся домом' });
  const desk = await openApp(building.manager, { path: '/staff/inbox' });
  await expect(desk.getByText('Ошибся домом')).toBeVisible();

  const page = await openApp(newcomer);
  await press(page, 'Profile');
  await press(page, 'Delete the account');
  await press(page, 'Delete for good');
  await expect(signInHeading(page)).toBeVisible();
  await expect(desk.getByText('No messages yet')).toBeVisible();
  await newcomer.refused('401 unauthorized', 'GET', '/me');
});

test('deleting an account names its open requests first', async ({ building, openApp }) => {
  const resident = await building.addResident();
  const leak = { apartmentId: resident.apartment.id, category: 'plumbing', description: 'Течёт кран' };
  const { number } = await resident.post('/requests', { clientId: randomUUID(), ...leak });
  const page = await openApp(resident, { path: '/profile' });
  await press(page, 'Delete the account');
  await expect(page.getByRole('dialog')).toContainText(new RegExp(`request.*\\b${number}\\b`, 'i'));
  await press(page, 'Cancel');
  expect((await resident.get('/me')).user.id).toBe(resident.id);
});
