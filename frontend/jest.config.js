// The sample buildings' zone. Elsewhere, times name it.
process.env.TZ = 'Europe/Moscow';

const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@sentry',
  '@shopify/flash-list',
  'gifted-charts-core',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('./babel.config.js'),
        // Metro handles import() by itself; jest needs it turned into require().
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join('|')}))`],
  testPathIgnorePatterns: ['/node_modules/', '\\.node\\.test\\.js$'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
});

// On an empty cache a file's first test also compiles React Native, which takes up to half a minute.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
