export const passOnBy: 'share' | 'copy' = 'copy';

/** Rejects on plain HTTP, where browsers offer no clipboard. */
export async function passOn(text: string): Promise<void> {
  await navigator.clipboard.writeText(text);
}
