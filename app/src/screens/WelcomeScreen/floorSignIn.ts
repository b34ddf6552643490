// One chunk, which those who sign in by mail never load.
export { CardSheet } from './CardSheet';
export { LockScreen } from './LockScreen';
