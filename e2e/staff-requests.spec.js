import { orderBody, payFor } from '../backend/testing/money.js';
import { addRequest, addSlot } from '../backend/testing/requests.js';
import { expect, expectAccessible, test } from './support/index.js';
import { choose, press, shown } from './support/locators.js';

const DESK = { width: 1280, height: 800 };

test('at a desk a new request notifies the dispatcher and moves through the columns', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  const page = await openApp(await building.addStaff(), { path: '/staff/requests', viewport: DESK });
  const column = (name) => page.getByRole('region', { name });
  await expect(column('New')).toContainText('No requests');

  const request = await addRequest(resident);
  await expect(shown(page, 'New request from apartment 1')).toBeVisible();
  await expect(column('New')).toContainText(request.description);
  await expectAccessible(page);
  await press(column('New'), 'Confirm');
  await press(column('Scheduled'), 'Start work');
  await press(column('In progress'), 'Mark done');
  await choose(page, 'Done · 1');
  await expect(page.getByRole('article')).toContainText('Apt. 1 · Plumbing');
  expect(await resident.get(`/requests/${request.id}`)).toMatchObject({ status: 'done', canRate: true });
});

test('on a phone the dispatcher reschedules past a slot that has just filled, and the resident is told', async ({
  building,
  openApp,
}) => {
  const slots = [];
  for (const start of ['2027-01-21T06:00:00Z', '2027-01-22T06:00:00Z', '2027-01-22T09:00:00Z'])
    slots.push(await addSlot(building.manager, start));
  const [resident, neighbour] = [await building.addResident(), await building.addResident()];
  const request = await addRequest(resident, { slotId: slots[0].id });
  const home = await openApp(resident);
  const page = await openApp(await building.addStaff(), { path: '/staff/requests' });
  await shown(page, request.description).click();
  await expect(page.getByRole('button', { name: /\+7 998.*Call the resident/ })).toBeVisible();

  await press(page, 'Reschedule');
  await choose(page, '09:00–11:00');
  await addRequest(neighbour, { slotId: slots[1].id });
  await press(page, 'Save');
  await expect(shown(page, /Someone has just taken that time/)).toBeVisible();
  await choose(page, '12:00–14:00');
  await press(page, 'Save');
  await expect(shown(home, 'Visit time changed')).toBeVisible();
  await expect(page.getByRole('listitem').last()).toContainText('Fri, 22 January, 12:00–14:00');
  expect((await resident.get('/slots')).items.map(({ id }) => id)).toEqual([slots[0].id]);

  await page.getByRole('button', { name: 'Open the apartment’s chat' }).click();
  await expect(page).toHaveURL(new RegExp(`/staff/inbox/apartment/${resident.apartment.id}$`));
});

test('an order can be confirmed only once it is paid', async ({ building, openApp }) => {
  const resident = await building.addResident();
  const item = await building.manager.post('/catalog', { title: 'Window cleaning', priceKop: 150_000 });
  const order = await resident.post('/orders', orderBody(resident, item));
  const page = await openApp(await building.addStaff(), { path: '/staff/requests' });
  await expect(page.getByRole('article')).toContainText('Awaiting payment');
  await expect(page.getByRole('button', { name: 'Confirm' })).toHaveCount(0);

  await payFor(resident, { orderId: order.id });
  await press(page, 'Confirm');
  await choose(page, 'Scheduled · 1');
  await expect(page.getByRole('article')).toContainText('Window cleaning');
});

test('a week of slots is made in one go, and only an unbooked slot can be removed', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  const page = await openApp(await building.addStaff(), { path: '/staff/slots', timezoneId: 'Asia/Tokyo' });
  await press(page, 'Next week');
  await expect(shown(page, 'No slots this week')).toBeVisible();
  await press(page, 'Add slots');
  const capacity = page.getByRole('textbox', { name: 'Requests in one slot' });
  await capacity.fill('1,5');
  await press(page, 'Add');
  await expect(shown(page, 'Enter a whole number from 1 to 100.')).toBeVisible();
  await capacity.fill('2');
  await expectAccessible(page);
  await press(page, 'Add');
  await expect(shown(page, 'Slots added: 40')).toBeVisible();

  const [first] = (await resident.get('/slots?category=plumbing')).items;
  expect(first).toMatchObject({ start: '2027-01-25T06:00:00.000Z', capacity: 2 });
  await addRequest(resident, { slotId: first.id });
  await expect(shown(page, 'Booked 1 of 2')).toBeVisible();
  const removers = page.getByRole('button', { name: /^Remove the slot/ });
  await expect(removers).toHaveCount(19);
  await press(page, 'Remove the slot: Mon, 25 January, 11:00–13:00');
  await press(page, 'Delete');
  await expect(removers).toHaveCount(18);
});
