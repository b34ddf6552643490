import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { TestServer } from './server.ts';

interface Sender {
  headers: { authorization?: string };
}

/** Uploads and downloads over a real connection, as a phone would. */
export function mediaClient({
  url,
  services,
}: Pick<TestServer, 'url' | 'services'>) {
  /** Sends the form's entries in the order given. A Buffer goes as a file with no type. */
  async function sendForm(
    sender: Sender,
    method: string,
    path: string,
    entries: Record<string, string | Buffer | File>,
  ) {
    const body = new FormData();
    for (const [name, value] of Object.entries(entries)) {
      body.append(
        name,
        Buffer.isBuffer(value)
          ? new File([new Uint8Array(value)], 'upload')
          : value,
      );
    }
    const reply = await fetch(url + path, {
      method,
      headers: { ...sender.headers },
      body,
    });
    return { status: reply.status, body: JSON.parse(await reply.text()) };
  }

  return {
    sendForm,
    /** The file goes first, which is the harder order for the server. */
    upload: (
      sender: Sender,
      ideaId: string,
      file: Buffer | File,
      fields: Record<string, string> = {},
    ) =>
      sendForm(sender, 'POST', `/ideas/${ideaId}/media`, {
        file,
        step: 'relate',
        ...fields,
      }),

    async download(link: string, headers: Record<string, string> = {}) {
      const reply = await fetch(url + link, { headers });
      return {
        status: reply.status,
        headers: Object.fromEntries(reply.headers),
        bytes: Buffer.from(await reply.arrayBuffer()),
      };
    },

    storedFiles: async (orgId: string) =>
      (await Array.fromAsync(services.storage.list()))
        .map(({ key }) => key)
        .filter((key) => key.startsWith(orgId)),
    filesInProgress: () =>
      readdir(join(services.config.dataDir, 'scratch')).catch(() => []),
  };
}
