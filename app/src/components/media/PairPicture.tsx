import type { Media } from '@frontline/core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '../../helpers/device/serverAddress';
import { stillOf, type Side } from '../../helpers/media/pairing';
import { colors, radii, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

const TALLEST = 3 / 4;
const WIDEST = 16 / 9;

/** One shape for the frames of these pictures, halfway between their own. */
export function frameRatio(pictures: Media[]): number {
  const product = pictures.reduce(
    (ratio, { width, height }) => (ratio * width) / height,
    1,
  );
  const mean = product ** (1 / pictures.length);
  return Math.min(WIDEST, Math.max(TALLEST, mean));
}

type Props = { media: Media; side: Side };

/** Fills its parent with the whole of a Before or an After. Whatever holds it says what it shows. */
export function PairPicture({ media, side }: Props): ReactElement {
  const { t } = useTranslation();
  const still = stillOf(media);
  return (
    <View aria-hidden style={styles.frame}>
      {still !== null && (
        <Image
          source={serverUrl(still)}
          contentFit="contain"
          placeholder={media.blurhash ? { blurhash: media.blurhash } : null}
          placeholderContentFit="contain"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
      {media.kind === 'video' && (
        <View style={styles.play}>
          <Icon name="play" size={24} color={colors.onDark} />
        </View>
      )}
      <View style={[styles.tag, styles[side]]}>
        <Text variant="label" color={colors.onDark}>
          {t(`media.compare.${side}`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.skeleton,
  },
  play: {
    padding: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.overPicture,
  },
  tag: {
    position: 'absolute',
    top: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.overPicture,
  },
  before: { left: spacing.xs },
  after: { right: spacing.xs },
});
