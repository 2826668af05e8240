import { expect, expectAccessible, signInThroughScreens, test } from './index.js';

const fetchStatus = (page, path, init) =>
  page.evaluate(
    ([...args]) =>
      fetch(...args)
        .then(async (answer) => (await answer.text(), answer.status))
        .catch(() => 'failed'),
    [path, init],
  );

test('the server starts at the chosen instant and restarts at another with its data', async ({
  building,
}) => {
  const serverDate = async () => {
    const { headers } = await building.manager.request('GET', '/me');
    return new Date(Number(headers.get('x-server-time'))).toISOString().slice(0, 10);
  };
  expect(await serverDate()).toBe('2027-01-20');
  await building.restart({ now: '2027-03-27T09:00:00Z' });
  expect(await serverDate()).toBe('2027-03-27');
});

test('a cut network ends open sockets and fails requests until it is restored', async ({ openApp }) => {
  const page = await openApp(null);
  await page.evaluate(
    () => new Promise((resolve) => ((window.probe = new WebSocket('/ws')).onopen = resolve)),
  );
  page.network.cut();
  await page.waitForFunction(() => window.probe.readyState === WebSocket.CLOSED, null, { timeout: 5000 });
  expect(await fetchStatus(page, '/health')).toBe('failed');
  page.network.restore();
  expect(await fetchStatus(page, '/health')).toBe(200);
});

test('a request whose answer is lost is carried out once', async ({ building, openApp }) => {
  const page = await openApp(null);
  const lost = page.network.loseAnswer(/^POST \/auth\/code/);
  const body = JSON.stringify({ phone: building.newPhone() });
  const init = { method: 'POST', headers: { 'content-type': 'application/json' }, body };
  expect(await fetchStatus(page, '/auth/code', init)).toBe('failed');
  await lost;
  expect(page.network.requests.filter((request) => request === 'POST /auth/code')).toHaveLength(1);
  expect(await fetchStatus(page, '/auth/code', init)).toBe(429);
});

test('a page opens signed in, or signs in through the screens', async ({ building, openApp }) => {
  const resident = await building.addResident();
  const signedIn = await openApp(resident);
  await expect(signedIn.getByRole('tab', { name: /News/ })).toBeVisible();

  const signedOut = await openApp(null);
  await expectAccessible(signedOut);
  await signInThroughScreens(signedOut, building, resident.phone);
  await expect(signedOut.getByRole('tab', { name: /News/ })).toBeVisible();
});
