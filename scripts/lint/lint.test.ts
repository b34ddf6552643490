import { ESLint } from 'eslint';
import { expect, test } from 'vitest';
import { ROOT } from '../lib/paths.js';

const eslint = new ESLint({ cwd: ROOT });
const FEATURES = 'server/src/features';

async function complaintsAbout(filePath: string, code: string) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages
    .filter(({ ruleId }) => /^(house\/|no-restricted)/.test(ruleId ?? ''))
    .map(({ messageId }) => messageId);
}

test.each([
  [`${FEATURES}/cycle/a.ts`, `import '../idea/queries.ts';`, []],
  [`${FEATURES}/media/video/a.ts`, `import '../files.ts';`, []],
  [`${FEATURES}/idea/a.ts`, `import '../cycle/drafts.ts';`, ['upwards']],
  [`${FEATURES}/tasks/a.ts`, `export * from '../comments/a.ts';`, ['upwards']],
  [`${FEATURES}/idea/a.ts`, `void import('../../app.ts');`, ['upwards']],
  [`${FEATURES}/unheardOf/a.ts`, ``, ['unlisted']],
  [
    'server/src/platform/a.ts',
    `import type { A } from '../features/idea/a.ts';`,
    ['upwards'],
  ],
  ['app/src/api/a.ts', `import '../reducers';`, []],
  ['app/src/helpers/a.web.ts', `import '../store';`, ['upwards']],
  [
    'app/src/hooks/a.ts',
    `import '../api/client';`,
    ['patternWithCustomMessage'],
  ],
  ['app/src/unheardOf/a.ts', ``, ['unlisted']],
])('floors: %s with `%s`', async (path, code, expected) => {
  expect(await complaintsAbout(path, code)).toEqual(expected);
});

test.each([
  ['idea/a.ts', `db.updateTable('ideas')`, []],
  ['idea/a.ts', 'sql`select from users for update of users`', []],
  ['search/a.ts', 'sql`insert into idea_index on conflict do update set`', []],
  ['comments/a.ts', `db.updateTable('ideas')`, ['foreign']],
  ['views/a.ts', 'sql`with a as (update ideas set step = 1)`', ['foreign']],
  ['rewards/a.ts', 'sql`insert into point_entries values (1)`', ['foreign']],
  ['tasks/queries.ts', `db.deleteFrom('tasks')`, ['inQueries']],
  ['tasks/a.ts', `db.insertInto('unheard_of')`, ['unlisted']],
  ['tasks/a.ts', `db.insertInto(table)`, ['unnamed']],
  ['views/a.ts', `transact(scope, work)`, ['restrictedSyntax']],
  ['tasks/routes.ts', `services.jobs.every('a')`, ['restrictedSyntax']],
  ['tasks/a.ts', `prepare((db, p) => (p.a ? 1 : 2))`, ['restrictedSyntax']],
])('writes: %s with `%s`', async (path, code, expected) => {
  expect(await complaintsAbout(`${FEATURES}/${path}`, code)).toEqual(expected);
});
