import {
  account,
  type adminLog as english,
  type Reward,
} from '../en/adminLog.ts';
import { ROLES } from './exports.ts';
import { count } from './format.ts';
import { ONE_OF_KIND } from './mediaLimits.ts';

const reward = ({ name, cost, stock, cashValue }: Reward): string =>
  `“${name}” (${count(cost, 'punto')}, ${stock === null ? 'sin límite' : `${stock} en existencia`}${cashValue === undefined ? '' : `, valor de ${cashValue}`})`;

const listed = (emails: string[], others: number): string =>
  `${emails.join(', ')}${others > 0 ? ` y ${others} más` : ''}`;

const SETTINGS = {
  currency: 'la moneda',
  hourlyCost: 'el costo por hora',
  stallDays: 'los días para que una idea cuente como detenida',
  paidIdeasPerDay: 'las ideas que dan puntos a una persona en 24 horas',
  paidVotesPerDay: 'los votos que dan puntos a una persona en 24 horas',
};

export const adminLog: typeof english = {
  'log.settingChanged': ({ setting, from, to }) =>
    `Cambió ${SETTINGS[setting]} de ${from} a ${to}`,
  'log.pointRulesSet': ({ step, vote, finish }) =>
    `Fijó los puntos en ${step} por paso, ${vote} por voto y ${finish} por terminar`,
  'log.pointsAdjusted': ({ name, amount, reason }) =>
    amount > 0
      ? `Sumó ${amount} al saldo de ${name}: ${reason}`
      : `Restó ${-amount} del saldo de ${name}: ${reason}`,

  'log.peopleInvited': ({ emails, others, role }) =>
    `Invitó a ${listed(emails, others)} con el rol de ${ROLES[role]}`,
  'log.invitationCorrected': ({ from, to, points }) =>
    `Pasó la invitación de ${from} a ${to}${points > 0 ? `, con su saldo de ${points}` : ''}`,
  'log.invitationResent': (values) =>
    `Volvió a enviar la invitación de ${account(values)}`,
  'log.invitationsWithdrawn': ({ emails, others }) =>
    `Retiró la invitación de ${listed(emails, others)}`,
  'log.roleChanged': (values) =>
    `Cambió el rol de ${account(values)} de ${ROLES[values.from]} a ${ROLES[values.to]}`,
  'log.teamsSet': (values) =>
    `Cambió los equipos de ${account(values)} a ${values.teams.join(', ')}`,
  'log.deactivated': (values) => `Desactivó a ${account(values)}`,
  'log.reactivated': (values) => `Reactivó a ${account(values)}`,
  'log.wallLinkMade': ({ team }) =>
    `Creó un enlace de pantalla para el tablero de ${team}`,
  'log.wallLinkRevoked': ({ team }) =>
    `Anuló un enlace de pantalla del tablero de ${team}`,
  'log.teamCreated': ({ name }) => `Creó el equipo ${name}`,
  'log.teamRenamed': ({ from, to }) =>
    `Cambió el nombre del equipo ${from} a ${to}`,

  'log.ideaArchived': ({ title, reason }) =>
    `Archivó la idea “${title}”: ${reason}`,
  'log.savingsCorrected': ({ title, from, to, reason }) =>
    `Corrigió el ahorro de “${title}” de ${from ?? 'nada'} a ${to ?? 'nada'}: ${reason}`,
  'log.ideaRestored': ({ title }) => `Restauró la idea “${title}”`,
  'log.collaboratorAdded': ({ name, title }) =>
    `Agregó a ${name} a la idea “${title}”`,
  'log.commentRemoved': ({ author, title, reason }) =>
    `Quitó un comentario de ${author} en “${title}”: ${reason}`,
  'log.reportDismissed': ({ targetType, title }) =>
    `Descartó los reportes de un ${targetType === 'comment' ? 'comentario' : 'archivo'} en “${title}”`,
  'log.mediaRemoved': ({ kind, title, reason }) =>
    `Quitó ${ONE_OF_KIND[kind]} de la idea “${title}”: ${reason}`,

  'log.rewardAdded': (values) => `Agregó el premio ${reward(values)}`,
  'log.rewardEdited': (values) => `Editó el premio ${reward(values)}`,
  'log.rewardRetired': (values) => `Ocultó el premio ${reward(values)}`,
  'log.rewardBroughtBack': (values) =>
    `Volvió a ofrecer el premio ${reward(values)}`,
  'log.orderFulfilled': (order) =>
    `Marcó como listo el pedido de “${order.reward}” de ${order.buyer}`,
  'log.orderRefused': (order) =>
    `Rechazó el pedido de “${order.reward}” de ${order.buyer}`,
};
