import type {
  access as english,
  accessLog as englishLog,
} from '../en/access.ts';
import { wait } from './format.ts';

export const access: typeof english = {
  'code_expired.card':
    'Este código está mal escrito, ya se usó o venció. Revísalo o pide una tarjeta nueva a un administrador.',
  pin_needed: 'Elige un PIN de seis dígitos',
  'pin_needed.current': 'Primero escribe tu PIN',
  weak_pin:
    'Ese PIN es muy fácil de adivinar. No uses números seguidos, repetidos ni tu número de empleado.',
  'wrong_code.pin': 'El número o el PIN no es correcto. Intenta de nuevo.',
  'wrong_code.currentPin': 'Ese no es tu PIN. Intenta de nuevo.',
  'too_many_requests.pin': ({ minutes }) =>
    `Demasiados PIN incorrectos. Intenta de nuevo en ${wait(minutes)}, o pide una tarjeta nueva a un administrador.`,
  'too_many_requests.device': ({ minutes }) =>
    `Demasiados PIN incorrectos en este dispositivo. Intenta de nuevo en ${wait(minutes)}, o usa otro.`,
  'unauthenticated.device': 'Este dispositivo ya no es compartido',
  'forbidden.sharedDevice':
    'La llave de acceso se quedaría en este dispositivo compartido. Agrégala en tu propio teléfono.',
  'not_found.sharedDevice': 'No se encontró ese dispositivo compartido',
  'id_taken.sharedDevice': 'Otro dispositivo compartido ya tiene ese id',
  'removed.sharedDevice':
    'Ese dispositivo compartido fue anulado. Regístralo de nuevo.',
  too_many_devices: ({ limit }) =>
    `Una organización puede tener hasta ${limit} dispositivos compartidos. Primero anula uno.`,
};

const holder = ({
  name,
  knownAs,
}: {
  name: string;
  knownAs: string | null;
}): string => (knownAs ? `${name} (${knownAs})` : name);

export const accessLog: typeof englishLog = {
  'log.cardsMade': ({ people, others }) =>
    `Hizo una tarjeta de acceso para ${people.map(holder).join(', ')}${others > 0 ? ` y ${others} más` : ''}`,
  'log.cardReplaced': (values) =>
    `Hizo una tarjeta de acceso nueva para ${holder(values)}, que tenía un saldo de ${values.points}`,
  'log.signedOutEverywhere': (values) =>
    `Cerró todas las sesiones de ${holder(values)}`,
  'log.deviceEnrolled': ({ name }) =>
    `Registró el dispositivo compartido “${name}”`,
  'log.deviceRevoked': ({ name }) =>
    `Anuló el dispositivo compartido “${name}”`,
};
