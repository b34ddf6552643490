import type { Media } from '@frontline/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { serverUrl } from '../../../helpers/device/serverAddress';
import { reportsSlowLink } from '../../../helpers/device/video/linkSpeed';
import { mayPlayType } from '../../../helpers/device/video/picture';

/** After a stall, videos start small for this long. */
const SLOW_FOR_MS = 10 * 60_000;
let slowUntil = 0;

function rememberStall(): void {
  slowUntil = Date.now() + SLOW_FOR_MS;
}

export type VideoSource = {
  /** Changes whenever the player has to start afresh. */
  key: string;
  /** Null where this client is known to lack the codecs. */
  uri: string | null;
  durationSeconds: number | null;
  whenUnplayable: string;
  onRetry: (() => void) | undefined;
  onStall: (() => void) | undefined;
  /** There while the small rendition shows. */
  onShowFull: (() => void) | undefined;
};

/** Which file of a video to play here and now. `isExact` keeps to the full one, however slow. */
export function useVideoSource(item: Media, isExact = false): VideoSource {
  const { t } = useTranslation();
  const [attempt, setAttempt] = useState(0);
  const [size, setSize] = useState<'auto' | 'small' | 'full'>(() => {
    if (isExact) return 'full';
    return Date.now() < slowUntil || reportsSlowLink() ? 'small' : 'auto';
  });
  const { url, smallUrl, playsEverywhere, mimeType, processing } = item;
  const mayPlay = playsEverywhere || !mimeType || mayPlayType(mimeType);
  const isSmall = smallUrl !== null && (size === 'small' || !mayPlay);
  const path = isSmall ? smallUrl : url;
  const lacksCopy = !playsEverywhere && !isSmall;

  function goSmall() {
    rememberStall();
    setSize('small');
  }

  return {
    key: `${attempt} ${path}`,
    uri: isSmall || mayPlay ? serverUrl(path) : null,
    durationSeconds: item.durationSeconds,
    whenUnplayable: !lacksCopy
      ? t('media.viewer.videoFailed')
      : t(processing ? 'media.viewer.processing' : 'media.viewer.unplayable'),
    onRetry:
      lacksCopy && processing ? undefined : () => setAttempt(attempt + 1),
    onStall: size === 'auto' && smallUrl !== null ? goSmall : undefined,
    onShowFull: isSmall && mayPlay ? () => setSize('full') : undefined,
  };
}
