import { formatNumber, plural, type Texts } from './texts';

export const TEAM_TEXTS = {
  team: { en: 'Team', es: 'Equipo' },
  teams: { en: 'Teams', es: 'Equipos' },
  noneHint: { en: 'Send together with your colleagues', es: 'Envía junto con tus colegas' },
  pitchTitle: { en: 'Work as a team', es: 'Trabaja en equipo' },
  pitch: {
    en: 'A team keeps the envelopes that its members send. Its managers see and chase them all, and nothing is lost when someone leaves.',
    es: 'El equipo conserva los sobres que envían sus integrantes. Sus supervisores los ven y les dan seguimiento, y nada se pierde cuando alguien se va.',
  },
  toJoin: (email: string) => ({
    en: `To join a team, ask one of its admins to invite ${email}.`,
    es: `Para unirte a un equipo, pide a quien lo administra que invite a ${email}.`,
  }),
  found: { en: 'Create a team', es: 'Crear un equipo' },
  create: { en: 'Create team', es: 'Crear equipo' },
  name: { en: 'Team name', es: 'Nombre del equipo' },
  nameHint: {
    en: 'Signers see it beside the sender’s name. Sent envelopes keep the name that they had.',
    es: 'Quienes firman lo ven junto al del remitente. Los sobres enviados conservan el que tenían.',
  },

  invitationFrom: (name: string) => ({ en: `${name} invites you`, es: `${name} te invita` }),
  invitesYouTo: (name: string) => ({
    en: `${name} invites you to the team`,
    es: `${name} te invita al equipo`,
  }),
  invitedBy: { en: 'Invited by', es: 'Te invita' },
  yourRole: (role: string) => ({ en: `Your role: ${role}`, es: `Tu rol: ${role}` }),
  staysYours: { en: 'Your envelopes stay yours', es: 'Tus sobres siguen siendo tuyos' },
  staysYoursHint: {
    en: 'The team keeps only those that you send in its name or move to it',
    es: 'El equipo solo conserva los que envíes a su nombre o le pases',
  },
  accept: { en: 'Join the team', es: 'Unirme al equipo' },
  decline: { en: 'Decline', es: 'Rechazar' },
  declineQuestion: { en: 'Decline this invitation?', es: '¿Rechazar la invitación?' },
  declineWarning: {
    en: 'To join later, you would need a new one.',
    es: 'Para unirte después necesitarás otra.',
  },
  notYours: { en: 'You are not in this team', es: 'No estás en este equipo' },
  notYoursHint: (email: string) => ({
    en: `You are signed in as ${email}. If an invitation went to another address, sign in with that one.`,
    es: `Iniciaste sesión como ${email}. Si te invitaron con otro correo, entra con ese.`,
  }),

  members: { en: 'Members', es: 'Integrantes' },
  you: { en: 'You', es: 'Tú' },
  notAccepted: { en: 'Has not accepted yet', es: 'Aún no acepta' },
  invite: { en: 'Invite someone', es: 'Invitar a alguien' },
  email: { en: 'E-mail', es: 'Correo' },
  role: { en: 'Role', es: 'Rol' },
  sendInvitation: { en: 'Send invitation', es: 'Enviar invitación' },
  inviteAgain: { en: 'Send the invitation again', es: 'Reenviar la invitación' },
  withdraw: { en: 'Withdraw the invitation', es: 'Retirar la invitación' },
  showAll: (count: number) => ({ en: `Show all ${count}`, es: `Ver los ${count}` }),
  adminsOnly: { en: 'Only for the team’s admins', es: 'Solo para quienes administran el equipo' },
  earlier: { en: 'Show earlier', es: 'Ver anteriores' },
  log: { en: 'Activity log', es: 'Bitácora' },
} satisfies Texts;

export const REMOVAL_TEXTS = {
  remove: { en: 'Remove from the team', es: 'Dar de baja del equipo' },
  removeQuestion: (name: string) => ({ en: `Remove ${name}?`, es: `¿Dar de baja a ${name}?` }),
  removeWarning: {
    en: 'They lose the team’s envelopes at once, except those that they take part in.',
    es: 'Pierde de inmediato el acceso a los sobres del equipo, salvo a aquellos en los que participa.',
  },
  confirmRemoval: { en: 'Remove', es: 'Dar de baja' },
  leave: { en: 'Leave the team', es: 'Salir del equipo' },
  leaveQuestion: { en: 'Leave the team?', es: '¿Salir del equipo?' },
  leaveWarning: {
    en: 'You lose the team’s envelopes at once, except those that you take part in.',
    es: 'Pierdes de inmediato el acceso a los sobres del equipo, salvo a aquellos en los que participas.',
  },
  confirmLeaving: { en: 'Leave', es: 'Salir' },
  whoTakes: (count: number) => ({
    en: `Who takes over ${plural(count, 'envelope', 'envelopes')}?`,
    es: `¿Quién se hace cargo de ${plural(count, 'sobre', 'sobres')}?`,
  }),
  nothingPasses: { en: 'There are no envelopes to pass on.', es: 'No hay sobres que reasignar.' },
  inProgress: (count: number) => ({
    en: `${formatNumber(count)} in progress`,
    es: `${formatNumber(count)} en curso`,
  }),
  finished: (count: number) => ({
    en: `${formatNumber(count)} finished`,
    es: plural(count, 'terminado', 'terminados'),
  }),
  drafts: (count: number) => ({
    en: plural(count, 'draft', 'drafts'),
    es: plural(count, 'borrador', 'borradores'),
  }),
  tokensEnd: (names: string) => ({
    en: `API tokens that will stop working: ${names}.`,
    es: `Tokens de API que dejarán de funcionar: ${names}.`,
  }),
  webhooksEnd: (hosts: string) => ({
    en: `Webhooks that will be deleted: ${hosts}.`,
    es: `Webhooks que se eliminarán: ${hosts}.`,
  }),
  invitationsEnd: (emails: string) => ({
    en: `Invitations that will be withdrawn: ${emails}.`,
    es: `Invitaciones que se retirarán: ${emails}.`,
  }),
} satisfies Texts;

export const MOVE_TEXTS = {
  moveOne: { en: 'Move to team', es: 'Pasar al equipo' },
  moveAll: { en: 'Move my envelopes here', es: 'Pasar mis sobres al equipo' },
  oneWarning: (team: string) => ({
    en: `${team} will keep this envelope for good, and its managers will see it. What was sent and signed does not change.`,
    es: `${team} conservará este sobre de forma definitiva y sus supervisores lo verán. Lo enviado y firmado no cambia.`,
  }),
  allWarning: (team: string) => ({
    en: `${team} will keep, for good, every envelope and draft that you made in your own name, and its managers will see those that were sent. If some are private, move the others one by one, from each one’s menu.`,
    es: `${team} conservará de forma definitiva todos los sobres y borradores que creaste a tu nombre, y sus supervisores verán los enviados. Si algunos son personales, mejor pasa los demás uno por uno, desde el menú de cada sobre.`,
  }),
  confirmOne: { en: 'Move', es: 'Pasar' },
  confirmAll: { en: 'Move all', es: 'Pasar todos' },
  moved: (count: number) => ({
    en: `${plural(count, 'envelope', 'envelopes')} moved to the team`,
    es: `${plural(count, 'sobre pasó', 'sobres pasaron')} al equipo`,
  }),
  noneLeft: {
    en: 'You have no envelopes left to move',
    es: 'No te quedan sobres por pasar',
  },
} satisfies Texts;
