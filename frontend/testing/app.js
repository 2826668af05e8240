import { phone } from './phone';
import { addAccount, server } from './server';

/** Lets `ms` pass on jest's fake timers. */
export const pass = (ms = 2000) => jest.advanceTimersByTimeAsync(ms);

/** Ends the app with no warning. Only the phone and the server remain. */
function kill() {
  const now = Date.now();
  // This also turns the fake clock back.
  jest.clearAllTimers();
  jest.setSystemTime(now);
  jest.resetModules();
  phone.listeners.clear();
  phone.tasks.clear();
  server.sockets.clear();
}

/**
 * Starts a fresh copy of the app's services from its entry file, with no screens. It needs fake timers.
 * `features(app)` replaces the real features. Modules required afterwards belong to this copy.
 */
export async function launch({ features, state = 'active' } = {}) {
  kill();
  phone.appState = state;
  require('./server').connectServer();
  const app = {
    ...require('@/services/auth'),
    ...require('@/services/cache'),
    ...require('@/services/clock'),
    ...require('@/services/http'),
    ...require('@/services/outbox'),
    ...require('@/services/push'),
    ...require('@/stores/connection'),
    ...require('@/stores/session'),
  };
  if (features)
    jest.doMock('@/services/runtime/features', () => ({
      features: [require('@/services/building/sync').default, ...features(app)],
    }));
  else jest.dontMock('@/services/runtime/features');
  jest.doMock('expo-router/entry', () => ({}));
  require('../index');
  app.startApp = require('@/services/runtime').startApp;
  if (state === 'active') await app.startApp();
  return app;
}

export async function signIn(app, phoneNumber = '+79120000001') {
  const me = server.accounts[phoneNumber] ?? addAccount(phoneNumber);
  await app.signInWithCode(phoneNumber, '000000');
  await pass();
  return me;
}
