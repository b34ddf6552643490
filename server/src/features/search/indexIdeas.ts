import { sql } from 'kysely';
import type { Write } from '../../platform/scope.ts';
import type { IdeaRow } from '../idea/queries.ts';
import { IN_TITLE, wordsOf } from './words.ts';

const SEARCHED = [
  'title',
  'relateText',
  'proposal',
  'experimentText',
  'verifyResult',
  'expandText',
  'reviewText',
] as const;

/** All of an idea's words are found, but typos are corrected only against this many, so that one text cannot fill the table. */
const VOCABULARY_PER_IDEA = 500;

type Indexed = Pick<
  IdeaRow,
  | (typeof SEARCHED)[number]
  | 'id'
  | 'teamId'
  | 'step'
  | 'submittedAt'
  | 'completedAt'
>;

/** Makes ideas findable as they now are. Drafts are left out. */
export async function indexIdeas(
  { db, orgId }: Write,
  ideas: Indexed[],
): Promise<void> {
  const entries = ideas
    .filter(({ step }) => step !== 'draft')
    .map((idea) => ({
      id: idea.id,
      teamId: idea.teamId,
      step: idea.step,
      listedAt: idea.completedAt ?? idea.submittedAt,
      words: wordsOf(SEARCHED.map((field) => idea[field]).join(' ')),
      titleWords: wordsOf(idea.title).map((word) => IN_TITLE + word),
    }));
  if (entries.length === 0) return;
  await sql`
    with entries as (
      select * from jsonb_to_recordset(${JSON.stringify(entries)})
        as entry(id uuid, "teamId" uuid, step text, "listedAt" timestamptz, words text[], "titleWords" text[])
    ), vocabulary as (
      insert into search_words select distinct ${orgId}::uuid, unnest(words[:${sql.lit(VOCABULARY_PER_IDEA)}]) from entries order by 2 on conflict do nothing
    )
    insert into idea_index
    select ${orgId}::uuid, id, "teamId", step, "listedAt", array_to_tsvector(words || "titleWords") from entries
    on conflict ("orgId", "ideaId") do update
      set ("teamId", step, "listedAt", document) = (excluded."teamId", excluded.step, excluded."listedAt", excluded.document)`.execute(
    db,
  );
}

/** Forgets the words that typos are corrected against. Indexing every idea brings back those in use. */
export async function clearVocabulary({ db, orgId }: Write): Promise<void> {
  await db.deleteFrom('search_words').where('orgId', '=', orgId).execute();
}
