import { grouped } from './format.ts';

const FIELDS = {
  answer: 'The answer',
  caption: 'The caption',
  cashValue: 'The cash value',
  comment: 'A comment',
  concern: 'The concern',
  contact: 'The contact',
  description: 'The description',
  employeeNumber: 'The employee number',
  expansion: 'Where else it applies',
  hourlyCost: 'The hourly cost',
  hours: 'Hours',
  lessons: 'The lessons',
  measured: 'What you measured',
  name: 'The name',
  note: 'The note',
  organization: 'The organization',
  ownName: 'Your name',
  place: 'The place',
  problem: 'The problem',
  proposal: 'The proposed change',
  question: 'The question',
  reason: 'The reason',
  result: 'The result',
  savings: 'Savings',
  search: 'The search',
  task: 'A task',
  text: 'The text',
  title: 'The title',
  trial: 'The trial',
  unit: 'The unit',
  voteComment: 'The comment',
};

/** What a message calls the field that it is about. */
export type FieldName = keyof typeof FIELDS;

interface Field {
  field: FieldName;
}
interface Limit extends Field {
  limit: number;
}

/** What is wrong with something that a person typed. */
export const input = {
  'input.required': ({ field }: Field) => `${FIELDS[field]} is required`,
  'input.unstorable': ({ field }: Field) =>
    `${FIELDS[field]} has a character that cannot be stored`,
  'input.tooShort': ({ field, limit }: Limit) =>
    `${FIELDS[field]} needs at least ${limit} characters`,
  'input.tooLong': ({ field, limit }: Limit) =>
    `${FIELDS[field]} can have at most ${grouped(limit)} characters`,

  'input.notNumber': ({ field }: Field) => `${FIELDS[field]} must be a number`,
  'input.negative': ({ field }: Field) => `${FIELDS[field]} cannot be negative`,
  'input.tooLarge': ({ field, limit }: Limit) =>
    `${FIELDS[field]} can be at most ${grouped(limit)}`,
  'input.tooPrecise': ({ field }: Field) =>
    `${FIELDS[field]} can have at most two decimals`,
  'input.amountMalformed': (values: {
    typed: string;
    decimalSeparator: string;
  }) =>
    `"${values.typed}" is not a number. Write it like 1234${values.decimalSeparator}50`,

  'input.tooManyMentions': ({ limit }: { limit: number }) =>
    `Mention at most ${limit} people`,
  'input.tooManyPlaces': ({ limit }: { limit: number }) =>
    `List at most ${limit} places`,
  'input.domainMalformed': ({ typed }: { typed: string }) =>
    `"${typed}" is not a domain like company.com`,
  'input.emailMissing': 'Enter your work e-mail address',
  'input.emailTooLong': 'This address is too long',
  'input.emailMalformed': 'Enter an address like name@company.com',
  'input.noEmails': 'Enter at least one e-mail address',
  'input.codeMalformed': 'The code has six digits',
  'input.dateMalformed': 'Give the date as year-month-day, like 2026-03-01',
  'input.dateTooEarly': 'Give a date after 1900',
  'input.unknownPeriod': 'The period is 30, 90 or 365 days',
  'input.numberMissing': 'Enter a number',
  'input.ratingNotWhole': 'A rating is a whole number',
  'input.ratingOutOfRange': 'A rating is from 1 to 5',
  'input.currencyMissing': 'The currency is required',
  'input.currencyMalformed':
    'Give the currency as three letters, like EUR or USD',
  'input.currencyUnknown':
    'No currency has this code. Give one like EUR or USD',
  'input.domainTooLong': 'This domain is too long',
  'input.noDomains': 'Give at least one e-mail domain',
  'input.daysNotWhole': 'Days are a whole number',
  'input.tooFewDays': 'Give at least 1 day',
  'input.tooManyDays': 'Give at most 365 days',
  'input.rangeBackwards': 'The last day cannot be before the first',
  'input.timeZoneUnknown': 'Give a time zone like America/Chicago',
  'input.employeeNumberMalformed':
    'An employee number has only letters, digits, spaces and - _ . / #',
  'input.limitOutOfRange': 'Enter a whole number from 1 to 1,000',
  'input.adjustmentOutOfRange':
    'Enter a whole number of points from 1 to 1,000,000',
  'input.pointsNotWhole': 'Points are whole numbers',
  'input.pointsNegative': 'Points cannot be negative',
  'input.tooManyPoints': 'A rule can pay at most 10,000 points',
  'input.costNotWhole': 'The cost is a whole number of points',
  'input.costTooLow': 'A reward costs at least 1 point',
  'input.costTooHigh': 'A reward costs at most 1,000,000 points',
  'input.stockNotWhole': 'Stock is a whole number',
  'input.stockNegative': 'Stock cannot be negative',
  'input.stockTooHigh': 'Stock can be at most 1,000,000',
};
