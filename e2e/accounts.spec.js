import { readFile } from 'node:fs/promises';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { BANK } from '../backend/testing/money.js';
import { fillBank, issueBills, loadPayments } from './support/bills.js';
import { expect, expectAccessible, test } from './support/index.js';
import { button, choose, field, press, shown } from './support/locators.js';

const DECEMBER = [['2026-12', 'maintenance', 460_971]];

function scan(bytes) {
  const { data, width, height } = PNG.sync.read(bytes);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

test.use({ serverEnv: { RAS_PAYMENTS: '' } });

test('with checked bank details, a bill offers its code, details and receipt offline', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  const [{ id }] = await issueBills(building.manager, resident.apartment, DECEMBER);
  const desk = await openApp(building.manager, { path: '/staff/bank' });
  await fillBank(desk, { ...BANK, name: 'ТСЖ <b>Дом</b>', account: '40703810900000000002' });
  await press(desk, 'Save');
  await expect(desk.getByText(/doesn’t fit the BIC/)).toBeVisible();
  await field(desk, 'Bank account').fill(BANK.account);
  await press(desk, 'Save');
  await expect(shown(desk, 'Saved')).toBeVisible();

  const { qr } = await resident.get(`/bills/${id}`);
  expect(qr).toContain('|Sum=460971|');
  const page = await openApp(resident);
  await page.waitForFunction(
    () => navigator.serviceWorker.controller && JSON.stringify(localStorage).includes('ST00012'),
  );
  await page.network.goOffline();
  await page.visit(`/bills/${id}`);
  await press(page, 'Pay through a bank');
  await expect(shown(page, '40703 81090 00000 00001')).toBeVisible();
  await expectAccessible(page);
  expect(scan(await page.getByRole('img', { name: 'Payment QR code' }).screenshot())).toBe(qr);

  const download = page.waitForEvent('download');
  await press(page, 'Save the code as a picture');
  expect(scan(await readFile(await (await download).path()))).toBe(qr);

  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await press(page, 'Copy: Bank account');
  await expect(shown(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(BANK.account);

  await press(page, 'Print the receipt');
  await expect(page.frameLocator('#print').locator('body')).toContainText(/ТСЖ <b>Дом<\/b>.*To pay4,609.71/s);
});

test("a bank's payment is assigned, shows as credit at once, and goes with its file", async ({
  building,
  openApp,
}) => {
  const { manager } = building;
  const resident = await building.addResident();
  await issueBills(manager, resident.apartment, DECEMBER);
  const home = await openApp(resident);
  await loadPayments(manager, [['10.01.2027', '000999', '5000,00']]);
  await expect(shown(home, 'Balance due')).toBeVisible();

  const page = await openApp(manager, { path: '/staff/debts' });
  await expect(button(page, /^Apartment/)).toContainText('4,609.71');
  await page.visit('/staff/unmatched-payments');
  await press(page, /5,000.00/);
  await press(page, /^Apartment/);
  await press(page, 'Assign');
  await expect(shown(page, 'Every payment is matched')).toBeVisible();
  await expect(shown(home, 'Credit')).toBeVisible();
  await expect(shown(home, '390.29 ₽')).toBeVisible();

  const dispatcher = await openApp(await building.addStaff(), {
    path: `/staff/apartments/${resident.apartment.id}`,
  });
  await expect(shown(dispatcher, '390.29 ₽')).toBeVisible();
  await choose(dispatcher, 'Payments');
  await expect(shown(dispatcher, '5,000.00 ₽')).toBeVisible();

  await page.visit('/staff/loaded-files');
  await button(shown(page, 'Bank payments: 1').locator('../..'), 'Take the file back').click();
  await press(page, 'Yes, take it back');
  await expect(shown(home, 'Latest bill')).toBeVisible();
});

test("the manager withdraws a mistaken bill and changes the owner on the apartment's page", async ({
  building,
  openApp,
}) => {
  const { manager } = building;
  const { apartment } = await building.addResident();
  await issueBills(manager, apartment, [...DECEMBER, ['2027-01', 'other', 100_000]]);
  await manager.put('/tracking', { fromMonth: null });
  const meter = { type: 'cold_water', serial: '1', lastValue: '120.500', lastAt: '2026-12-20' };
  await manager.post(`/apartments/${apartment.id}/meters`, meter);
  const page = await openApp(manager, { path: `/staff/apartments/${apartment.id}` });
  await press(page, /^January 2027.*1,000.00/);
  await press(page, 'Withdraw the bill');
  await press(page, 'Withdraw');
  await expect(button(page, /^January 2027.*1,000.00/)).toBeHidden();

  await press(page, /^Change of owner/);
  await field(page, 'The new owner’s phone').fill('+7 912 555-00-01');
  for (const value of ['100', '125,5']) {
    await field(page, /^Cold water/).fill(value);
    await press(page, 'Change the owner');
    await press(page, 'Yes, change');
    if (value === '100')
      await expect(page.getByRole('dialog').getByRole('alert').first()).toContainText('120.5');
  }
  await expect(shown(page, 'Owes 4,609.71 ₽')).toBeVisible();
  const buyer = await openApp(await building.signIn('+79125550001'));
  await expect(shown(buyer, 'No bills yet')).toBeVisible();
});
