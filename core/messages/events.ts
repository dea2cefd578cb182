import type { Translated } from '../locale';
import type { EventType } from '../schemas/event';

export const EVENT_NAMES: Record<EventType, Translated> = {
  sent: { es: 'Sobre enviado', en: 'Sent' },
  viewed: { es: 'Sobre abierto', en: 'Viewed' },
  commented: { es: 'Comentario', en: 'Commented' },
  approved: { es: 'Aprobación', en: 'Approved' },
  signed: { es: 'Firma', en: 'Signed' },
  completed: { es: 'Sobre completado', en: 'Completed' },
  voided: { es: 'Sobre anulado', en: 'Voided' },
  rejected: { es: 'Rechazo', en: 'Rejected' },
  sealed: { es: 'Documentos sellados', en: 'Sealed' },
  corrected: { es: 'Participante corregido', en: 'Participant corrected' },
  observer_removed: { es: 'Observador retirado', en: 'Observer removed' },
  reminded: { es: 'Recordatorio', en: 'Reminder' },
  rescheduled: { es: 'Plazos modificados', en: 'Schedule changed' },
  mail_undelivered: { es: 'Correo no entregado', en: 'Mail not delivered' },
  duplicated: { es: 'Sobre usado de nuevo', en: 'Used again' },
  account_closed: { es: 'Cuenta dada de baja', en: 'Account closed' },
};
