import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { apiClient } from './support/api.ts';
import { expect, test } from './support/index.ts';
import { folderMailbox } from './support/mailbox.ts';
import { OPERATOR_TOKEN, startFrontline } from './support/serverProcess.ts';

test('The link that a new server prints leads to a first organization and its admin', async ({
  page,
}) => {
  const dataDir = await mkdtemp(join(tmpdir(), 'frontline-operator-'));
  const server = await startFrontline(['serve', '--data', dataDir], {
    env: { FRONTLINE_OPERATOR_TOKEN: '' },
  });
  try {
    await expect.poll(server.output).toContain('/operator#token=');
    await page.goto(/http\S+#token=\S+/.exec(server.output())![0]);
    await expect(
      page.getByText('Nobody has asked for access yet.'),
    ).toBeVisible();
    expect(page.url()).not.toContain('token');

    await page.getByLabel('Organization name').fill('Sample Works');
    await page.getByLabel("First admin's e-mail").fill('olga@gmail.com');
    await page.getByLabel('Hourly cost').fill('31,50');
    await page.getByRole('button', { name: 'Create organization' }).click();
    await expect(page.getByRole('alert')).toContainText(
      'Anyone can get an address at gmail.com',
    );

    await page.getByLabel("First admin's e-mail").fill('olga@works.test');
    await page.getByRole('button', { name: 'Create organization' }).click();
    await expect(page.getByText('Sample Works is set up')).toBeVisible();

    await page.getByRole('link', { name: 'Sign in to the app' }).click();
    await page.getByLabel('Work e-mail').fill('olga@works.test');
    await page.getByRole('button', { name: 'Send me a code' }).click();
    await page
      .getByRole('textbox', { name: 'Code' })
      .fill(await folderMailbox(dataDir).nextCode('olga@works.test'));
    await expect(page.getByText('No ideas yet')).toBeVisible();
    await page.goto(`${server.url}/app/admin/organization`);
    await expect(page.getByLabel('Hourly cost')).toHaveValue('31.5');
  } finally {
    await server.stop();
    await rm(dataDir, { recursive: true });
  }
});

test('Without a link the page asks for the token, and then shows access requests as text', async ({
  page,
  site,
}) => {
  const orgName = `<b>Works</b> ${crypto.randomUUID()}`;
  const domain = `${crypto.randomUUID()}.test`;
  await apiClient(site.url).post('/access-requests', {
    email: `ana@${domain}`,
    orgName,
    contact: 'Ana',
  });

  await page.goto('/operator#token=wrong');
  await expect(page.getByRole('alert')).toHaveText(
    "That is not the operator's token.",
  );
  await page.getByLabel('Token').fill(OPERATOR_TOKEN);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('heading', { name: orgName })).toBeVisible();

  await page.getByRole('button', { name: `Set up ${orgName}` }).click();
  await expect(page.getByLabel('E-mail domains')).toHaveValue(domain);
});

test('After a lost reply a corrected form is stored once, and the request for it is handled', async ({
  page,
  site,
}) => {
  const word = crypto.randomUUID().slice(0, 8);
  const [orgName, domain] = [`Works ${word}`, `${word}.test`];
  const button = (name: string) =>
    page.getByRole('button', { name, exact: true });
  const row = (list: string) =>
    page.locator(`${list} li`).filter({ hasText: word });
  await apiClient(site.url).post('/access-requests', {
    email: `ana@${domain}`,
    orgName,
    contact: 'Ana',
  });
  await page.goto(`/operator#token=${OPERATOR_TOKEN}`);
  await button(`Set up ${orgName}`).click();

  await page.getByLabel("First admin's e-mail").fill(`anna@${domain}`);
  await page.route(
    '**/operator/organizations',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await button('Create organization').click();
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await page.reload();
  await expect(page.getByText('may be stored already')).toBeVisible();
  await page.getByLabel("First admin's e-mail").fill(`ana@${domain}`);
  await button('Create organization').click();
  await expect(row('#organizations').locator('small')).toHaveText(
    `Admin: ana@${domain} (invited)`,
  );

  await button(`Correct ${orgName}`).click();
  await page.getByLabel('E-mail domains').fill(`${domain}, shop.${domain}`);
  await button('Save').click();
  await expect(row('#organizations')).toContainText(`shop.${domain}`);

  await expect(row('#requests')).toContainText('Handled');
  page.once('dialog', (question) => question.accept());
  await button(`Dismiss ${orgName}`).click();
  await expect(row('#requests')).toHaveCount(0);
});
