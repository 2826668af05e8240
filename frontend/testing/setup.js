process.env.EXPO_PUBLIC_SERVER_URL = 'https://dom.example';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-async-storage/async-storage', () => require('./doubles/async-storage'));
jest.mock('@react-native-community/netinfo', () => require('./doubles/system').netInfo);
jest.mock('expo-background-task', () => require('./doubles/system').backgroundTask);
jest.mock('expo-clipboard', () => require('./doubles/system').clipboard);
jest.mock('expo-intent-launcher', () => require('./doubles/system').intentLauncher);
jest.mock('react-native-keyboard-controller/src/bindings', () =>
  require('./doubles/views').keyboardController(),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-file-system', () => require('./doubles/file-system'));
jest.mock('expo-image', () => {
  const actual = jest.requireActual('expo-image');
  return { ...actual, Image: Object.assign(actual.Image, require('./doubles/pictures').imageCache) };
});
jest.mock('expo-image-manipulator', () => require('./doubles/pictures').imageManipulator);
jest.mock('expo-image-picker', () => require('./doubles/pictures').imagePicker);
jest.mock('expo-notifications', () => require('./doubles/notifications'));
jest.mock('expo-secure-store', () => require('./doubles/secure-store'));
jest.mock('expo-task-manager', () => require('./doubles/system').taskManager);
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: require('./doubles/system').appState,
}));

require('./server').connectServer();

beforeEach(() => {
  require('./phone').resetPhone();
  require('./server').resetServer();
});

jest.mock('@expo/vector-icons/Ionicons', () => require('./doubles/views').ionicons());
for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`, () =>
    require('./doubles/views').pickerDialog(),
  );
}
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}));

// The router's test helpers load these two, which are slow to compile and which no screen uses.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-reanimated/mock', () => ({ default: {} }));
