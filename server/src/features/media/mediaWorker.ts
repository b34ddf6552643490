// The tasks that would block the event loop. `inWorker` runs them on other threads.
export { decodeHeic } from './photo/decodeHeic.ts';
export { remux } from './video/remux.ts';
