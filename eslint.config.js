import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { floors } from './scripts/lint/floors.js';
import { hermes } from './scripts/lint/hermes.js';
import { tableWriters } from './scripts/lint/tableWriters.js';
import { words } from './scripts/lint/words.js';

const TESTS = [
  '**/*.test.ts',
  'server/test/**',
  'app/__tests__/**',
  'app/__mocks__/**',
  'e2e/**',
  'faults/**',
];

/** High to low. A folder or file imports only from itself and from lower lines. */
const FLOORS = {
  'server/src': [
    ['main'],
    ['cli'],
    ['server', 'backup'],
    ['app', 'services'],
    ['jobs', 'web'],
    ...[
      ['demo', 'rebuild'],
      ['auth'],
      ['accounts'],
      ['boards', 'exports'],
      ['views'],
      ['cycle'],
      ['peerReview', 'readings', 'support', 'reports'],
      ['comments', 'tasks', 'rewards', 'live'],
      ['media'],
      ['search'],
      ['idea'],
      ['dashboard', 'points', 'inbox', 'sessions'],
      ['audit'],
      ['directory'],
    ].map((floor) => floor.map((name) => `features/${name}`)),
    ['platform', 'migrations'],
  ],
  'app/src': [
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
  ],
};

/** The one feature that writes each table. */
const TABLES = {
  rebuild: ['derived_version'],
  auth: [
    'sign_in_codes',
    'passkeys',
    'passkey_challenges',
    'sign_in_cards',
    'shared_devices',
    'pins',
    'pin_tries',
  ],
  accounts: [
    'organizations',
    'organization_domains',
    'access_requests',
    'users',
    'teams',
    'team_members',
  ],
  cycle: ['votes', 'attempts', 'join_requests', 'idea_reads'],
  boards: ['wall_links', 'huddles'],
  peerReview: ['questions', 'concerns', 'checks', 'check_requests'],
  readings: ['readings'],
  support: ['supporters'],
  reports: ['reports'],
  comments: ['comments', 'comment_reactions'],
  tasks: ['tasks'],
  media: ['media', 'uploads', 'upload_parts'],
  rewards: ['rewards', 'redemptions'],
  search: ['idea_index', 'search_words'],
  idea: ['ideas', 'idea_events', 'removed_ids'],
  dashboard: ['step_counts', 'impact_days'],
  points: ['point_entries', 'point_rules'],
  inbox: ['inbox_entries'],
  sessions: ['sessions'],
  audit: ['admin_actions'],
};

const IN_EVERY_FEATURE = [
  {
    selector: `CallExpression[callee.property.name=/^(every|work)$/]:matches([callee.object.name='jobs'], [callee.object.property.name='jobs'])`,
    message: 'Schedules and workers start in server/src/jobs.ts.',
  },
  {
    selector: `CallExpression[callee.name='prepare'] > :function :matches(IfStatement, SwitchStatement, ConditionalExpression, LogicalExpression)`,
    message:
      'A prepared query is built once, from placeholders, so it cannot branch on their values.',
  },
];

const houseRules = [
  {
    plugins: {
      house: { rules: { floors, 'table-writers': tableWriters, words } },
    },
  },
  ...Object.entries(FLOORS).map(([root, floors]) => ({
    files: [`${root}/**/*.{js,ts,tsx}`],
    ignores: TESTS,
    rules: { 'house/floors': ['error', { root, floors }] },
  })),
  {
    files: ['server/src/features/**/*.ts'],
    ignores: TESTS,
    rules: {
      'house/table-writers': ['error', TABLES],
      'no-restricted-syntax': ['error', ...IN_EVERY_FEATURE],
    },
  },
  {
    files: [
      'server/src/features/{views,directory,exports}/**/*.ts',
      'server/src/features/**/queries.ts',
    ],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...IN_EVERY_FEATURE,
        {
          selector: `Identifier[name=/^(transact|Write|CallerWrite)$/]`,
          message: 'Queries only read.',
        },
      ],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: ['app/src/api/**'],
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest'],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^axios$|^expo/fetch$|/api/(client|sendFile)$',
              message: 'Every URL and request lives in api/.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: ['app/src/i18n/**'],
    rules: { 'house/words': 'error' },
  },
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|zod$)|/(server|app)/',
              message: 'core is pure: it imports only itself and zod.',
            },
          ],
        },
      ],
    },
  },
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
  houseRules,
  hermes,
);
