import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = [
  '**/*.test.ts',
  'server/test/**',
  'app/__tests__/**',
  'app/__mocks__/**',
  'e2e/**',
  'faults/**',
];

/** Folders and files of app/src, high to low. A layer imports only those after it. */
const APP_LAYERS = [
  ['Root'],
  ['navigations'],
  ['screens'],
  ['hooks'],
  ['store'],
  ['effects'],
  ['api'],
  ['reducers'],
  ['components'],
  ['helpers'],
  ['constants', 'theme', 'i18n'],
];

function forbidImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TESTS, ...ignores],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
    },
  };
}

const appImportOrder = APP_LAYERS.slice(1).map((layer, index) => {
  const higher = APP_LAYERS.slice(0, index + 1).flat();
  return forbidImports(
    layer.flatMap((name) => [`app/src/${name}/**`, `app/src/${name}.ts`]),
    [
      {
        regex: `^(\\.\\./)+(${higher.join('|')})(/|$)`,
        message: `In the app, imports run downwards: ${APP_LAYERS.flat().join(', ')}.`,
      },
    ],
  );
});

const serverOrder = (regex) => ({
  regex,
  message:
    'On the server, imports run downwards: main, app, routes, writes, queries, platform, core.',
});
const COMMAND_LINE = serverOrder('^[./]+/(main\\.ts|cli/)');
const COMPOSITION = serverOrder('^[./]+/(main\\.ts|cli/|(app|server)\\.ts)');
const ROUTES = serverOrder('^\\..*[rR]outes\\.ts$');

const serverImportOrder = [
  forbidImports(
    ['server/src/*.ts', 'server/src/{web,backup}/**'],
    [COMMAND_LINE],
    ['server/src/main.ts'],
  ),
  forbidImports(['server/src/features/**'], [COMPOSITION, ROUTES]),
  forbidImports(['server/src/features/**/*{r,R}outes.ts'], [COMPOSITION]),
  forbidImports(
    ['server/src/features/**/queries.ts'],
    [
      COMPOSITION,
      ROUTES,
      // A write's file is named for what it does, verb first.
      serverOrder(
        '^\\..*/(add|advance|archive|cast|create|delete|edit|invite|redeem|remove|restore|submit|update)[A-Z]\\w*\\.ts$',
      ),
    ],
  ),
  forbidImports(
    ['server/src/{platform,migrations}/**'],
    [
      COMPOSITION,
      { ...serverOrder('^[./]+/(features|web)/'), allowTypeImports: true },
    ],
  ),
  forbidImports(
    ['core/src/**'],
    [
      {
        regex: '^(?!\\.|zod$)|/(server|app)/',
        message: 'core is pure: it imports only itself and zod.',
      },
    ],
  ),
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.tools/',
    'data/',
    'test-results/',
    'app/{android,ios}/',
  ]),
  {
    ignores: ['app/**'],
    extends: [js.configs.recommended, typescript.configs.recommended],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['app/**/*.{js,ts,tsx}'],
    extends: [expo],
    // The type checker answers these, and much faster.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-duplicates': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['server/src/**/operatorPage/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['app/**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      eqeqeq: ['error', 'smart'],
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  appImportOrder,
  serverImportOrder,
);
