import { ras } from '../backend/testing/server-process.js';
import { expect, expectAccessible, signInThroughScreens, test, workerReady } from './support/index.js';
import { button, heading, press } from './support/locators.js';

const codeInput = (page) => page.getByLabel('Code from the text message');
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

async function linkedPhone(building, number = '12') {
  const phone = building.newPhone();
  await building.link(await building.addApartment({ number }), phone);
  return phone;
}

async function askForCode(page, phone) {
  await page.getByLabel('Phone number').fill(phone);
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Enter the code')).toBeVisible();
}

/** Moves the server's clock and the browser's alike. */
async function skipMinutes(building, page, minutes) {
  const { headers } = await building.manager.request('GET', '/me');
  await building.restart({ now: Number(headers.get('x-server-time')) + minutes * 60_000 });
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + minutes * 60_000);
}

test('acceptance check 1: a linked phone and its code open Home on that apartment', async ({
  building,
  openApp,
}) => {
  await building.link(await building.addApartment({ number: '47' }), '+79123456789');
  const page = await openApp(null);

  await askForCode(page, '8 (912) 345-67-89');
  await expectAccessible(page);
  await page.keyboard.type(await building.codeFor('+79123456789'));

  await expect(heading(page, 'Apartment 47')).toBeVisible();
  await expect(page.getByText('No bills yet')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([/Home/, /News/, /Meters/, /Chat/]);
  await expectAccessible(page);

  await page.reload();
  await expect(heading(page, 'Apartment 47')).toBeVisible();
});

test('Phone entry shows the help line, and keeps a number that is too short', async ({
  building,
  openApp,
}) => {
  await building.manager.patch('/settings', { contactText: 'Dispatcher: 8 (495) 123-45-67, 9 to 18' });
  const page = await openApp(null);
  await expect(page.getByText('Dispatcher: 8 (495) 123-45-67, 9 to 18')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call +7 495 123-45-67' })).toBeVisible();

  await expect(page.getByRole('button', { name: /112/ })).toBeInViewport();
  await expect(page.getByRole('group', { name: 'Text size' })).toBeInViewport();

  await page.getByLabel('Phone number').fill('+7 912 345');
  await page.getByRole('button', { name: 'Get the code' }).click();
  await expect(page.getByRole('alert')).toContainText('11 digits');
  await expect(page.getByLabel('Phone number')).toHaveValue('+7 912 345');
  await expectAccessible(page);
});

test('Code entry outlives a reload, refuses a wrong code, and keeps one typed with no connection', async ({
  building,
  openApp,
}) => {
  const phone = await linkedPhone(building);
  const page = await openApp(null);
  await askForCode(page, phone);
  const code = await building.codeFor(phone);
  await page.reload();
  await expect(heading(page, 'Enter the code')).toBeVisible();
  expect(await page.locator('input[autocomplete="tel"]').count()).toBeLessThanOrEqual(1);

  await codeInput(page).fill(otherThan(code));
  await expect(page.getByText('Wrong code. Attempts left: 4.')).toBeVisible();
  await expect(codeInput(page)).toHaveValue('');

  page.network.cut();
  await codeInput(page).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByText('The server can’t be reached')).toBeVisible();
  page.network.restore();
  await press(page, 'Sign in');
  await expect(heading(page, 'Apartment 12')).toBeVisible();
});

test('Code entry with no number behind it leads to the one Phone entry', async ({ openApp }) => {
  const page = await openApp(null, { path: '/code' });
  for (let visit = 0; visit < 2; visit++) {
    await expect(page).toHaveURL(/\/phone$/);
    await expect(heading(page, 'Sign in')).toBeVisible();
    await expect(page.locator('input[autocomplete="tel"]')).toHaveCount(1);
    await page.visit('/code');
  }
});

test('another number can be given after Code entry was reloaded', async ({ building, openApp }) => {
  const page = await openApp(null);
  await askForCode(page, await linkedPhone(building));
  await page.reload();
  await press(page, 'Change the number');
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect(page.locator('input[autocomplete="tel"]')).toHaveCount(1);
});

test('a new code can be asked for only after the timer', async ({ building, openApp }) => {
  const phone = await linkedPhone(building);
  const page = await openApp(null);
  await askForCode(page, phone);
  await building.codeFor(phone);
  const resend = page.getByRole('button', { name: 'Send a new code' });
  await expect(page.getByText(/new code in (1:00|0:\d\d)/)).toBeVisible();
  await expect(resend).toBeHidden();

  await page.getByRole('button', { name: 'Change the number' }).click();
  await page.getByRole('button', { name: 'Get the code' }).click();
  await expect(page.getByText(/new code in (1:00|0:\d\d)/)).toBeVisible();

  await skipMinutes(building, page, 1);
  await resend.click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await codeInput(page).fill(await building.codeFor(phone));
  await expect(heading(page, 'Apartment 12')).toBeVisible();
});

test('five wrong codes lock the phone with a timer, and the operator’s code still lets its owner in', async ({
  building,
  openApp,
}) => {
  const phone = await linkedPhone(building);
  const page = await openApp(null);
  await askForCode(page, phone);
  const wrong = otherThan(await building.codeFor(phone));
  const timer = page.getByText(/Try again in (15:00|1[34]:\d\d)/);

  for (const left of [4, 3, 2, 1]) {
    await codeInput(page).fill(wrong);
    await expect(page.getByText(`Attempts left: ${left}.`)).toBeVisible();
  }
  await codeInput(page).fill(wrong);
  await expect(timer.last()).toBeVisible();
  await expect(codeInput(page)).toBeHidden();

  await press(page, 'Change the number');
  await expect(timer).toBeVisible();
  await expect(button(page, 'Get the code')).toBeDisabled();

  const { stdout } = await ras(['sign-in-code', phone], building.env);
  await press(page, 'I already have a code');
  await codeInput(page).fill(/\b\d{6}\b/.exec(stdout)[0]);
  await expect(heading(page, 'Apartment 12')).toBeVisible();
});

test('signing out offline revokes the token at the next connection', async ({ building, openApp }) => {
  const resident = await building.addResident();
  const page = await openApp(resident, { path: '/profile' });
  await button(page, 'Sign out').waitFor();
  await workerReady(page);
  await page.network.goOffline();
  await press(page, 'Sign out');
  await press(page.getByRole('dialog'), 'Sign out');
  await expect(heading(page, 'Sign in')).toBeVisible();
  const status = async () => (await resident.request('GET', '/me')).status;
  expect(await status()).toBe(200);

  await page.network.goOnline();
  await expect.poll(status).toBe(401);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(resident.token);
});

test('a token that the server refuses signs the user out', async ({ building, openApp }) => {
  const resident = await building.addResident();
  const page = await openApp(resident);
  await expect(heading(page, 'Apartment 1')).toBeVisible();

  await resident.post('/auth/sign-out');
  await expect(heading(page, 'Sign in')).toBeVisible();
  await page.visit('/news');
  await expect(heading(page, 'Sign in')).toBeVisible();
});

test('a stored sign-in that can’t be read leads to Phone entry', async ({ openApp }) => {
  const page = await openApp(null, { path: '/manifest.webmanifest' });
  await page.evaluate(() => localStorage.setItem('session', '{"token'));
  await page.visit('/');
  await expect(heading(page, 'Sign in')).toBeVisible();
});

test('the language follows the browser until the user chooses one', async ({ openApp }) => {
  const page = await openApp(null, { locale: 'ru-RU' });
  await expect(heading(page, 'Вход')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ru');

  await page.getByLabel('Номер телефона').fill('912');
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.getByLabel('Phone number')).toHaveValue('912');
  await page.reload();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
});

test('a link opened before sign-in is followed after it', async ({ building, openApp }) => {
  const phone = await linkedPhone(building);
  const page = await openApp(null, { path: '/news' });
  await signInThroughScreens(page, building, phone);
  await expect(page).toHaveURL(/\/app\/news$/);
  await expect(page.getByRole('tab', { name: 'News' })).toHaveAttribute('aria-selected', 'true');
});
