import type { Role } from '@frontline/core';
import type { TestServer } from './server.ts';

export const PIN = '482917';
export const WRONG_PIN = '906142';

/** An organization with an admin and a shared tablet. */
export async function plantWithTablet(server: TestServer) {
  const { stranger, clientFor } = server;
  const org = await server.newOrganization();
  const admin = await org.addPerson('Olga', { role: 'admin' });
  const tablet = await admin.post('/admin/shared-devices', { name: 'Line 2' });
  let headcount = 0;

  const cardFor = async (userId: string) =>
    (await admin.post('/admin/sign-in-cards', { userIds: [userId] })).items[0];
  const tryPin = (employeeNumber: string, pin = PIN, token = tablet.token) =>
    stranger.request('POST', '/auth/pin', {
      deviceToken: token,
      employeeNumber,
      pin,
    });
  /** Has no address, and has not signed in. */
  const hire = (role: Role = 'member') =>
    admin.post('/admin/accounts', {
      displayName: 'Ana',
      employeeNumber: `A00${++headcount}`,
      role,
    });

  return {
    org,
    admin,
    tablet,
    cardFor,
    tryPin,
    hire,
    onTablet: async (employeeNumber: string) =>
      clientFor((await tryPin(employeeNumber)).body.token),
    /** Has no address, and has used a card on their own phone. */
    async addWorker(role?: Role) {
      const { id, employeeNumber } = await hire(role);
      const { code } = await cardFor(id);
      const { token } = await stranger.post('/auth/card', { code, pin: PIN });
      return { id, employeeNumber, phone: clientFor(token) };
    },
  };
}
