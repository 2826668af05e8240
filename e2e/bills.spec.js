import { issueBills, pressOnPaymentPage } from './support/bills.js';
import { expect, expectAccessible, test } from './support/index.js';
import { button, press, shown } from './support/locators.js';

const DECEMBER = [
  ['2026-12', 'maintenance', 350_000],
  ['2026-12', 'water', 110_971],
];

async function withBill(building, rows = DECEMBER) {
  const resident = await building.addResident();
  const [bill] = await issueBills(building.manager, resident.apartment, rows);
  return { resident, bill };
}

test('acceptance check 4: a confirmed payment shows the bill as paid, and Expenses includes it', async ({
  building,
  openApp,
}) => {
  const { resident } = await withBill(building);
  const page = await openApp(resident);
  await press(page, /^Expenses/);
  await expect(shown(page, 'No paid bills yet')).toBeVisible();
  await press(page, 'Back');

  await press(page, 'Go to payment');
  await expect(shown(page, 'Water')).toBeVisible();
  await expect(shown(page, '1,109.71 ₽')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Pay');
  await pressOnPaymentPage(page, 'Confirm payment');
  await expect(shown(page, 'Payment received')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Back to the bill');
  await expect(shown(page, 'Paid')).toBeVisible();
  await expect(button(page, 'Pay')).toBeHidden();
  await expect(page).toHaveURL(/\/app\/bills\/[\w-]+$/);
  await press(page, 'Back');
  await expect(shown(page, 'Nothing to pay')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/?$/);
  await press(page, /^Expenses/);
  await expect(shown(page, 'December 2026')).toBeVisible();
  await expect(shown(page, '4,609.71 ₽')).toHaveCount(2);
  await expect(shown(page, '3,500.00 ₽')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/expenses$/);
  await expectAccessible(page);
});

test('acceptance check 5: a declined payment leaves the bill issued and offers a retry', async ({
  building,
  openApp,
}) => {
  const { resident, bill } = await withBill(building);
  const page = await openApp(resident, { path: `/bills/${bill.id}` });
  await press(page, 'Pay');
  await pressOnPaymentPage(page, 'Decline payment');
  await expect(shown(page, 'Payment declined')).toBeVisible();
  await press(page, 'Back to the bill');
  await expect(shown(page, 'Issued')).toBeVisible();

  await press(page, 'Pay');
  await pressOnPaymentPage(page, 'Decline payment');
  await expect(shown(page, 'Payment declined')).toBeVisible();
  await page.reload();
  await press(page, 'Try again');
  await pressOnPaymentPage(page, 'Confirm payment');
  await expect(shown(page, 'Payment received')).toBeVisible();
});

test('a payer who left goes on with the same payment, while another resident is told to wait', async ({
  building,
  openApp,
}) => {
  const { resident, bill } = await withBill(building);
  const path = `/bills/${bill.id}`;
  const page = await openApp(resident, { path });
  await press(page, 'Pay');
  const address = await page.locator('iframe').getAttribute('src');
  await press(page, 'Back');

  const other = await openApp(await building.addResident(resident.apartment), { path });
  await press(other, 'Pay');
  await expect(shown(other, 'Someone is already paying')).toBeVisible();

  await press(page, 'Pay');
  await expect(page.locator('iframe')).toHaveAttribute('src', address);
  await page
    .frameLocator('iframe')
    .locator('main, body')
    .first()
    .evaluate((content) => content.remove());
  await press(page, 'Reload the page');
  await pressOnPaymentPage(page, 'Confirm payment');
  await expect(shown(page, 'Payment received')).toBeVisible();
  await press(other, 'Try again');
  await expect(shown(other, 'Already paid')).toBeVisible();
});

test('a new bill notifies, and can be read after an offline start, where Pay is disabled', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  const page = await openApp(resident);
  await expect(shown(page, 'No bills yet')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Connected', exact: true })).toBeVisible();
  await issueBills(building.manager, resident.apartment, DECEMBER);
  await expect(shown(page, 'New bill: December 2026')).toBeVisible();
  await expect(shown(page, '4,609.71 ₽')).toBeVisible();
  await page.waitForFunction(
    () => navigator.serviceWorker.controller && JSON.stringify(localStorage).includes('110971'),
  );

  await page.network.goOffline();
  await page.visit('/bills');
  await press(page, /December 2026/);
  await expect(shown(page, '1,109.71 ₽')).toBeVisible();
  await expect(button(page, 'Pay')).toBeDisabled();
  await page.network.goOnline();
  await expect(button(page, 'Pay')).toBeEnabled();
});

test.describe('on 3 March', () => {
  test.use({ now: '2027-03-03T09:00:00Z' });

  test('with no March bill, Home shows what is actually due', async ({ building, openApp }) => {
    const { resident } = await withBill(building, [
      ['2026-12', 'other', -5000],
      ['2027-01', 'maintenance', 100_001],
      ['2027-02', 'maintenance', 250_000],
    ]);
    const page = await openApp(resident);
    await expect(shown(page, '3,450.01 ₽')).toBeVisible();
    await expect(shown(page, /^2 unpaid bills/)).toBeVisible();

    await building.restart({ now: '2027-03-14T09:00:00Z' });
    await page.visit('/bills');
    await expect(shown(page, '950.01 ₽ of it is overdue')).toBeVisible();
    await expect(button(page, /February 2027/)).toContainText('Issued');
    await expect(button(page, /January 2027/)).toContainText('Overdue');
    await expect(button(page, /December 2026/)).toContainText('Nothing to pay');
    await expectAccessible(page);
  });
});

test.describe('with no provider', () => {
  test.use({ serverEnv: { RAS_PAYMENTS: '' } });

  test('Home shows the latest bill, nothing is overdue, and Pay gives the contacts', async ({
    building,
    openApp,
  }) => {
    await building.manager.patch('/settings', { contactText: 'Office: entrance 1' });
    const { resident } = await withBill(building, [['2026-11', 'maintenance', 100_000], ...DECEMBER]);
    await building.restart({ now: '2027-06-01T09:00:00Z' });
    const page = await openApp(resident);
    await expect(shown(page, 'Latest bill')).toBeVisible();
    await expect(shown(page, '4,609.71 ₽')).toBeVisible();
    await press(page, 'Open the bill');
    await expect(shown(page, 'Issued')).toBeVisible();
    await press(page, 'Pay');
    await expect(page.getByRole('dialog')).toContainText(/Online payment is not set up.*Office: entrance 1/);
  });
});
