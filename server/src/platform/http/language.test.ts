import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { catalogOf, english } from '@frontline/core/catalog';
import { describe, expect, test } from 'vitest';
import { PATIENTLY } from '../../../test/events.ts';
import { ideaAt } from '../../../test/ideas.ts';
import { mailsTo } from '../../../test/mail.ts';
import { rosterPlant } from '../../../test/roster.ts';
import { startTestServer } from '../../../test/server.ts';
import { languageOf } from './language.ts';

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
  // A key may also be put together, as in `too_many_requests.${limit}` with 'pin'.
  const isBuilt = ([code, variant]: string[]) =>
    source.includes(`\`${code}.\${`) && used.has(variant);
  const unused = Object.keys(english).filter(
    (key) => !used.has(key) && !isBuilt(key.split('.')),
  );
  expect(unused).toEqual([]);
});

test.each([
  [undefined, 'en'],
  ['es', 'es'],
  ['ES-mx,es;q=0.9,en;q=0.8', 'es'],
  ['en-US,es;q=0.9', 'en'],
  ['en;q=0.2, es-419; q=0.7', 'es'],
  ['pt-BR,es;q=0.5', 'es'],
  ['es;q=0,de', 'en'],
  ['est, *, ;;q=, constructor', 'en'],
])('Accept-Language: %s is answered in %s', (header, language) => {
  expect(languageOf({ headers: { 'accept-language': header } })).toBe(language);
});

test('no entry of the Spanish catalog is missing, extra or left in English', () => {
  const spanish = catalogOf('es');
  expect(Object.keys(spanish).sort()).toEqual(Object.keys(english).sort());
  expect(
    Object.keys(english).filter((key) => spanish[key] === english[key]),
  ).toEqual([]);
});

async function askInSpanish(method, url: string, payload?: object | string) {
  const headers = { ...admin.headers, 'accept-language': 'es' };
  if (payload) headers['content-type'] = 'application/json';
  return server.app.inject({ method, url, payload, headers });
}

async function inSpanish(
  method: string,
  url: string,
  payload?: object | string,
) {
  const reply = await askInSpanish(method, url, payload);
  return { status: reply.statusCode, ...reply.json() };
}

describe('Spanish changes the words, and no code or status, of', () => {
  test('a refusal', async () => {
    const url = `/ideas/${crypto.randomUUID()}`;
    expect(await admin.request('GET', url)).toMatchObject({
      status: 404,
      body: { code: 'not_found', message: 'This idea was not found' },
    });
    expect(await inSpanish('GET', url)).toEqual({
      status: 404,
      code: 'not_found',
      message: 'No se encontró esta idea',
    });
  });

  test("a field's error, and zod's and Fastify's own", async () => {
    const body = { title: 'A', relateText: 'Tools get lost', teamId: 'none' };
    expect((await admin.request('POST', '/ideas', body)).body.message).toBe(
      'The title needs at least 3 characters. teamId: Invalid UUID',
    );
    expect(await inSpanish('POST', '/ideas', body)).toMatchObject({
      status: 400,
      code: 'invalid_input',
      unmet: [
        { code: 'title', message: 'El título necesita al menos 3 caracteres' },
        { code: 'teamId', message: 'teamId: falta el valor o no es válido' },
      ],
    });
    expect(await inSpanish('POST', '/ideas', '{')).toMatchObject({
      status: 400,
      code: 'invalid_input',
      message: 'El servidor no pudo leer esta solicitud',
    });
  });

  test('an unmet rule, on the idea and in the refusal to advance', async () => {
    const { id, updatedAt } = await ideaAt('relate', admin).then((idea) =>
      admin.post(`/ideas/${idea.id}/advance`, {
        expectedUpdatedAt: idea.updatedAt,
      }),
    );
    const rule = { code: 'experimentText', message: 'Describe la prueba' };
    expect((await inSpanish('GET', `/ideas/${id}`)).unmet[0]).toEqual(rule);
    expect(
      await inSpanish('POST', `/ideas/${id}/advance`, {
        expectedUpdatedAt: updatedAt,
      }),
    ).toMatchObject({ status: 422, ...rule });
  });

  test('a log entry that is already stored', async () => {
    await admin.post('/admin/teams', { name: 'Paint' });
    const { items } = await inSpanish('GET', '/admin/actions');
    expect(items[0].summary).toBe('Creó el equipo Paint');
  });

  test('an export, whose states stay as they are for a program', async () => {
    const { id, updatedAt } = await ideaAt('verify', admin);
    await admin.patch(`/ideas/${id}`, {
      expectedUpdatedAt: updatedAt,
      verifyResult: null,
      measurement: { what: 'Empaque', before: 4, after: 3, unit: 'minutos' },
    });
    const csv = async (use: string) =>
      (await askInSpanish('GET', `/admin/exports/ideas.csv?for=${use}`)).body;
    expect(await csv('spreadsheet')).toMatch(
      /Título,Paso,.*,verificar,.*Empaque: de 4 a 3 minutos \(-25%\)/s,
    );
    expect(await csv('program')).toContain(',verify,');
  });
});

test('ideas that share only common Spanish words are not similar', async () => {
  const { id } = await admin.post('/ideas', {
    title: 'Una repisa para los guantes',
    relateText: 'Los guantes se pierden',
  });
  await admin.post(`/ideas/${id}/submit`);
  const similarTo = async (q: string) =>
    (await admin.get(`/ideas/similar?${new URLSearchParams({ q })}`)).items;
  expect(await similarTo('Una rampa para los carritos')).toEqual([]);
  expect(await similarTo('Repisas para guantes')).toMatchObject([{ id }]);
});

test("a code's mail follows the request, and other mail its reader", async () => {
  const expectMail = (email: string, subject: string) =>
    expect
      .poll(
        async () =>
          (await mailsTo(server, email)).map((mail) => mail.subject).join(),
        PATIENTLY,
      )
      .toContain(subject);
  const rosa = await organization.addPerson('Rosa');
  await askInSpanish('POST', '/auth/code', { email: rosa.email });
  await expectMail(rosa.email, 'es tu código');

  await rosa.patch('/me', { locale: 'es' });
  await ideaAt('relate', admin, { collaborators: [rosa] });
  await expectMail(rosa.email, 'Olga te agregó a');

  const plant = await rosterPlant(server);
  const email = plant.at('nuevo');
  await plant.load(`Nombre;Correo;Idioma\nNuevo;${email};Español`);
  await plant.admin.post('/admin/roster/invitations');
  await expectMail(email, 'Te invitaron');
});
