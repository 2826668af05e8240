import { say } from '../backend/testing/chat.js';
import { orderBody, payFor } from '../backend/testing/money.js';
import { uploadPhoto } from '../backend/testing/photos.js';
import { addRequest, addSlot } from '../backend/testing/requests.js';
import { expect, expectAccessible, hearsEvents, test } from './support/index.js';
import { button, choose, doubleTap, field, press, shown } from './support/locators.js';

const DESK = { width: 1280, height: 800 };

test('at a desk a new request notifies the dispatcher and moves through the columns', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  const page = await openApp(await building.addStaff(), { path: '/staff/requests', viewport: DESK });
  const column = (name) => page.getByRole('region', { name });
  await expect(column('New')).toContainText('No requests');
  await hearsEvents(page);

  const request = await addRequest(resident);
  await expect(shown(page, 'Apartment 1: new request')).toBeVisible();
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
  await hearsEvents(home);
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

test('an order is paid from Requests and can be confirmed only then', async ({ building, openApp }) => {
  const resident = await building.addResident();
  const item = await building.manager.post('/catalog', { title: 'Window cleaning', priceKop: 150_000 });
  const order = await resident.post('/orders', orderBody(resident, item));
  const home = await openApp(resident, { path: '/requests' });
  await home.getByRole('button', { name: /Window cleaning.*25 January.*Awaiting payment/ }).click();
  await expect(home.getByRole('button', { name: /^Pay/ })).toBeEnabled();
  const page = await openApp(await building.addStaff(), { path: '/staff/requests' });
  await expect(page.getByRole('article')).toContainText('Awaiting payment');
  await expect(button(page, 'Confirm')).toHaveCount(0);

  await payFor(resident, { orderId: order.id });
  await press(page, 'Confirm');
  await expect(home.getByRole('listitem')).toHaveText([/Request sent/, /Visit confirmed/]);
  await press(home, 'Cancel request');
  await expect(shown(home, /the association will owe a refund/)).toBeVisible();
});

test('two taps on Confirm make one move, on the board and in a request', async ({ building, openApp }) => {
  const resident = await building.addResident();
  const requests = [await addRequest(resident), await addRequest(resident)];
  const page = await openApp(await building.addStaff(), { path: '/staff/requests' });
  const moves = () => page.network.requests.filter((request) => request.endsWith('/status'));

  await doubleTap(button(page, 'Confirm').first());
  await expect(page.getByRole('article')).toHaveCount(1);
  await shown(page, requests[1].description).click();
  await expect(shown(page, 'History')).toBeVisible();
  await doubleTap(button(page, 'Confirm').filter({ visible: true }));
  await expect(button(page, 'Start work')).toBeEnabled();
  expect(moves()).toEqual(requests.map(({ id }) => `POST /requests/${id}/status`));
});

test('the dispatcher opens a phoned-in emergency from the board, and another request from a message', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  await addRequest(resident);
  const home = await openApp(resident);
  await hearsEvents(home);
  const page = await openApp(await building.addStaff(), { path: '/staff/requests' });
  await press(page, 'New request');
  await page.getByRole('button', { name: /^Apartment 1/ }).click();
  await choose(page, 'Plumbing');
  await field(page, 'What happened?').fill('Water from the ceiling');
  await page.getByRole('switch', { name: 'Emergency' }).click();
  await press(page, 'Send request');
  await expect(shown(home, 'The dispatcher opened request No. 2 for you')).toBeVisible();
  await expect(page.getByRole('button', { name: /Call the resident/ })).toBeVisible();
  await press(page, 'Back');
  // A list reuses its rows, so their order in the page is not the order on the screen.
  const topOf = async (hasText) => (await page.getByRole('article').filter({ hasText }).boundingBox())?.y;
  await expect.poll(async () => (await topOf(/No.\s2.*Emergency/)) - (await topOf(/No.\s1/))).toBeLessThan(0);
  await press(page, 'Find a request');
  await page.getByRole('searchbox').fill('2');
  await expect(page.getByRole('button', { name: /^Apt. 1/ })).toHaveText([/Water from the ceiling/]);

  const photoKey = await uploadPhoto(resident);
  await say(resident, { apartmentId: resident.apartment.id, text: 'The socket sparks', photoKey });
  await page.visit(`/staff/inbox/apartment/${resident.apartment.id}`);
  await press(page, 'Make a request from this message');
  await choose(page, 'Electrical');
  await press(page, 'Send request');
  await expect(page.getByRole('heading', { name: /Request No.\s3/ })).toBeVisible();
  const [made] = (await resident.get(`/apartments/${resident.apartment.id}/requests`)).items;
  expect(made).toMatchObject({ description: 'The socket sparks', photoKeys: [photoKey], byStaff: true });
});

test('a missed request says so on both sides, and staff learn that its author has gone', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  const slot = await addSlot(building.manager, '2027-01-21T06:00:00Z');
  const { id } = await addRequest(resident, { slotId: slot.id });
  await building.restart({ now: '2027-01-22T09:00:00Z' });
  const home = await openApp(resident, { path: `/requests/${id}` });
  const page = await openApp(building.manager, { path: `/staff/requests/${id}` });
  for (const side of [home, page]) await expect(shown(side, 'Missed')).toBeVisible();
  await expect(button(home, 'Cancel request')).toBeEnabled();
  await expect(button(page, 'Confirm')).toHaveCount(0);

  await press(page, 'Reschedule');
  await choose(page, 'Time to be agreed');
  await press(page, 'Save');
  await expect(button(page, 'Confirm')).toBeEnabled();
  await resident.delete('/me');
  await expect(shown(page, /The author has deleted their account/)).toBeVisible();
});

test('a week of slots is made without overlaps, and a slot opens its requests and its places', async ({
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

  await press(page, 'Add slots');
  await choose(page, '3 h');
  await press(page, 'Add');
  await expect(shown(page, 'Skipped, because they overlap other slots: 20.')).toBeVisible();

  const slots = page.getByRole('button', { name: /^Open the slot/ });
  await slots.nth(1).click();
  await press(page, 'Remove the slot');
  const lost = page.network.loseAnswer(/^DELETE \/slots/);
  await press(page, 'Delete');
  await lost;
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(slots).toHaveCount(19);

  await slots.first().click();
  await capacity.fill('3');
  await press(page, 'Save');
  await shown(page, 'Booked 1 of 3').click();
  await expect(button(page, 'Remove the slot')).toHaveCount(0);
  await page.getByRole('button', { name: /^Apt. 1 · Plumbing/ }).click();
  await expect(page.getByRole('heading', { name: /Request No.\s1/ })).toBeVisible();
});
