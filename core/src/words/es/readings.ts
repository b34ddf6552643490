import type { readings as english } from '../en/readings.ts';

export const readings: typeof english = {
  'forbidden.logReading':
    'Solo quienes participan en una idea pueden anotar sus lecturas',
  'forbidden.withdrawReading': 'Solo quien tomó una lectura puede retirarla',
  'forbidden.readingConfirmed':
    'Tus compañeros confirmaron el resultado que se basa en esta lectura, así que se queda',
  'not_found.reading': 'Esta lectura no existe',
  'id_taken.reading': 'Otra lectura ya tiene este id',
  readings_on_draft:
    'Primero envía la idea. Las lecturas empiezan en Describir.',
  too_many_readings: ({ limit }) =>
    `Una idea puede tener hasta ${limit} lecturas`,
  too_many_units: ({ limit }) =>
    `Las lecturas de una idea pueden usar hasta ${limit} unidades. Usa una que ya tenga.`,
  clip_outside_video:
    'Un ciclo debe terminar después de empezar y quedar dentro de su video',
  cycle_marked: 'Este ciclo del video ya es una lectura',
};
