import { expect, signInThroughScreens, test } from './support/index.js';
import { shown } from './support/locators.js';
import {
  FOUR_METERS,
  addHousehold,
  choosePhoto,
  enterEach,
  enterReading,
  meterCard,
} from './support/meters.js';

const UNSENT = 'Saved on this phone, not sent yet. Connect by the 25th';
const storedOf = async (meter) =>
  (await meter.readings()).map(({ value, photoKey }) => [value, Boolean(photoKey)]);

/** Starts once with a connection on Home, then cold on Meters with none. */
async function openInCloset(openApp, resident) {
  const page = await openApp(resident);
  await page.waitForFunction(
    () =>
      navigator.serviceWorker.controller &&
      Object.keys(localStorage).some((key) => key.includes('"meters"]')),
  );
  await page.network.goOffline();
  await page.visit('/meters');
  await page.getByRole('button', { name: 'Enter readings' }).click();
  return page;
}

test('five are queued and one is refused: four arrive, and one shows its reason and can be fixed', async ({
  building,
  openApp,
}) => {
  const kitchen = { type: 'hot_water', lastValue: '310', location: 'Kitchen' };
  const { resident, meters } = await addHousehold(building, [...FOUR_METERS, kitchen]);
  const page = await openInCloset(openApp, resident);
  await enterEach(page, { 'Cold water': '125', 'Hot water': '66' });
  await expect(page.getByText(/3 of 5 · Kitchen/)).toBeVisible();
  await enterReading(page, '312');
  await enterEach(page, { 'Electricity, day': '23600', 'Electricity, night': '8170' });
  await expect(page).toHaveURL(/\/meters$/);
  await page.reload();
  await expect(shown(page, UNSENT)).toHaveCount(5);

  await meters[0].correct('126');
  await page.network.goOnline();
  await expect(shown(page, 'Accepted')).toHaveCount(4);
  await expect(meterCard(page, 'Cold water')).toContainText(/Refused.*less than the previous one, 126\.000/);
  expect((await Promise.all(meters.map(storedOf))).map((stored) => stored.length)).toEqual([0, 1, 1, 1, 1]);

  await meterCard(page, 'Cold water').click();
  await enterReading(page, '126.5');
  await expect(shown(page, 'Accepted')).toHaveCount(5);
});

test('edits made offline collapse into one reading that keeps the photo', async ({ building, openApp }) => {
  const { resident, meter } = await addHousehold(building);
  const page = await openInCloset(openApp, resident);
  await choosePhoto(page);
  await enterReading(page, '124');
  await meterCard(page, 'Cold water').click();
  await enterReading(page, '125');
  await expect(meterCard(page, 'Cold water')).toContainText(/125\.000.*Not sent/);
  await page.network.goOnline();
  await expect.poll(() => storedOf(meter)).toEqual([['125.000', true]]);
});

test('the answer is lost and the app dies: exactly one reading with its photo', async ({
  building,
  openApp,
}) => {
  const { resident, meter } = await addHousehold(building);
  const page = await openApp(resident, { path: meter.path });
  await choosePhoto(page);
  const lost = page.network.loseAnswer(/^POST \/meters/);
  await enterReading(page, '125');
  await lost;
  await page.goto('about:blank');
  await page.visit('/meters');
  await expect.poll(() => storedOf(meter)).toEqual([['125.000', true]]);
  await expect(meterCard(page, 'Cold water')).toContainText('Accepted');
});

