import { APP_BUILD } from '@ras/rules/release';
import { expect, signInThroughScreens, test, workerReady } from './support/index.js';
import { press, shown } from './support/locators.js';
import {
  FOUR_METERS,
  addHousehold,
  choosePhoto,
  dial,
  enterEach,
  enterReading,
  meterCard,
} from './support/meters.js';

const UNSENT = 'Saved on this phone, not sent yet. Connect by the 25th';
const API = ({ pathname }) => !pathname.startsWith('/app/');
const storedOf = async (meter) =>
  (await meter.readings()).map(({ value, photoKey }) => [value, Boolean(photoKey)]);

const keepsMeters = (page) =>
  page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('"meters"]')));

/** Starts once with a connection on Home, then cold on Meters with none. */
async function openInCloset(openApp, resident) {
  const page = await openApp(resident);
  await workerReady(page);
  await keepsMeters(page);
  await page.network.goOffline();
  await page.visit('/meters');
  await page.getByRole('button', { name: 'Enter readings' }).click();
  return page;
}

test('five are queued and a housemate sends one meanwhile: theirs stands, and the resident is told', async ({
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

  await meters[0].send('127.4', {}, await building.addResident(resident.apartment));
  await page.network.goOnline();
  await expect(shown(page, 'Accepted')).toHaveCount(5);
  await expect(meterCard(page, 'Cold water')).toContainText(
    /127\.400.*125\.000 was not counted\. Another value was entered after yours/,
  );
  expect((await Promise.all(meters.map(storedOf))).map((stored) => stored.length)).toEqual([2, 1, 1, 1, 1]);

  await meterCard(page, 'Cold water').click();
  await press(page, 'Understood');
  await press(page, 'History');
  await expect(shown(page, 'Not counted: a newer one stands')).toBeVisible();
});

test('"my number is right" leaves the closet with its photo, and waits for staff', async ({
  building,
  openApp,
}) => {
  const { resident, meter } = await addHousehold(building, [{ lastValue: '130.5' }]);
  const page = await openInCloset(openApp, resident);
  await choosePhoto(page);
  await enterReading(page, '128,3');
  await press(page, 'My number is right');
  await press(page.getByRole('dialog'), 'Send to be checked');
  await expect(meterCard(page, 'Cold water')).toContainText(/128\.300.*Not sent/);
  await page.network.goOnline();
  await expect(meterCard(page, 'Cold water')).toContainText(/128\.300.*Being checked/);
  await expect.poll(() => storedOf(meter)).toEqual([['128.300', true]]);
  expect((await meter.listed()).lastValue).toBe('130.500');
});

test('a proxy that answers 200 in the server’s place loses no reading and breaks nothing', async ({
  building,
  openApp,
}) => {
  const { resident, meter } = await addHousehold(building);
  const page = await openApp(resident, { path: meter.path });
  await expect(dial(page)).toBeEditable();
  await keepsMeters(page);
  // The server's own answer to /health lets the reading set out.
  await page.route(
    (url) => API(url) && url.pathname !== '/health',
    (route) => route.fulfill({ json: { ok: true } }),
  );
  const answered = page.waitForResponse(/\/readings$/);
  await enterReading(page, '125');
  await answered;
  await expect(page).toHaveURL(/\/meters$/);
  await expect(meterCard(page, 'Cold water')).toContainText(/125\.000.*Not sent/);

  await page.route(API, (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Sign in</h1>' }));
  await page.reload();
  await expect(meterCard(page, 'Cold water')).toContainText(/125\.000.*Not sent/);
  expect(await storedOf(meter)).toEqual([]);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect(meterCard(page, 'Cold water')).toContainText(/125\.000.*Accepted/);
  expect(await storedOf(meter)).toEqual([['125.000', false]]);
});

test('an app that is told it is outdated keeps its reading for the updated one', async ({
  building,
  openApp,
}) => {
  const { resident, meter } = await addHousehold(building);
  const page = await openInCloset(openApp, resident);
  await choosePhoto(page);
  await enterReading(page, '125');
  await expect(page).toHaveURL(/\/meters$/);
  const headers = {
    'x-server-time': `${Date.parse('2027-01-20T09:05:00Z')}`,
    'x-oldest-app-build': `${APP_BUILD + 1}`,
  };
  await page.route(API, (route) =>
    route.fulfill({ status: 400, headers, json: { error: { code: 'malformed' } } }),
  );
  await page.network.goOnline();
  await page.reload();
  await expect(page.getByText('The app needs an update')).toBeVisible();

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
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

test('two tabs keep both of their readings, and signing out warns of them', async ({ building, openApp }) => {
  const { resident, meters } = await addHousehold(building, FOUR_METERS.slice(0, 2));
  const page = await openInCloset(openApp, resident);
  const otherTab = await page.context().newPage();
  await otherTab.goto(`/app${meters[1].path}`);
  await enterReading(otherTab, '66');
  await expect(shown(otherTab, UNSENT)).toHaveCount(1);
  await enterReading(page, '125');
  await expect(shown(otherTab, UNSENT)).toHaveCount(2);
  await expect(page).toHaveURL(/\/meters$/);
  await page.visit('/profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toContainText(/not been sent|not sent|unsent/);
  await page.network.goOnline();
  await expect
    .poll(() => Promise.all(meters.map(storedOf)))
    .toEqual([[['125.000', false]], [['66.000', false]]]);
});

test('a reading that arrives after the window is kept with its photo, and is refused until staff take it', async ({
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

  const { id } = (await meter.readings())[0];
  await meter.correct('125', { readingId: id });
  await expect(meterCard(page, 'Cold water')).toContainText(/125\.000.*Accepted/);
});
