import { readFile } from 'node:fs/promises';
import { meterMaker } from '../backend/testing/meters.js';
import { plainImage } from '../backend/testing/photos.js';
import { expect, expectAccessible, test } from './support/index.js';
import { button, doubleTap, press, shown } from './support/locators.js';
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

test('at the largest text size, the dial stays in sight over the keyboard, and a refusal is brought there', async ({
  building,
  openApp,
}) => {
  const { resident, meter } = await addHousehold(building);
  const viewport = { width: 320, height: 568 };
  const page = await openApp(resident, { path: `/meters/${meter.id}`, textSize: 2, viewport });
  await expect(dial(page)).toBeFocused();
  await page.network.goOffline();
  await expect(page.getByText(/^No connection/)).toBeVisible();
  await page.setViewportSize({ ...viewport, height: 360 });
  await expect(dial(page)).toBeInViewport({ ratio: 0.95 });
  await page.setViewportSize(viewport);
  await enterReading(page, '120,1');
  await expect(page.getByText(/can’t be less than/)).toBeInViewport({ ratio: 0.5 });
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
  const { resident, meters } = await addHousehold(building, [
    ...FOUR_METERS,
    { type: 'electricity_half_peak', lastValue: '4100' },
    { type: 'heat', lastValue: '21.300' },
  ]);
  const spouse = await building.addResident(resident.apartment);
  const page = await openApp(resident);
  await meters[1].send('66.1', {}, spouse);
  await page.getByRole('button', { name: /Send by 25\sJanuary.*1 of 6/ }).click();
  await expect(meterCard(page, 'Hot water')).toContainText(spouse.phone.slice(-2));

  await page.getByRole('button', { name: 'Enter readings' }).click();
  await expect(dial(page)).toBeFocused();
  await page.keyboard.type('00124345');
  await expect(page.getByRole('status')).toHaveText(/Used: 3.845\sm³/);
  await doubleTap(button(page, 'Send and next'));
  await expect(page.getByRole('heading', { name: /Electricity, day\s\(T1\)/ })).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await enterEach(page, { T1: '23610,4', T2: '8170.5', T3: '4180', Heating: '000022,4' });
  await expect(shown(page, 'All sent').last()).toBeVisible();
  await expect(page.getByText(/^One meter, 3 tariffs/)).toBeVisible();
  await expect(meterCard(page, 'Heating')).toContainText(/22\.400 Gcal/);

  await meterCard(page, 'Electricity, day').click();
  await dial(page).clear();
  await page.keyboard.type('23600,7');
  await page.keyboard.press('Enter');
  await expect(meterCard(page, 'Electricity, day')).toContainText(/23600\.7 kWh.*Accepted/);
  expect((await Promise.all(meters.map(valuesOf))).flat()).toEqual([
    '124.345',
    '66.100',
    '23600.700',
    '23610.400',
    '8170.500',
    '4180.000',
    '22.400',
  ]);
});

test('a questioned value can be kept, and then corrected with its photo staying until that is deleted', async ({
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

  await page.goBack();
  await press(page, 'Delete the sent photo');
  await press(page.getByRole('dialog'), 'Delete');
  await expect(page.getByRole('button', { name: /The photo that was sent/ })).toBeHidden();
  await expect
    .poll(async () => (await meter.listed()).current)
    .toMatchObject({ value: '125.000', photoKey: null });
});

test('when two values are swapped, each photo follows its value, whoever took it', async ({
  building,
  openApp,
}) => {
  const { resident, meters } = await addHousehold(building, [
    { lastValue: '64' },
    { type: 'hot_water', lastValue: '20' },
  ]);
  const [cold, hot] = meters;
  const spouse = await building.addResident(resident.apartment);
  const { key } = await spouse.upload('/media', await plainImage(80, 60).jpeg().toBuffer());
  await hot.send('69.5', { photoKey: key }, spouse);
  const page = await openApp(resident, { path: cold.path });
  await choosePhoto(page);
  await enterReading(page, '23.4');
  await page.getByRole('button', { name: /^Swap: 69\.500 here/ }).click();
  await expect(shown(page, 'All sent')).toBeVisible();

  await expect
    .poll(async () => (await hot.listed()).current)
    .toMatchObject({ value: '23.400', photoKey: expect.any(String) });
  expect((await hot.listed()).current.photoKey).not.toBe(key);
  await expect
    .poll(async () => (await cold.listed()).current)
    .toMatchObject({ value: '69.500', photoKey: key });
});

test('a draft and its photo survive a restart beside the accepted value, and a later photo makes no second reading', async ({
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
  await expect(page.getByText(/^Accepted: 125\.000/)).toBeVisible();
  await expect(shown(page, 'This number has not been sent yet.')).toBeVisible();
  await expect(page.getByRole('button', { name: /Remove/ })).toBeVisible();
  await enterReading(page, '125');
  await expect
    .poll(async () => (await meter.readings()).map(({ photoKey }) => Boolean(photoKey)))
    .toEqual([true]);
});

test('an owner of two is led from the apartment that is done to the one that is due', async ({
  building,
  openApp,
}) => {
  const { resident, meter } = await addHousehold(building);
  const apartment = await building.addApartment({ number: '15' });
  await building.link(apartment, resident.phone);
  await meterMaker(building.manager, resident)({ serial: 'B-15' }, { ...resident, apartment });
  await meter.send('125');
  const page = await openApp(resident);
  await expect(shown(page, 'Apt. 1: all sent')).toBeVisible();
  await page.getByRole('button', { name: /Apt\. 15: readings are due/ }).click();
  await meterCard(page, 'Cold water').click();
  await expect(page.getByText(/^Apt\. 15 · /)).toBeVisible();
});

test('the calendar is given a monthly reminder for the opening day', async ({ building, openApp }) => {
  const page = await openApp((await addHousehold(building)).resident, { path: '/meters' });
  const download = page.waitForEvent('download');
  await press(page, 'Remind me in my calendar');
  const lines = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
  expect(lines).toEqual(
    expect.arrayContaining(['DTSTART:20270215T090000Z', 'RRULE:FREQ=MONTHLY;BYMONTHDAY=15', 'BEGIN:VALARM']),
  );
});
