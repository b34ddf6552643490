import { account } from '../en/adminLog.ts';
import type {
  roster as english,
  rosterLog as englishLog,
} from '../en/roster.ts';
import { ROLES } from './exports.ts';

export const roster: Partial<typeof english> = {
  number_taken: ({ number, name }) =>
    `${name} ya tiene el número de empleado ${number}`,
  address_or_number_needed:
    'Cada persona necesita un correo o un número de empleado',
  admin_needs_address: 'Un administrador necesita un correo',
  'no_address.person': ({ name }) =>
    `${name} no tiene correo. Imprímele una tarjeta de acceso.`,
  'id_taken.person': 'Otra persona ya tiene este id',
};

export const rosterLog: Partial<typeof englishLog> = {
  'log.personAdded': (values) =>
    `Agregó a ${account(values)} con el rol de ${ROLES[values.role]}`,
  'log.invitationSent': (values) => `Invitó a ${account(values)}`,
  'log.nameCorrected': (values) =>
    `Cambió el nombre de ${account(values)} a ${values.to}`,
  'log.numberChanged': ({ name, from, to }) =>
    `Cambió el número de empleado de ${name} de ${from ?? 'ninguno'} a ${to ?? 'ninguno'}`,
  'log.addressChanged': ({ name, from, to, points }) =>
    `Cambió el correo de ${name} de ${from ?? 'ninguno'} a ${to ?? 'ninguno'}${points > 0 ? `, con su saldo de ${points}` : ''}`,
};
