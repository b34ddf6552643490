import { apiClient } from './support/api.ts';
import { expectWhole } from './support/clipping.ts';
import { button, ideaPath } from './support/cycle.ts';
import { expect, test } from './support/index.ts';
import { startFrontline } from './support/serverProcess.ts';

const SPANISH_PHONE = {
  locale: 'es-MX',
  viewport: { width: 320, height: 1600 },
};

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });
  test('the language follows the device, is loaded only when used, works offline, and can be changed on Welcome and in Profile', async ({
    page,
    org,
    open,
  }) => {
    const scripts: Promise<string>[] = [];
    page.on('response', (response) => {
      if (response.url().endsWith('.js')) scripts.push(response.text());
    });
    const hasSpanish = async () =>
      (await Promise.all(scripts)).some((script) =>
        script.includes('Mejora tu turno'),
      );
    await page.goto('/app/');
    await page.getByLabel('Work e-mail').fill(org.admin.email);
    expect(await hasSpanish()).toBe(false);
    await button(page, 'Español').click();
    await expect(page.getByLabel('Correo del trabajo')).toHaveValue(
      org.admin.email,
    );
    expect(await hasSpanish()).toBe(true);
    page.removeAllListeners('response');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.context().setOffline(true);
    await page.reload();
    await expect(button(page, 'Enviarme un código')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');

    const phone = await open(org.admin, '/app/profile', {
      ...SPANISH_PHONE,
      serviceWorkers: 'block',
    });
    const saved = async () => (await org.admin.api.get('/me')).locale;
    await expect.poll(saved).toBe('es');
    await phone.getByRole('radio', { name: 'English' }).click();
    await expect(phone.getByText('My teams')).toBeVisible();
    await expect(phone.getByRole('navigation')).toContainText('Feed');
    expect(await saved()).toBe('en');
  });
});

test("no screen of the demo's plant clips in Spanish at 320 wide", async ({
  browser,
}) => {
  test.slow();
  const demo = await startFrontline(['demo']);
  try {
    await using page = await browser.newPage({
      ...SPANISH_PHONE,
      baseURL: demo.url,
    });
    const { token, user } = await apiClient(demo.url).post('/demo/sign-in', {
      role: 'member',
    });
    const api = apiClient(demo.url, token);

    const lists = JSON.stringify([
      await api.get('/ideas?filter=verify'),
      await api.get(`/teams/${user.teams[0].id}/board`),
      await api.get('/ideas'),
    ]);
    const typed = lists.match(/(?<="(title|text)":")[^"]+/g) ?? [];

    async function visit(
      name: string,
      path: string,
      sheets: (string | RegExp)[] = [],
    ) {
      await page.goto(path);
      await expectWhole(page, name, typed);
      for (const sheet of sheets) {
        await button(page, sheet).first().click();
        await expect(page.getByRole('dialog')).toBeVisible();
        await expectWhole(page, `${name} ${sheet}`, typed);
        await page.keyboard.press('Escape');
        await expect(page.getByRole('dialog')).toHaveCount(0);
      }
    }
    async function signInAs(role: RegExp) {
      await button(page, role).click();
      await expect(page.getByTestId('feed-card').first()).toBeVisible();
    }

    await visit('request-access', '/app/request-access');
    await visit('welcome', '/app/', ['Tengo una tarjeta']);
    await signInAs(/^Entrar como miembro/);
    for (const screen of ['feed', 'new', 'fixed', 'search', 'inbox', 'board'])
      await visit(screen, `/app/${screen}`);
    await visit('score', '/app/score', [/^Canjear/]);
    await visit('huddle', `/app/huddle?teamId=${user.teams[0].id}`);
    await visit('verify', '/app/verify', ['Confirmar', 'Rechazar']);
    for (const step of [
      'relate',
      'experiment',
      'verify',
      'expand',
      'review',
      'done',
    ]) {
      const mine = await api.get(`/ideas?filter=mine&step=${step}`);
      const [idea] = [
        ...mine.items,
        ...(await api.get(`/ideas?step=${step}`)).items,
      ];
      await visit(`at ${step}`, ideaPath(idea));
      if (step === 'done') await visit('story', `${ideaPath(idea)}/story`);
      if (step !== 'experiment') continue;
      await visit('own', ideaPath(idea), [/^Mídelo/, /^Agregar foto o video/]);
      await visit('team', `${ideaPath(idea)}?focus=people`, [
        'Agregar tarea',
        'Invitar',
      ]);
      for (const focus of ['comments', 'history'])
        await visit(focus, `${ideaPath(idea)}?focus=${focus}`);
    }
    await visit('profile', '/app/profile', [
      /^Avisos por correo/,
      /^Crear un PIN/,
    ]);

    await button(page, 'Cerrar sesión').click();
    await signInAs(/^Entrar como admin/);
    await visit('impact', '/app/impact');
    for (const section of [
      '',
      'people',
      'invite',
      'roster',
      'cards',
      'devices',
      'teams',
      'rewards',
      'redemptions',
      'point-rules',
      'organization',
      'actions',
      'reports',
      'exports',
    ])
      await visit(`admin ${section}`, `/app/admin/${section}`);
    await visit('person', `/app/admin/people/${user.id}`);

    const manager = await apiClient(demo.url).post('/demo/sign-in', {
      role: 'manager',
    });
    const { url } = await apiClient(demo.url, manager.token).post(
      `/teams/${user.teams[0].id}/wall-links`,
      {},
    );
    await page.setViewportSize({ width: 1920, height: 1080 });
    await page.goto(url.slice(url.indexOf('/wall')));
    await expect(page.getByText('¿Tienes una idea?')).toBeVisible();
    await expectWhole(page, 'wall', typed);
  } finally {
    await demo.stop();
  }
});
