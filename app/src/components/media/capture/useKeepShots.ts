import { t } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import { beforeSessionEnds } from '../../../helpers/activity';
import type { CaptionedMedia } from '../../../helpers/media/localMedia';
import type { Shot } from './shot';

/** Keeps what is under review when a shared device locks. It waits for its author, who may have meant to blur it. */
export function useKeepShots(
  shots: Shot[],
  onUse: (media: CaptionedMedia) => Promise<unknown>,
): void {
  const keep = useEffectEvent(() => {
    const heldBecause = t('shared.lockedInReview');
    // All at once, since the session ends when this returns.
    for (const { media, marked, caption, trim } of shots)
      onUse({
        ...(marked ?? media),
        trim,
        caption: caption.trim(),
        heldBecause,
      }).catch(() => undefined);
  });
  useEffect(() => beforeSessionEnds(() => keep()), []);
}
