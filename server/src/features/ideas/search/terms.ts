import { sql } from 'kysely';
import { PLAN_AFRESH } from '../../../platform/database/driver.ts';
import type { Scope } from '../../../platform/scope.ts';
import { wordsOf } from './words.ts';

const MAX_TERMS = 12;
const MIN_STEM = 3;

/** One typed word, as the beginnings of the words that it may mean. */
export interface Term {
  spellings: string[];
  /** A word like "the", which says nothing about an idea. */
  isCommon: boolean;
}

/** Reads typed text, forgiving endings and, in a word that no idea has, a slip of a letter or two. */
export async function readTerms(scope: Scope, typed: string): Promise<Term[]> {
  const words = wordsOf(typed).slice(0, MAX_TERMS);
  // As the owner: row-level security would keep the trigram index from being used.
  const { rows } = await sql<{
    typed: string;
    stem: string | null;
    nearest: string[] | null;
  }>`${sql.raw(PLAN_AFRESH)}
    select typed, (ts_lexize('english_stem', typed))[1] as stem,
      case when length(typed) >= 4 and not starts_with(coalesce(
        (select min(word) from search_words where "orgId" = ${scope.orgId} and word >= typed), ''), typed)
      then array(
        select word from search_words
        where "orgId" = ${scope.orgId}
          and (word % typed or word between left(typed, 1) and left(typed, 1) || chr(1114111))
          and levenshtein_less_equal(word, typed, 2) <= case when length(typed) = 4 then 1 else 2 end
        order by levenshtein(word, typed), similarity(word, typed) desc limit 3
      ) end as nearest
    from unnest(${words}::text[]) typed`.execute(
    scope.services.database.system,
  );
  return rows.map(({ typed: word, stem, nearest }) => {
    // "empty" stems to "empti", which no word starts with.
    const root = stem?.replace(/i$/, '') ?? '';
    const start =
      root.length >= MIN_STEM && word.startsWith(root) ? root : word;
    return { spellings: [start, ...(nearest ?? [])], isCommon: stem === null };
  });
}

/** As a tsquery. The spellings hold only letters and digits, so they need no escaping. */
export function toQuery({ spellings }: Term, marker = ''): string {
  return `(${spellings.map((spelling) => `'${marker}${spelling}':*`).join(' | ')})`;
}
