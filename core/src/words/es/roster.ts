import type { RosterField } from '../../contract/roster.ts';
import { account } from '../en/adminLog.ts';
import type {
  roster as english,
  rosterLog as englishLog,
} from '../en/roster.ts';
import { ROLES } from './exports.ts';
import { grouped } from './format.ts';

const FIELDS: Record<RosterField, string> = {
  name: 'el nombre completo',
  firstName: 'el nombre',
  lastName: 'el apellido',
  employeeNumber: 'el número de empleado',
  email: 'el correo',
  team: 'el equipo',
  role: 'el rol',
  locale: 'el idioma',
};

export const roster: typeof english = {
  number_taken: ({ number, name }) =>
    `${name} ya tiene el número de empleado ${number}`,
  address_or_number_needed:
    'Cada persona necesita un correo o un número de empleado',
  admin_needs_address: 'Un administrador necesita un correo',
  'no_address.person': ({ name }) =>
    `${name} no tiene correo. Imprímele una tarjeta de acceso.`,
  'id_taken.person': 'Otra persona ya tiene este id',
  own_account: 'Aquí no puedes desactivar tu propia cuenta',

  // A file, or pasted rows
  'too_large.roster': ({ limit }) =>
    `Una lista de personal puede pesar hasta ${limit} MB. Guarda solo la hoja con las personas, o guárdala como CSV.`,
  'too_large.workbook':
    'Este libro tiene demasiado contenido para leerlo. Guarda solo la hoja con las personas, o guárdala como CSV.',
  too_many_rows: ({ limit }) =>
    `Una lista de personal puede tener hasta ${grouped(limit)} filas. Cárgala por partes.`,
  too_many_columns: ({ limit }) =>
    `Una lista de personal puede tener hasta ${limit} columnas. Borra las que no hagan falta.`,
  too_many_teams: ({ limit }) =>
    `Esto crearía más de ${limit} equipos. Revisa cuál es la columna del equipo.`,
  'unreadable_table.format':
    'Este archivo no es CSV ni XLSX. Guárdalo como Libro de Excel (.xlsx) o CSV UTF-8.',
  'unreadable_table.old':
    'Este archivo de Excel es antiguo o tiene contraseña. Guárdalo como Libro de Excel (.xlsx), sin contraseña.',
  'unreadable_table.workbook':
    'Este archivo está dañado o no es un libro de Excel. Guárdalo como Libro de Excel (.xlsx) o CSV UTF-8.',
  'unreadable_table.quote': ({ line }) =>
    `La línea ${line} tiene unas comillas (") que no se cierran. Quítalas.`,
  'unreadable_table.empty': 'No hay personas en este archivo',
  'unreadable_table.sheet': ({ name }) =>
    `Este libro no tiene una hoja llamada “${name}”`,
  'columns_unclear.identity':
    'No se sabe qué columna tiene el número de empleado o el correo. Elige una, o ponle ese encabezado.',
  'columns_unclear.twice': ({ field }) =>
    `Más de una columna podría ser ${FIELDS[field]}. Deja solo una.`,
  'columns_unclear.addresses': ({ line }) =>
    `La línea ${line} tiene más de un correo y no se sabe de quién es cada uno. Pega una sola columna de correos, o ponle a la correcta el encabezado “Correo”.`,
  'columns_unclear.heading': ({ line }) =>
    `Ningún encabezado de la línea ${line} es el del correo de la persona. Ponle a esa columna el encabezado “Correo”.`,
  roster_overtaken:
    'Uno de estos correos se ocupó mientras se cargaba la lista. Cárgala de nuevo para terminar.',
  encoding_assumed:
    'Este archivo no es UTF-8, así que se leyó como europeo occidental. Si los acentos se ven mal, guárdalo como CSV UTF-8.',
  job_titles: ({ text }) =>
    `La columna “${text}” tiene puestos de trabajo, así que no se usa. Un rol es miembro, supervisor o administrador.`,

  // Why a row is skipped
  no_identity: 'No tiene número de empleado ni correo',
  no_name: 'Una persona nueva necesita un nombre',
  extra_cells:
    'Esta fila tiene más celdas que encabezados. Busca una coma o un punto y coma dentro de una celda.',
  'invalid_name.cell': ({ text }) => `“${text}” no puede ser un nombre`,
  'invalid_number.cell': ({ text }) =>
    `“${text}” no puede ser un número de empleado`,
  'invalid_number.rounded': ({ text }) =>
    `La hoja de cálculo convirtió el número de empleado en “${text}”. Dale formato de texto a esa columna.`,
  'duplicate.same': ({ line }) => `Es la misma persona de la fila ${line}`,
  'duplicate.number': ({ line }) =>
    `La fila ${line} tiene el mismo número de empleado, pero otro nombre u otro correo`,
  'duplicate.address': ({ line }) =>
    `La fila ${line} tiene el mismo correo, pero otro nombre`,
  two_accounts: ({ byNumber, byAddress }) =>
    `El número es de ${byNumber}, pero el correo es de otra cuenta, la de ${byAddress}`,
  'someone_else.number': ({ name }) =>
    `Este número es de ${name}, y su cuenta está en uso. Si es la misma persona, corrige el nombre en Personas. Si no, cámbiale ahí el número.`,
  'someone_else.name': ({ name }) =>
    `Este correo es de ${name}, que tiene puntos. Si es la misma persona, corrige el nombre en Personas.`,
  same_name: ({ name, text }) =>
    `${name} ya tiene una cuenta (${text}) que no está en esta lista. Si es la misma persona, ponle primero este número o correo en Personas.`,
  has_left: ({ text }) => `Su estado es “${text}”`,
  'someone_else.address': ({ name }) =>
    `Este correo es de ${name}, que tiene otro número de empleado`,
  'deactivated.row': 'Su cuenta está desactivada. Reactívala en Personas.',

  // Why a cell is not used
  invalid_address: ({ text }) =>
    `“${text}” no es un correo como nombre@empresa.com`,
  shared_address: ({ text }) =>
    `Varias personas tienen ${text}, así que no se usa`,
  address_kept: ({ text }) =>
    `Su cuenta está en uso, así que su correo no se cambia a ${text}. Si es el correcto, cámbialo en Personas.`,
  zeros_kept: ({ text }) =>
    `El archivo dice ${text}. El número conserva sus ceros iniciales.`,
  invalid_team: ({ text }) => `“${text}” no puede ser el nombre de un equipo`,
  unknown_role: ({ text }) =>
    `“${text}” no es miembro, supervisor ni administrador, así que no se usa como su rol`,
  own_role: 'Una lista de personal no cambia tu propio rol',
  unknown_language: ({ text }) => `La app no está en el idioma “${text}”`,
  language_kept: 'Ya entró, así que su idioma sigue siendo el que elija',
};

export const rosterLog: typeof englishLog = {
  'log.personAdded': (values) =>
    `Agregó a ${account(values)} con el rol de ${ROLES[values.role]}`,
  'log.rosterLoaded': ({ created, updated }) =>
    `Cargó filas de una lista de personal (nuevas: ${created}, con cambios: ${updated})`,
  'log.rosterInvited': ({ count }) =>
    `Invitó a ${count === 1 ? '1 persona' : `${grouped(count)} personas`} de una lista de personal`,
  'log.invitationSent': (values) => `Invitó a ${account(values)}`,
  'log.nameCorrected': (values) =>
    `Cambió el nombre de ${account(values)} a ${values.to}`,
  'log.numberChanged': ({ name, from, to }) =>
    `Cambió el número de empleado de ${name} de ${from ?? 'ninguno'} a ${to ?? 'ninguno'}`,
  'log.addressChanged': ({ name, from, to, points }) =>
    `Cambió el correo de ${name} de ${from ?? 'ninguno'} a ${to ?? 'ninguno'}${points > 0 ? `, con su saldo de ${points}` : ''}`,
};
