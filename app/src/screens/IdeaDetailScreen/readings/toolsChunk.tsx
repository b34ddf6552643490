export { MeasureSheet, ReadingsSheet, SideBySide, Study } from './tools';

/** A phone has the whole app already. */
export function preloadTools(): void {}
