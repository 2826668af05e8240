import { readdirSync } from 'node:fs';
import { findFaults } from './screens/faults.js';
import { pickRecords, startDemo } from './screens/sample.js';
import { STOPS } from './screens/stops.js';
import { arriveAt, settle } from './screens/tour.js';
import { expect, expectAccessible, test as base } from './support/index.js';

// Axe is the slow part and its findings hardly depend on the width, so it runs once in each language.
const VIEWS = [
  { language: 'ru', width: 320, height: 568, textSize: 200 },
  { language: 'ru', width: 320, height: 568, textSize: 100, axe: true },
  { language: 'en', width: 1280, height: 800, textSize: 100, axe: true },
];

const test = base.extend({
  demo: [
    async ({}, use) => {
      const demo = await startDemo(24);
      await use({ ...demo, records: await pickRecords(demo.people) });
      await demo.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  building: ({ demo }, use) => use(demo),
});

test('the tour of the screens leaves out no route', () => {
  test.skip(Boolean(process.env.TOUR), 'the tour is of one feature');
  const routes = readdirSync(new URL('../frontend/app', import.meta.url), { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.endsWith('_layout.js'))
    .map((file) => file.replaceAll('\\', '/').replace(/\.js$/, ''));
  const visited = new Set(Object.values(STOPS).flatMap((stops) => stops.map(({ route }) => route)));
  expect([...visited].sort()).toEqual(routes.sort());
});

test('the check of a screen finds each kind of fault', async ({ page }) => {
  await page.setContent(`
    <p>Осталось {{count}}</p> <p>board.later</p> <p>Нажмите Send</p>
    <p style="width: 2000px">Широко</p>
    <p style="width: 20px; overflow: hidden">Обрезано</p>
    <p style="width: 20px; overflow-wrap: anywhere">Разорвано</p>
    <button>Мелко</button>
    <p style="position: fixed; bottom: 0">Скрыто</p>
    <div role="tablist" style="position: fixed; bottom: 0; width: 100%; height: 65px"></div>`);
  expect(await page.evaluate(findFaults, { language: 'ru' })).toEqual(
    expect.arrayContaining([
      'unfilled blank: Осталось {{count}}',
      'raw key: board.later',
      'English in Russian: Нажмите Send',
      'off the side: Широко',
      'cut short: Обрезано',
      'broken word: Разорвано',
      'small target: Мелко',
      'behind the tab bar: Скрыто',
    ]),
  );
});

test('Home shows the emergency number, Requests and Bills without scrolling', async ({ demo, openApp }) => {
  const page = await openApp(demo.people.resident, { locale: 'ru' });
  await settle(page);
  const tabBar = await page.getByRole('tablist').boundingBox();
  for (const name of [/^Аварийная служба/, /^Заявки/, /^Счета/]) {
    const { y, height } = await page.getByRole('button', { name }).first().boundingBox();
    expect(y + height, name.source).toBeLessThanOrEqual(tabBar.y);
  }
});

for (const { language, width, height, textSize, axe } of VIEWS) {
  for (const [who, stops] of Object.entries(STOPS).filter(([, stops]) => stops.length > 0)) {
    test(`screens of the ${who} in ${language} at ${width} dp and ${textSize}% text`, async ({
      demo,
      openApp,
    }) => {
      test.slow();
      const { people, records } = demo;
      const page = await openApp(people[who], {
        locale: language,
        viewport: { width, height },
        textSize: textSize / 100,
        serviceWorkers: 'block',
      });
      await settle(page);

      for (const stop of stops) {
        const name = [stop.route, stop.press].filter(Boolean).join(', ');
        await test.step(name, async () => {
          await arriveAt(page, stop, { records, language });
          await expect.soft.poll(() => page.evaluate(findFaults, { language }), name).toEqual([]);
          if (axe) await expectAccessible(page);
        });
      }
    });
  }
}
