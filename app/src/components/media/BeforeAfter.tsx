import type { Media, Pair } from '@frontline/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pairOf, SIDES, type Side } from '../../helpers/media/pairing';
import { describeOrigin } from '../../helpers/media/provenance';
import { radii, spacing } from '../../theme';
import { Button } from '../Button';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PairOverlay } from './PairOverlay';
import { frameRatio, PairPicture } from './PairPicture';
import type { MediaEdits } from './viewer/MediaActions';
import { useViewer } from './viewer/useViewer';

const MAX_HEIGHT = 300;

type PicturePairProps = Record<Side, Media | null | undefined> & {
  /** Without them the viewer only shows. */
  edits?: MediaEdits;
};

/** Before and After, or the one that there is, each whole and with where it comes from. */
export function PicturePair({
  edits,
  ...pair
}: PicturePairProps): ReactElement | null {
  const { t } = useTranslation();
  const sides = SIDES.flatMap((side) =>
    pair[side] ? { side, media: pair[side] } : [],
  );
  const pictures = sides.map(({ media }) => media);
  const viewer = useViewer(pictures, edits);
  if (sides.length === 0) return null;
  const aspectRatio = frameRatio(pictures);
  return (
    <View style={styles.sides}>
      {sides.map(({ side, media }) => (
        <Touchable
          key={side}
          testID={`pair-${side}`}
          aria-label={t('pair.picture', {
            side: t(`media.compare.${side}`),
            about: [media.caption, describeOrigin(media)]
              .filter(Boolean)
              .join(' · '),
          })}
          onPress={() => viewer.open(media.id)}
          style={[styles.side, { maxWidth: MAX_HEIGHT * aspectRatio }]}
        >
          <View style={[styles.frame, { aspectRatio }]}>
            <PairPicture media={media} side={side} />
          </View>
          <Text variant="caption" style={styles.origin}>
            {describeOrigin(media)}
          </Text>
        </Touchable>
      ))}
      {viewer.overlay}
    </View>
  );
}

type Props = {
  idea: Pair & { media: Media[] };
  /** More quiet buttons, for the row below the pictures. */
  children?: ReactNode;
};

/** The pair that peers judge. Nothing shows until an idea has both. */
export function BeforeAfter({ idea, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [wantsOverlay, setWantsOverlay] = useState(false);
  const { before, after } = pairOf(idea);
  if (!before || !after) return null;
  const arePhotos = before.kind === 'photo' && after.kind === 'photo';
  const isOverlaid = arePhotos && wantsOverlay;

  return (
    <View testID="pair" role="group" aria-label={t('media.compare.title')}>
      {isOverlaid ? (
        <PairOverlay before={before} after={after} />
      ) : (
        <PicturePair before={before} after={after} />
      )}
      <View style={styles.actions}>
        {arePhotos && (
          <Button
            variant="quiet"
            icon={isOverlaid ? 'columns' : 'layers'}
            label={t(isOverlaid ? 'pair.sideBySide' : 'pair.overlay')}
            onPress={() => setWantsOverlay(!isOverlaid)}
          />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: spacing.sm },
  side: { flex: 1, gap: spacing.xs },
  frame: { width: '100%', overflow: 'hidden', borderRadius: radii.panel },
  origin: { fontWeight: '400' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginLeft: -spacing.sm,
    marginBottom: -spacing.sm,
  },
});
