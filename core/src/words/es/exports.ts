import type {
  ExportColumn,
  ExportValue,
  exportWords as english,
} from '../en/exports.ts';

const COLUMNS: Record<ExportColumn, string> = {
  id: 'ID',
  orderedAt: 'Fecha del pedido',
  settledAt: 'Resuelto',
  status: 'Estado',
  employeeNumber: 'Número de empleado',
  name: 'Nombre',
  email: 'Correo',
  reward: 'Premio',
  cost: 'Puntos',
  cashValue: 'Valor en dinero',
  currency: 'Moneda',
  settledBy: 'Resuelto por',
  title: 'Título',
  step: 'Paso',
  team: 'Equipo',
  author: 'Autor',
  collaborators: 'Participantes',
  submittedAt: 'Enviada',
  completedAt: 'Terminada',
  problem: 'Problema',
  trial: 'Prueba',
  result: 'Resultado',
  savings: 'Ahorro',
  hours: 'Horas',
  morale: 'Ánimo',
  customers: 'Clientes',
  hold: 'Última revisión',
  role: 'Rol',
  teams: 'Equipos',
  state: 'Cuenta',
  ideas: 'Ideas enviadas',
  earned: 'Puntos ganados',
  adjusted: 'Puntos ajustados',
  spent: 'Puntos gastados',
  balance: 'Saldo actual',
};

export const ROLES = {
  member: 'miembro',
  manager: 'supervisor',
  admin: 'administrador',
};

const VALUES: Record<ExportValue, string> = {
  ...ROLES,
  draft: 'borrador',
  relate: 'describir',
  experiment: 'probar',
  verify: 'verificar',
  expand: 'extender',
  review: 'evaluar',
  done: 'terminada',
  archived: 'archivada',
  pending: 'pendiente',
  fulfilled: 'listo',
  refused: 'rechazado',
  held: 'sigue funcionando',
  slipped: 'dejó de funcionar',
  invited: 'invitada',
  active: 'activa',
  deactivated: 'desactivada',
};

export const exportWords: typeof english = {
  'export.heading': ({ column }) => COLUMNS[column],
  'export.value': ({ value }) => VALUES[value],
};
