import { expect, expectAccessible, test } from './support/index.js';
import { shown } from './support/locators.js';
import {
  FOUR_METERS,
  addHousehold,
  choosePhoto,
  dial,
  enterEach,
  enterReading,
  meterCard,
} from './support/meters.js';

const valuesOf = async (meter) => (await meter.readings()).map(({ value }) => value);

test('acceptance check 6: on day 20, 119.000 after 120.500 is refused and 125.000 is accepted', async ({
  building,
  openApp,
}) => {
  const { resident, meter } = await addHousehold(building);
  const page = await openApp(resident, { path: '/meters' });
  await meterCard(page, 'Cold water').click();
  await enterReading(page, '119.000');
  await expect(
    page.getByText('The reading can’t be less than the previous one, 120.500.').first(),
  ).toBeVisible();
  expect(await valuesOf(meter)).toEqual([]);
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  await enterReading(page, '125.000');
  await expect(meterCard(page, 'Cold water')).toContainText('Accepted');
  await expect(shown(page, 'All sent').last()).toBeVisible();
  expect(await valuesOf(meter)).toEqual(['125.000']);
  await expectAccessible(page);
});

test.describe('on day 27', () => {
  test.use({ now: '2027-01-27T09:00:00Z' });

  test('acceptance check 7: the form is disabled and shows "Opens on the 15th"', async ({
    building,
    openApp,
  }) => {
    const { resident } = await addHousehold(building);
    const page = await openApp(resident, { path: '/meters' });
    await meterCard(page, 'Cold water').click();
    await expect(dial(page)).not.toBeEditable();
    await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
    await expect(shown(page, 'Opens on the 15th')).toBeVisible();
  });
});

test.describe('at 23:00 in Moscow on the last day', () => {
  test.use({ now: '2027-01-25T20:00:00Z' });

  test('the window is open on a phone in Vladivostok whose clock is a year out', async ({
    building,
    openApp,
  }) => {
    const { resident } = await addHousehold(building);
    const page = await openApp(resident, { timezoneId: 'Asia/Vladivostok' });
    await page.clock.setSystemTime('2028-03-03T00:00:00Z');
    await page.visit('/meters');
    await page.getByRole('button', { name: 'Enter readings' }).click();
    await enterReading(page, '125');
    await expect(meterCard(page, 'Cold water')).toContainText('Accepted');
  });
});

test('one pass takes every meter, by comma or dot, and Home follows whoever sends', async ({
  building,
  openApp,
}) => {
  const { resident, meters } = await addHousehold(building, FOUR_METERS);
  const spouse = await building.addResident(resident.apartment);
  const page = await openApp(resident);
  await meters[1].send('66.1', {}, spouse);
  await page.getByRole('button', { name: /Open until the 25th, 1 of 4 sent/ }).click();
  await expect(meterCard(page, 'Hot water')).toContainText(spouse.phone.slice(-2));

  await page.getByRole('button', { name: 'Enter readings' }).click();
  await expect(dial(page)).toBeFocused();
  await page.keyboard.type('00124345');
  await expect(page.getByRole('status')).toHaveText(/Used: 3.845\sm³/);
  await page.getByRole('button', { name: 'Send and next' }).click();
  await enterEach(page, { 'Electricity, day': '23600,5', 'Electricity, night': '8170.5' });
  await expect(shown(page, 'All sent').last()).toBeVisible();
  expect((await Promise.all(meters.map(valuesOf))).flat()).toEqual([
    '124.345',
    '66.100',
    '23600.500',
    '8170.500',
  ]);
});

for (const { lastValue, typed, offered } of [
  { lastValue: '5.200', typed: '7350', offered: '7.350' },
  { lastValue: '99998', typed: '3', offered: '100003.000' },
]) {
  test(`after ${lastValue}, ${typed} offers ${offered} in one tap`, async ({ building, openApp }) => {
    const { resident, meter } = await addHousehold(building, [{ lastValue }]);
    const page = await openApp(resident, { path: meter.path });
    await enterReading(page, typed);
    await page.getByRole('button', { name: `Yes, send ${offered}` }).click();
    await expect(meterCard(page, 'Cold water')).toContainText('Accepted');
    expect(await valuesOf(meter)).toEqual([offered]);
  });
}

test('a questioned value can be kept, and then corrected with its photo staying', async ({
  building,
  openApp,
}) => {
  const { resident, meter } = await addHousehold(building);
  const page = await openApp(resident, { path: meter.path });
  await choosePhoto(page);
  await enterReading(page, '1250');
  await page.getByRole('button', { name: 'Keep 1250 and send' }).click();
  await expect.poll(async () => (await meter.readings())[0]?.photoKey).toBeTruthy();
  await expect(meterCard(page, 'Cold water')).not.toContainText('photo');

  await meterCard(page, 'Cold water').click();
  await expect(dial(page)).toHaveValue('1250');
  await expect(page.getByRole('button', { name: /The photo that was sent/ })).toBeVisible();
  await enterReading(page, '125');
  await expect(meterCard(page, 'Cold water')).toContainText(/125\.000.*Accepted/);
  const [corrected, first] = await meter.readings();
  expect([corrected.value, corrected.photoKey, first.replaced]).toEqual(['125.000', first.photoKey, true]);

  await meterCard(page, 'Cold water').click();
  await page.getByRole('button', { name: 'History' }).click();
  await expect(shown(page, 'Replaced')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Use in each of the last 12 months' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Photo of the reading 125\.000/ })).toBeVisible();
  await expectAccessible(page);
});

test('a value typed for the wrong meter goes to the right one', async ({ building, openApp }) => {
  const { resident, meters } = await addHousehold(building, FOUR_METERS.slice(0, 2));
  const page = await openApp(resident, { path: meters[0].path });
  await enterReading(page, '66.480');
  await page.getByRole('button', { name: /Yes, send it for “Hot water/ }).click();
  await expect(dial(page)).toHaveValue('');
  await enterReading(page, '124.1');
  await expect(shown(page, 'All sent')).toBeVisible();
  expect(await Promise.all(meters.map(valuesOf))).toEqual([['124.100'], ['66.480']]);
});

test('the typed value and photo survive a restart, and a later photo makes no second reading', async ({
  building,
  openApp,
}) => {
  const { resident, meter } = await addHousehold(building);
  await meter.send('125');
  const page = await openApp(resident, { path: meter.path });
  await choosePhoto(page);
  await dial(page).fill('126');
  await page.reload();
  await expect(dial(page)).toHaveValue('126');
  await expect(page.getByRole('button', { name: /Remove/ })).toBeVisible();
  await enterReading(page, '125');
  await expect
    .poll(async () => (await meter.readings()).map(({ photoKey }) => Boolean(photoKey)))
    .toEqual([true]);
});

test('an owner of two sees whose meter the form is for', async ({ building, openApp }) => {
  const { resident } = await addHousehold(building);
  await building.link(await building.addApartment({ number: '15' }), resident.phone);
  const page = await openApp(resident, { path: '/meters' });
  await meterCard(page, 'Cold water').click();
  await expect(page.getByText(/^Apt\. 1 · /)).toBeVisible();
});
