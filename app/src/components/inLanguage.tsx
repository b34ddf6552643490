import { useEffect, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { showStartingLanguage } from '../helpers/device/languageChoice';
import { Splash } from './Splash';

/** Android may mount the app again within one run, by when the language is a person's. */
let starting: Promise<void> | undefined;

/** Holds a root back until its language is loaded, so that no English flashes first. */
export function inLanguage(Root: ComponentType): ComponentType {
  return function InLanguage() {
    const { language } = useTranslation().i18n;
    const [isReady, setIsReady] = useState(false);
    useEffect(() => {
      void (starting ??= showStartingLanguage()).then(() => setIsReady(true));
    }, []);
    useEffect(() => {
      // A screen reader takes its voice from this. Phones have no document.
      globalThis.document?.documentElement?.setAttribute('lang', language);
    }, [language]);
    return isReady ? <Root /> : <Splash />;
  };
}
