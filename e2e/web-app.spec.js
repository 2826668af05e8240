import { chromium, devices } from '@playwright/test';
import { APP_BUILD } from '../rules/release.js';
import { chromiumLaunchOptions } from '../scripts/setup/chromium.js';
import { expect, test, workerReady } from './support/index.js';
import { button, field, heading, press } from './support/locators.js';

const HINT = 'Add the app to your home screen';

test('Chromium reports the app installable', async ({ building }, testInfo) => {
  // A private window, as Playwright's usual ones are, may install nothing.
  const context = await chromium.launchPersistentContext(
    testInfo.outputPath('profile'),
    chromiumLaunchOptions(),
  );
  try {
    const [page] = context.pages();
    await page.goto(`${building.url}/app/`);
    await workerReady(page);
    const devtools = await context.newCDPSession(page);
    const manifest = await devtools.send('Page.getAppManifest');
    expect([manifest.errors, JSON.parse(manifest.data).display]).toEqual([[], 'standalone']);
    expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  } finally {
    await context.close();
  }
});

test('the first screen’s files are fetched once, and before the main script is whole', async ({
  building,
  openApp,
}) => {
  const html = await (await fetch(`${building.url}/app/`)).text();
  const lastPart = html.match(/entry-\w+\.js/g).at(-1);
  for (const [part, person] of Object.entries({ 'sign-in': null, home: await building.addResident() })) {
    const page = await openApp(person, { path: '/../health', serviceWorkers: 'block' });
    const fetched = () => page.network.requests.flatMap((line) => line.match(/(?<=shared-).+(?=-)/) ?? []);
    let release;
    const held = new Promise((resolve) => (release = resolve));
    await page.route(`**/${lastPart}`, (route) => held.then(() => route.continue()));
    await page.goto('/app/', { waitUntil: 'commit' });
    await expect.poll(fetched).toEqual([part]);

    release();
    await expect(page.getByRole('heading').first()).toBeVisible();
    expect(fetched()).toEqual([part]);
  }
});

test('a phone’s browser is told how to install the app, and is asked to keep its storage', async ({
  building,
  openApp,
}) => {
  const iphone = await openApp(null, { userAgent: devices['iPhone 13'].userAgent });
  await expect(iphone.getByText(/^Tap Share/)).toBeInViewport();

  const android = await openApp(await building.addResident(), { userAgent: devices['Pixel 7'].userAgent });
  await android.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
  await android.reload();
  await expect(android.getByText(HINT)).toBeVisible();
  expect(await android.evaluate(() => window.askedToPersist)).toBe(true);
  await android.evaluate(() => dispatchEvent(new Event('appinstalled')));
  await expect(android.getByText(HINT)).toBeHidden();
});

test('a keyboard that covers the page, as Safari’s does, covers no field and no button', async ({
  building,
  openApp,
}) => {
  const KEYBOARD_TOP = 470;
  async function expectClear(page, input, control) {
    await input.focus();
    await page.evaluate((height) => {
      Object.defineProperty(visualViewport, 'height', { value: height });
      visualViewport.dispatchEvent(new Event('resize'));
    }, KEYBOARD_TOP);
    for (const part of [input, control]) {
      const isClear = ({ y, height }) => y >= 0 && y + height <= KEYBOARD_TOP;
      await expect.poll(async () => isClear(await part.boundingBox())).toBe(true);
    }
  }

  const signIn = await openApp(null);
  await expectClear(signIn, signIn.getByRole('textbox'), signIn.getByRole('button', { name: /code/i }));
  const chat = await openApp(await building.addResident(), { path: '/chat' });
  await expectClear(chat, chat.getByRole('textbox'), button(chat, 'Send'));
  const sheet = await openApp(building.manager, { path: '/staff/catalog' });
  await press(sheet, 'Add a service');
  await expectClear(sheet, field(sheet, 'Price'), button(sheet, 'Save'));
});

test('a proxy’s page is not kept as one of the app’s files: the install fails and is tried again', async ({
  building,
  openApp,
}) => {
  const page = await openApp(null, { path: '/manifest.webmanifest' });
  page.network.answerInstead(/shared-rest/, { type: 'text/html', body: '<h1>Sign in to the Wi-Fi</h1>' });
  await page.addInitScript(() => {
    const { register } = ServiceWorkerContainer.prototype;
    ServiceWorkerContainer.prototype.register = async function (url) {
      const registration = await register.call(this, url);
      registration.installing?.addEventListener(
        'statechange',
        ({ target }) => (window.workerState = target.state),
      );
      return registration;
    };
  });
  await page.visit('/');
  await page.waitForFunction(() => window.workerState === 'redundant');

  page.network.restore();
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await workerReady(page);
  const resident = await building.addResident();
  await page.evaluate(
    (session) => (localStorage.session = session),
    JSON.stringify({ token: resident.token, userId: resident.id }),
  );
  await page.visit('/news');
  await expect(heading(page, 'News')).toBeVisible();
});

test('an app too old for its server says so, and keeps what waits to be sent', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  const page = await openApp(resident, { path: '/chat', serviceWorkers: 'block' });
  await page.getByRole('textbox').fill('The tap leaks');
  const tooNew = {
    'x-server-time': String(Date.parse('2027-01-20T09:00:00Z')),
    'x-oldest-app-build': String(APP_BUILD + 1),
  };
  await page.route('**/messages', (route) =>
    route.fulfill({ status: 400, headers: tooNew, json: { error: { code: 'malformed' } } }),
  );
  await press(page, 'Send');
  await expect(page.getByText('The app needs an update')).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  const texts = async () =>
    (await resident.get(`/apartments/${resident.apartment.id}/messages`)).items.map(({ text }) => text);
  await expect.poll(texts).toEqual(['The tap leaks']);
});

test('the emergency number and the text size are on the first screen, with no signal too', async ({
  building,
  openApp,
}) => {
  await building.manager.patch('/settings', { emergencyPhone: '+74951234567' });
  const page = await openApp(null);
  const emergency = page.getByRole('button', { name: /^Emergency service.*495 123-45-67/ });
  const labelSize = () => page.getByText('Text size').evaluate((label) => getComputedStyle(label).fontSize);
  await expect(emergency).toBeInViewport();
  await press(page, 'Larger');
  await press(page, 'Larger');
  await workerReady(page);

  await page.network.goOffline();
  await page.reload();
  await expect(emergency).toBeVisible();
  expect(await labelSize()).toBe('21px');
});
