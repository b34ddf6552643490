import type { rules as english } from '../en/rules.ts';
import { count } from './format.ts';
import { mediaLimits } from './mediaLimits.ts';

export const rules: typeof english = {
  'relateText.missing': 'Describe el problema',
  'experimentText.missing': 'Describe la prueba',
  'experimentDate.missing': 'Anota la fecha de la prueba',
  'confirmations.missing': (needed) =>
    `Se necesitan ${needed.count} confirmaciones`,
  'verifyResult.missing': 'Anota el resultado',
  'reviewText.missing': 'Escribe lo que aprendiste',
  'moraleImpact.missing': 'Califica el efecto en el ánimo',
  'customerImpact.missing': 'Califica el efecto en los clientes',

  evidence_locked:
    'Tus compañeros confirmaron la prueba, su resultado y su Antes y Después, así que ya no se pueden cambiar',
  team_locked: 'El equipo no se puede cambiar después de Describir',
  own_idea:
    'No puedes votar en una idea en la que participas o que te dio puntos',
  other_team: 'En esta idea solo vota su propio equipo',

  'retired.reward': 'Este premio ya no se ofrece',
  out_of_stock: 'Agotado',
  too_few_points: ({ missing }) => `Necesitas ${count(missing, 'punto')} más`,

  ...mediaLimits,
};
