import { readFile } from 'node:fs/promises';
import { PROBLEM_CODES } from '../backend/features/imports/messages.js';
import { chooseFile } from './support/imports.js';
import { expect, expectAccessible, test } from './support/index.js';
import { press } from './support/locators.js';

test('acceptance check 3: a valid bill reaches the resident, and a row with a wrong total is reported', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident(await building.addApartment({ number: '5' }));
  const other = await building.addApartment({ number: '31' });
  const home = await openApp(resident);
  await expect(home.getByText('No bills yet').first()).toBeVisible();

  const page = await openApp(building.manager, { path: '/staff' });
  await press(page, /^Import bills/);
  await expectAccessible(page);
  await chooseFile(
    page,
    'apartment,month,category,amount,total\n5,2027-01,heating,270000,270000\n31,2027-01,water,52000,55000',
  );
  await expect(page.getByText('Amounts were read as kopecks, since the header names no unit.')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Issue 1 bill');

  await expect(page.getByText('The bills are issued')).toBeVisible();
  await expect(page.getByText('Line 3', { exact: true })).toBeVisible();
  await expect(page.getByText(/Apartment 31.*550\.00.*520\.00/)).toBeVisible();
  await expect(home.getByText(/2,700\.00/).first()).toBeVisible();
  await press(home, /^Bills/);
  await expect(home.getByRole('button', { name: /^January 2027.*2,700\.00/ })).toBeVisible();
  expect((await building.manager.get(`/apartments/${other.id}/bills`)).items).toEqual([]);
});

test('a changed bill shows both totals, and is replaced only once the manager says so', async ({
  building,
  openApp,
}) => {
  const { id } = await building.addApartment({ number: '5' });
  await building.manager.upload('/imports/bills', '5,2027-01,water,70000');
  const page = await openApp(building.manager, { path: '/staff/import-bills' });
  await chooseFile(page, '5,2027-01,water,85000');

  await expect(page.getByText(/was 700\.00.*in the file 850\.00/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Issue/ })).toHaveCount(0);
  await page.getByRole('switch', { name: 'Replace the changed bills' }).click();
  await press(page, 'Issue 1 bill');
  await expect(page.getByRole('group', { name: 'Replaced bills: 1' })).toBeVisible();
  expect((await building.manager.get(`/apartments/${id}/bills`)).items[0].totalKop).toBe(85000);
});

test('a refused file and bad rows are explained in Russian', async ({ building, openApp }) => {
  await building.addApartment({ number: '5' });
  const page = await openApp(building.manager, { path: '/staff/import-bills', locale: 'ru-RU' });
  const file = 'Квартира;Месяц;Услуга;Сумма\n5;13.2026;Вода;612,35';

  await chooseFile(page, file, 'Выбрать файл');
  await expect(page.getByText(/Строка 2\. «612,35» похоже на рубли/)).toBeVisible();
  await chooseFile(page, file.replace('Сумма', 'Сумма, руб.'), 'Выбрать другой файл');
  await expect(page.getByText('Месяц «13.2026»: не удалось прочитать. Напишите так: 12.2026.')).toBeVisible();
});

test('an import that is cut off says so, and confirming again finishes it', async ({ building, openApp }) => {
  await building.addApartment({ number: '5' });
  const page = await openApp(building.manager, { path: '/staff/import-bills' });
  await chooseFile(page, '5,2027-01,water,70000');
  await expect(page.getByText('Nothing is stored yet.')).toBeVisible();

  await page.route('**/imports/bills*', (route) => route.abort(), { times: 1 });
  await press(page, 'Issue 1 bill');
  await expect(page.getByText('The import did not finish')).toBeVisible();
  await press(page, 'Issue 1 bill');
  await expect(page.getByText('The bills are issued')).toBeVisible();
});

for (const [locale, label] of [
  ['en-GB', 'Download an example'],
  ['ru-RU', 'Скачать образец'],
]) {
  test(`the example files import cleanly in ${locale}`, async ({ building, openApp }) => {
    const page = await openApp(building.manager, { locale });
    for (const kind of ['register', 'bills']) {
      await page.visit(`/staff/import-${kind}`);
      const download = page.waitForEvent('download');
      await press(page, label);
      const report = await building.manager.upload(
        `/imports/${kind}`,
        await readFile(await (await download).path()),
      );
      expect(report).toMatchObject({ imported: 2, errors: [], warnings: [], ignoredHeadings: [] });
    }
  });
}

test('the app has words for every problem that the server reports', async () => {
  // Node can't import the app's modules, so the strings are searched as text.
  const strings = await readFile(new URL('../frontend/locales/en/imports.js', import.meta.url), 'utf8');
  expect(PROBLEM_CODES.filter((code) => !strings.includes(` ${code}:`))).toEqual([]);
});
