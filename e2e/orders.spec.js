import { orderBody, payFor } from '../backend/testing/money.js';
import { pressOnPaymentPage } from './support/bills.js';
import { expect, expectAccessible, test } from './support/index.js';
import { button, choose, press, shown } from './support/locators.js';

const addService = ({ manager }) => manager.post('/catalog', { title: 'Window cleaning', priceKop: 150_000 });

async function openOrderForm(building, openApp) {
  await addService(building);
  const resident = await building.addResident();
  const page = await openApp(resident);
  await press(page, /^Extra services/);
  await press(page, /Window cleaning/);
  const orders = async () =>
    (await resident.get(`/apartments/${resident.apartment.id}/requests`)).items.map(({ order }) => order);
  return { page, orders };
}

test('acceptance check 12: an order left unpaid for 24 hours is cancelled', async ({ building, openApp }) => {
  const { page, orders } = await openOrderForm(building, openApp);
  await page.getByLabel('Date').fill('2027-01-25');
  await press(page, 'Order and pay');
  await expect(page.frameLocator('iframe').getByText('1,500.00 ₽')).toBeVisible();
  await press(page, 'Back');
  await expect(page).toHaveURL(/\/requests\/[\w-]+$/);
  await expect(shown(page, 'Awaiting payment').first()).toBeVisible();

  await building.restart({ now: '2027-01-21T08:55:00Z' });
  expect(await orders()).toMatchObject([{ status: 'awaiting_payment' }]);
  await building.restart({ now: '2027-01-21T09:05:00Z' });
  await expect(shown(page, 'Cancelled').first()).toBeVisible();
  await expect(button(page, 'Pay')).toBeHidden();
  expect(await orders()).toMatchObject([{ status: 'cancelled' }]);
});

test('an order asks for a date, keeps what was typed, and is paid', async ({ building, openApp }) => {
  const { page, orders } = await openOrderForm(building, openApp);
  await page.getByRole('textbox', { name: /^Comment/ }).fill('Three windows');
  await press(page, 'Order and pay');
  await expect(shown(page, 'Choose the day for the service.')).toBeVisible();
  await page.getByLabel('Date').fill('2027-01-19');
  await expect(shown(page, 'Choose today or a later day.')).toBeVisible();
  await page.getByLabel('Date').fill('20277-01-25');
  await expect(shown(page, 'Check the year.')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await page.getByLabel('Date').fill('2027-01-20');
  await press(page, 'Order and pay');
  await pressOnPaymentPage(page, 'Confirm payment');
  await expect(shown(page, 'Payment received')).toBeVisible();
  await press(page, 'Open the request');
  const [order, ...others] = await orders();
  expect([order, others]).toMatchObject([
    { status: 'paid', date: '2027-01-20', comment: 'Three windows' },
    [],
  ]);
  await expect(page).toHaveURL(new RegExp(`/requests/${order.requestId}$`));
});

test('a price that changed under an open form is shown before anything is ordered', async ({
  building,
  openApp,
}) => {
  const { page, orders } = await openOrderForm(building, openApp);
  await page.getByLabel('Date').fill('2027-01-25');
  const [item] = (await building.manager.get('/catalog')).items;
  await building.manager.patch(`/catalog/${item.id}`, { priceKop: 900_000 });
  await expect(button(page, 'Order and pay')).toBeHidden();
  expect(await orders()).toEqual([]);
  await press(page, /^Order for 9,000.00/);
  await expect(page.frameLocator('iframe').getByText('9,000.00 ₽')).toBeVisible();
});

test('a manager adds and hides a service, and a resident sees both at once', async ({
  building,
  openApp,
}) => {
  const resident = await openApp(await building.addResident(), { path: '/extras' });
  await expect(shown(resident, 'No extra services yet')).toBeVisible();
  const page = await openApp(building.manager, { path: '/staff/catalog' });
  await press(page, 'Add a service');
  await page.getByRole('textbox', { name: 'Name' }).fill('Spare key');
  await page.getByRole('textbox', { name: 'Price' }).fill('3.500');
  await press(page, 'Save');
  await expect(page.getByText(/^Enter the price in rubles/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Price' }).fill('1 350,5');
  await press(page, 'Save');
  await expect(button(resident, /Spare key/)).toContainText('1,350.50 ₽');

  await press(page, /Spare key/);
  await page.getByRole('switch').click();
  await press(page, 'Save');
  await expect(button(page, /Spare key/)).toContainText(/1,350.50\s₽.*Hidden/);
  await expect(shown(resident, 'No extra services yet')).toBeVisible();
});

test('a cancelled paid order is a refund due until the manager marks it returned', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  const order = await resident.post('/orders', orderBody(resident, await addService(building)));
  await payFor(resident, { orderId: order.id });
  const page = await openApp(building.manager, { path: '/staff/refunds' });
  await expect(shown(page, 'No refunds due')).toBeVisible();

  await resident.post(`/requests/${order.requestId}/status`, { status: 'cancelled' });
  await expect(shown(page, 'The order was cancelled.')).toBeVisible();
  await expectAccessible(page);
  const own = await openApp(resident, { path: `/requests/${order.requestId}` });
  await expect(shown(own, 'The association will return 1,500.00 ₽')).toBeVisible();
  await press(page, 'Mark as returned');
  await press(page, 'Yes, returned');
  await expect(shown(page, 'No refunds due')).toBeVisible();
  await expect(shown(own, '1,500.00 ₽ was returned on 20 January')).toBeVisible();
  await choose(page, 'Returned');
  await expect(shown(page, 'Returned on 20 January')).toBeVisible();
});
