// The modules of React Native and of libraries outside Expo. Each has only the methods that the app has been seen
// to need, so a call of any other fails the test until it is added here.
import { INSETS, WINDOW } from './views.js';

const ignore = () => {};
const ignoring = (names) => Object.fromEntries(names.split(' ').map((name) => [name, ignore]));
const constants = (values) => ({ ...values, getConstants: () => values });

function asyncStorage({ storage }, later) {
  const answering =
    (work) =>
    (...args) =>
      later(() => args.at(-1)(null, work(args[0])));
  return {
    multiGet: answering((keys) => keys.map((key) => [key, storage.get(key) ?? null])),
    multiSet: answering((pairs) => pairs.forEach(([key, value]) => storage.set(key, value))),
    multiRemove: answering((keys) => keys.forEach((key) => storage.delete(key))),
    getAllKeys: answering(() => [...storage.keys()]),
  };
}

const animations = (later) => ({
  ...ignoring(
    'startOperationBatch finishOperationBatch createAnimatedNode updateAnimatedNodeConfig dropAnimatedNode ' +
      'connectAnimatedNodes disconnectAnimatedNodes connectAnimatedNodeToView disconnectAnimatedNodeFromView ' +
      'setAnimatedNodeValue restoreDefaultValues addAnimatedEventToView removeAnimatedEventFromView stopAnimation ' +
      'startListeningToAnimatedNodeValue stopListeningToAnimatedNodeValue getValue',
  ),
  startAnimatingNode: (_id, _node, _config, onEnd) => later(() => onEnd({ finished: true })),
});

const sentry = (seen) => ({
  ...ignoring(
    'addBreadcrumb clearBreadcrumbs setContext setTag setExtra setUser disableNativeFramesTracking',
  ),
  initNativeSdk: async (options) => Boolean((seen.sentryOptions = options)),
  fetchNativeRelease: async () => ({ id: 'ru.ras.residents', version: '1.0.0', build: '1' }),
  fetchNativeSdkInfo: async () => null,
  fetchNativeDeviceContexts: async () => ({}),
  fetchModules: async () => null,
  captureEnvelope: async (base64) =>
    Boolean(seen.crashReports.push(Buffer.from(base64, 'base64').toString())),
});

const withStack = ({ message, stack }) =>
  [message, ...stack.map(({ methodName, lineNumber }) => `  at ${methodName}, line ${lineNumber}`)].join(
    '\n',
  );

const ONLY_ON = {
  android: ({ seen, later }) => ({
    NativeAnimatedModule: animations(later),
    PlatformConstants: constants({ Version: 34, Release: '14', Model: 'Test', reactNativeVersion: {} }),
    IntentAndroid: { getInitialURL: async () => null },
    AccessibilityInfo: {
      announceForAccessibility: ignore,
      isReduceMotionEnabled: (report) => report(false),
      isTouchExplorationEnabled: (report) => report(false),
    },
    DeviceEventManager: { invokeDefaultBackPressHandler: () => (seen.hasLeft = true) },
    SoundManager: ignoring('playTouchSound'),
    ...Object.fromEntries(
      ['Date', 'Time', 'MaterialDate', 'MaterialTime'].map((kind) => [`RNC${kind}Picker`, {}]),
    ),
  }),
  ios: ({ later }) => ({
    NativeAnimatedTurboModule: animations(later),
    PlatformConstants: constants({
      osVersion: '18.0',
      interfaceIdiom: 'phone',
      systemName: 'iOS',
      reactNativeVersion: {},
    }),
    LinkingManager: { getInitialURL: async () => null },
    AccessibilityManager: {
      announceForAccessibility: ignore,
      getCurrentReduceMotionState: (report) => report(false),
      getCurrentVoiceOverState: (report) => report(false),
    },
    KeyboardObserver: {},
  }),
};

export function turboModules(phone) {
  const { platform, state, seen, later, fail, appState } = phone;
  const modules = {
    AppState: {
      ...constants({ initialAppState: appState }),
      getCurrentAppState: (report) => later(() => report({ app_state: appState })),
    },
    Appearance: { getColorScheme: () => 'dark' },
    BlobModule: { ...constants({ BLOB_URI_SCHEME: 'blob' }), ...ignoring('addNetworkingHandler release') },
    DeviceInfo: constants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    ExceptionsManager: { reportException: (report) => seen.onException(fail(withStack(report))) },
    FileReaderModule: {},
    I18nManager: constants({ isRTL: false }),
    ImageLoader: {},
    NativeIdleCallbacksCxx: { requestIdleCallback: later, cancelIdleCallback: ignore },
    NativeMicrotasksCxx: { queueMicrotask },
    NativeReactNativeFeatureFlagsCxx: {},
    SourceCode: constants({ scriptURL: 'assets://index.bundle' }),
    StatusBarManager: {
      ...constants({ HEIGHT: INSETS.top }),
      ...ignoring('setStyle setHidden setColor setTranslucent setNetworkActivityIndicatorVisible'),
    },
    KeyboardController: {},
    RNCAsyncStorage: asyncStorage(state, later),
    RNCNetInfo: {
      configure: ignore,
      getCurrentState: async () => ({ type: state.online ? 'wifi' : 'none', isConnected: state.online }),
    },
    RNCSafeAreaContext: constants({
      initialWindowMetrics: { insets: INSETS, frame: { x: 0, y: 0, ...WINDOW } },
    }),
    RNCWebViewModule: {},
    RNSModule: {},
    RNSentry: sentry(seen),
    ...ONLY_ON[platform](phone),
    ...phone.network.modules,
    NativeDOMCxx: phone.views.dom,
  };
  const listening = ignoring('addListener removeListeners');
  return Object.fromEntries(
    Object.entries(modules).map(([name, module]) => [name, { ...listening, ...module }]),
  );
}
