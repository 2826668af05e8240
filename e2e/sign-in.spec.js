import { expect, expectAccessible, signInThroughScreens, test } from './support/index.js';
import { heading } from './support/locators.js';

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

  await page.getByLabel('Phone number').fill('+7 912 345');
  await page.getByRole('button', { name: 'Get the code' }).click();
  await expect(page.getByRole('alert')).toContainText('11 digits');
  await expect(page.getByLabel('Phone number')).toHaveValue('+7 912 345');
  await expectAccessible(page);
});

test('a wrong code is refused with the attempts left, and the right one still works', async ({
  building,
  openApp,
}) => {
  const phone = await linkedPhone(building);
  const page = await openApp(null);
  await askForCode(page, phone);
  const code = await building.codeFor(phone);

  await codeInput(page).fill(otherThan(code));
  await expect(page.getByText('Wrong code. Attempts left: 4.')).toBeVisible();
  await expect(codeInput(page)).toHaveValue('');

  await codeInput(page).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(heading(page, 'Apartment 12')).toBeVisible();
});

test('a code typed with no connection is kept for another try', async ({ building, openApp }) => {
  const phone = await linkedPhone(building);
  const page = await openApp(null);
  await askForCode(page, phone);

  page.network.cut();
  await codeInput(page).fill(await building.codeFor(phone));
  await expect(page.getByText('The server can’t be reached')).toBeVisible();
  page.network.restore();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(heading(page, 'Apartment 12')).toBeVisible();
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

test('five wrong codes lock the phone for 15 minutes, with a timer', async ({ building, openApp }) => {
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

  await page.reload();
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await page.keyboard.press('Enter');
  await expect(timer).toBeVisible();
  await expect(page.getByRole('button', { name: 'Get the code' })).toBeDisabled();

  await skipMinutes(building, page, 15);
  await expect(timer).toBeHidden();
  await page.getByRole('button', { name: 'Get the code' }).click();
  await codeInput(page).fill(await building.codeFor(phone));
  await expect(heading(page, 'Apartment 12')).toBeVisible();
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
