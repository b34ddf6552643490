import type { Roster } from '@frontline/core';
import type { TestServer } from './server.ts';
import { mediaClient } from './uploads.ts';

/** A new organization, whose admin sends rosters. `load` throws on a refusal. */
export async function rosterPlant(server: TestServer) {
  const { sendForm } = mediaClient(server);
  const org = await server.newOrganization();
  const admin = await org.addPerson('Olga', { role: 'admin' });
  const send = (file: string | Buffer, fields: Record<string, string> = {}) =>
    sendForm(admin, 'POST', '/admin/roster', {
      ...fields,
      file: Buffer.from(file),
    });
  async function load(...form: Parameters<typeof send>): Promise<Roster> {
    const { status, body } = await send(...form);
    if (status !== 200) throw new Error(`${status}: ${JSON.stringify(body)}`);
    return body;
  }
  return {
    org,
    admin,
    send,
    load,
    preview: (file: string | Buffer) => load(file, { preview: 'true' }),
    at: (name: string) => `${name}@${org.domain}`,
  };
}

/** Each row's outcome, followed by the codes of its notes. */
export function outcomes({ items }: Roster): string[] {
  return items.map(({ outcome, notes }) =>
    [outcome, ...notes.map(({ code }) => code)].join(' '),
  );
}
