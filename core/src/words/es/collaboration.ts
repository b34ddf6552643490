import type { collaboration as english } from '../en/collaboration.ts';

export const collaboration: typeof english = {
  'forbidden.editComment': 'Solo quien escribió un comentario puede editarlo',
  'forbidden.deleteComment': 'Solo quien escribió un comentario puede borrarlo',
  'id_taken.comment': 'Otro comentario ya tiene este id',
  comment_removed: 'Un administrador quitó este comentario',
  'forbidden.giveTask':
    'Solo quienes participan en la idea, su equipo y los supervisores pueden asignar tareas en ella',
  'forbidden.changeTasks':
    'Solo quienes participan en la idea y quien asignó esta tarea pueden cambiarla',
  'forbidden.answerTask': 'Esta tarea no se te pidió a ti ni a tu equipo',
  assignee_not_on_idea: 'Envía este borrador antes de pedir ayuda a otros',
  'deactivated.assignee': ({ name }) =>
    `La cuenta de ${name} está desactivada y no puede recibir tareas`,
  empty_team: ({ name }) =>
    `${name} no tiene miembros activos, así que nadie vería esta tarea`,
  one_holder: 'Asigna la tarea a una persona o a un equipo, no a los dos',
  'edit_conflict.taskTaken': ({ name }) => `${name} ya tomó esta tarea`,
  task_done: 'Esta tarea ya está terminada',
  'id_taken.task': 'Otra tarea ya tiene este id',
  too_many_tasks: ({ limit }) =>
    `Una idea puede tener hasta ${limit} tareas. Primero borra una terminada.`,
  'forbidden.support': 'Ya participas en esta idea',
  'forbidden.reportDraft': 'Nadie más puede ver un borrador',
  'not_found.report': 'Nadie ha reportado esto',
  'too_many_requests.reports': ({ limit }) =>
    `Puedes enviar ${limit} reportes al día. Si hay más, habla con un administrador.`,
};
