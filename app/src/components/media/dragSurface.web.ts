export const dragSurface = {
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'pointer',
} as const;
