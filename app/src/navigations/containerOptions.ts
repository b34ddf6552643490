import {
  DefaultTheme,
  type DocumentTitleOptions,
  type Theme,
} from '@react-navigation/native';
import { t } from 'i18next';
import { colors } from '../theme';

/** What the signed-in and the signed-out `NavigationContainer` share. */
export const containerOptions: {
  theme: Theme;
  documentTitle: DocumentTitleOptions;
} = {
  theme: {
    ...DefaultTheme,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.action,
      background: colors.page,
      border: colors.border,
    },
  },
  documentTitle: {
    formatter: (options) =>
      options?.title
        ? t('titles.page', { title: options.title })
        : t('common.appName'),
  },
};
