import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@frontline/core';
import { en } from '../src/i18n/en';
import { loadLanguage } from '../src/i18n/language';

const PLURAL = /_(zero|one|many|other)$/;
const PLACEHOLDER = /{{.+?}}/g;
/** Spelt alike in English and Spanish. */
const SHARED_WORDS = /Frontline Ideas|\b(Admin|Ideas?|PIN|Video|min|kg)\b/g;

function flatten(strings: object, path = ''): Record<string, string> {
  return Object.assign(
    {},
    ...Object.entries(strings).map(([key, value]) =>
      typeof value === 'string'
        ? { [path + key]: value }
        : flatten(value, `${path}${key}.`),
    ),
  );
}

const english = flatten(en);

test('the app uses every key', () => {
  const root = join(__dirname, '../src');
  const source = globSync('**/*.{ts,tsx}', { cwd: root })
    .filter((path) => !/^i18n.(en|es)\b/.test(path))
    .map((path) => readFileSync(join(root, path), 'utf8'))
    .join('\n');
  const named = new Set(source.match(/(?<=['"])\w+\.[\w.]+(?=['"])/g));
  const families = [
    ...(source.match(/(?<=')[\w.]+(?=', { returnObjects)/g) ?? []),
    ...(source.match(/(?<=`)\w+\.[\w.]*\${[^`]+/g) ?? []),
  ].map(
    (family) => new RegExp(`^${family.replace(/\${.+?}/g, '[\\w.]+')}(\\.|$)`),
  );

  const unused = Object.keys(english)
    .map((key) => key.replace(PLURAL, ''))
    .filter(
      (key) => !named.has(key) && !families.some((family) => family.test(key)),
    );
  expect(unused).toEqual([]);
});

describe.each(LANGUAGES.filter((language) => language !== DEFAULT_LANGUAGE))(
  'the catalog %s',
  (language) => {
    let translated: Record<string, string>;
    beforeAll(async () => {
      translated = flatten((await loadLanguage(language)).strings);
    });

    test('has the keys of English, with the same placeholders', () => {
      const placeholders = (strings: Record<string, string>) =>
        Object.fromEntries(
          Object.entries(strings).map(([key, text]) => [
            key,
            text.match(PLACEHOLDER)?.sort() ?? [],
          ]),
        );
      expect(placeholders(translated)).toEqual(placeholders(english));
    });

    test('leaves nothing in English', () => {
      const hasWords = (text: string) =>
        /\p{L}{2}/u.test(
          text.replace(PLACEHOLDER, '').replace(SHARED_WORDS, ''),
        );
      expect(
        Object.entries(english).filter(
          ([key, text]) => text === translated[key] && hasWords(text),
        ),
      ).toEqual([]);
    });
  },
);
