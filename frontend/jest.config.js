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
  // The preset's own transform does not find babel.config.js when jest starts from the repository's root.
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

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
