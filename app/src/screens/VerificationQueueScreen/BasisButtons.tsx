import { voteBasisSchema, type VoteBasis } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../theme';
import { styles } from './styles';

const ROOM_FOR_LABEL = 84;
const ICON_SIZE = 24;

const BASIS_ICONS: Record<VoteBasis, IconName> = {
  saw: 'eye',
  tried: 'tool',
  read: 'file-text',
};

type Props = {
  busy: boolean;
  disabled: boolean;
  onPress: (basis: VoteBasis) => void;
};

/** The three ways to confirm. They look alike, so that none is the one to press without thinking. */
export function BasisButtons({ busy, disabled, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const [pressed, setPressed] = useState<VoteBasis>();
  const flexBasis = ROOM_FOR_LABEL * useWindowDimensions().fontScale;
  const color = disabled ? colors.placeholder : colors.onDark;
  return (
    <View style={styles.wrap}>
      {voteBasisSchema.options.map((basis) => (
        <Touchable
          key={basis}
          aria-label={t(`voting.basis.${basis}`)}
          aria-busy={busy && pressed === basis}
          disabled={disabled || busy}
          style={[styles.basis, { flexBasis }, disabled && styles.greyed]}
          onPress={() => {
            setPressed(basis);
            onPress(basis);
          }}
        >
          {busy && pressed === basis ? (
            <ActivityIndicator
              color={color}
              aria-hidden
              style={styles.spinner}
            />
          ) : (
            <Icon name={BASIS_ICONS[basis]} size={ICON_SIZE} color={color} />
          )}
          <Text variant="strong" color={color} centered>
            {t(`voting.basis.${basis}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
