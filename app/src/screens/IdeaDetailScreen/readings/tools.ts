export { MeasureSheet } from './measure/MeasureSheet';
export { ReadingsSheet } from './ReadingsSheet';
export { SideBySide } from './study/SideBySide';
export { Study } from './study/Study';
