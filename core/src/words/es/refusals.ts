import type { refusals as english } from '../en/refusals.ts';
import { count, grouped, wait } from './format.ts';

const IDEA_ACTIONS = {
  edit: 'editarla',
  advance: 'avanzarla',
  addPeople: 'agregar personas',
  declineRequest: 'rechazar una solicitud para unirse',
  nudge: 'mandar un recordatorio a un verificador',
};

export const refusals: typeof english = {
  // Any request
  server_error: 'Algo falló en el servidor. Intenta de nuevo.',
  'unavailable.data':
    'El servidor no puede leer ni guardar sus datos en este momento. Intenta de nuevo en un rato.',
  too_large: 'Esta solicitud es demasiado grande',
  'too_many_requests.network': ({ seconds }) =>
    `Hay demasiadas solicitudes desde esta red. Intenta de nuevo en ${seconds < 60 ? count(seconds, 'segundo') : wait(Math.round(seconds / 60))}.`,
  'invalid_input.cursor': 'Este cursor no viene de ninguna lista',
  'invalid_input.fields': ({ faults }, word) => faults.map(word).join('. '),
  'invalid_input.request': () => 'El servidor no pudo leer esta solicitud',
  'invalid_input.field': ({ path }) =>
    path
      ? `${path}: falta el valor o no es válido`
      : 'La solicitud no es válida',

  'not_found.address': 'No se encontró esta dirección',
  'not_found.organization': 'No se encontró esta organización',
  'not_found.accessRequest': 'No se encontró esta solicitud',
  'not_found.team': 'No se encontró este equipo',
  'not_found.passkey': 'No se encontró esta llave de acceso',
  'not_found.comment': 'No se encontró este comentario',
  'not_found.person': 'No se encontró a esta persona',
  'not_found.verifier': 'No se encontró a este verificador',
  'not_found.idea': 'No se encontró esta idea',
  'not_found.entry': 'No se encontró este aviso',
  'not_found.media': 'No se encontró esta foto o este video',
  'not_found.file': 'No se encontró este archivo',
  'not_found.reward': 'No se encontró este premio',
  'not_found.order': 'No se encontró este pedido',
  'not_found.task': 'No se encontró esta tarea',

  // Signing in
  unauthenticated: 'Entra a tu cuenta para continuar',
  'deactivated.caller':
    'Tu cuenta está desactivada. Habla con tu administrador.',
  no_organization: 'Tu organización todavía no está registrada',
  invitation_needed:
    'Un correo con + necesita invitación. Usa tu correo normal o habla con tu administrador.',
  mail_unavailable:
    'No se pudo enviar el código. Intenta de nuevo en un momento.',
  mailbox_refused:
    'El servidor de correo no conoce esta dirección. Revisa que esté bien escrita.',
  code_expired: 'Este código ya no sirve. Pide uno nuevo.',
  'forbidden.adminsOnly': 'Solo un administrador puede hacer esto',
  'forbidden.managersOnly':
    'Solo los supervisores y los administradores pueden ver esto',
  passkey_refused:
    'No se pudo comprobar la llave de acceso. Intenta de nuevo o usa un código.',
  passkey_expired:
    'Pasó demasiado tiempo. Intenta de nuevo con la llave de acceso.',
  passkey_exists: 'Esta llave de acceso ya está en uso',
  passkey_unknown:
    'Esta llave de acceso no está registrada aquí. Entra con un código y luego agrega una en Perfil.',
  'wrong_code.tryAgain':
    'Ese código no es correcto. Usa el del correo más reciente.',
  'wrong_code.lastTry':
    'Ese código no es correcto y era el último intento. Pide uno nuevo.',
  'too_many_requests.codesSent': ({ minutes }) =>
    `Ya se enviaron varios códigos a este correo. Intenta de nuevo en ${wait(minutes)}.`,
  'too_many_requests.newcomers': ({ minutes }) =>
    `Muchos correos nuevos han pedido un código. Intenta de nuevo en ${wait(minutes)}, o pide a tu administrador que te invite.`,
  'too_many_requests.wrongCodes': ({ minutes }) =>
    `Se escribieron demasiados códigos incorrectos para este correo. Intenta de nuevo en ${wait(minutes)}.`,

  // Organizations, people and teams
  'too_many_requests.accessRequests':
    'Tus solicitudes anteriores ya llegaron. Puedes enviar otra mañana.',
  'id_taken.accessRequest': 'Otra solicitud ya tiene este id',
  last_admin:
    'Es el último administrador activo. Primero nombra a otro y espera a que entre.',
  address_released:
    'Este correo ahora es de otra organización. Invita a la persona con uno diferente.',
  domain_taken: ({ domain }) => `${domain} ya es de una organización`,
  public_domain: ({ domain }) =>
    `Cualquiera puede tener un correo en ${domain}. Escribe el dominio de la organización e invita a los demás correos uno por uno.`,
  address_taken: ({ email }) =>
    `${email} ya tiene una cuenta en otra organización`,
  'address_taken.colleague': ({ email }) => `${email} ya tiene una cuenta aquí`,
  'address_taken.domain': ({ email }) => `${email} es de otra organización`,
  invitation_has_points: ({ email }) =>
    `${email} ya ganó puntos, y se perderían. Corrige el correo o desactiva la cuenta.`,
  invitation_used:
    'Esta persona ya entró, así que su invitación ya no se puede cambiar',
  'too_many_addresses.text': ({ limit }) =>
    `Pega hasta ${grouped(limit)} caracteres a la vez. Solo hacen falta los nombres y los correos.`,
  too_many_addresses: ({ limit }) =>
    `Pega hasta ${grouped(limit)} líneas o correos a la vez`,
  'no_address.empty': 'Escribe al menos un correo como nombre@empresa.com',
  'no_address.malformed': ({ line, text }) =>
    `Línea ${line}: “${text}” no es un correo como nombre@empresa.com`,
  name_taken: ({ name }) => `Ya hay un equipo llamado ${name}`,

  // Ideas
  'forbidden.notOnIdea': ({ action }) =>
    `Solo quienes participan en la idea pueden ${IDEA_ACTIONS[action]}`,
  'archived.idea': 'Esta idea está archivada y no se puede cambiar',
  'draft.archive': 'Un borrador se descarta, no se archiva',
  'forbidden.archive':
    'Solo el autor o un administrador puede archivar esta idea',
  'reason.archive': 'Explica por qué archivas esta idea',
  not_archived: 'Esta idea no está archivada',
  'forbidden.restore': 'Solo quien archivó esta idea puede restaurarla',
  not_at_verify: 'Esta idea no está esperando votos',
  already_voted: 'Ya votaste sobre este resultado',
  'verifyResult.nothingToConfirm': 'Todavía no hay un resultado que confirmar',
  'id_taken.vote': 'Otro voto ya tiene este id',
  'done.changePeople':
    'Esta idea está terminada, así que sus participantes no pueden cambiar',
  'forbidden.removeCollaborator':
    'Solo el autor puede quitar a un participante',
  'author.leave': 'El autor no puede dejar la idea. Puedes archivarla.',
  'id_taken.idea': 'Otra idea ya tiene este id',
  not_verified:
    'Una idea se puede probar en otro equipo cuando los compañeros ya la verificaron',
  'archived.copy':
    'Esta idea está archivada y no se puede probar en otro equipo',
  already_submitted:
    'Esta idea ya se envió. Ábrela para agregar lo que hiciste.',
  'pair.notCandidate':
    'Antes y Después son fotos o videos de esta idea, de Describir, Probar o Verificar',
  'pair.same': 'Antes y Después no pueden ser la misma imagen',
  savings_corrected:
    'Un administrador corrigió el ahorro, así que solo un administrador puede cambiarlo',
  no_savings: 'Esta idea no tiene un ahorro que corregir',
  'forbidden.submit': 'Solo el autor puede enviar una idea',
  'submitted.discard':
    'Solo se puede descartar un borrador. Puedes archivar esta idea.',
  'nudged.recently': 'Esta persona ya recibió un recordatorio en el último día',
  edit_conflict: 'Esto cambió mientras lo editabas',
  'draft.advance': 'Primero envía este borrador',
  'done.advance': 'Esta idea está terminada',
  'full.idea': ({ limit }) =>
    `En una idea pueden participar hasta ${limit} personas`,
  'deactivated.colleague': ({ name }) =>
    `La cuenta de ${name} está desactivada`,

  idea_updated: 'Esta idea cambió, vuelve a cargarla',
};
