import { startNetwork } from './network.js';
import { recordNotifications, workerReady } from './notifications.js';

function storageOf(origin, person, textSize) {
  const localStorage = Object.entries({
    session: person && { token: person.token, userId: person.id },
    'text-size': textSize,
  })
    .filter(([, value]) => value)
    .map(([name, value]) => ({ name, value: JSON.stringify(value) }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/**
 * Opens the web app in a context of its own, signed in as `person` unless that is null. The page gains
 * `network`, `notifications` and `visit(path)`. Other options go to Playwright's `newContext`.
 */
export async function openPage({ browser, serverUrl, onError }, person, options = {}) {
  const { path = '/', permissions = [], notificationPermission, textSize, ...contextOptions } = options;
  const proxy = await startNetwork(new URL(serverUrl).port);
  const context = await browser.newContext({
    baseURL: proxy.url,
    permissions,
    storageState: storageOf(proxy.url, person, textSize),
    ...contextOptions,
  });
  context.on('close', proxy.close).on('weberror', (failure) => onError(failure.error()));
  const notifications = await recordNotifications(
    context,
    notificationPermission ?? (permissions.includes('notifications') ? 'granted' : 'default'),
  );
  const page = await context.newPage();

  const network = {
    ...proxy,
    /** No signal: the browser says that it is offline, and every connection is gone. */
    async goOffline() {
      proxy.cut();
      await context.setOffline(true);
    },
    async goOnline() {
      proxy.restore();
      await context.setOffline(false);
    },
  };
  const visit = (screen) => page.goto(`/app${screen}`);
  await visit(path);
  // Only the service worker can notify.
  if (notificationPermission === 'granted' || permissions.includes('notifications')) await workerReady(page);
  return Object.assign(page, { network, notifications, visit });
}

/** Signs in as a person does, from the Phone entry screen. */
export async function signInThroughScreens(page, building, phone) {
  await page.getByRole('textbox').fill(phone);
  await page.keyboard.press('Enter');
  const code = await building.codeFor(phone);
  await page.locator('input[autocomplete="one-time-code"]').fill(code);
  await page.waitForURL((url) => !/\/(phone|code)$/.test(url.pathname));
}
