/** How soon, and how often at most, an event is followed by a request. */
export const PACES = {
  fast: { delayMs: 50, intervalMs: 300 },
  /** For lists and figures that nearly every event in a busy plant changes. */
  summary: { delayMs: 300, intervalMs: 3000 },
  /** For what may have changed and seldom has, such as Your turn after news from another team. */
  unlikely: { delayMs: 2000, intervalMs: 30_000 },
};
