import { rm } from 'node:fs/promises';
import { textsAt } from '../backend/testing/chat.js';
import { postAs } from '../backend/testing/news.js';
import { ras } from '../backend/testing/server-process.js';
import { messages, threadOf, write } from './support/chat.js';
import { expect, test } from './support/index.js';
import { shown } from './support/locators.js';
import { addHousehold, enterReading, meterCard } from './support/meters.js';

const noConnection = (page) => page.getByText(/No connection/).filter({ visible: true });

async function run(building, ...args) {
  const { code, stderr } = await ras(args, building.env);
  expect(code, stderr).toBe(0);
}

test('after the server is killed, open apps send what waited and follow the news again', async ({
  building,
  openApp,
}) => {
  const { resident, meter } = await addHousehold(building);
  await postAs(building.manager, 'Before the crash');
  const [news, chat, meters] = await Promise.all(
    ['/news', '/chat', '/meters'].map((path) => openApp(resident, { path })),
  );
  await expect(shown(news, 'Before the crash')).toBeVisible();
  await expect(chat.getByText('No messages yet')).toBeVisible();
  await meterCard(meters, 'Cold water').click();
  await expect(meters.getByRole('heading', { name: 'Cold water', level: 1 })).toBeVisible();

  await building.restart({
    signal: 'SIGKILL',
    async whileDown() {
      await write(chat, 'Is anyone there?');
      await enterReading(meters, '125');
      await expect(noConnection(news)).toBeVisible();
      await expect(shown(news, 'Before the crash')).toBeVisible();
      await expect(shown(messages(chat), 'Queued')).toBeVisible();
    },
  });
  await postAs(building.manager, 'After the crash');

  const afterBackoff = expect.configure({ timeout: 60_000 });
  await afterBackoff(shown(news, 'After the crash').first()).toBeVisible();
  await afterBackoff(noConnection(news)).toBeHidden();
  await afterBackoff(shown(messages(chat), 'Sent')).toBeVisible();
  await afterBackoff.poll(meter.readings).toMatchObject([{ value: '125.000', status: 'accepted' }]);
  expect(await textsAt(resident, threadOf(resident))).toEqual(['Is anyone there?']);
});

test('after a restore, open apps drop what was undone, send what waited and go on', async ({
  building,
  openApp,
}, testInfo) => {
  const { manager, env } = building;
  const { resident, meter } = await addHousehold(building);
  await postAs(manager, 'In the backup');
  const backup = testInfo.outputPath('backup.tar.gz');
  await run(building, 'backup', backup);

  await postAs(manager, 'Undone post');
  await meter.send('131.700');
  const latecomer = await building.addResident();
  const [news, chat, meters] = await Promise.all(
    ['/news', '/chat', '/meters'].map((path) => openApp(resident, { path })),
  );
  const latecomersHome = await openApp(latecomer);
  await write(chat, 'Undone message');
  await expect(shown(messages(chat), 'Sent')).toBeVisible();
  await expect(shown(news, 'Undone post')).toBeVisible();
  await expect(meterCard(meters, 'Cold water')).toHaveAccessibleName(/131\.7/);
  await expect(latecomersHome.getByRole('heading', { name: /^Apartment/ })).toBeVisible();

  await building.restart({
    async whileDown() {
      await write(chat, 'Written meanwhile');
      await rm(env.RAS_DATA_DIR, { recursive: true });
      await run(building, 'restore', backup);
    },
  });

  const afterBackoff = expect.configure({ timeout: 60_000 });
  await afterBackoff(shown(news, 'Undone post')).toBeHidden();
  await expect(shown(news, 'In the backup')).toBeVisible();
  await afterBackoff(meterCard(meters, 'Cold water')).toHaveAccessibleName(/120\.5/);
  await afterBackoff(shown(messages(chat), 'Undone message')).toBeHidden();
  await afterBackoff.poll(() => textsAt(resident, threadOf(resident))).toEqual(['Written meanwhile']);
  await expect(shown(messages(chat), 'Written meanwhile')).toHaveCount(1);
  // An account made after the backup is gone, so its app goes back to sign-in.
  await afterBackoff(latecomersHome).toHaveURL(/phone/);

  await postAs(manager, 'After the restore');
  await expect(shown(news, 'After the restore').first()).toBeVisible();
});
