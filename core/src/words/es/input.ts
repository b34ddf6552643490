import type { input as english, FieldName } from '../en/input.ts';
import { grouped } from './format.ts';

/** All in the singular, so that one verb serves them all. */
const FIELDS: Record<FieldName, string> = {
  answer: 'La respuesta',
  caption: 'La descripción',
  cashValue: 'El valor en dinero',
  comment: 'El comentario',
  concern: 'La alerta',
  contact: 'El contacto',
  description: 'La descripción',
  employeeNumber: 'El número de empleado',
  expansion: 'El texto de dónde más sirve',
  hourlyCost: 'El costo por hora',
  hours: 'El total de horas',
  lessons: 'Lo aprendido',
  measured: 'Lo que mediste',
  name: 'El nombre',
  note: 'La nota',
  organization: 'La organización',
  ownName: 'Tu nombre',
  place: 'El lugar',
  problem: 'El problema',
  proposal: 'El cambio propuesto',
  question: 'La pregunta',
  reason: 'El motivo',
  result: 'El resultado',
  savings: 'El ahorro',
  search: 'La búsqueda',
  task: 'La tarea',
  text: 'El texto',
  title: 'El título',
  trial: 'La prueba',
  unit: 'La unidad',
  voteComment: 'El comentario',
};

export const input: typeof english = {
  'input.required': ({ field }) => `Falta ${FIELDS[field].toLowerCase()}`,
  'input.unstorable': ({ field }) =>
    `${FIELDS[field]} tiene un carácter que no se puede guardar`,
  'input.tooShort': ({ field, limit }) =>
    `${FIELDS[field]} necesita al menos ${limit} caracteres`,
  'input.tooLong': ({ field, limit }) =>
    `${FIELDS[field]} puede tener hasta ${grouped(limit)} caracteres`,

  'input.notNumber': ({ field }) => `${FIELDS[field]} debe ser un número`,
  'input.negative': ({ field }) => `${FIELDS[field]} no puede ser menor que 0`,
  'input.tooLarge': ({ field, limit }) =>
    `${FIELDS[field]} no puede pasar de ${grouped(limit)}`,
  'input.tooPrecise': ({ field }) =>
    `${FIELDS[field]} puede tener hasta dos decimales`,
  'input.amountMalformed': ({ typed, decimalSeparator }) =>
    `“${typed}” no es un número. Escríbelo así: 1234${decimalSeparator}50`,

  'input.tooManyMentions': ({ limit }) =>
    `Puedes mencionar hasta ${limit} personas`,
  'input.tooManyPlaces': ({ limit }) => `Puedes anotar hasta ${limit} lugares`,
  'input.domainMalformed': ({ typed }) =>
    `“${typed}” no es un dominio como empresa.com`,
  'input.emailMissing': 'Escribe tu correo del trabajo',
  'input.emailTooLong': 'Este correo es demasiado largo',
  'input.emailMalformed': 'Escribe un correo como nombre@empresa.com',
  'input.noEmails': 'Escribe al menos un correo',
  'input.codeMalformed': 'El código tiene seis dígitos',
  'input.dateMalformed': 'Escribe la fecha como año-mes-día, así: 2026-03-01',
  'input.dateTooEarly': 'Escribe una fecha posterior a 1900',
  'input.unknownPeriod': 'El periodo es de 30, 90 o 365 días',
  'input.numberMissing': 'Escribe un número',
  'input.ratingNotWhole': 'La calificación es un número entero',
  'input.ratingOutOfRange': 'La calificación va de 1 a 5',
  'input.currencyMissing': 'Falta la moneda',
  'input.currencyMalformed':
    'Escribe la moneda con tres letras, como MXN o USD',
  'input.currencyUnknown':
    'Ninguna moneda tiene este código. Usa uno como MXN o USD',
  'input.domainTooLong': 'Este dominio es demasiado largo',
  'input.noDomains': 'Escribe al menos un dominio de correo',
  'input.daysNotWhole': 'Los días son un número entero',
  'input.tooFewDays': 'El mínimo es 1 día',
  'input.tooManyDays': 'El máximo es 365 días',
  'input.rangeBackwards': 'El último día no puede ser antes del primero',
  'input.timeZoneUnknown': 'Escribe una zona horaria como America/Mexico_City',
  'input.employeeNumberMalformed':
    'Un número de empleado solo lleva letras, dígitos, espacios y - _ . / #',
  'input.limitOutOfRange': 'Escribe un número entero de 1 a 1000',
  'input.adjustmentOutOfRange':
    'Escribe un número entero de puntos, de 1 a un millón',
  'input.pointsNotWhole': 'Los puntos son números enteros',
  'input.pointsNegative': 'Los puntos no pueden ser negativos',
  'input.tooManyPoints': 'Una regla puede dar hasta 10\u00a0000 puntos',
  'input.costNotWhole': 'El costo es un número entero de puntos',
  'input.costTooLow': 'Un premio cuesta al menos 1 punto',
  'input.costTooHigh': 'Un premio puede costar hasta un millón de puntos',
  'input.stockNotWhole': 'Las existencias son un número entero',
  'input.stockNegative': 'Las existencias no pueden ser negativas',
  'input.stockTooHigh': 'Las existencias no pueden pasar de un millón',
};
