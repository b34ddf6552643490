import type { limits as english } from '../en/limits.ts';
import { grouped } from './format.ts';

export const limits: typeof english = {
  'too_many_requests.person': ({ seconds }) =>
    `Enviaste demasiadas solicitudes. Intenta de nuevo en ${seconds} s.`,
  'too_many_requests.uploads': ({ limit }) =>
    `Puedes enviar hasta ${limit} archivos a la vez. Intenta de nuevo cuando llegue uno.`,
  too_many_drafts: ({ limit }) =>
    `Puedes tener hasta ${limit} borradores. Primero envía o descarta uno.`,
  drafts_full: ({ megabytes }) =>
    `Las fotos y los videos de tus borradores pueden ocupar ${megabytes} MB en total. Envía o descarta un borrador e intenta de nuevo.`,
  uploads_exceeded: ({ megabytes }) =>
    `Puedes adjuntar ${grouped(megabytes)} MB de fotos y videos en 24 horas. Intenta más tarde.`,
  removed: 'Esto se quitó y no se puede agregar de nuevo',
};
