import type { peerReview as english } from '../en/peerReview.ts';

export const peerReview: typeof english = {
  'not_found.question': 'No se encontró esta pregunta',
  'id_taken.question': 'Otra pregunta ya tiene este id',
  'own_idea.ask':
    'Las preguntas las hacen los verificadores. Mejor escribe un comentario.',
  'forbidden.answer': 'Solo quienes participan en la idea pueden responder',
  'already_settled.question': ({ name }) =>
    `${name} ya respondió esta pregunta`,
  'too_many_questions.open': ({ limit }) =>
    `Tienes ${limit} preguntas sin respuesta. Agrega lo que falte en un comentario.`,
  'too_many_questions.total': ({ limit }) =>
    `Ya hiciste ${limit} preguntas sobre esta idea. Sigue en el Chat.`,

  'not_found.concern': 'No se encontró esta alerta de seguridad',
  'id_taken.concern': 'Otra alerta de seguridad ya tiene este id',
  'draft.concern': 'Primero envía este borrador',
  'forbidden.closeConcern':
    'Solo quien envió una alerta de seguridad, o un supervisor, puede cerrarla',
  'already_settled.concern': ({ name }) =>
    `${name} ya cerró esta alerta de seguridad`,
  'too_many_concerns.open': ({ limit }) =>
    `Tienes ${limit} alertas de seguridad abiertas en esta idea. Agrega lo que falte en un comentario y avisa en persona a un supervisor.`,
  'too_many_requests.concerns': ({ limit }) =>
    `Enviaste ${limit} alertas de seguridad en 24 horas. Avisa de esta en persona a un supervisor.`,
  'concern_open.copy':
    'Esta idea no se puede copiar mientras tenga abierta una alerta de seguridad',

  'id_taken.check': 'Otra revisión ya tiene este id',
  'own_idea.check':
    'Solo alguien que no participó en esta idea puede revisar si sigue funcionando',
  check_not_due: ({ days }) =>
    `Una idea se revisa ${days} días después de terminarla`,
  already_checked: ({ days }) =>
    `Ya revisaste esta idea en los últimos ${days} días`,
  not_slipped: 'Nadie ha visto que esta idea dejara de funcionar',
};
