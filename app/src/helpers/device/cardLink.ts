/** A card's QR code opens the browser client. In this app its code is typed. */
export function onCardLink(
  _listener: (code: string) => void,
  _signal: AbortSignal,
): void {}
