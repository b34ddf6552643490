import esx from 'eslint-plugin-es-x';

/** Hermes has no other part of `Intl` than Collator, DateTimeFormat and NumberFormat, and trails the language's newest editions. */
const TOO_NEW = [
  ...['es2024', 'es2025', 'esnext'],
  ...['es2018', 'es2020', 'es2021', 'es2022', 'es2023', 'es2025', 'esnext'].map(
    (edition) => `${edition}-intl-api`,
  ),
].flatMap((name) =>
  Object.keys(
    esx.configs[
      /** @type {keyof typeof esx.configs} */ (`flat/no-new-in-${name}`)
    ].rules ?? {},
  ),
);

/** Without types, the plugin knows a method only by its name, so only names that nothing else has are refused everywhere. */
const TELLING_NAME =
  /tosorted|wellformed|set-prototype-(is|symmetric)|getorinsert|formatrange|numberformat-prototype-formattoparts/;

/**
 * Refuses what a phone's JavaScript engine cannot be relied on for. Jest and the browser tests run on engines that have it all.
 * @type {import('eslint').Linter.Config}
 */
export const hermes = {
  files: ['app/{App.tsx,index.ts}', '{app,core}/src/**/*.{ts,tsx}'],
  ignores: ['**/*.test.ts', '**/*.web.{ts,tsx}'],
  plugins: { 'es-x': esx },
  rules: Object.fromEntries(
    ['es-x/no-array-prototype-tosorted', ...TOO_NEW].map((rule) => [
      rule,
      TELLING_NAME.test(rule) ? ['error', { aggressive: true }] : 'error',
    ]),
  ),
};
