import { readFile } from 'node:fs/promises';
import { IMPORT_KINDS } from '@ras/rules/imports';
import { chooseFile } from './support/imports.js';
import { expect, expectAccessible, test } from './support/index.js';
import { button, choose, doubleTap, press } from './support/locators.js';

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

const billsOf = async ({ manager }, { id }) => (await manager.get(`/apartments/${id}/bills`)).items;

test('questions are answered in Russian, a column is read otherwise, and the next month needs no answer', async ({
  building,
  openApp,
}) => {
  const home = await building.addApartment({ number: '5' });
  const page = await openApp(building.manager, { path: '/staff/import-bills', locale: 'ru-RU' });
  const table = 'Кв.;Отопление;Ёлка;Льгота\n5;2000,00;50,00;300,00\n9;1,00;;\n8;1,00;;\n7;1,00;;';

  await chooseFile(page, table, 'Выбрать файл');
  await expect(page.getByText('Что в столбце «Ёлка»?')).toBeVisible();
  await expectAccessible(page);
  await choose(page, 'Вычесть');
  await expect(page.getByText(/^Вычитать ли/)).toBeHidden();
  await press(page, /^Ёлка/);
  await choose(page.getByRole('dialog'), 'Начисление');
  await press(page, 'Читать так');
  await press(page, 'Выбрать месяц');
  await choose(page, 'Ноябрь 2026');
  await expect(page.getByText('И ещё таких: 1. Строки: 5')).toBeVisible();
  await press(page, 'Выставить 1 счёт');
  await expect(page.getByText('Счета выставлены')).toBeVisible();

  await chooseFile(page, `Начисления за декабрь 2026\n${table}`, 'Выбрать другой файл');
  await expect(page.getByText(/^Учтены ваши прошлые ответы/)).toBeVisible();
  await press(page, 'Выставить 1 счёт');
  await expect(page.getByText('Счета выставлены')).toBeVisible();
  expect((await billsOf(building, home)).map(({ totalKop }) => totalKop)).toEqual([175000, 175000]);
});

test('a second file asks whether to add or replace, and a preview that went stale is shown anew', async ({
  building,
  openApp,
}) => {
  const home = await building.addApartment({ number: '5' });
  await building.manager.upload('/imports/bills', '5,2027-01,water,70000');
  const page = await openApp(building.manager, { path: '/staff/import-bills' });
  await chooseFile(page, '5,2027-01,water,85000');

  await expect(page.getByText(/^Water: 700\.00.*850\.00/)).toBeVisible();
  await expect(button(page, /^Issue/)).toHaveCount(0);
  await choose(page, 'Replace them');
  await expect(button(page, 'Issue 1 bill')).toBeEnabled();
  await building.manager.upload('/imports/bills?replace=true', '5,2027-01,water,60000');
  await press(page, 'Issue 1 bill');
  await expect(page.getByText(/^Water: 600\.00.*850\.00/)).toBeVisible();
  await expect(page.getByText('Something has changed since you checked')).toBeVisible();
  expect((await billsOf(building, home))[0].totalKop).toBe(60000);

  await press(page, 'Issue 1 bill');
  await expect(page.getByText('What was changed')).toBeVisible();
  expect((await billsOf(building, home))[0].totalKop).toBe(85000);
});

test('a double tap whose answer is lost stores once, and the retry tells what was stored', async ({
  building,
  openApp,
}) => {
  const home = await building.addApartment({ number: '5' });
  const page = await openApp(building.manager, { path: '/staff/import-bills' });
  await chooseFile(page, '5,2027-01,water,70000');
  await expect(page.getByText('Nothing is stored yet.')).toBeVisible();

  // The browser keeps a multipart body from a script that would send it on, so the page drops the answer itself.
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function sendAndLose(body) {
      if (body instanceof FormData) {
        XMLHttpRequest.prototype.send = send;
        this.onloadend = this.onerror;
      }
      send.call(this, body);
    };
  });
  await doubleTap(button(page, 'Issue 1 bill'));
  await expect(page.getByText('The import was not confirmed')).toBeVisible();
  expect(await page.getByText(/can’t be reached/).count(), 'no toast over the notice').toBe(1);
  expect(await billsOf(building, home)).toHaveLength(1);
  await press(page, 'Issue 1 bill');
  await expect(page.getByText('The bills are issued')).toBeVisible();
  await expect(page.getByRole('group', { name: 'New bills: 1' })).toBeVisible();

  await press(page, 'Take back a wrong file');
  await expect(button(page, 'Take the file back')).toBeVisible();
  await expect(page.getByText('The bills are issued')).toHaveCount(0);
});

test('payments that match no apartment lead on to be assigned', async ({ building, openApp }) => {
  const page = await openApp(building.manager, { path: '/staff/import-payments' });
  await chooseFile(page, 'Date;Account;Amount;Payer\n10.01.2027;999;500,00;Probny');
  await press(page, 'Import 1 payment');
  await press(page, 'Assign the payments');
  await expect(page).toHaveURL(/unmatched-payments/);
  await press(page, /Probny/);
  await expect(page.getByRole('dialog')).toContainText('Probny');

  const [{ id }] = (await building.manager.get('/bank-payments/unmatched')).items;
  await building.manager.put(`/bank-payments/${id}/apartment`, {
    apartmentId: (await building.addApartment()).id,
  });
  await expect(page.getByRole('dialog')).toBeHidden();
});

for (const [locale, label] of [
  ['en-GB', 'Download an example'],
  ['ru-RU', 'Скачать образец'],
]) {
  test(`the example files import cleanly in ${locale}`, async ({ building, openApp }) => {
    const page = await openApp(building.manager, { locale });
    for (const kind of IMPORT_KINDS) {
      await page.visit(`/staff/import-${kind}`);
      const download = page.waitForEvent('download');
      await press(page, label);
      const report = await building.manager.upload(
        `/imports/${kind}`,
        await readFile(await (await download).path()),
      );
      expect(report).toMatchObject({
        imported: kind === 'readings' ? 3 : 2,
        errors: [],
        warnings: [],
        ignoredHeadings: [],
      });
    }
  });
}
