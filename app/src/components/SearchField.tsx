import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../theme';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

type Props = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
};

export function SearchField(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      hideLabel
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon="x"
            label={t('common.clearSearch')}
            color={colors.textMuted}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
