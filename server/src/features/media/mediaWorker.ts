// The tasks that would block the event loop. `inWorker` runs them on other threads.
export { decodeHeic } from './photo/decodeHeic.ts';
export { remux } from './video/remux.ts';

// libheif prints its failures as well as returning them, which would litter the structured log.
console.log = () => undefined;
