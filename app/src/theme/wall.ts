/**
 * A wall screen is drawn at this size and scaled to its window. On a 55-inch screen the smallest
 * capital is then 12 mm high, twice what normal sight needs at four metres.
 */
export const wallStage = {
  landscape: { width: 1920, height: 1080 },
  portrait: { width: 800, height: 1240 },
} as const;

export const wallType = {
  figure: { fontSize: 96, lineHeight: 104, fontWeight: '700' },
  team: { fontSize: 60, lineHeight: 70, fontWeight: '700' },
  heading: { fontSize: 42, lineHeight: 50, fontWeight: '700' },
  title: { fontSize: 32, lineHeight: 37, fontWeight: '700' },
  body: { fontSize: 28, lineHeight: 34, fontWeight: '600' },
} as const;
