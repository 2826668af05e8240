const PAGE = '#0B0F19';
const BRAND = '#10B981';
const APP_ID = process.env.RAS_APP_ID ?? 'ru.ras.residents';

const REASONS = {
  ru: {
    cameraPermission: 'Камера нужна, чтобы сфотографировать счётчик или поломку.',
    photosPermission: 'Доступ нужен, чтобы приложить фото к показанию, заявке или сообщению.',
  },
  en: {
    cameraPermission: 'The camera is for photographing a meter or a fault.',
    photosPermission: 'Access lets you attach a photo to a reading, a request or a message.',
  },
};

const inIos = ({ cameraPermission, photosPermission }) => ({
  ios: { NSCameraUsageDescription: cameraPermission, NSPhotoLibraryUsageDescription: photosPermission },
});

module.exports = () => {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (process.env.NODE_ENV === 'production' && serverUrl && !/^https:\/\//i.test(serverUrl)) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL is ${serverUrl}, but a release build can reach only an https:// server.`,
    );
  }

  return {
    name: 'Наш дом',
    slug: 'ras',
    scheme: 'ras',
    version: require('./package.json').version,
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: PAGE,
    icon: './assets/images/icon.png',
    locales: { ru: inIos(REASONS.ru), en: inIos(REASONS.en) },
    ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
    android: {
      package: APP_ID,
      allowBackup: false,
      blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/monochrome-icon.png',
        backgroundColor: PAGE,
      },
    },
    web: { output: 'single', lang: 'ru', themeColor: PAGE },
    experiments: { reactCompiler: true, baseUrl: '/app' },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-font',
        { fonts: ['./assets/fonts/GolosText-Regular.ttf', './assets/fonts/GolosText-SemiBold.ttf'] },
      ],
      ['expo-splash-screen', { image: './assets/images/splash.png', imageWidth: 180, backgroundColor: PAGE }],
      ['expo-localization', { supportedLocales: ['ru', 'en'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-image-picker', { ...REASONS.ru, microphonePermission: false }],
      './plugins/without-remote-push',
      ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND }],
      'expo-background-task',
      'expo-image',
      '@react-native-community/datetimepicker',
      './plugins/without-sentry-upload',
      './plugins/without-native-breadcrumbs',
      [
        '@sentry/react-native/expo',
        { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
      ],
    ],
  };
};
