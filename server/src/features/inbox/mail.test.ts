import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { DAY_MS } from '@frontline/core';
import { sql } from 'kysely';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { PATIENTLY } from '../../../test/events.ts';
import { addCrew, ideaAt } from '../../../test/ideas.ts';
import { startTestServer } from '../../../test/server.ts';
import { MAIL_JOB } from './mailNotice.ts';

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
    const mistyped = await mention('Mistyped', [admin]);
    await mention('Corrected', [admin]);
    const regretted = await mention('Regretted', [di]);
    await expect
      .poll(() => outage.turnedAway, PATIENTLY)
      .toBeGreaterThanOrEqual(3);
    await admin.patch(`/admin/people/${cy.id}`, { active: false });
    await ana.delete(`/comments/${regretted.id}`);
    await ana.delete(`/comments/${mistyped.id}`);
    outage.isOn = false;
    await queueRunsDry();
    expect([bo, cy, di].map((person) => mailsTo(person).length)).toEqual([
      1, 0, 0,
    ]);
    expect(mailsTo(admin)).toMatchObject([
      { text: expect.stringContaining('> Corrected') },
    ]);

    await mention('Meant', [di]);
    await queueRunsDry();
    expect(mailsTo(di)).toHaveLength(1);
  },
);

test('a refused mailbox is not tried again, and holds up nobody else’s mail', async () => {
  const { bo, cy, di, mention } = await setUp();
  refusedAddresses.add(cy.email);
  await mention('For three', [bo, cy, di]);
  await queueRunsDry();
  expect([bo, cy, di].map((person) => mailsTo(person).length)).toEqual([
    1, 0, 1,
  ]);
});

test('an unread entry is mailed once, whatever folds into it, and a later one again', async () => {
  const { org, ana, bo, idea, mention } = await setUp();
  await Promise.all(
    Array.from({ length: 30 }, (_, turn) => mention(`${turn}`, [bo])),
  );
  await ana.post(`/ideas/${idea.id}/collaborators`, { userId: bo.id });
  await queueRunsDry();
  const { rows: jobs } =
    await sql`select from pgboss.job where name = 'mail-notice' and data->>'orgId' = ${org.id}`.execute(
      server.services.database.system,
    );
  expect([jobs.length, mailsTo(bo).length]).toEqual([1, 1]);

  await bo.post(`/ideas/${idea.id}/seen`);
  await ana.post(`/ideas/${idea.id}/comments`, { text: 'Not for mail' });
  await mention('Again', [bo]);
  await queueRunsDry();
  expect(mailsTo(bo)).toHaveLength(2);
});

test('a reminder to vote is mailed despite an unread entry, once its last mail is a day old', async () => {
  const org = await server.newOrganization();
  const { ana, bo, cy } = await addCrew(org);
  const { id } = await ideaAt('verify', ana);
  await ana.post(`/ideas/${id}/nudges`, { userId: bo.id });
  server.clock.advance(DAY_MS);
  await ana.post(`/ideas/${id}/comments`, {
    text: 'Please',
    mentionIds: [bo.id],
  });
  await ana.post(`/ideas/${id}/nudges`, { userId: cy.id });
  await queueRunsDry();
  expect([bo, cy].map((person) => mailsTo(person).length)).toEqual([1, 2]);
});

test('an address that has never signed in gets no idea’s title, not from a queued job either', async () => {
  const { org, idea, mention } = await setUp();
  const invited = await org.addPerson('Typo', { signedIn: false });
  await mention('Hello', [invited]);
  const { jobs, database } = server.services;
  await jobs.enqueue(database.system, MAIL_JOB, {
    orgId: org.id,
    recipientIds: [invited.id],
    notice: {
      kind: 'added',
      ideaId: idea.id,
      title: idea.title,
      actorName: 'Ana',
      detail: null,
      commentId: null,
    },
  });
  jobs.wake(MAIL_JOB);
  await queueRunsDry();
  expect(mailsTo(invited)).toEqual([]);
  expect((await invited.get('/inbox')).unreadCount).toBe(1);
});

test('admins are told of an order and its buyer of the outcome, each with a link to it', async () => {
  const { org, ana, bo } = await setUp();
  const ada = await org.addPerson('Ada', { role: 'admin' });
  const eve = await org.addPerson('Eve', { role: 'admin' });
  await ideaAt('experiment', ana);
  const reward = await ada.post('/admin/rewards', {
    name: 'Coffee',
    description: '',
    cost: 1,
    kind: 'benefit',
  });
  const order = { id: crypto.randomUUID(), rewardId: reward.id };
  const { id } = await ana.post('/redemptions', order);
  await ana.post('/redemptions', order);
  expect((await eve.get('/inbox')).items).toMatchObject([
    { kind: 'order_placed', orderId: id, read: false },
  ]);
  expect(await eve.get(`/admin/redemptions/${id}`)).toMatchObject({
    person: { id: ana.id },
  });

  await ada.patch(`/admin/redemptions/${id}`, {
    status: 'fulfilled',
    note: 'CODE-1',
  });
  expect((await eve.get('/inbox')).unreadCount).toBe(0);
  expect((await ana.get('/inbox')).items).toMatchObject([
    { kind: 'order_fulfilled', orderId: id },
  ]);
  expect(await ana.get(`/redemptions/${id}`)).toMatchObject({ note: 'CODE-1' });
  expect((await bo.request('GET', `/redemptions/${id}`)).status).toBe(404);

  await queueRunsDry();
  expect(mailsTo(eve)).toMatchObject([
    {
      subject: 'Ana ordered “Coffee”',
      text: expect.stringContaining(`/app/orders/${id}/settle\n`),
    },
  ]);
  expect(mailsTo(ana)[0]?.text).toContain(`/app/orders/${id}\n`);
  expect(mailsTo(bo)).toEqual([]);
});

test('a former admin learns no more of orders, from the inbox or from mail that was waiting', async () => {
  const { org, ana } = await setUp();
  const ada = await org.addPerson('Ada', { role: 'admin' });
  const eve = await org.addPerson('Eve', { role: 'admin' });
  await ideaAt('experiment', ana);
  const reward = await ada.post('/admin/rewards', {
    name: 'Coffee',
    description: '',
    cost: 1,
    kind: 'benefit',
  });
  Object.assign(outage, { isOn: true, turnedAway: 0 });
  await ana.post('/redemptions', { rewardId: reward.id });
  await expect
    .poll(() => outage.turnedAway, PATIENTLY)
    .toBeGreaterThanOrEqual(2);
  await ada.patch(`/admin/people/${eve.id}`, { role: 'member' });
  outage.isOn = false;
  await queueRunsDry();

  expect([ada, eve].map((person) => mailsTo(person).length)).toEqual([1, 0]);
  expect(await eve.get('/inbox')).toMatchObject({ items: [], unreadCount: 0 });
});
