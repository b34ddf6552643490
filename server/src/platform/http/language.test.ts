import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { english, type Catalog } from '@frontline/core/catalog';
import { describe, expect, test, vi } from 'vitest';
import { startTestServer } from '../../../test/server.ts';
import { wordsFor } from './language.ts';

vi.mock('./language.ts', { spy: true });

const server = await startTestServer();
const organization = await server.newOrganization();
const admin = await organization.addPerson('Olga', { role: 'admin' });

test('every key of the catalog is used', () => {
  const root = join(import.meta.dirname, '../../../..');
  const source = globSync('{core,server}/src/**/*.ts', { cwd: root })
    .filter((path) => !/\.test\.ts$|core.src.words/.test(path))
    .map((path) => readFileSync(join(root, path), 'utf8'))
    .join('\n');
  // A key before a colon is only listed, as in the table of statuses.
  const used = new Set(source.match(/(?<=')[\w.]+(?='(?!:))/g));
  const unused = Object.keys(english).filter((key) => !used.has(key));
  expect(unused).toEqual([]);
});

describe('another catalog changes the words, and no code or status, of', () => {
  const spanish: Catalog = {
    ...english,
    'not_found.idea': 'No se encontró esta idea',
    'input.tooShort': ({ field, limit }) => `${field}: mínimo ${limit}`,
    'experimentText.missing': 'Describe la prueba',
    'log.teamCreated': ({ name }) => `Creó el equipo ${name}`,
  };

  async function inBoth(method: string, url: string, payload?: object) {
    const ask = async (words: Catalog) => {
      vi.mocked(wordsFor).mockReturnValue(words);
      const { status, body } = await admin.request(method, url, payload);
      return { status, ...body };
    };
    return [await ask(english), await ask(spanish)];
  }

  test('a refusal', async () => {
    expect(await inBoth('GET', `/ideas/${crypto.randomUUID()}`)).toEqual([
      { status: 404, code: 'not_found', message: 'This idea was not found' },
      { status: 404, code: 'not_found', message: 'No se encontró esta idea' },
    ]);
  });

  test("a field's error, beside one of zod's own", async () => {
    const body = { title: 'A', relateText: 'Tools get lost', teamId: 'none' };
    expect(await inBoth('POST', '/ideas', body)).toEqual(
      ['The title needs at least 3 characters', 'title: mínimo 3'].map(
        (message) => ({
          status: 400,
          code: 'invalid_input',
          message: `${message}. teamId: Invalid UUID`,
          unmet: [
            { code: 'title', message },
            { code: 'teamId', message: 'teamId: Invalid UUID' },
          ],
        }),
      ),
    );
  });

  test('a checklist item, on the idea and in the refusal to advance', async () => {
    const { id } = await admin.post('/ideas', {
      title: 'Shadow board',
      relateText: 'Tools get lost',
    });
    const submitted = await admin.post(`/ideas/${id}/submit`);
    const { updatedAt } = await admin.post(`/ideas/${id}/advance`, {
      expectedUpdatedAt: submitted.updatedAt,
    });
    const items = ['Describe the trial', 'Describe la prueba'].map(
      (message) => ({ code: 'experimentText', message }),
    );

    const ideas = await inBoth('GET', `/ideas/${id}`);
    expect(ideas.map(({ unmet }) => unmet[0])).toEqual(items);
    expect(
      await inBoth('POST', `/ideas/${id}/advance`, {
        expectedUpdatedAt: updatedAt,
      }),
    ).toMatchObject(items.map((item) => ({ status: 422, ...item })));
  });

  test('a log entry that is already stored', async () => {
    await admin.post('/admin/teams', { name: 'Paint' });
    const pages = await inBoth('GET', '/admin/actions');
    expect(pages.map(({ items }) => items[0].summary)).toEqual([
      'Created the team Paint',
      'Creó el equipo Paint',
    ]);
  });
});
