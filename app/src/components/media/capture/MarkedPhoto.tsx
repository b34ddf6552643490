import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../../helpers/media/localMedia';
import { MARK_SPAN, type Mark, type Point } from '../../../helpers/media/marks';
import { colors } from '../../../theme';
import { dragSurface } from '../dragSurface';
import { useDrag } from '../useDrag';
import { MarkLayers } from './MarkLayers';

type Props = {
  uri: string;
  size: Size;
  marks: Mark[];
  /** While it is being saved: a blur drawn then would show, and not be in the file. */
  isFixed: boolean;
  onStart: (point: Point) => void;
  onMove: (point: Point) => void;
  onEnd: () => void;
};

/** A photo to draw on. */
export function MarkedPhoto({
  uri,
  size,
  marks,
  isFixed,
  onStart,
  onMove,
  onEnd,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { width, height } = size;
  const scale = MARK_SPAN / Math.max(width, height, 1);
  const onPhoto = ({ x, y }: Point): Point => ({
    x: Math.min(width, Math.max(0, x)) * scale,
    y: Math.min(height, Math.max(0, y)) * scale,
  });
  const drag = useDrag({
    onStart: (point) => onStart(onPhoto(point)),
    onMove: (point) => onMove(onPhoto(point)),
    onEnd,
  });

  return (
    <View style={[styles.paper, size]}>
      <MarkLayers {...{ uri, size, marks }} />
      <View
        {...(!isFixed && drag)}
        accessible
        role="img"
        aria-label={t('media.markup.canvas')}
        style={[StyleSheet.absoluteFill, dragSurface]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: colors.page },
});
