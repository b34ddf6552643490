import { expect, test, vi } from 'vitest';
import { PIN, plantWithTablet } from '../../../test/access.ts';
import { PATIENTLY } from '../../../test/events.ts';
import { mailsTo, signInByCode } from '../../../test/mail.ts';
import { startTestServer } from '../../../test/server.ts';

const server = await startTestServer();

async function inviteAndHandCard(role: 'member' | 'admin') {
  const plant = await plantWithTablet(server);
  const bo = await plant.org.addPerson('Bo', { role, signedIn: false });
  const { code } = await plant.cardFor(bo.id);
  const { token } = await server.stranger.post('/auth/card', {
    code,
    pin: PIN,
  });
  return { ...plant, bo, phone: server.clientFor(token) };
}

test('a card proves no address, so notices are mailed only after a mailed code', async () => {
  const { org, bo, phone, cardFor } = await inviteAndHandCard('member');
  const mailedCount = async () =>
    (
      await org
        .scope()
        .db.selectFrom('inbox_entries')
        .select('id')
        .where('userId', '=', bo.id)
        .where('mailedAt', 'is not', null)
        .execute()
    ).length;
  expect((await phone.get('/me/access')).getsMail).toBe(false);
  await cardFor(bo.id);
  expect(await mailedCount()).toBe(0);

  const desk = await signInByCode(server, bo.email);
  expect((await desk.get('/me/access')).getsMail).toBe(true);
  await cardFor(bo.id);
  expect(await mailedCount()).toBe(1);
  await vi.waitFor(
    async () => expect(await mailsTo(server, bo.email)).toHaveLength(2),
    PATIENTLY,
  );
});

test('an admin who has only used a card cannot be left as the last one', async () => {
  const { admin, bo } = await inviteAndHandCard('admin');
  const stepDown = () =>
    admin.request('PATCH', `/admin/people/${admin.id}`, { role: 'member' });
  expect((await stepDown()).body.code).toBe('last_admin');
  await signInByCode(server, bo.email);
  expect((await stepDown()).status).toBe(200);
});
