import type { Locale } from '@core/locale';
import type { VoidCause } from '@core/schemas/envelope';
import type { Role } from '@core/schemas/participant';

export interface Facts {
  title: string;
  sender: string;
  senderEmail: string;
  documentCount: number;
  character: string;
  /** Whom the reader represents. Empty where the sender named nobody. */
  company: string;
  deadline: string;
  voider: string;
  rejecter: string;
}

interface Words {
  invitation: Record<Role, { subject: string; opening: string; label: string; note: string }>;
  turn: { subject: string; opening: string };
  deadline: { subject: string; opening: string };
  completed: { subject: string; opening: string; label: string; note: string };
  voided: Record<'subject' | 'label' | 'note' | VoidCause, string>;
  replaced: Record<'subject' | 'opening' | 'label' | 'again' | 'note', string>;
  simpleSignature: string;
  companyCredential: string;
  reminder: string;
  afterReview: string;
  deadlineNote: string;
  signIn: string;
  sentBy: string;
}

function english({
  title,
  sender,
  senderEmail,
  documentCount,
  character,
  company,
  deadline,
  voider,
  rejecter,
}: Facts): Words {
  const documents = documentCount === 1 ? '1 document' : `${documentCount} documents`;
  const sent = `${sender} (${senderEmail}) sent you “${title}” (${documents})`;
  const capacity = company ? `${character} on behalf of ${company}` : character;
  return {
    invitation: {
      signatory: {
        subject: `${sender} asks you to sign “${title}”`,
        opening: `${sent} to sign as ${capacity}.`,
        label: 'Read and sign',
        note: 'You need your SAT e.firma: the .cer file, the .key file and its password. Your key and password never leave your device, and Lacre never asks for them by e-mail.',
      },
      reviewer: {
        subject: `${sender} asks you to review “${title}”`,
        opening: `${sent} to review before it is signed.`,
        label: 'Read and review',
        note: 'You approve by drawing your signature on screen. No e.firma is needed.',
      },
      observer: {
        subject: `${sender} shared “${title}” with you`,
        opening: `${sent} so that you can follow its signing.`,
        label: 'Open the envelope',
        note: 'You do not have to sign or approve anything.',
      },
    },
    turn: {
      subject: `It is your turn to sign “${title}”`,
      opening: `The review is over. ${sent} to sign as ${capacity}, and you can sign now.`,
    },
    deadline: {
      subject: `New deadline for “${title}”`,
      opening: `${sender} (${senderEmail}) set the deadline of “${title}” to ${deadline} (Mexico City time). It will be voided if it is not finished by then.`,
    },
    completed: {
      subject: `Everyone has signed “${title}”`,
      opening: `“${title}” is complete. The signed PDFs and their evidence files are ready.`,
      label: 'Get the signed documents',
      note: 'Each signature has a time stamp and a NOM-151 conservation record. Keep a copy for your files.',
    },
    voided: {
      subject: `“${title}” was voided`,
      creator: `${voider} voided “${title}” for this reason:`,
      rejection: `${rejecter} rejected “${title}”, so it was voided. This is the reason:`,
      deadline: `“${title}” was voided because its deadline passed before everyone had signed.`,
      label: 'Open the envelope',
      note: 'It can no longer be signed. You do not have to do anything.',
    },
    replaced: {
      subject: `“${title}” was corrected and sent again`,
      opening: `${voider} voided “${title}” to correct a participant’s details, and sent it again with the same documents. This is the reason:`,
      label: 'Open the new envelope',
      again:
        'Your signature stays with the voided envelope and does not carry over. We will ask for it again when it is your turn.',
      note: 'The earlier envelope can no longer be signed.',
    },
    simpleSignature:
      'This is a simple signature: you confirm your e-mail with a code, accept a consent text and draw your signature on screen. You need no certificate, key or password.',
    companyCredential:
      'Sign with your own e.firma or with that company’s. No other company’s is accepted.',
    reminder: 'Reminder',
    afterReview: 'It is being reviewed first. We will write again when you can sign.',
    deadlineNote: `Deadline: ${deadline} (Mexico City time).`,
    signIn: 'Sign in with the address that received this e-mail.',
    sentBy: `Sent by ${sender} (${senderEmail}).`,
  };
}

