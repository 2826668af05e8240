import { plainImage } from '../backend/testing/photos.js';
import { addRequest, addSlot } from '../backend/testing/requests.js';
import { expect, expectAccessible, hearsEvents, test } from './support/index.js';
import { choose, press, shown } from './support/locators.js';

const TOMORROW_AT_NINE = '2027-01-21T06:00:00Z';
const TOMORROW_AT_NOON = '2027-01-21T09:00:00Z';
const DETAIL = /\/requests\/[0-9a-f-]{36}$/;

const description = (page) => page.getByRole('textbox', { name: 'What happened?' });
const requestsOf = async (resident) =>
  (await resident.get(`/apartments/${resident.apartment.id}/requests`)).items;

async function fillForm(page, text, time) {
  await choose(page, 'Plumbing');
  await description(page).fill(text);
  await choose(page, time);
}

async function addPhotos(page, count) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose/ }).click();
  const buffer = await plainImage().jpeg().toBuffer();
  const files = Array.from({ length: count }, (_, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await chooser).setFiles(files);
  await expect(page.getByRole('button', { name: /^Remove/ })).toHaveCount(Math.min(count, 3));
}

async function sendAndLoseAnswer(page) {
  const lost = page.network.loseAnswer(/^POST \/requests$/);
  await press(page, 'Send request');
  await lost;
  await expect(shown(page, /The server can’t be reached/)).toBeVisible();
}

test('acceptance check 8: of two residents who book a slot of 1 at once, one is asked to pick another', async ({
  building,
  openApp,
}) => {
  const contested = await addSlot(building.manager, TOMORROW_AT_NINE);
  const spare = await addSlot(building.manager, TOMORROW_AT_NOON);
  const residents = [await building.addResident(), await building.addResident()];
  const pages = await Promise.all(residents.map((resident) => openApp(resident, { path: '/requests/new' })));
  for (const page of pages) await fillForm(page, 'The tap drips', '09:00–11:00');

  await Promise.all(pages.map((page) => press(page, 'Send request')));
  const refusal = (page) => shown(page, 'Someone has just taken that time. Please pick another.');
  for (const page of pages) await expect(refusal(page).or(shown(page, 'History'))).toBeVisible();
  const refused = pages.filter((page) => !DETAIL.test(page.url()));
  expect(refused).toHaveLength(1);

  const [page] = refused;
  await expect(description(page)).toHaveValue('The tap drips');
  await expect(page.getByRole('radio', { name: '09:00–11:00' })).toHaveCount(0);
  await expectAccessible(page);
  await choose(page, '12:00–14:00');
  await press(page, 'Send request');
  await expect(page).toHaveURL(DETAIL);
  const booked = (await Promise.all(residents.map(requestsOf))).flat().map(({ slotId }) => slotId);
  expect(booked.sort()).toEqual([contested.id, spare.id].sort());
});

test('a form says what is missing, survives a restart with three photos, and the request can be cancelled', async ({
  building,
  openApp,
}) => {
  const slot = await addSlot(building.manager, TOMORROW_AT_NINE);
  const resident = await building.addResident();
  const page = await openApp(resident, { path: '/requests' });
  await expect(shown(page, 'No requests yet')).toBeVisible();
  await press(page, 'New request');
  await press(page, 'Send request');
  await expect(shown(page, 'Describe the problem in a few words.')).toBeVisible();
  await choose(page, 'Plumbing');
  await expect(shown(page, 'Choose a time, or “Time to be agreed”.')).toBeVisible();
  await fillForm(page, 'x'.repeat(1001), '09:00–11:00');
  await expect(shown(page, /The character limit is 1000/)).toBeVisible();
  await description(page).fill('The <b>tap</b> drips');
  await addPhotos(page, 4);
  await expect(shown(page, 'The limit of photos is 3. The rest were not added.')).toBeVisible();

  await page.reload();
  await expect(description(page)).toHaveValue('The <b>tap</b> drips');
  await press(page, 'Send request');
  await expect(page).toHaveURL(DETAIL);
  await expect(shown(page, 'The <b>tap</b> drips')).toBeVisible();
  await expect(page.getByRole('button', { name: /Photo \d/ })).toHaveCount(3);
  await expectAccessible(page);

  await press(page, 'Cancel request');
  await press(page, 'No, keep it');
  expect(await requestsOf(resident)).toMatchObject([{ status: 'new', slotId: slot.id }]);
  await press(page, 'Cancel request');
  await press(page, 'Yes, cancel');
  await expect(page.getByRole('listitem')).toHaveText([/Request sent.*You/, /Request cancelled.*You/]);
  expect((await resident.get('/slots')).items).toMatchObject([{ id: slot.id, booked: 0 }]);
  await page.visit('/requests/new');
  await expect(description(page)).toHaveValue('');
});

test('after a lost answer and a restart, an edited request can replace the one that was stored', async ({
  building,
  openApp,
}) => {
  await addSlot(building.manager, TOMORROW_AT_NINE);
  const resident = await building.addResident();
  const page = await openApp(resident, { path: '/requests/new' });
  await fillForm(page, 'The tap drips', '09:00–11:00');
  await addPhotos(page, 1);
  await sendAndLoseAnswer(page);
  await page.reload();
  await description(page).fill('The pipe has burst');
  await press(page, 'Send request');
  await press(page, 'Replace it with this version');
  await expect(page).toHaveURL(DETAIL);
  expect(await requestsOf(resident)).toMatchObject([
    { status: 'new', description: 'The pipe has burst', photoKeys: [expect.any(String)] },
    { status: 'cancelled', description: 'The tap drips' },
  ]);
});

test('a confirmation notifies the resident, and a visit that has started can’t be cancelled', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  const slot = await addSlot(building.manager, TOMORROW_AT_NINE);
  const request = await addRequest(resident, { slotId: slot.id });
  const page = await openApp(resident);
  await expect(shown(page, 'Open requests · 1')).toBeVisible();
  await hearsEvents(page);

  await building.manager.post(`/requests/${request.id}/status`, { status: 'scheduled' });
  await shown(page, 'Visit confirmed').click();
  await expect(page).toHaveURL(DETAIL);
  await expect(page.getByRole('button', { name: 'Cancel request' })).toBeVisible();

  await building.restart({ now: '2027-01-21T06:05:00Z' });
  await page.reload();
  await expect(shown(page, /only the dispatcher can change this request/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cancel request' })).toHaveCount(0);
});

test('offline, requests can be read after a restart, and booking waits for a connection', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  const request = await addRequest(resident);
  const page = await openApp(resident);
  await page.waitForFunction(
    (id) => navigator.serviceWorker.controller && Object.keys(localStorage).some((key) => key.includes(id)),
    request.id,
  );
  await page.network.goOffline();
  await page.visit('/requests');
  await shown(page, request.description).click();
  await expect(page.getByRole('listitem')).toHaveText([/Request sent/]);
  await expect(page.getByRole('button', { name: 'Cancel request' })).toBeDisabled();

  await press(page, 'Back');
  await press(page, 'New request');
  await fillForm(page, 'No hot water', 'Time to be agreed');
  await expect(shown(page, /Booking needs a connection/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send request' })).toBeDisabled();

  await page.network.goOnline();
  await press(page, 'Send request');
  await expect(page).toHaveURL(DETAIL);
  expect((await requestsOf(resident))[0]).toMatchObject({ description: 'No hot water', slotId: null });
});
