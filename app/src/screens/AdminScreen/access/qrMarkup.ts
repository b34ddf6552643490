import { create } from 'qrcode';
import { markup, type Markup } from '../../StoryScreen/markup';

/** The clear border that scanners need, in modules. */
const MARGIN = 4;

/** A QR code for paper. */
export function qrMarkup(address: string, label: string): Markup {
  const { size, data } = create(address).modules;
  const squares = Array.from(data, (dark, index) =>
    dark
      ? `M${(index % size) + MARGIN} ${Math.floor(index / size) + MARGIN}h1v1h-1z`
      : '',
  );
  const side = size + 2 * MARGIN;
  return markup`<svg role="img" aria-label="${label}" viewBox="0 0 ${side} ${side}" shape-rendering="crispEdges"><path d="${squares}" /></svg>`;
}
