// The tasks that would block the event loop. Each thread runs one, so each loads only its own libraries.
import type { HeifTask } from './photo/redrawHeif.ts';
import type { Remuxed, RemuxTask } from './video/remux.ts';

export async function redrawHeif(task: HeifTask): Promise<void> {
  return (await import('./photo/redrawHeif.ts')).redrawHeif(task);
}

export async function remux(task: RemuxTask): Promise<Remuxed> {
  return (await import('./video/remux.ts')).remux(task);
}

// libheif prints its failures as well as returning them, which would litter the structured log.
console.log = () => undefined;
