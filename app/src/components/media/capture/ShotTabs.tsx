import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../theme';
import { Touchable } from '../../Touchable';
import { Thumbnail } from '../Thumbnail';
import type { Shot } from './shot';

type Props = { shots: Shot[]; current: Shot; onShow: (index: number) => void };

/** The files that were picked together, in their order. */
export function ShotTabs({ shots, current, onShow }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.strip}>
      {shots.map((other, place) => {
        const media = other.marked ?? other.media;
        return (
          <Touchable
            key={other.media.uri}
            role="tab"
            aria-selected={other === current}
            aria-label={t('media.place', {
              kind: t(`media.kinds.${media.kind}`),
              index: place + 1,
              count: shots.length,
            })}
            onPress={() => onShow(place)}
            style={[styles.tab, other === current && styles.current]}
          >
            <Thumbnail
              uri={media.kind === 'photo' ? media.uri : null}
              kind={media.kind}
              size={44}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  tab: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.card + 2,
  },
  current: { borderColor: colors.action },
});
