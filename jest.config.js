const moduleNameMapper = {
  '\\.css$': '<rootDir>/test/support/empty-module.js',
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
};

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@rnmapbox',
  '@shopify',
  '@gorhom',
  'nativewind',
  '@exodus/bytes',
  'netcdfjs',
  'iobuffer',
];

const commonOptions = {
  moduleNameMapper,
  // A global lookup through Jest's sandbox is slow, and the astronomy code makes millions.
  sandboxInjectedGlobals: ['Math'],
  modulePathIgnorePatterns: ['<rootDir>/scripts/assets/node_modules', '<rootDir>/dist', '<rootDir>/dev/dist'],
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
};

/** `*.test.tsx` files run once under each phone preset. */
const createPhoneProject = (platform) => ({
  ...commonOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,test,dev}/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phone-setup.tsx'],
});

/** `*.test.ts` files run once, in plain Node. */
const nodeProject = {
  ...commonOptions,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,server,test,dev}/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/test/server/'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
      },
    ],
  },
  setupFiles: ['<rootDir>/test/support/node-setup.ts'],
};

/** The tests in test/server/ need PostgreSQL at DATABASE_URL. */
const serverProject = {
  ...nodeProject,
  displayName: 'server',
  testMatch: ['<rootDir>/test/server/**/*.test.ts'],
  testPathIgnorePatterns: [],
  globalSetup: '<rootDir>/test/server/support/check-database.ts',
};

module.exports = {
  projects: [nodeProject, serverProject, createPhoneProject('ios'), createPhoneProject('android')],
  // The first render of a test file transpiles the whole app when the cache is cold.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
};
