/**
 * On iOS the keyboard lies over the page, and footers with it. While it does, the body takes the
 * place that is left. The transform makes sheets, whose position is fixed, follow the body.
 */
export function fitPageAboveKeyboard(): void {
  const visible = window.visualViewport;
  if (!visible) return;

  const fit = () => {
    const isZoomed = visible.scale > 1.01;
    const isCovered =
      !isZoomed && document.documentElement.clientHeight - visible.height > 1;
    const { style } = document.body;
    style.height = isCovered ? `${visible.height}px` : '';
    style.transform = isCovered ? `translateY(${visible.pageTop}px)` : '';
    return isCovered;
  };

  visible.addEventListener('scroll', fit);
  visible.addEventListener('resize', () => {
    if (fit()) document.activeElement?.scrollIntoView({ block: 'nearest' });
  });
}

/** Without this, a browser that is short of space may delete unsent work. It is free to refuse. */
export function askToKeepStorage(): void {
  // Missing on plain HTTP.
  navigator.storage?.persist?.().catch(() => undefined);
}
