// West of UTC, where a date that is mistaken for an instant shows a day early.
process.env.TZ = 'America/Mexico_City';

const TIME_ZONES = [
  'America/Mexico_City',
  'America/Argentina/Buenos_Aires',
  'Europe/Madrid',
  'Australia/Sydney',
];
const DATE_TEST_DIRECTORIES = ['<rootDir>/tests/unit/lib/date/', '<rootDir>/tests/unit/i18n/'];

const commonConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/dist/'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setupCommon.ts'],
};

const unitProject = {
  ...commonConfig,
  displayName: 'unit',
  testMatch: ['<rootDir>/tests/unit/**/*.test.ts'],
  testPathIgnorePatterns: DATE_TEST_DIRECTORIES,
};

const timeZoneProjects = TIME_ZONES.map((timeZone) => ({
  ...commonConfig,
  displayName: timeZone,
  testMatch: DATE_TEST_DIRECTORIES.map((directory) => `${directory}*.test.ts`),
  testEnvironment: '<rootDir>/tests/support/TimeZoneEnvironment.js',
  testEnvironmentOptions: { timeZone },
}));

const phoneProjects = ['ios', 'android'].map((platform) => ({
  ...commonConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // Screens are tested as they ship: through the React Compiler.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/tests/{acceptance,screens,device}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: [
    ...commonConfig.setupFilesAfterEnv,
    '<rootDir>/tests/support/setupPhone.tsx',
  ],
  moduleNameMapper: {
    ...commonConfig.moduleNameMapper,
    // The prebuilt file has not been through the worklets plugin, and logs an error for each row.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
}));

module.exports = {
  projects: [unitProject, ...timeZoneProjects, ...phoneProjects],
  // The first screen test of a run also compiles the whole app.
  testTimeout: 180_000,
  // Each screen test file loads the app again. A worker that keeps them all is too slow to exit.
  workerIdleMemoryLimit: '500MB',
};
