import { DEFAULT_LANGUAGE, type Language } from '@frontline/core';
import { baseApi, tagTypes } from '../../api/baseApi';
import { languageApi } from '../../api/language';
import {
  rememberLanguage,
  showLanguageSoon,
  takePickedLanguage,
} from '../../helpers/device/languageChoice';
import { deviceLanguage } from '../../i18n/device';
import { currentLanguage, onLanguageChanged } from '../../i18n/language';
import type { RootState, SessionContext } from '../effect';

const isShared = ({ session }: RootState) => session.deviceToken !== null;

/** Null leaves them to follow the device. */
function languageAtSignIn(
  own: Language | null,
  shared: boolean,
): Language | null {
  const picked = takePickedLanguage();
  // Someone else may have picked, and the tablet's own language says nothing about this person.
  if (shared) return own ?? picked ?? null;
  const showing = currentLanguage();
  return picked ?? own ?? (showing === DEFAULT_LANGUAGE ? null : showing);
}

/** Shows the app in the language of whoever is signed in, and tells the server theirs, for mail and cards. */
export async function followLanguage(context: SessionContext): Promise<void> {
  const { session, dispatch, getState, onChange, run, signal } = context;

  function show(language: Language | null) {
    if (!isShared(getState())) rememberLanguage(language);
    return showLanguageSoon(language ?? deviceLanguage);
  }

  signal.addEventListener('abort', () => {
    if (!isShared(getState())) return;
    rememberLanguage(null);
    void showLanguageSoon(deviceLanguage);
  });

  const own = session.user.locale;
  const locale = languageAtSignIn(own, isShared(getState()));
  if (locale) await show(locale);
  if (locale && locale !== own) {
    const change = { locale, expected: { locale: own } };
    void dispatch(languageApi.endpoints.setLanguage.initiate(change));
  }

  onChange(
    (state) => state.session.user?.locale,
    (changed) => changed !== undefined && run(() => show(changed)),
  );
  // A browser with no service worker may have failed to load it while offline.
  onChange(
    (state) => state.connection.online,
    (online) => {
      const wanted = getState().session.user?.locale;
      if (online && wanted) run(() => showLanguageSoon(wanted));
    },
  );
  // Replies hold sentences of the server's.
  onLanguageChanged(
    () => dispatch(baseApi.util.invalidateTags([...tagTypes])),
    signal,
  );
}
