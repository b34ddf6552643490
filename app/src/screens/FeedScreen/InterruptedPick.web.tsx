/** A browser's chooser does not outlast its page. */
export function InterruptedPick(): null {
  return null;
}
