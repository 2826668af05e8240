// Expo's native modules, with only the methods that the app has been seen to need.
import { randomUUID } from 'node:crypto';
import { CACHE, fileSystem } from './files.js';

const ignore = () => {};
const done = async () => {};
const GRANTED = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };

// Loaded with their packages, and called only by what the tour doesn't do.
const IDLE = [
  ...['ExpoApplication', 'ExpoClipboard', 'ExpoDocumentPicker', 'ExpoIntentLauncher'],
  ...[
    'ExpoGlassEffect',
    'ExpoRouter',
    'ExpoPrint',
    'ExpoSharing',
    'ExpoPushTokenManager',
    'ExpoTopicSubscriptionModule',
  ],
  ...['ExpoBackgroundNotificationTasksModule', 'ExpoNotificationCategoriesModule'],
  ...['ExpoNotificationChannelGroupManager', 'ExpoNotificationsHandlerModule'],
];

// These are extended by the bundle's compiled classes, which call them without `new`.
function EventEmitter() {}
const listeners = new WeakMap();
function listenersOf(emitter, name) {
  if (!listeners.has(emitter)) listeners.set(emitter, {});
  return (listeners.get(emitter)[name] ??= new Set());
}
Object.assign(EventEmitter.prototype, {
  addListener(name, listener) {
    listenersOf(this, name).add(listener);
    return { remove: () => listenersOf(this, name).delete(listener) };
  },
  emit(name, event) {
    for (const listener of [...listenersOf(this, name)]) listener(event);
  },
});

function notifications({ seen }) {
  return {
    ExpoBadgeModule: { setBadgeCountAsync: done },
    ExpoNotificationChannelManager: { setNotificationChannelAsync: done },
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: async () => GRANTED,
      requestPermissionsAsync: async () => GRANTED,
    },
    ExpoNotificationPresenter: {
      getPresentedNotificationsAsync: async () => [],
      dismissNotificationAsync: done,
    },
    ExpoNotificationScheduler: {
      getAllScheduledNotificationsAsync: async () => [],
      cancelScheduledNotificationAsync: done,
      scheduleNotificationAsync: async (id, content, trigger) =>
        seen.notifications.push({ ...content, trigger }) && id,
    },
    ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  };
}

/** The library always holds `state.picture`, and re-encoding copies it. */
function pictures({ state }) {
  function inCache() {
    const uri = `${CACHE}/${randomUUID()}.jpg`;
    state.files.set(uri, state.picture);
    return { uri, width: 64, height: 48 };
  }
  const image = { width: 64, height: 48, release: ignore, saveAsync: async () => inCache() };
  return {
    ExpoImage: {
      prefetch: async () => true,
      clearMemoryCache: async () => true,
      clearDiskCache: async () => true,
    },
    ExpoImageManipulator: { manipulate: () => ({ release: ignore, renderAsync: async () => image }) },
    ExponentImagePicker: {
      getCameraPermissionsAsync: async () => GRANTED,
      launchImageLibraryAsync: async () => ({ canceled: false, assets: [inCache()] }),
    },
  };
}

function backgroundTasks({ state: { tasks }, seen }) {
  return {
    ExpoBackgroundTask: {
      getStatusAsync: async () => 2,
      registerTaskAsync: async (name, options) => void tasks.set(name, options),
      unregisterTaskAsync: async (name) => void tasks.delete(name),
    },
    ExpoTaskManager: {
      EVENT_NAME: 'TaskManager.executeTask',
      isTaskRegisteredAsync: async (name) => tasks.has(name),
      notifyTaskFinishedAsync: async (_name, { result }) => void seen.taskResults.push(result),
    },
  };
}

/** What a build installs as `globalThis.expo`. */
export function expoGlobal(phone) {
  const { state, appConfig, platform } = phone;
  const modules = {
    ...Object.fromEntries(IDLE.map((name) => [name, {}])),
    ...notifications(phone),
    ...pictures(phone),
    ...backgroundTasks(phone),
    ExpoAsset: { downloadAsync: async (url) => url },
    ExpoCrypto: { randomUUID },
    ExpoCryptoAES: { EncryptionKey: EventEmitter, SealedData: EventEmitter },
    ExpoFontLoader: { getLoadedFonts: () => [], loadAsync: done },
    ExpoHaptics: { selectionAsync: done, notificationAsync: done },
    ExpoLinking: { getLinkingURL: () => null },
    ExpoLocalization: {
      getLocales: () => [{ languageTag: 'ru-RU', languageCode: 'ru' }],
      getCalendars: () => [{ timeZone: 'Europe/Moscow' }],
    },
    ExpoSecureStore: {
      getValueWithKeyAsync: async (key) => state.keychain.get(key) ?? null,
      setValueWithKeyAsync: async (value, key) => void state.keychain.set(key, value),
      deleteValueWithKeyAsync: async (key) => void state.keychain.delete(key),
    },
    ExpoSplashScreen: {
      hide: () => (phone.seen.isSplashHidden = true),
      preventAutoHideAsync: done,
      internalPreventAutoHideAsync: done,
      internalMaybeHideAsync: done,
    },
    ExponentConstants: {
      executionEnvironment: 'bare',
      manifest: platform === 'android' ? JSON.stringify(appConfig) : appConfig,
    },
    FileSystem: fileSystem(state.files),
  };
  return {
    ...{ EventEmitter, NativeModule: EventEmitter, SharedObject: EventEmitter, SharedRef: EventEmitter },
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: Object.fromEntries(
      Object.entries(modules).map(([name, module]) => [
        name,
        Object.assign(new EventEmitter(), { __expo_module_name__: name }, module),
      ]),
    ),
  };
}
