import { LANGUAGE_NAMES, LANGUAGES } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { pickLanguage } from '../../helpers/device/languageChoice';
import { showToast } from '../../helpers/toast';
import { colors, spacing } from '../../theme';

/** Offers the other languages on the dark page, to someone who is not signed in. */
export function WelcomeLanguage(): ReactElement {
  const { t, i18n } = useTranslation();
  const others = LANGUAGES.filter((language) => language !== i18n.language);
  return (
    <View style={styles.row}>
      {others.map((language, place) => (
        // By place, so that the focus stays on the button as its language changes.
        <Touchable
          key={place}
          aria-label={LANGUAGE_NAMES[language]}
          onPress={() =>
            pickLanguage(language).catch(() =>
              showToast(t('common.needsConnection'), 'error'),
            )
          }
          style={styles.choice}
        >
          <Icon name="globe" color={colors.onDark} />
          <Text variant="strong" color={colors.onDark}>
            {LANGUAGE_NAMES[language]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
