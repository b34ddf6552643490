const support = (file) => `<rootDir>/__tests__/support/${file}`;

// These ship only, or to React Native only, as ES modules.
const ES_MODULES =
  '@shopify|@reduxjs|immer|reselect|react-redux|@hookform|eventsource-parser|fast-check|pure-rand|node-diff3';

// Large, and plain JavaScript already, though inside packages that the preset compiles.
const NEED_NO_COMPILING = [
  '/react-native/Libraries/Renderer/implementations/',
  '/expo/virtual/streams\\.js$',
];

const SCRIPTS = '\\.[jt]sx?$';

function project(platform, folder) {
  // Watch plugins are an option of the whole run, not of a project.
  const { watchPlugins, passWithNoTests, maxWorkers, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const [libraries, ...ignored] = preset.transformIgnorePatterns;
  const [, babelOptions] = preset.transform[SCRIPTS];
  const compiler = [support('transformer.js'), babelOptions];
  return {
    ...preset,
    displayName: platform,
    testMatch: [`<rootDir>/${folder}/**/*-test.{ts,tsx}`],
    modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.expo'],
    resolver: require.resolve('react-native-reanimated/jest/resolver'),
    transform: {
      ...preset.transform,
      [SCRIPTS]: compiler,
      '\\.mjs$': compiler,
    },
    transformIgnorePatterns: [
      libraries.replace('(?!(', `(?!(${ES_MODULES}|`),
      ...ignored,
      ...NEED_NO_COMPILING,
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
  // Nearly all of the app is the same code on both phones, so a test runs once, as iOS. What can
  // differ is tested in bothPhones/, and platformCoverage-test.ts fails if something is left out.
  projects: [
    project('ios', '__tests__'),
    project('android', '__tests__/bothPhones'),
  ],
  globalSetup: support('startServer.mjs'),
  globalTeardown: support('stopServer.mjs'),
  testTimeout: 60_000,
};
