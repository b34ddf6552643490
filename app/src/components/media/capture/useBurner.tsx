import { useRef, useState, type ComponentRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { isBlur } from '../../../helpers/media/marks';
import { colors } from '../../../theme';
import { MarkLayers } from './MarkLayers';
import type { Burner, MarkedPicture } from './useBurner.types';

type Job = MarkedPicture & { onLoad: () => void; onError: () => void };

const nextFrame = () => new Promise(requestAnimationFrame);

/**
 * Both phones capture a view with the pixels that it is laid out with, and only scale that. So the
 * picture is laid out once more, at its own size, where nobody sees it.
 */
export function useBurner(): Burner {
  const sheet = useRef<ComponentRef<typeof View>>(null);
  const [job, setJob] = useState<Job>();

  function layOut(picture: MarkedPicture): Promise<void> {
    let loading = 1 + picture.marks.filter(isBlur).length;
    return new Promise((resolve, reject) =>
      setJob({
        ...picture,
        onLoad: () => void (--loading === 0 && resolve()),
        onError: () => reject(new Error('The picture did not load')),
      }),
    );
  }

  async function burn(picture: MarkedPicture): Promise<string> {
    try {
      await layOut(picture);
      // An image reports that it has loaded just before it is drawn.
      await nextFrame();
      await nextFrame();
      const path = await captureRef(sheet, {
        format: 'jpg',
        quality: 0.95,
        // Otherwise iOS gives a blank picture for a view that is larger than the screen.
        useRenderInContext: true,
      });
      // iOS answers with a bare path.
      return path.startsWith('/') ? `file://${path}` : path;
    } finally {
      setJob(undefined);
    }
  }

  if (!job) return { burn, workspace: null };
  const { pixels, ...layers } = job;
  const size = {
    width: pixels.width / PixelRatio.get(),
    height: pixels.height / PixelRatio.get(),
  };
  return {
    burn,
    workspace: (
      <View aria-hidden style={styles.hidden}>
        <View
          ref={sheet}
          testID="full-size"
          collapsable={false}
          style={[styles.sheet, size]}
        >
          <MarkLayers {...layers} size={size} />
        </View>
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  sheet: { position: 'absolute', backgroundColor: colors.page },
});
