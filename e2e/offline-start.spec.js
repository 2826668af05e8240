import { expect, test, workerReady } from './support/index.js';

const stored = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('cache:')));
const homeOf = (page, { apartment }) => page.getByRole('heading', { name: `Apartment ${apartment.number}` });

test('the app starts with no connection, on screens that were never opened too', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  const page = await openApp(resident);
  await expect(homeOf(page, resident)).toBeVisible();
  await workerReady(page);
  await expect.poll(async () => String(await stored(page))).toContain('["me"]');

  await page.network.goOffline();
  await page.goto('about:blank');
  // With the browser's own cache empty, only the worker has the app's files.
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');
  await page.visit('/');
  await expect(homeOf(page, resident)).toBeVisible();
  const strip = page.getByText(/No connection\. Updated/).filter({ visible: true });
  await expect(strip).toBeVisible();
  expect(
    await page.evaluate(() =>
      document.fonts.ready.then((fonts) => [...fonts].filter(({ status }) => status === 'error')),
    ),
  ).toEqual([]);

  await page.visit('/meters');
  await expect(page.getByRole('tab', { name: /Meters/, selected: true })).toBeVisible();
  await expect(strip).toBeVisible();
  await page.network.goOnline();
  await expect(strip).toBeHidden();
});

test('an unlinking made while the app was closed clears the apartment at the next contact', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  const page = await openApp(resident);
  const holdsApartment = () =>
    page.evaluate((id) => JSON.stringify(localStorage).includes(id), resident.apartment.id);
  await expect.poll(holdsApartment).toBe(true);

  await page.goto('about:blank');
  await building.unlink(resident.apartment, resident);
  await page.visit('/');
  await expect(page).toHaveURL(/awaiting-link/);
  await expect.poll(holdsApartment).toBe(false);
});

test('a session that ends on the server ends in every tab, and leaves no cache', async ({
  building,
  openApp,
}) => {
  const resident = await building.addResident();
  const page = await openApp(resident);
  const otherTab = await page.context().newPage();
  await otherTab.goto('/app/');
  for (const tab of [page, otherTab]) await expect(homeOf(tab, resident)).toBeVisible();

  await resident.post('/auth/sign-out');
  for (const tab of [page, otherTab]) await expect(tab).toHaveURL(/phone/);
  await expect(async () => expect(await stored(page)).toEqual([])).toPass();
});
