import { sql } from 'kysely';
import { type Params, prepare } from '../../platform/database/prepare.ts';
import type { Scope } from '../../platform/scope.ts';
import { wordsOf } from './words.ts';

const MAX_TERMS = 12;
const MIN_STEM = 3;
const MIN_CORRECTED = 4;
const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'абвгдежзиклмнопрстуфхцчшщъыьэюя',
  'αβγδεζηθικλμνξοπρσςτυφχψω',
];

/** One typed word, as the beginnings of the words that it may mean. */
export interface Term {
  spellings: string[];
  /** A word like "the" or "para", which says nothing about an idea. */
  isCommon: boolean;
}

/** Looking these few hundred up takes the same time however many words the organization knows. */
function oneSlipFrom(word: string): string[] {
  const letters = Array.from(word);
  const alphabet = Array.from(
    ALPHABETS.find((known) => known.includes(word.charAt(0))) ?? '',
  );
  return [...letters, ''].flatMap((letter, at) =>
    [
      letters.toSpliced(at, 1),
      letters.toSpliced(at, 2, letters[at + 1] ?? '', letter),
      ...alphabet.flatMap((other) => [
        letters.toSpliced(at, 1, other),
        letters.toSpliced(at, 0, other),
      ]),
    ].map((slip) => slip.join('')),
  );
}

const selectKnown = prepare(
  (_db, params: Params<{ orgId: string; words: string[] }>) => sql<{
    word: string;
    stem: string | null;
    isCommonInSpanish: boolean;
    isKnown: boolean;
  }>`
    select typed as word, (ts_lexize('english_stem', typed))[1] as stem,
      ts_lexize('spanish_stem', typed) = '{}' as "isCommonInSpanish", starts_with(coalesce(
      (select word from search_words where "orgId" = ${params.orgId} and word >= typed order by word limit 1), ''), typed) as "isKnown"
    from unnest(${params.words}::text[]) typed`,
);

// A long word may have two slips, as long as it starts right.
const selectCorrections = prepare(
  (
    _db,
    {
      orgId,
      word,
      slips,
    }: Params<{ orgId: string; word: string; slips: string[] }>,
  ) => sql<{ word: string }>`
    with near as (select word from search_words where "orgId" = ${orgId} and word = any(${slips}))
    select word from near
    union all
    select word from search_words
    where not exists (select from near) and length(${word}) >= 7 and "orgId" = ${orgId}
      and word between left(${word}, 2) and left(${word}, 2) || chr(1114111) and levenshtein_less_equal(word, ${word}, 2) <= 2
    limit 5`,
);

/** Reads typed text, forgiving endings and, in a word that no idea has, a slip of a letter or two. */
export async function readTerms(
  { db, orgId }: Scope,
  typed: string,
): Promise<Term[]> {
  const words = await selectKnown(db, {
    orgId,
    words: wordsOf(typed).slice(0, MAX_TERMS),
  });
  return Promise.all(
    words.map(async ({ word, stem, isCommonInSpanish, isKnown }) => {
      // "empty" stems to "empti", which no word starts with.
      const root = stem?.replace(/i$/, '') ?? '';
      const start =
        root.length >= MIN_STEM && word.startsWith(root) ? root : word;
      const isRight = isKnown || word.length < MIN_CORRECTED;
      const corrections = isRight
        ? []
        : await selectCorrections(db, {
            orgId,
            word,
            slips: oneSlipFrom(word),
          });
      return {
        spellings: [start, ...corrections.map((found) => found.word)],
        isCommon: stem === null || isCommonInSpanish,
      };
    }),
  );
}

/** As a tsquery. The spellings hold only letters and digits, so they need no escaping. */
export function toQuery({ spellings }: Term, marker = ''): string {
  return `(${spellings.map((spelling) => `'${marker}${spelling}':*`).join(' | ')})`;
}