test("after a 401 the reading waits for its own user, and never leaves under another's token", async ({
  building,
  openApp,
}) => {
  const { resident, meter } = await addHousehold(building);
  const spouse = await building.addResident(resident.apartment);
  const page = await openInCloset(openApp, resident);
  await choosePhoto(page);
  await enterReading(page, '125');
  await expect(shown(page, UNSENT)).toBeVisible();
  await resident.post('/auth/sign-out');
  await page.network.goOnline();

  await expect(page).toHaveURL(/phone/);
  await signInThroughScreens(page, building, spouse.phone);
  await page.visit('/meters');
  await expect(meterCard(page, 'Cold water')).toContainText('To enter');
  await page.visit('/profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  expect(await meter.readings(spouse)).toEqual([]);

  await expect(page).toHaveURL(/phone/);
  await signInThroughScreens(page, building, resident.phone);
  await expect
    .poll(async () =>
      (await meter.readings(spouse)).map(({ userId, photoKey }) => [userId, Boolean(photoKey)]),
    )
    .toEqual([[resident.id, true]]);
});

test('signing out with an unsent reading warns first', async ({ building, openApp }) => {
  const page = await openInCloset(openApp, (await addHousehold(building)).resident);
  await enterReading(page, '125');
  await expect(shown(page, UNSENT)).toBeVisible();
  await page.visit('/profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toContainText(/not been sent|not sent|unsent/);
});

test('two tabs keep both of their readings', async ({ building, openApp }) => {
  const { resident, meters } = await addHousehold(building, FOUR_METERS.slice(0, 2));
  const page = await openInCloset(openApp, resident);
  const otherTab = await page.context().newPage();
  await otherTab.goto(`/app${meters[1].path}`);
  await enterReading(otherTab, '66');
  await expect(shown(otherTab, UNSENT)).toHaveCount(1);
  await enterReading(page, '125');
  await expect(shown(otherTab, UNSENT)).toHaveCount(2);
  await page.network.goOnline();
  await expect
    .poll(() => Promise.all(meters.map(storedOf)))
    .toEqual([[['125.000', false]], [['66.000', false]]]);
});

test('a reading that arrives after the window is kept with its photo, and the resident is told', async ({
  building,
  openApp,
}) => {
  const { resident, meter } = await addHousehold(building);
  const page = await openInCloset(openApp, resident);
  await choosePhoto(page);
  await enterReading(page, '125');
  await expect(shown(page, UNSENT)).toBeVisible();
  await building.restart({ now: '2027-01-27T09:00:00Z' });
  await page.network.goOnline();

  await expect(meterCard(page, 'Cold water')).toContainText(/Refused.*readings for January were closed/);
  await expect.poll(() => storedOf(meter)).toEqual([['125.000', true]]);
  expect((await meter.listed()).lastValue).toBe('120.500');
  await meterCard(page, 'Cold water').click();
  await page.getByRole('button', { name: 'Understood' }).click();
  await expect(page.getByText('125.000 was not accepted')).toBeHidden();
});

test('a late reading stops showing as refused once staff have taken it', async ({ building, openApp }) => {
  const { resident, meter } = await addHousehold(building);
  const page = await openInCloset(openApp, resident);
  await enterReading(page, '125');
  await expect(shown(page, UNSENT)).toBeVisible();
  await building.restart({ now: '2027-01-27T09:00:00Z' });
  await page.network.goOnline();
  await expect(meterCard(page, 'Cold water')).toContainText('Refused');

  const desk = await openApp(building.manager, { path: '/staff/readings' });
  await desk.getByRole('radio', { name: 'Late · 1' }).click();
  await desk.getByRole('button', { name: 'Accept' }).click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Accept' }).click();
  await expect(meterCard(page, 'Cold water')).not.toContainText('Refused');
  await expect(meterCard(page, 'Cold water')).toContainText('125.000');
  expect((await meter.listed()).lastValue).toBe('125.000');
});

test('a reading for a meter that was taken out of use meanwhile is shown until the resident has seen it', async ({
  building,
  openApp,
}) => {
  const { resident, meter } = await addHousehold(building);
  const page = await openInCloset(openApp, resident);
  await enterReading(page, '125.5');
  await expect(shown(page, UNSENT)).toBeVisible();
  await building.manager.delete(meter.path);
  await page.network.goOnline();

  await expect(page.getByRole('alert')).toContainText(/125\.5 was not accepted.*no longer in use/);
  await page.getByRole('button', { name: 'Understood' }).click();
  await expect(page.getByRole('alert')).toBeHidden();
});
