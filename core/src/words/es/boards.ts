import type { boards as english } from '../en/boards.ts';

export const boards: typeof english = {
  'forbidden.leadHuddle':
    'Solo las personas del equipo, los supervisores y los administradores pueden dirigir su reunión',
  'id_taken.huddle': 'Otra reunión ya tiene este id',
  'id_taken.wallLink': 'Otro enlace de pantalla ya tiene este id',
  'not_found.wallLink': 'No se encontró este enlace de pantalla',
  'removed.wallLink': 'Este enlace de pantalla fue anulado',
  'unauthenticated.wallLink': 'Este enlace de pantalla ya no funciona',
  too_many_wall_links: ({ limit }) =>
    `Un equipo puede tener hasta ${limit} enlaces de pantalla. Primero anula uno.`,
};
