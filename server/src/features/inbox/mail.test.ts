import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { sql } from 'kysely';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { PATIENTLY } from '../../../test/events.ts';
import { addCrew, ideaAt } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';

const received: { to: string; mail: ParsedMail }[] = [];
const refusedAddresses = new Set<string>();
const outage = { isOn: false, turnedAway: 0 };

const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onConnect(_session, done) {
    if (!outage.isOn) return done();
    outage.turnedAway += 1;
    done(Object.assign(new Error('Down'), { responseCode: 421 }));
  },
  onRcptTo: ({ address }, _session, done) =>
    done(
      refusedAddresses.has(address) ? new Error('No such mailbox') : undefined,
    ),
  async onData(stream, { envelope }, done) {
    const mail = await simpleParser(stream);
    for (const { address } of envelope.rcptTo)
      received.push({ to: address, mail });
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => smtp.close());
const { port } = smtp.server.address() as AddressInfo;
const server = await startTestServer({ smtpUrl: `smtp://127.0.0.1:${port}` });

const mailsTo = ({ email }) =>
  received.filter(({ to }) => to === email).map(({ mail }) => mail);
const arrival = (person) =>
  expect
    .poll(() => mailsTo(person).length, { ...PATIENTLY, timeout: 50_000 })
    .toBe(1);
const queueRunsDry = () =>
  expect
    .poll(
      async () => {
        const { rows } =
          await sql`select from pgboss.job where name = 'mail-notice' and state < 'completed'`.execute(
            server.services.database.system,
          );
        return rows.length;
      },
      { ...PATIENTLY, timeout: 50_000 },
    )
    .toBe(0);

async function setUp(title = 'Labels within reach') {
  const org = await server.newOrganization();
  const crew = await addCrew(org);
  const idea = await ideaAt('relate', crew.ana, { fields: { title } });
  const mention = (text, people) =>
    crew.ana.post(`/ideas/${idea.id}/comments`, {
      text,
      mentionIds: people.map(({ id }) => id),
    });
  return { org, ...crew, idea, mention };
}

test('a mention is mailed as plain text with a link; a plain comment, or a kind turned off, is not', async () => {
  const { ana, bo, cy, idea, mention } = await setUp('Größere <b>labels</b>');
  await cy.patch('/me', { notificationSettings: { mentioned: false } });
  await bo.post(`/ideas/${idea.id}/comments`, { text: 'Nice' });
  await mention('Look at this\nBcc: nobody@example.test', [bo, cy]);
  await queueRunsDry();

  expect(mailsTo(bo)).toMatchObject([
    { subject: 'Ana mentioned you on “Größere <b>labels</b>”', html: false },
  ]);
  const text = mailsTo(bo)[0]?.text;
  expect(text).toContain('> Look at this\n> Bcc: nobody@example.test');
  expect(text).toContain(
    `http://localhost:8080/app/ideas/${idea.id}?focus=comments`,
  );
  expect([...mailsTo(ana), ...mailsTo(cy)]).toEqual([]);
  expect((await cy.get('/inbox')).unreadCount).toBe(1);
});

test(
  'an outage delays mail, and what is stale by its end is not sent',
  { timeout: 90_000 },
  async () => {
    const { org, ana, bo, cy, di, mention } = await setUp();
    const admin = await org.addPerson('Ada', { role: 'admin' });
    outage.isOn = true;
    await mention('For two', [bo, cy]);
    const regretted = await mention('Regretted', [di]);
    await expect
      .poll(() => outage.turnedAway, PATIENTLY)
      .toBeGreaterThanOrEqual(3);
    await admin.patch(`/admin/people/${cy.id}`, { active: false });
    await ana.delete(`/comments/${regretted.id}`);
    outage.isOn = false;
    await queueRunsDry();
    expect([bo, cy, di].map((person) => mailsTo(person).length)).toEqual([
      1, 0, 0,
    ]);
  },
);

test('one refused address holds up nobody else’s mail', async () => {
  const { bo, cy, di, mention } = await setUp();
  refusedAddresses.add(cy.email);
  await mention('For three', [bo, cy, di]);
  await arrival(bo);
  await arrival(di);
  expect(mailsTo(cy)).toEqual([]);
});
