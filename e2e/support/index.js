import { test as base, expect } from '@playwright/test';
import { startBuildingProcess } from '../../backend/testing/server-process.js';
import { openPage } from './app.js';

export { expect };
export { expectAccessible } from './accessibility.js';
export { signInThroughScreens } from './app.js';
export { hearsEvents, tapLastNotification, workerReady } from './notifications.js';

export const test = base.extend({
  /** Where the server's clock starts, and further settings for it. Set them with `test.use`. */
  now: ['2027-01-20T09:00:00Z', { option: true }],
  serverEnv: [{}, { option: true }],

  building: async ({ now, serverEnv }, use, testInfo) => {
    const env = { RAS_PAYMENTS: 'stand-in', ...serverEnv };
    const building = await startBuildingProcess({ now, env, postgres: false });
    await use(building);
    const { stderr } = building.process().output;
    if (stderr) await testInfo.attach('server log', { body: stderr });
    await building.close();
  },

  openApp: async ({ browser, building }, use) => {
    const pages = [];
    const uncaught = [];
    const host = {
      browser,
      serverUrl: building.url,
      onError: (error) => uncaught.push(error.stack || error.message),
    };
    await use(async (person, options) => {
      const page = await openPage(host, person, options);
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(uncaught, 'uncaught errors in the page').toEqual([]);
  },
});
