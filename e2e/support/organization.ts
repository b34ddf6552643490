import { randomBytes } from 'node:crypto';
import { apiClient, type Api } from './api.ts';
import type { Mailbox } from './mailbox.ts';
import { OPERATOR_TOKEN } from './serverProcess.ts';

/** A running server, and where its mail arrives. */
export interface Site {
  url: string;
  mail: Mailbox;
}

export interface Account {
  id: string;
  name: string;
  email: string;
  token: string;
  api: Api;
}

export interface Invitation {
  role?: 'member' | 'manager' | 'admin';
  teamIds?: string[];
}

export async function signIn(
  { url, mail }: Site,
  email: string,
): Promise<Account> {
  const stranger = apiClient(url);
  await stranger.post('/auth/code', { email });
  const code = await mail.nextCode(email);
  const { token, user } = await stranger.post('/auth/code/verify', {
    email,
    code,
  });
  return {
    id: user.id,
    name: user.displayName,
    email,
    token,
    api: apiClient(url, token),
  };
}

/** A new organization, made as an operator would: in dollars, at 25 an hour. */
export async function createOrganization(site: Site, fields: object = {}) {
  const domain = `plant-${randomBytes(4).toString('hex')}.test`;
  const addressOf = (name: string) =>
    `${name.toLowerCase().replaceAll(/[^a-z0-9]+/g, '.')}@${domain}`;

  async function signInAs(name: string): Promise<Account> {
    const account = await signIn(site, addressOf(name));
    await account.api.patch('/me', { displayName: name });
    return { ...account, name };
  }

  await apiClient(site.url, OPERATOR_TOKEN).post('/operator/organizations', {
    name: 'Sample Works',
    emailDomains: [domain],
    currency: 'USD',
    hourlyCost: 25,
    adminEmail: addressOf('Olga Admin'),
    ...fields,
  });
  const admin = await signInAs('Olga Admin');

  return {
    domain,
    admin,
    /** Someone who has signed in. With no invitation they are a member of General. */
    async add(name: string, invitation?: Invitation): Promise<Account> {
      if (invitation) {
        await admin.api.post('/admin/people', {
          emails: [addressOf(name)],
          ...invitation,
        });
      }
      return signInAs(name);
    },
  };
}
