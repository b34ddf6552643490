import type { Media } from '@frontline/core';
import { use, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { describeOrigin } from '../../../helpers/media/provenance';
import { colors, sizes, spacing } from '../../../theme';
import type { IconName } from '../../Icon';
import { IconButton } from '../../IconButton';
import { ReportButton } from '../../Report';
import { Text } from '../../Text';
import { BottomBar, PillButton, TopBar } from '../Stage';
import { MediaActions, type MediaEdits } from './MediaActions';
import { Slide } from './Slide';
import { StudyContext } from './studyContext';
import { useArrowKeys } from './useArrowKeys';
import type { Zoom } from './Zoomable';

const ZOOM_STEP = 2;

type Props = {
  media: Media[];
  item: Media;
  edits?: MediaEdits;
  onShow: (id: string) => void;
  onClose: () => void;
};

/** Shows one item of a gallery. Every gesture has a button too. */
export function Viewer({
  media,
  item,
  edits,
  onShow,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const zoom = useRef<Zoom>(null);
  const index = media.indexOf(item);
  const study = use(StudyContext)(item);

  function step(direction: 1 | -1) {
    const neighbour = media[index + direction];
    if (neighbour) onShow(neighbour.id);
  }
  useArrowKeys(step);

  const control = (
    icon: IconName,
    name: 'previous' | 'next' | 'zoomIn' | 'zoomOut',
  ) => ({
    icon,
    label: t(`media.viewer.${name}`),
    color: colors.onDark,
    repeats: true,
    style: styles.control,
  });

  return (
    // A modal lies outside the app's own root on Android, and the browser has none.
    <GestureHandlerRootView>
      <TopBar
        onClose={onClose}
        title={t('media.viewer.place', {
          index: index + 1,
          count: media.length,
        })}
      >
        <ReportButton item={item} />
        {edits && <MediaActions key={item.id} item={item} edits={edits} />}
      </TopBar>
      <Slide key={item.id} item={item} zoom={zoom} onSwipe={step} />
      <BottomBar>
        {item.caption ? (
          <Text color={colors.onDark} centered>
            {item.caption}
          </Text>
        ) : null}
        <Text variant="meta" color={colors.onDarkMuted} centered>
          {describeOrigin(item)}
        </Text>
        {study && (
          <PillButton
            icon="watch"
            label={study.label}
            onPress={() => {
              onClose();
              study.open();
            }}
          />
        )}
        <View style={styles.controls}>
          <IconButton
            {...control('chevron-left', 'previous')}
            disabled={index === 0}
            onPress={() => step(-1)}
          />
          <View style={styles.zoom}>
            <IconButton
              {...control('zoom-out', 'zoomOut')}
              onPress={() => zoom.current?.by(1 / ZOOM_STEP)}
            />
            <IconButton
              {...control('zoom-in', 'zoomIn')}
              onPress={() => zoom.current?.by(ZOOM_STEP)}
            />
          </View>
          <IconButton
            {...control('chevron-right', 'next')}
            disabled={index === media.length - 1}
            onPress={() => step(1)}
          />
        </View>
      </BottomBar>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'space-between' },
  zoom: { flexDirection: 'row', gap: spacing.md },
  control: {
    width: sizes.floating,
    height: sizes.floating,
    backgroundColor: colors.onDarkTint,
  },
});
