import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../../components/Field';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import {
  ratingLabels,
  describeRating,
  type RatedField,
} from '../../../helpers/ratings';
import { colors, radii, spacing } from '../../../theme';
import type { EditorProps } from './fields';

type Props = EditorProps & { name: RatedField };

export function RatingField({ editor, name }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t(`idea.fields.${name}`);
  const anchors = ratingLabels(name);
  const chosen = Number(editor.values[name]);
  return (
    <Field
      label={label}
      error={editor.errors[name]}
      hint={
        chosen
          ? describeRating(name, chosen)
          : t('idea.ratingHint', { low: anchors[0], high: anchors[4] })
      }
    >
      <View role="radiogroup" aria-label={label} style={styles.scale}>
        {anchors.map((anchor, index) => {
          const value = index + 1;
          return (
            <Touchable
              key={anchor}
              role="radio"
              aria-label={describeRating(name, value)}
              aria-checked={value === chosen}
              onPress={() => editor.set(name, String(value))}
              style={[styles.point, value === chosen && styles.chosen]}
            >
              <Text
                variant="title"
                color={value === chosen ? colors.onDark : colors.text}
              >
                {value}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: spacing.xs },
  point: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.panel,
    backgroundColor: colors.page,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.action },
});
