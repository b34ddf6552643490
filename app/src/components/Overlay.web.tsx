import {
  useEffect,
  useInsertionEffect,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './Overlay.types';

const FADE = { duration: 200, easing: 'ease-out' };

/** What each open overlay added to the page's body, from the bottom up. */
let layers: HTMLElement[] = [];

function setLayers(next: HTMLElement[]): void {
  layers = next;
  for (const layer of layers) layer.inert = layer !== layers.at(-1);
}

/** Only the topmost overlay can be reached, and each gives the focus back when it closes. */
export function Overlay({
  label,
  fades = false,
  onBack,
  children,
}: OverlayProps): ReactElement {
  const content = useRef<HTMLDivElement>(null);
  const [opener] = useState(() => document.activeElement);

  // This runs before a field inside takes the focus, which an overlay below would snatch back.
  useInsertionEffect(() => {
    for (const layer of layers) layer.inert = true;
  }, []);

  useLayoutEffect(() => {
    const layer = content.current?.closest<HTMLElement>('body > *');
    if (!layer) return;
    setLayers([...layers, layer]);
    return () => setLayers(layers.filter((other) => other !== layer));
  }, []);

  useLayoutEffect(() => {
    if (fades) content.current?.animate({ opacity: [0, 1] }, FADE);
  }, [fades]);

  useEffect(
    () => () => {
      const isFocusLost = document.activeElement === document.body;
      if (isFocusLost && opener instanceof HTMLElement) opener.focus();
    },
    [opener],
  );

  return (
    // With the Modal's own fade, it would count as the topmost only once that has ended.
    <Modal transparent aria-label={label} onRequestClose={onBack}>
      <div ref={content} style={fill}>
        {children}
      </div>
    </Modal>
  );
}

const fill: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
};
