import type { Translated } from '@core/locale';
import type { SessionEndCause } from '@core/schemas/account';
import { plural, type Texts } from './texts';

export const SESSION_END_TEXTS = {
  signed_out_everywhere: {
    en: 'You have been signed out on every device.',
    es: 'Se cerró tu sesión en todos los dispositivos.',
  },
  account_closed: {
    en: 'Your account has been closed, and its data removed from this device.',
    es: 'Tu cuenta se dio de baja y sus datos se quitaron de este dispositivo.',
  },
} satisfies Record<SessionEndCause, Translated>;

export const CLOSING_TEXTS = {
  title: { en: 'Close my account', es: 'Dar de baja mi cuenta' },
  final: {
    en: 'It cannot be undone. If you sign in with this address again, you start with an empty account.',
    es: 'No se puede deshacer. Si vuelves a entrar con este correo, empiezas con una cuenta vacía.',
  },
  kept: { en: 'What the law keeps', es: 'Qué se conserva por ley' },
  keptDetail: {
    en: 'Envelopes that were sent stay whole, with your name, e-mail, tax ID, signatures and comments. They are evidence for everyone in them, and article 49 of the Código de Comercio has contracts kept for ten years. You will no longer be able to open them.',
    es: 'Los sobres ya enviados quedan íntegros, con tu nombre, correo, RFC, firmas y comentarios. Son evidencia para todos sus participantes, y el artículo 49 del Código de Comercio pide conservar los contratos diez años. Tú ya no podrás abrirlos.',
  },
  removed: { en: 'What is removed', es: 'Qué se elimina' },
  removedDetail: {
    en: 'Your profile, sessions, notifications, drafts, templates, bulk sends, API tokens and webhooks, and all that Lacre holds on your devices, including its copy of your e.firma.',
    es: 'Tu perfil, sesiones, notificaciones, borradores, plantillas, envíos masivos, tokens de API y webhooks, y todo lo que Lacre guarda en tus dispositivos, incluida su copia de tu e.firma.',
  },
  open: { en: 'What is still open', es: 'Qué tienes pendiente' },
  voided: (count: number) => ({
    en: `${plural(count, 'envelope', 'envelopes')} that you sent will be voided`,
    es: `Se ${count === 1 ? 'anulará' : 'anularán'} ${plural(count, 'sobre', 'sobres')} que enviaste`,
  }),
  voidedDetail: {
    en: 'Nobody would be left to follow up. Participants will be told.',
    es: 'No quedaría quien diera seguimiento. Se avisará a los participantes.',
  },
  awaited: (count: number) => ({
    en: `${plural(count, 'envelope awaits', 'envelopes await')} your signature or approval`,
    es: `${plural(count, 'sobre espera', 'sobres esperan')} tu firma o aprobación`,
  }),
  awaitedDetail: {
    en: 'Each sender will be told, and can invite someone else.',
    es: 'Se avisará a cada remitente, que podrá invitar a otra persona.',
  },
  drafts: (count: number) => ({
    en: `${plural(count, 'draft', 'drafts')} will be deleted`,
    es: `Se ${count === 1 ? 'eliminará' : 'eliminarán'} ${plural(count, 'borrador', 'borradores')}`,
  }),
  leaves: {
    en: 'You leave this team. What you were following up passes to an admin.',
    es: 'Sales de este equipo. Lo que seguías pasa a quien lo administra.',
  },
  ends: {
    en: 'You are its only member, so this team ends.',
    es: 'Eres su único integrante, así que este equipo termina.',
  },
  needs_admin: {
    en: 'You are its only admin. Make someone else one first.',
    es: 'Solo tú lo administras. Primero nombra a otro administrador.',
  },
  handOverFirst: (team: string) => ({
    en: `First make someone else an admin of ${team}`,
    es: `Primero nombra a otro administrador de ${team}`,
  }),
  downloadFirst: { en: 'Keep a copy first', es: 'Guarda antes una copia' },

  question: { en: 'Close your account for good?', es: '¿Dar de baja tu cuenta para siempre?' },
  typeAddress: (email: string) => ({
    en: `To confirm, type ${email}`,
    es: `Para confirmar, escribe ${email}`,
  }),
  otherAddress: {
    en: 'This is not your account’s address',
    es: 'Este no es el correo de tu cuenta',
  },
  confirm: { en: 'Close it for good', es: 'Dar de baja' },
} satisfies Texts;

export const INVITE_AGAIN_TEXTS = {
  advice: (email: string) => ({
    en: `Their account was closed. If ${email} is still theirs, invite them again. If not, enter their new address.`,
    es: `Su cuenta se dio de baja. Si ${email} sigue siendo su correo, invítale de nuevo. Si no, escribe el nuevo.`,
  }),
  inviteAgain: { en: 'Invite again', es: 'Invitar de nuevo' },
} satisfies Texts;
