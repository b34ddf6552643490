import type { MailedKind } from '../../contract/inbox.ts';
import { isolated } from '../../rules/text.ts';
import type { mail as english } from '../en/mail.ts';

const HEADLINES: Record<MailedKind, (who: string, title: string) => string> = {
  added: (who, title) => `${who} te agregó a ${title}`,
  join_requested: (who, title) => `${who} pide unirse a ${title}`,
  mentioned: (who, title) => `${who} te mencionó en ${title}`,
  task_assigned: (who, title) => `${who} te asignó una tarea en ${title}`,
  vote_wanted: (_, title) => `Falta tu voto en ${title}`,
  nudged: (who, title) => `${who} te pide verificar ${title}`,
  rejected: (who, title) => `${who} devolvió ${title} a Probar`,
  stalled: (_, title) => `${title} lleva un tiempo sin avanzar`,
  asked: (who, title) => `${who} tiene una pregunta sobre ${title}`,
  concern_raised: (who, title) =>
    `${who} envió una alerta de seguridad sobre ${title}`,
  check_wanted: (_, title) => `¿Sigue funcionando ${title}?`,
  slipped: (who, title) => `${who} vio que ${title} dejó de funcionar`,
  reported: (who, title) => `${who} reportó algo en ${title}`,
  order_placed: (who, title) => `${who} pidió ${title}`,
  card_made: (who) =>
    `${who} te hizo una tarjeta de acceso, y con eso se cerraron todas tus sesiones`,
  order_fulfilled: (_, title) => `Tu pedido de ${title} está listo`,
  order_refused: (_, title) =>
    `Tu pedido de ${title} fue rechazado y recuperaste tus puntos`,
};

export const mail: typeof english = {
  'mail.code.subject': ({ code }) => `${code} es tu código de Frontline Ideas`,
  'mail.code.text': ({ code, minutes }) =>
    `Escribe ${code} para entrar a Frontline Ideas. Sirve una sola vez, durante ${minutes} minutos.\n\nSi no lo pediste, ignora este correo. No le des el código a nadie.`,

  'mail.invitation.subject': 'Te invitaron a Frontline Ideas',
  'mail.invitation.text': ({ inviterName, orgName, email, url }) =>
    [
      inviterName
        ? `${isolated(inviterName)} te invitó a Frontline Ideas en ${isolated(orgName)}.`
        : `Frontline Ideas ya está listo para ${orgName}, y tú lo administras.`,
      'Ahí tú y tus compañeros proponen pequeñas mejoras, las prueban y ganan puntos.',
      `Entra aquí con ${email}:\n${url}`,
    ].join('\n\n'),

  'mail.addressChanged.subject':
    'Este correo ya no sirve para entrar a Frontline Ideas',
  'mail.addressChanged.text': ({ adminName }) =>
    `${isolated(adminName)} cambió el correo de tu cuenta, con sus ideas y sus puntos. Si no lo esperabas, avisa a otro administrador o a tu supervisor.`,

  'mail.notice.subject': ({ kind, actorName, title }) =>
    HEADLINES[kind](isolated(actorName ?? 'Alguien'), `“${isolated(title)}”`),
  'mail.notice.text': ({ subject, quote, url, settingsUrl }) =>
    [
      subject.endsWith('?') ? subject : `${subject}.`,
      quote,
      `Ábrelo en Frontline Ideas:\n${url}`,
      `Elige qué correos recibes:\n${settingsUrl}`,
    ]
      .filter(Boolean)
      .join('\n\n'),
};
