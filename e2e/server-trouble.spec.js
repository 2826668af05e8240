import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { uploadPhoto } from '../backend/testing/photos.js';
import { expect, expectAccessible, test } from './support/index.js';

test("the manager's Staff tab says what is wrong on the server, and a dispatcher's does not", async ({
  building,
  openApp,
}) => {
  const inData = (name) => path.join(building.env.RAS_DATA_DIR, name);
  await building.addApartment();
  await uploadPhoto(building.manager);
  await rm(inData('photos'), { recursive: true });
  await writeFile(inData('backups'), 'A file, where the folder should be');

  const page = await openApp(building.manager, { path: '/staff' });
  await expect(page.getByRole('alert')).toContainText('Photos and files are missing: 1');
  await expect(page.getByText('Backups are failing')).toBeVisible();
  await expect(page.getByText('Text messages are not set up')).toBeVisible();
  await expectAccessible(page);

  await rm(inData('backups'));
  await page.getByRole('tab', { name: /News/ }).click();
  await page.getByRole('tab', { name: /Staff/ }).click();
  await expect(page.getByText('Text messages are not set up')).toBeVisible();
  await expect(page.getByText('Backups are failing')).toBeHidden();

  const desk = await openApp(await building.addStaff(), { path: '/staff' });
  await expect(desk.getByRole('heading', { name: 'Staff', level: 1 })).toBeVisible();
  expect(desk.network.requests.filter((request) => request.includes('/status'))).toEqual([]);
});

test('a trouble that the app does not know still asks for attention', async ({ building, openApp }) => {
  const page = await openApp(building.manager, { path: '/news', serviceWorkers: 'block' });
  await page.route('**/status', async (route) => {
    const troubles = [{ code: 'fan_stopped' }, { code: 'backup_old', lastBackupOn: '2027-01-12' }];
    await route.fulfill({ response: await route.fetch(), json: { troubles } });
  });
  await page.getByRole('tab', { name: /Staff/ }).click();
  await expect(page.getByText('The server needs attention')).toBeVisible();
  await expect(page.getByText('The last backup was made on 12 January.')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
