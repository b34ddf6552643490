import { checklist, newIdeaBodySchema } from '@frontline/core';
import { t } from 'i18next';
import * as z from 'zod';
import { ideaAt } from '../../e2e/support/ideas.ts';
import { baseApi } from '../src/api/baseApi';
import '../src/api/ideas';
import {
  pickLanguage,
  showStartingLanguage,
} from '../src/helpers/device/languageChoice';
import { formatCalendarDate, readAmount } from '../src/helpers/format';
import { currentLanguage, showLanguage } from '../src/i18n/language';
import { deviceFound, signOutAsked } from '../src/reducers/session.reducer';
import { signInAs, startApp, until } from './support/app';
import { newOrganization } from './support/server';

afterEach(() => showLanguage('en'));

test("plurals, dates, forms and core's sentences follow the language", async () => {
  await showLanguage('es');
  expect(
    [1, 2, 1_000_000].map((count) => t('common.points', { count })),
  ).toEqual(['1 punto', '2 puntos', '1,000,000 puntos']);
  expect(formatCalendarDate('2027-01-06')).toBe('6 ene 2027');
  expect(
    newIdeaBodySchema.shape.title.safeParse('a').error?.issues,
  ).toMatchObject([{ message: 'El título necesita al menos 3 caracteres' }]);
  expect(z.uuid().safeParse('a').error?.issues).toMatchObject([
    { message: 'Esto no es válido' },
  ]);
  expect(checklist('relate', {}, 0)).toMatchObject([
    { message: 'Describe el problema' },
  ]);
  expect(readAmount('mucho')).toMatchObject({
    message: expect.stringContaining('no es un número'),
  });
});

test("a choice on Welcome becomes the person's, and outlasts their session on their own phone", async () => {
  const { admin } = await newOrganization();
  const store = await startApp();
  await pickLanguage('es');
  await signInAs(store, admin);
  await until(async () => (await admin.api.get('/me')).locale === 'es');

  store.dispatch(signOutAsked());
  await showLanguage('en');
  await showStartingLanguage();
  expect(currentLanguage()).toBe('es');
});

test('a reply in the old language is asked for again', async () => {
  const { admin } = await newOrganization();
  const { id } = await ideaAt('experiment', { author: admin });
  const store = await startApp({ as: admin });
  const { getIdea } = baseApi.endpoints as any;
  const says = (message: string) =>
    until(
      () =>
        getIdea.select(id)(store.getState()).data?.unmet[0]?.message ===
        message,
    );
  void store.dispatch(getIdea.initiate(id));
  await says('Describe the trial');

  await showLanguage('es');
  await says('Describe la prueba');
});

test("on a shared tablet a passer-by's choice does not replace a person's own", async () => {
  const { admin } = await newOrganization();
  await admin.api.patch('/me', { locale: 'en' });
  const store = await startApp();
  store.dispatch(deviceFound('a-device'));
  await pickLanguage('es');
  await signInAs(store, admin);
  expect(currentLanguage()).toBe('en');
});
