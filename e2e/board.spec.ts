import jsQR from 'jsqr';
import sharp from 'sharp';
import { expectAccessible } from './support/axe.ts';
import { expect, ideaAt, test } from './support/index.ts';
import { folderMailbox } from './support/mailbox.ts';
import { createOrganization } from './support/organization.ts';
import { startFrontline } from './support/serverProcess.ts';

const TELEVISION = { width: 1920, height: 1080 };

/** The link names the server by its public address, which may not be the tests' own. */
const onServer = (url: string, link: string) =>
  url + link.slice(new URL(link).origin.length);

test('a team holds its huddle while the wall follows, until its link is revoked', async ({
  org,
  open,
  site,
}) => {
  const ana = await org.add('Ana');
  const mara = await org.add('Mara', { role: 'manager' });
  const add = (title: string) =>
    ideaAt('relate', { author: ana, fields: { title } });
  const labels = await add('Labels within reach');
  await add('Quieter air gun');

  const page = await open(mara);
  const press = (name: string) =>
    page.getByRole('button', { name, exact: true }).last().click();
  await press('Board');
  await expect(page.getByTestId('board-card')).toHaveCount(2);
  await expectAccessible(page);
  await press('Wall screens');
  await press('Make a wall link');
  await page.getByLabel('Where does the screen hang?').fill('Canteen');
  await press('Make link');
  const link = await page.getByTestId('wall-link').innerText();
  await press('Close');
  await expect(page.getByTestId('wall-link')).toHaveCount(0);
  await press('Close');

  // In the manager's own browser, whose session the wall must leave alone.
  const wall = await page.context().newPage();
  const sent: string[] = [];
  wall.on('request', (request) => {
    const { authorization, referer } = request.headers();
    if (authorization) sent.push(authorization);
    if (referer?.includes('#')) sent.push(referer);
  });
  await wall.setViewportSize(TELEVISION);
  await wall.goto(onServer(site.url, link));
  await expect(wall.getByTestId('column-relate')).toContainText('Quieter');
  await expectAccessible(wall);
  const { data, info } = await sharp(await wall.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data).toBe(
    `${site.url}/app/new?teamId=${labels.teamId}`,
  );

  await press('Start huddle');
  await expect(page.getByText('1 of 2')).toBeVisible();
  await expectAccessible(page);
  await press('Give a task');
  await page
    .getByRole('dialog')
    .getByRole('textbox')
    .first()
    .fill('Count steps');
  await press('Save');
  await expect(wall.getByText('Count steps')).toBeVisible();

  await ana.api.post(`/ideas/${labels.id}/advance`, {
    expectedUpdatedAt: labels.updatedAt,
  });
  await add('Arrived meanwhile');
  await expect(wall.getByTestId('column-experiment')).toContainText('Labels');
  await press('Next');
  await expect(page.getByText('2 of 2')).toBeVisible();
  await press('Leave a note');
  await page.getByRole('dialog').getByRole('textbox').fill('Ask nights');
  await press('Post');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('Ask nights')).toBeVisible();
  await page.reload();
  await expect(page.getByText('2 of 3')).toBeVisible();
  await press('Next');
  await expect(
    page.getByRole('heading', { name: 'Arrived meanwhile' }),
  ).toBeVisible();
  await add('Arrived at the end');
  await press('Finish huddle');

  await press('Start huddle');
  await expect(page.getByText('1 of 1')).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'Arrived at the end' }),
  ).toBeVisible();
  await press('Back');

  await press('Wall screens');
  await press('Revoke Canteen');
  await press('Revoke');
  await expect(wall.getByText('This wall link no longer works')).toBeVisible();
  await expect(wall.getByText('Labels')).toHaveCount(0);
  expect([...new Set(sent)]).toEqual([`Bearer ${link.split('#')[1]}`]);
  await page.reload();
  await expect(page.getByTestId('board-card')).toHaveCount(3);
});

test('a wall turns its pages, outlasts a restart, and takes up a new release', async ({
  page,
}, info) => {
  const dataDir = info.outputPath('data');
  let server = await startFrontline(['serve', '--data', dataDir]);
  try {
    const { url, port } = server;
    const { admin } = await createOrganization({
      url,
      mail: folderMailbox(dataDir),
    });
    const add = (title: string) =>
      ideaAt('relate', { author: admin, fields: { title } });
    const { teamId } = await add('First of three');
    await add('Second of three');
    await add('Third of three');
    const link = await admin.api.post(`/teams/${teamId}/wall-links`);

    await page.clock.install();
    await page.setViewportSize(TELEVISION);
    await page.goto(onServer(url, link.url));
    await expect(page.getByText('First of three')).toBeVisible();
    await page.clock.fastForward(15_000);
    await expect(page.getByText('Third of three')).toBeVisible();

    await server.stop();
    await expect(page.getByRole('alert')).toContainText('Out of date');
    await expect(page.getByText(/of three/).first()).toBeVisible();

    server = await startFrontline(['serve', '--data', dataDir, '--port', port]);
    await add('After the restart');
    await page.clock.fastForward(60_000);
    await expect(page.getByRole('alert')).toHaveCount(0);
    await expect(page.getByTestId('column-relate')).toContainText('Relate4');

    const html = await (await fetch(`${url}/wall`)).text();
    const body = html.replace('/app/start.js', '/app/start.js?release=2');
    await page.route(
      ({ pathname }) => pathname === '/wall',
      (route) => route.fulfill({ body, contentType: 'text/html' }),
    );
    await page.clock.fastForward(60_000);
    await expect(page.locator('script[src$="release=2"]')).toBeAttached();
    await expect(page.getByText('First of three')).toBeVisible();
  } finally {
    await server.stop();
  }
});
