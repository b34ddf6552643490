import { once } from 'node:events';
import { chmodSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { apiClient, mediaForm } from '../../e2e/support/api.ts';
import { ideaAt } from '../../e2e/support/ideas.ts';
import { createOrganization, signIn } from '../../e2e/support/organization.ts';
import { samplePhoto } from '../../e2e/support/samplePhoto.ts';
import { scratchFolder, scratchServer } from '../../e2e/support/scratch.ts';
import {
  OPERATOR_TOKEN,
  runFrontline,
} from '../../e2e/support/serverProcess.ts';
import { PATIENTLY } from '../test/events.ts';
import { availablePort } from './cli/network.ts';

const SLOW = { timeout: 180_000 };

async function expectRefusal(args: string[], line: RegExp, env = {}) {
  const { code, output } = await runFrontline(
    ['serve', '--port', '0', '--data', scratchFolder(), ...args],
    { env },
  );
  expect(output.trimEnd().split('\n')).toEqual([expect.stringMatching(line)]);
  expect(code).toBe(1);
}

test('what stops a start is said in one line', SLOW, async () => {
  const running = await scratchServer();
  const file = join(scratchFolder(), 'file');
  writeFileSync(file, '');
  const DATABASE_URL = `postgres://me:hunter2@127.0.0.1:${await availablePort()}/ideas`;

  await expectRefusal(['--port', 'eighty'], /A port is a number/);
  await expectRefusal(['--port', running.port], /Port \d+ is in use/);
  await expectRefusal(['--data', running.dataDir], /another/i);
  await expectRefusal(['--data', file], /Cannot use .* as the data folder/);
  await expectRefusal([], /^SMTP_URL must be/, { SMTP_URL: 'mail' });
  await expectRefusal([], /^(?!.*hunter2).*DATABASE_URL/, { DATABASE_URL });
});

test(
  'the operator link is printed until there is an organization',
  SLOW,
  async () => {
    const launch = {
      dataDir: scratchFolder(),
      env: { FRONTLINE_OPERATOR_TOKEN: '' },
    };
    const first = await scratchServer(launch);
    const [, token] = /\/operator#token=(\S+)/.exec(first.output())!;
    expect(first.output()).toContain(join(launch.dataDir, 'mail'));
    await apiClient(first.url, token).post('/operator/organizations', {
      name: 'Acme',
      emailDomains: ['acme.test'],
      currency: 'USD',
      hourlyCost: 25,
      adminEmail: 'olga@acme.test',
    });
    expect(await first.stop()).toBe(0);

    const second = await scratchServer(launch);
    expect(second.output()).not.toContain(token);
    await apiClient(second.url, token).get('/operator/access-requests');
  },
);

test('a stop lets the request in flight finish', SLOW, async () => {
  const server = await scratchServer();
  const { admin } = await createOrganization(server);
  const slow = request(`${server.url}/ideas`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${admin.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  const exitCode = server.stop();
  const takesRequests = () =>
    fetch(`${server.url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await expect.poll(takesRequests, PATIENTLY).toBe(false);
  slow.end(
    JSON.stringify({
      title: 'Just in time',
      relateText: 'Sent during a restart.',
    }),
  );

  const [reply] = await once(slow, 'response');
  reply.resume();
  expect(reply.statusCode).toBeLessThan(300);
  expect(await exitCode).toBe(0);
});

test(
  'the data folder is private, and logs are JSON with no token, code or signed address',
  SLOW,
  async () => {
    const dataDir = scratchFolder();
    chmodSync(dataDir, 0o755);
    const server = await scratchServer({
      dataDir,
      env: { LOG_LEVEL: 'debug' },
    });
    const { admin } = await createOrganization(server);
    const [, code] = /^Subject: .*\b(\d{6})\b/m.exec(
      server.mail.mailsTo(admin.email).join('\n'),
    )!;
    const { id } = await ideaAt('relate', { author: admin });
    const { url } = await admin.api.post(
      `/ideas/${id}/media`,
      mediaForm(await samplePhoto(), { step: 'relate' }),
    );
    await admin.api.get(url);
    await admin.api.send('POST', url);
    await admin.api.send('POST', '/auth/code/verify', {
      email: admin.email,
      code,
    });
    await server.stop();

    const names = readdirSync(dataDir, { recursive: true, encoding: 'utf8' });
    const isOpen = (name: string) => statSync(join(dataDir, name)).mode & 0o077;
    expect(['.', ...names].filter(isOpen)).toEqual([]);

    const log = server.output();
    expect(log.match(/^\{.*/gm)!.map((line) => JSON.parse(line))).not.toEqual(
      [],
    );
    expect(log).not.toContain(admin.token);
    expect(log).not.toContain(OPERATOR_TOKEN);
    expect(log).not.toContain(url);
    expect(log).not.toMatch(new RegExp(`(?<![\\w.])${code}\\b`));
  },
);

test(
  'a shift of 300 signs in from one address, but a flood is turned away',
  SLOW,
  async () => {
    const server = await scratchServer();
    const { domain } = await createOrganization(server);
    const stranger = apiClient(server.url);
    const people = new Set();
    await Promise.all(
      Array.from({ length: 10 }, async (_, door) => {
        for (let turn = 0; turn < 30; turn++) {
          const email = `worker${door}.${turn}@${domain}`;
          await stranger.post('/auth/domain-check', { email });
          people.add((await signIn(server, email)).id);
        }
      }),
    );
    expect(people.size).toBe(300);

    const flood = await Promise.all(
      Array.from({ length: 301 }, () =>
        stranger.send('POST', '/access-requests', {}),
      ),
    );
    expect(flood.filter(({ status }) => status === 429)).toMatchObject([
      {
        body: {
          code: 'too_many_requests',
          message: expect.stringContaining('Try again'),
        },
      },
    ]);
  },
);
