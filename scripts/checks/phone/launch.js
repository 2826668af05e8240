import vm from 'node:vm';
import { expoGlobal } from './expo-modules.js';
import { emptyFiles } from './files.js';
import { createNetwork, SERVER_URL } from './network.js';
import { turboModules } from './turbo-modules.js';
import { createViews } from './views.js';

// What V8 has and Hermes lacks.
const BECOME_HERMES = `
  for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'])
    delete Intl[name];
  delete Array.prototype.toSorted;
  delete Array.fromAsync;
  delete Object.groupBy;
  delete Map.groupBy;
  for (const name of ['Iterator', 'WebAssembly', 'SharedArrayBuffer', 'Atomics', 'FinalizationRegistry', 'console'])
    delete globalThis[name];
`;

/** What a phone keeps while the app is not running. */
export const newPhone = (picture) => ({
  online: true,
  picture,
  storage: new Map(),
  keychain: new Map(),
  files: emptyFiles(),
  tasks: new Map(),
});

/** The host's timers, which end with the app. An exception in one goes to `onError`, as on a phone. */
function createTimers(onError) {
  const running = new Map();
  let lastId = 0;
  let isStopped = false;
  const starter =
    (start) =>
    (action, ms, ...args) => {
      const id = ++lastId;
      function fire() {
        if (start === setTimeout) running.delete(id);
        try {
          action(...args);
        } catch (error) {
          onError(error);
        }
      }
      if (!isStopped) running.set(id, start(fire, Math.min(ms || 0, 2 ** 31 - 1)));
      return id;
    };
  const clear = (id) => clearTimeout(running.get(id));
  const after = starter(setTimeout);
  return {
    globals: {
      setTimeout: after,
      setInterval: starter(setInterval),
      requestAnimationFrame: (draw) => after(() => draw(performance.now()), 16),
      ...{ clearTimeout: clear, clearInterval: clear, cancelAnimationFrame: clear },
    },
    stop() {
      isStopped = true;
      running.forEach(clearTimeout);
    },
  };
}

/**
 * Starts an exported bundle, given as a `vm.Script`, on the phone `state`. With the `appState` 'background' it draws
 * no screen, as when the system wakes it for its task. `seen.faults` gathers every exception, error and warning.
 */
export function launch({ script, platform, appConfig, serverUrl, sentryDsn, state, appState = 'active' }) {
  const seen = { faults: [], notifications: [], taskResults: [], crashReports: [], onException() {} };
  const fail = (error) => seen.faults.push(error.stack ?? String(error)) && error;
  const timers = createTimers((error) => context.ErrorUtils.reportFatalError(error));
  const later = (action) => timers.globals.setTimeout(action);
  const callables = {};
  const emit = (name, event) => later(() => callables.RCTDeviceEventEmitter().emit(name, event));
  const views = createViews(later);
  const network = createNetwork({ platform, serverUrl, state, emit, fail });
  const phone = { platform, appConfig, appState, state, seen, later, fail, views, network };

  const globals = {
    ...timers.globals,
    ...{ TextEncoder, atob, btoa },
    process: {
      env: { EXPO_PUBLIC_SERVER_URL: SERVER_URL, ...(sentryDsn && { EXPO_PUBLIC_SENTRY_DSN: sentryDsn }) },
    },
    HermesInternal: {
      hasPromise: () => true,
      enablePromiseRejectionTracker() {},
      getRuntimeProperties: () => ({}),
    },
    RN$Bridgeless: true,
    RN$registerCallableModule: (name, get) => (callables[name] = get),
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: views.manager,
    nativeModuleProxy: turboModules(phone),
    nativePerformanceNow: () => performance.now(),
    nativeLoggingHook: (text, level) => level >= 2 && fail(text),
    expo: expoGlobal(phone),
  };
  const context = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  vm.runInContext(BECOME_HERMES, context);
  Object.assign(context, globals);
  script.runInContext(context);
  if (appState === 'active')
    context.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });

  return {
    ...{ seen, views, network, emit },
    emitFrom: (module, name, event) => globals.expo.modules[module].emit(name, event),
    /** Throws inside the app, and settles once the exception has reached the system. */
    crashWith: (text) =>
      new Promise((resolve) => {
        seen.onException = resolve;
        later(() => vm.runInContext(`throw new Error(${JSON.stringify(text)})`, context));
      }),
    kill() {
      timers.stop();
      network.cut();
    },
  };
}
