import type { Page } from '@playwright/test';
import { expect, test } from './support/index.ts';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name });
const inSheet = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });
const text = (page: Page, words: string) =>
  page.getByText(words).filter({ visible: true });

test('An invitation survives a lost reply, and is corrected, sent again and withdrawn', async ({
  org,
  open,
  site,
}) => {
  const page = await open(org.admin, '/app/admin/people');
  await button(page, 'Invite people').click();
  await page.getByLabel('E-mail addresses').fill(`anna@${org.domain}`);
  await page.route(
    '**/admin/people',
    async (route) => {
      await route.fetch();
      await route.fulfill({ status: 502 });
    },
    { times: 1 },
  );
  await button(page, 'Send invitations').click();
  await expect(text(page, 'Your last list got no reply')).toBeVisible();
  await page.getByRole('radio', { name: 'Manager' }).click();
  await button(page, 'Send invitations').click();
  await expect(text(page, '1 person invited')).toBeVisible();
  await button(page, 'Done').click();

  await button(page, /Anna.*Manager · Invited/).click();
  await button(page, 'Correct the address').click();
  await page
    .getByLabel('E-mail address', { exact: true })
    .fill(`ana@${org.domain}`);
  await inSheet(page, 'Save').click();
  const mails = () => site.mail.mailsTo(`ana@${org.domain}`);
  await expect.poll(mails).toHaveLength(1);
  await button(page, 'Send again').click();
  await expect.poll(mails).toHaveLength(2);

  await button(page, 'Withdraw').click();
  await inSheet(page, 'Withdraw').click();
  await expect(button(page, /Olga Admin/)).toBeVisible();
  await expect(button(page, /Invited/)).toBeHidden();
});

test('Of two admins who change one person, the later chooses, and other fields hold', async ({
  org,
  open,
}) => {
  const ana = await org.add('Ana Lima');
  const path = `/admin/people/${ana.id}`;
  const page = await open(org.admin, `/app${path}`);
  await page.getByRole('radio', { name: 'Manager' }).click();
  const team = await org.admin.api.post('/admin/teams', { name: 'Packing' });
  await org.admin.api.patch(path, { role: 'admin', teamIds: [team.id] });

  await button(page, 'Save').click();
  await page.getByRole('radio', { name: 'Keep mine' }).click();
  await inSheet(page, 'Save choice').click();
  await expect
    .poll(() => org.admin.api.get(path))
    .toMatchObject({ role: 'manager', teamIds: [team.id] });
});