function spanish({
  title,
  sender,
  senderEmail,
  documentCount,
  character,
  company,
  deadline,
  voider,
  rejecter,
}: Facts): Words {
  const documents = documentCount === 1 ? '1 documento' : `${documentCount} documentos`;
  const sent = `${sender} (${senderEmail}) te envió “${title}” (${documents})`;
  const capacity = company ? `${character}, en representación de ${company}` : character;
  return {
    invitation: {
      signatory: {
        subject: `${sender} te pide firmar “${title}”`,
        opening: `${sent} para que firmes como ${capacity}.`,
        label: 'Leer y firmar',
        note: 'Necesitas tu e.firma del SAT: el archivo .cer, el archivo .key y su contraseña. Tu clave privada y tu contraseña nunca salen de tu dispositivo, y Lacre nunca las pide por correo.',
      },
      reviewer: {
        subject: `${sender} te pide revisar “${title}”`,
        opening: `${sent} para que lo revises antes de la firma.`,
        label: 'Leer y revisar',
        note: 'Para aprobar, trazas tu firma en la pantalla. No necesitas e.firma.',
      },
      observer: {
        subject: `${sender} compartió “${title}” contigo`,
        opening: `${sent} para que sigas el avance de las firmas.`,
        label: 'Abrir el sobre',
        note: 'No tienes que firmar ni aprobar nada.',
      },
    },
    turn: {
      subject: `Es tu turno de firmar “${title}”`,
      opening: `La revisión terminó. ${sent} para que firmes como ${capacity}, y ya puedes hacerlo.`,
    },
    deadline: {
      subject: `Nueva fecha límite para “${title}”`,
      opening: `${sender} (${senderEmail}) fijó la fecha límite de “${title}” para el ${deadline} (hora de la Ciudad de México). Si no se completa para entonces, quedará anulado.`,
    },
    completed: {
      subject: `Todos firmaron “${title}”`,
      opening: `Se completó “${title}”. Los PDF firmados y sus archivos de evidencia están listos.`,
      label: 'Ver los documentos firmados',
      note: 'Cada firma tiene un sello de tiempo y una constancia de conservación NOM-151. Guarda una copia en tu archivo.',
    },
    voided: {
      subject: `Se anuló “${title}”`,
      creator: `${voider} anuló “${title}” por este motivo:`,
      rejection: `${rejecter} rechazó “${title}”, por lo que el sobre quedó anulado. Este es el motivo:`,
      deadline: `Se anuló “${title}” porque la fecha límite pasó antes de que todos firmaran.`,
      label: 'Abrir el sobre',
      note: 'Ya no se puede firmar. No tienes que hacer nada.',
    },
    replaced: {
      subject: `“${title}” se corrigió y se envió de nuevo`,
      opening: `${voider} anuló “${title}” para corregir los datos de un participante y lo envió de nuevo con los mismos documentos. Este es el motivo:`,
      label: 'Abrir el sobre nuevo',
      again:
        'Tu firma se queda en el sobre anulado y no pasa al nuevo. Te la pediremos otra vez cuando sea tu turno.',
      note: 'El sobre anterior ya no se puede firmar.',
    },
    simpleSignature:
      'Es una firma simple: confirmas tu correo con un código, aceptas un texto de consentimiento y trazas tu firma en la pantalla. No necesitas certificado, clave ni contraseña.',
    companyCredential:
      'Firma con tu propia e.firma o con la de esa empresa. No se acepta la de ninguna otra.',
    reminder: 'Recordatorio',
    afterReview: 'Primero pasa por revisión. Te escribiremos de nuevo cuando puedas firmar.',
    deadlineNote: `Fecha límite: ${deadline} (hora de la Ciudad de México).`,
    signIn: 'Inicia sesión con la dirección que recibió este correo.',
    sentBy: `Enviado por ${sender} (${senderEmail}).`,
  };
}

export const ENVELOPE_WORDS: Record<Locale, (facts: Facts) => Words> = { en: english, es: spanish };
