import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme';
import { CardUploads } from './CardUploads';

type Props = {
  ideaId: string;
  onPress: () => void;
  actions?: ReactNode;
  children: ReactNode;
};

/** A card that opens its idea. Its own buttons sit beside the pressable part, never inside it. */
export function CardFrame({
  ideaId,
  onPress,
  actions,
  children,
}: Props): ReactElement {
  return (
    <Card testID="feed-card" itemId={ideaId}>
      <Touchable onPress={onPress} style={styles.opener}>
        {children}
      </Touchable>
      {actions}
      <CardUploads ideaId={ideaId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Reaches over the card's padding, so that its edges can be pressed too.
  opener: { gap: spacing.md, margin: -spacing.lg, padding: spacing.lg },
});
