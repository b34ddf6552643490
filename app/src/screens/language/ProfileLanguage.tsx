import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetLanguageMutation } from '../../api/language';
import { ChoiceChips } from '../../components/ChoiceChips';
import { errorMessage } from '../../helpers/errorMessage';
import { showLanguageSoon } from '../../helpers/device/languageChoice';
import { currentLanguage } from '../../i18n/language';

const OPTIONS = LANGUAGES.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

/** The language is saved to the account, so it also holds for mail and on other devices. */
export function ProfileLanguage(): ReactElement {
  const { t } = useTranslation();
  const [setLanguage, { error, isLoading }] = useSetLanguageMutation();

  async function choose(locale: Language) {
    const { data } = await setLanguage({ locale });
    if (data) await showLanguageSoon(locale);
  }

  return (
    <ChoiceChips
      label={t('common.language')}
      options={OPTIONS}
      value={currentLanguage()}
      onChange={choose}
      disabled={isLoading}
      error={error && errorMessage(error)}
    />
  );
}
