// Runs the exported Android and iOS bundles over faked native modules, against the real server.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { after, describe, test } from 'node:test';
import vm from 'node:vm';
import { clientFor } from '../../backend/testing/client.js';
import { plainImage } from '../../backend/testing/photos.js';
import { pickRecords, startDemo } from '../../e2e/screens/sample.js';
import { addressOf, labelOf, STOPS } from '../../e2e/screens/stops.js';
import { embeddedAppConfig, phoneBundles } from '../setup/phone-bundles.js';
import { handsOn } from './phone/hands.js';
import { launch, newPhone } from './phone/launch.js';

const SENTRY_DSN = 'https://key@sentry.example/1';
const TASK_SUCCEEDED = 1;

const demo = await startDemo(24);
after(demo.close);
const { people } = demo;
const records = await pickRecords(people);
const appConfig = embeddedAppConfig();
const picture = await plainImage().jpeg().toBuffer();
const word = (key) => labelOf(key, 'ru');

let phonesUsed = 0;
const unusedPhone = () => `+7300500${String(++phonesUsed).padStart(4, '0')}`;

function phoneOf(person) {
  const state = newPhone(picture);
  if (!person) return state;
  state.storage.set('installed', '1');
  state.keychain.set('session', JSON.stringify({ token: person.token, userId: person.id }));
  return state;
}

/** Leaves a sheet or a screen as the platform's user would. Android's Back must not leave the app here. */
async function goBack(app, platform) {
  const state = () => `${Boolean(app.sheet())} ${app.screens()}`;
  const before = state();
  if (platform === 'android') {
    // A modal is a window of its own, and takes the press itself.
    if (app.sheet()) app.views.dispatch(app.sheet(), 'topRequestClose');
    else app.emit('hardwareBackPress');
  } else if (app.sheet()) await app.closeSheet(await word('common:close'));
  else await app.press(await word('common:back'));
  await app.until('the way back', () => state() !== before || app.seen.hasLeft);
  assert.ok(!app.seen.hasLeft, 'Back left the app');
  await app.settle();
}

async function visit(app, stop) {
  await app.until('the first screen', () => app.text());
  await app.settle();
  app.open(stop.from ?? addressOf(stop, records));
  await app.settle();
  if (stop.typePhone) await app.type(unusedPhone());
  if (stop.press) {
    await app.press(await word(stop.press));
    if (!stop.from) await app.until('a sheet', app.sheet);
  }
  // A tab has no screen of its own in a stack.
  const screen = stop.route.startsWith('(tabs)') ? '(tabs)' : stop.route.replace(/^\(.*?\)\//, '');
  await app.until(`the screen ${screen}`, () => app.screens().at(-1)?.includes(`${screen}-`));
  await app.settle();
  assert.notDeepEqual(app.headings().filter(Boolean), [], `No heading above: ${app.text()}`);
}

for (const { platform, file } of phoneBundles()) {
  const script = new vm.Script(readFileSync(file, 'utf8'), { filename: file });

  for (const sentryDsn of [undefined, SENTRY_DSN]) {
    function start(t, state, appState) {
      const app = handsOn(
        launch({ script, platform, appConfig, serverUrl: demo.url, sentryDsn, state, appState }),
      );
      t.after(app.kill);
      return app;
    }

    describe(`the ${platform} bundle ${sentryDsn ? 'with' : 'without'} Sentry`, () => {
      test('signs in, and its background task sends what was queued and tells of news', async (t) => {
        const [state, phone] = [phoneOf(null), unusedPhone()];
        const { apartment } = people.resident;
        await people.manager.post(`/apartments/${apartment.id}/residents`, { phone, kind: 'tenant' });
        const app = start(t, state);
        await app.type(phone);
        await app.press(await word('signIn:phone.submit'));
        await app.until('Code entry', () => app.screens().at(-1).includes('code'));
        await app.type(await demo.codeFor(phone));
        await app.until('Home', () => app.headings().some((heading) => heading.includes(apartment.number)));
        assert.ok(app.seen.isSplashHidden);

        app.open('/chat');
        await app.settle();
        state.online = false;
        await app.press(await word('chat:attach'));
        await app.press(await word('photos:choose'));
        await app.until('the photo', async () => app.canPress(await word('photos:remove')));
        await app.type('Течёт кран');
        await app.press(await word('common:send'));
        await app.see(await word('chat:states.queued'));
        app.emit('appStateDidChange', { app_state: 'background' });
        await app.settle();
        app.kill();

        state.online = true;
        const title = `Собрание ${phone}`;
        await people.manager.post('/news', { clientId: randomUUID(), title, body: 'Во дворе' });
        const woken = start(t, state, 'background');
        for (const taskName of state.tasks.keys()) {
          woken.emitFrom('ExpoTaskManager', 'TaskManager.executeTask', {
            executionInfo: { eventId: '1', taskName },
          });
        }
        await woken.until('the task to end', () => woken.seen.taskResults.length > 0);
        assert.deepEqual(woken.seen.taskResults, [TASK_SUCCEEDED]);
        assert.ok(JSON.stringify(woken.seen.notifications).includes(title));
        const own = clientFor(demo.url, JSON.parse(state.keychain.get('session')).token);
        const sent = (await own.get(`/apartments/${apartment.id}/messages`)).items;
        assert.deepEqual(
          sent.map(({ text, photoKey }) => [text, Boolean(photoKey)]),
          [['Течёт кран', true]],
        );
      });

      for (const [who, stops] of Object.entries(STOPS)) {
        test(`draws every screen of the ${who}`, async (t) => {
          const faults = [];
          let app;
          for (const stop of stops) {
            app ??= start(t, phoneOf(people[who]));
            try {
              await visit(app, stop);
              while (app.sheet() || app.canPress(await word('common:back'))) await goBack(app, platform);
              assert.deepEqual(app.seen.crashReports, []);
            } catch (error) {
              faults.push(
                `${[stop.route, stop.press].filter(Boolean).join(', ')}: ${error.message.slice(0, 1000)}`,
              );
              app.kill();
              app = null;
            }
          }
          assert.ok(faults.length === 0, faults.join('\n\n'));
        });
      }

      test(`${sentryDsn ? 'reports' : 'does not report'} an exception, and never its words`, async (t) => {
        const app = start(t, phoneOf(null));
        await app.until('the first screen', () => app.headings().length > 0);
        await app.settle();
        assert.equal(app.seen.sentryOptions?.dsn, sentryDsn);
        await app.crashWith('+79125550102');
        assert.equal(app.seen.crashReports.length, sentryDsn ? 1 : 0);
        assert.doesNotMatch(app.seen.crashReports.join(), /9125550102/);
      });
    });
  }
}
