import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MediaKind } from '../../helpers/media/localMedia';
import { serverUrl } from '../../helpers/device/serverAddress';
import { colors, radii, spacing } from '../../theme';
import { Icon } from '../Icon';

const ICONS = { photo: 'image', video: 'video', audio: 'mic' } as const;

type Props = {
  /** Without one, or until it has loaded, an icon shows the kind. */
  uri: string | null;
  blurhash?: string | null;
  kind?: MediaKind;
  size?: number | '100%';
};

/** Decoration only: whatever holds it says what it shows. */
export function Thumbnail({
  uri,
  blurhash,
  kind = 'photo',
  size = 72,
}: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, { width: size }]}>
      <Icon name={ICONS[kind]} size={24} />
      {uri !== null && (
        <Image
          source={serverUrl(uri)}
          placeholder={blurhash ? { blurhash } : undefined}
          placeholderContentFit="cover"
          recyclingKey={uri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
      {kind === 'video' && (uri !== null || size === '100%') && (
        <View style={styles.badge}>
          <Icon name="play" size={14} color={colors.onDark} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.skeleton,
  },
  badge: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.overPicture,
  },
});
