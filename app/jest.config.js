const support = (file) => `<rootDir>/__tests__/support/${file}`;

// These ship only, or to React Native only, as ES modules.
const ES_MODULES =
  '@shopify|@reduxjs|immer|reselect|react-redux|@hookform|eventsource-parser|fast-check|pure-rand';

function project(platform) {
  // Watch plugins are an option of the whole run, not of a project.
  const { watchPlugins, passWithNoTests, maxWorkers, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const [libraries, ...ignored] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/__tests__/**/*-test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.expo'],
    resolver: require.resolve('react-native-reanimated/jest/resolver'),
    transformIgnorePatterns: [
      libraries.replace('(?!(', `(?!(${ES_MODULES}|`),
      ...ignored,
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      'scripts/lib/paths\\.js$': support('paths.ts'),
    },
    setupFiles: [
      support('nodeGlobals.ts'),
      ...preset.setupFiles,
      require.resolve('react-native-gesture-handler/jestSetup'),
    ],
    setupFilesAfterEnv: [support('setup.ts')],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: support('startServer.mjs'),
  globalTeardown: support('stopServer.mjs'),
  testTimeout: 60_000,
};
