import type { Locale, Translated } from '@core/locale';
import type { EventType, FeedEvent } from '@core/schemas/event';

/** A sentence about the actor, from its English verb and its Spanish ones for another and for you. */
type Did = (english: string, another: string, you: string) => Translated;

function followedBy(start: Translated, en: string, es: string): Translated {
  return { en: `${start.en} ${en}`, es: `${start.es} ${es}` };
}

const theEnvelope = (start: Translated): Translated =>
  followedBy(start, 'the envelope', 'el sobre');

const SENTENCES: Record<EventType, (did: Did, event: FeedEvent) => Translated> = {
  sent: did => theEnvelope(did('sent', 'envió', 'Enviaste')),
  viewed: did => theEnvelope(did('opened', 'abrió', 'Abriste')),
  commented: (did, { page, documentName }) =>
    followedBy(
      did('commented', 'comentó', 'Comentaste'),
      `on page ${page}${documentName ? ` of ${documentName}` : ''}`,
      `en la página ${page}${documentName ? ` de ${documentName}` : ''}`,
    ),
  approved: did => did('approved', 'aprobó', 'Aprobaste'),
  signed: did => did('signed', 'firmó', 'Firmaste'),
  rejected: did => theEnvelope(did('rejected', 'rechazó', 'Rechazaste')),
  completed: () => ({ en: 'Everyone has signed', es: 'Todos firmaron' }),
  sealed: () => ({
    en: 'The signed documents are ready',
    es: 'Los documentos firmados están listos',
  }),
  voided: (did, { actorId }) =>
    actorId
      ? theEnvelope(did('voided', 'anuló', 'Anulaste'))
      : { en: 'Voided: the deadline passed', es: 'Se anuló porque venció la fecha límite' },
  corrected: (did, { subjectName }) =>
    followedBy(
      did('corrected', 'corrigió', 'Corregiste'),
      `the details of ${subjectName}`,
      `los datos de ${subjectName}`,
    ),
  observer_removed: (did, { subjectName }) =>
    followedBy(
      did('removed', 'quitó', 'Quitaste'),
      `${subjectName} from the observers`,
      `a ${subjectName} de los observadores`,
    ),
  // The event is older than its mail, so it cannot say that the mail was sent.
  reminded: (did, { actorId }) =>
    actorId
      ? followedBy(did('issued', 'generó', 'Generaste'), 'a reminder', 'un recordatorio')
      : { en: 'Automatic reminder', es: 'Recordatorio automático' },
  rescheduled: did =>
    followedBy(
      did('changed', 'cambió', 'Cambiaste'),
      'the deadline or the reminders',
      'la fecha límite o los recordatorios',
    ),
  duplicated: did => theEnvelope(did('reused', 'reutilizó', 'Reutilizaste')),
  account_closed: (_, { subjectName }) => ({
    en: `The account of ${subjectName} was closed. Correct this participant to go on`,
    es: `Se dio de baja la cuenta de ${subjectName}. Corrige a este participante para continuar`,
  }),
  mail_undelivered: (_, { subjectName }) => ({
    en: `The mail to ${subjectName} could not be delivered`,
    es: `No se pudo entregar el correo a ${subjectName}`,
  }),
};

const SOMETHING_HAPPENED = { en: 'The envelope was updated', es: 'El sobre se actualizó' };
const YOUR_TURN = { en: 'It is your turn', es: 'Es tu turno' };

/** An event in a sentence, for the Notifications tab and the device's notices alike. */
export function eventText(event: FeedEvent, readerId: string, locale: Locale): string {
  const did: Did = (english, another, you) =>
    event.actorId === readerId
      ? { en: `You ${english}`, es: you }
      : {
          en: `${event.actorName || 'Someone'} ${english}`,
          es: `${event.actorName || 'Alguien'} ${another}`,
        };
  // A server newer than this app may send types that it does not know.
  const sentence = event.type in SENTENCES ? SENTENCES[event.type](did, event) : SOMETHING_HAPPENED;
  return event.yourTurn ? `${sentence[locale]}. ${YOUR_TURN[locale]}` : sentence[locale];
}
