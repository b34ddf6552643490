import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import type { PreviewProps } from './paper';
import { PAGE_RULE, SHEET } from './sheetStyle';

const PRINT_ID = 'story-for-print';
const ONLY_THE_STORY = `
#${PRINT_ID} { display: none; }
@media print {
  html, body { height: auto !important; overflow: visible !important; }
  body > * { display: none !important; }
  body > #${PRINT_ID} { display: block !important; }
}
${PAGE_RULE}`;

/** A shadow root keeps the sheet's styles and the app's apart. */
function fill(host: HTMLElement, story: string): void {
  (host.shadowRoot ?? host.attachShadow({ mode: 'open' })).innerHTML = story;
}

/** Shows the sheet, and makes it all that the browser prints, from its own menu too. */
export function StoryPreview({ story }: PreviewProps): ReactElement {
  const { width } = useWindowDimensions();
  const isFocused = useIsFocused();
  const room =
    Math.min(width, sizes.readable) - 2 * (spacing.lg + spacing.md + 1);

  useEffect(() => {
    if (!isFocused) return;
    const host = Object.assign(document.createElement('div'), { id: PRINT_ID });
    const style = Object.assign(document.createElement('style'), {
      textContent: ONLY_THE_STORY,
    });
    fill(host, story);
    document.body.append(host, style);
    return () => {
      host.remove();
      style.remove();
    };
  }, [story, isFocused]);

  const show = useCallback(
    (host: HTMLDivElement | null) => {
      if (host) fill(host, story);
    },
    [story],
  );
  return (
    <div
      style={{
        padding: spacing.md,
        border: `1px solid ${colors.border}`,
        borderRadius: radii.card,
      }}
    >
      <div
        ref={show}
        data-testid="story"
        style={{ zoom: room / SHEET.width }}
      />
    </div>
  );
}

export async function printStory(): Promise<void> {
  const pictures =
    document.getElementById(PRINT_ID)?.shadowRoot?.querySelectorAll('img') ??
    [];
  await Promise.allSettled(Array.from(pictures, (picture) => picture.decode()));
  window.print();
}
