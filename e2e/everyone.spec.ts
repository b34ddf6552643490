import type { Page } from '@playwright/test';
import { hrSheet } from '../server/test/hrSheet.ts';
import { expectWhole } from './support/clipping.ts';
import { expect, test } from './support/index.ts';
import { choosePin, enrol, press, scanBadge } from './support/sharedTablet.ts';

const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

async function writeIdea(page: Page, title: string) {
  await press(page, 'Nueva idea');
  await page.getByLabel('Título').fill(title);
  await page.getByLabel('Problema').fill('Perdemos minutos en cada turno.');
}

test('from a 600-row sheet to an idea in Spanish on a shared tablet, of which the next person sees nothing', async ({
  org,
  open,
  page: phone,
}) => {
  test.slow();
  const { csv: buffer, people } = hrSheet(org.domain);
  const withoutMail = people.filter(({ email }) => email === null);
  const jose = withoutMail.find(({ locale }) => locale === 'es')!;
  const colleague = withoutMail.find(
    ({ locale, team }) => locale === 'en' && team === jose.team,
  )!;

  const tablet = await open(org.admin, '/app/admin/roster');
  const chooser = tablet.waitForEvent('filechooser');
  await press(tablet, 'Choose a file');
  await (
    await chooser
  ).setFiles({ name: 'hr.csv', mimeType: 'text/csv', buffer });
  await press(tablet, 'Next');
  await press(tablet, 'Load');
  await press(tablet, 'Print cards');
  await tablet.getByRole('button', { name: /^Team/ }).click();
  await tablet.getByRole('radio', { name: jose.team }).click();
  await expect(shown(tablet, jose.displayName)).toBeVisible();
  await tablet.getByRole('button', { name: /^Make \d+ cards/ }).click();

  const cardOf = ({ displayName, locale }: typeof jose) =>
    tablet
      .getByTestId('story')
      .locator(`[lang="${locale}"]:not(:has([lang]))`, {
        hasText: displayName,
      });
  await expect(cardOf(jose)).toContainText('Escanea con tu teléfono', {
    timeout: 60_000,
  });
  await expect(cardOf(colleague)).toContainText('Scan with your phone');
  const josesCode = await cardOf(jose).locator('code').innerText();
  const colleaguesCode = await cardOf(colleague).locator('code').innerText();
  await enrol(tablet, 'Line 2');

  await phone.goto(`/app/#card=${josesCode.replaceAll('-', '')}`);
  await phone.getByLabel('Elige un PIN de seis dígitos').fill('482917');
  await phone.getByLabel('Escribe otra vez el mismo PIN').fill('482917');
  await expect(shown(phone, 'Todavía no hay ideas')).toBeVisible();

  await tablet.setViewportSize({ width: 320, height: 700 });
  await scanBadge(tablet, jose.employeeNumber, '482917');
  await writeIdea(tablet, 'Espejo en la esquina ciega');
  await press(tablet, 'Enviar');
  await expect(shown(tablet, /¡Gracias!/)).toBeVisible();
  await expectWhole(tablet, 'submitted');
  await expect(shown(phone, 'Espejo en la esquina ciega')).toBeVisible();
  await tablet.goto('/app/feed');
  await expect(shown(tablet, 'Espejo en la esquina ciega')).toBeVisible();
  await tablet.context().setOffline(true);
  await expect(shown(tablet, 'Sin conexión')).toBeVisible();
  await writeIdea(tablet, 'Borrador secreto');
  await press(tablet, 'Guardar borrador');
  await press(tablet, 'Pasar a otro');
  await expect(shown(tablet, 'Who is next?')).toBeVisible();
  await tablet.context().setOffline(false);

  await press(tablet, 'I have a sign-in card');
  await tablet.getByLabel('Code on your card').fill(colleaguesCode);
  await tablet.keyboard.press('Enter');
  await choosePin(tablet, '906142');
  // The submitted idea is the team's to read. The draft and the language are not.
  await expect(shown(tablet, 'Espejo en la esquina ciega')).toBeVisible();
  await expect(tablet.getByText('Borrador secreto')).toHaveCount(0);
  await expect(tablet.getByTestId('feed-card')).toHaveCount(1);
  await tablet.getByText('Mine', { exact: true }).click();
  await expect(shown(tablet, 'No ideas yet')).toBeVisible();
  await press(tablet, 'Hand over');

  await scanBadge(tablet, jose.employeeNumber, '482917');
  await expect(shown(tablet, 'Borrador secreto')).toBeVisible();
  await expect(tablet.locator('html')).toHaveAttribute('lang', 'es');
});
