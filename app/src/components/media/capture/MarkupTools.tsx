import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tool } from '../../../helpers/media/marks';
import { colors, inks, radii, spacing } from '../../../theme';
import { Icon } from '../../Icon';
import { IconButton } from '../../IconButton';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';

const TOOLS = [
  { name: 'arrow', icon: 'arrow-up-right' },
  { name: 'circle', icon: 'circle' },
  { name: 'pen', icon: 'edit-3' },
  { name: 'blur', icon: 'eye-off' },
] as const;
const MARK_COLORS = ['magenta', 'yellow', 'cyan'] as const;

type Props = {
  tool: Tool;
  color: string;
  canUndo: boolean;
  onTool: (tool: Tool) => void;
  onColor: (color: string) => void;
  onUndo: () => void;
};

/** Two rows at any width and text size, so that the photo keeps the room. */
export function MarkupTools({
  tool,
  color,
  canUndo,
  onTool,
  onColor,
  onUndo,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('media.markup.tool')}
        style={styles.row}
      >
        {TOOLS.map(({ name, icon }) => {
          const isChosen = name === tool;
          const tint = isChosen ? colors.black : colors.onDark;
          const label = t(`media.markup.tools.${name}`);
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={label}
              aria-checked={isChosen}
              onPress={() => onTool(name)}
              style={[styles.tool, isChosen && styles.chosenTool]}
            >
              <Icon name={icon} color={tint} />
              <Text
                variant="caption"
                color={tint}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.row}>
        <View
          role="radiogroup"
          aria-label={t('media.markup.ink')}
          style={styles.row}
        >
          {MARK_COLORS.map((ink) => (
            <Touchable
              key={ink}
              role="radio"
              aria-label={t(`media.markup.inks.${ink}`)}
              aria-checked={inks[ink] === color}
              onPress={() => onColor(inks[ink])}
              style={[styles.well, inks[ink] === color && styles.chosenWell]}
            >
              <View style={[styles.ink, { backgroundColor: inks[ink] }]} />
            </Touchable>
          ))}
        </View>
        <IconButton
          repeats
          icon="corner-up-left"
          label={t('media.markup.undo')}
          color={colors.onDark}
          disabled={!canUndo}
          onPress={onUndo}
          style={styles.undo}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  tool: {
    flex: 1,
    maxWidth: 104,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.panel,
    backgroundColor: colors.onDarkTint,
  },
  chosenTool: { backgroundColor: colors.page },
  well: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.transparent,
    borderRadius: radii.round,
  },
  chosenWell: { borderColor: colors.onDark },
  ink: { width: 34, height: 34, borderRadius: radii.round },
  undo: {
    marginLeft: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.onDarkTint,
  },
});
