import { MAX_DOCUMENTS, MAX_PDF_BYTES } from '@core/limits';
import type { Translated } from '@core/locale';

export interface Passage {
  title: Translated;
  body: Translated;
}

const MAX_MEGABYTES = MAX_PDF_BYTES / 1024 / 1024;

export const QUESTIONS: Passage[] = [
  {
    title: { en: 'What do I need to sign?', es: '¿Qué necesito para firmar?' },
    body: {
      en: 'A current e.firma from SAT: the certificate (.cer), the private key (.key) and the key’s password. Choose the two files together when you sign, or their ZIP, or a .pfx. A phone keeps several e.firmas, and Lacre takes the one that each envelope asks for. An invoice seal (CSD) looks alike, and cannot sign contracts.',
      es: 'Una e.firma vigente del SAT: el certificado (.cer), la clave privada (.key) y la contraseña de la clave. Al firmar, elige juntos los dos archivos, su ZIP o un .pfx. El teléfono guarda varias e.firmas, y Lacre toma la que pide cada sobre. El sello digital (CSD) se parece, pero no sirve para firmar contratos.',
    },
  },
  {
    title: { en: 'Can I sign without an e.firma?', es: '¿Puedo firmar sin e.firma?' },
    body: {
      en: 'Yes, if the sender asks you for a simple signature. You confirm your e-mail with a code, draw your autograph and accept a consent text. It proves that whoever holds that address agreed, and when. No certificate vouches for your name or tax ID.',
      es: 'Sí, si el remitente te pide una firma simple. Confirmas tu correo con un código, trazas tu firma y aceptas un texto de consentimiento. Prueba que quien controla ese correo aceptó, y cuándo. Ningún certificado respalda tu nombre ni tu RFC.',
    },
  },
  {
    title: { en: 'I forgot my key’s password', es: 'Olvidé la contraseña de mi clave privada' },
    body: {
      en: 'Nobody can recover it, not Lacre and not SAT. It may differ from the password of SAT’s website. If it is lost, ask SAT for a new e.firma.',
      es: 'Nadie puede recuperarla, ni Lacre ni el SAT. Puede ser distinta de la contraseña del portal del SAT. Si la perdiste, tramita una e.firma nueva ante el SAT.',
    },
  },
  {
    title: { en: 'Why can’t I sign yet?', es: '¿Por qué aún no puedo firmar?' },
    body: {
      en: 'Reviewers approve before anyone signs, and in an envelope that goes in order each person waits for the one before. You get a mail when it is your turn. Meanwhile, “Check my e.firma” in the envelope tells you whether yours fits.',
      es: 'Los revisores aprueban antes de que alguien firme y, si el sobre va en orden, cada persona espera a la anterior. Te llega un correo cuando es tu turno. Mientras, «Comprobar mi e.firma», en el sobre, te dice si la tuya corresponde.',
    },
  },
  {
    title: { en: 'How do I sign for a company?', es: '¿Cómo firmo por una empresa?' },
    body: {
      en: 'Ask to be added as Legal Representative, with your own tax ID and the company’s. You can then sign with your e.firma, or with that company’s if it names you. A company that signs as a Party is added with its own tax ID.',
      es: 'Pide que te agreguen como representante legal, con tu propio RFC y el de la empresa. Así puedes firmar con tu e.firma o con la de esa empresa, si te nombra. Una empresa que firma como parte se agrega con su propio RFC.',
    },
  },
  {
    title: { en: 'Which files can I send?', es: '¿Qué archivos puedo enviar?' },
    body: {
      en: `Up to ${MAX_DOCUMENTS} PDFs in an envelope, each of at most ${MAX_MEGABYTES}\u00a0MB and with no password, from this device or a cloud drive.`,
      es: `Hasta ${MAX_DOCUMENTS} PDF por sobre, cada uno de ${MAX_MEGABYTES}\u00a0MB como máximo y sin contraseña, desde este dispositivo o desde la nube.`,
    },
  },
  {
    title: { en: 'I sent an envelope with a mistake', es: 'Envié un sobre con un error' },
    body: {
      en: 'You can correct whatever no signature rests on. Where one does, “Correct and send again” voids the envelope and sends a corrected copy. Documents never change once sent: void the envelope and use it again.',
      es: 'Puedes corregir cualquier dato del que no dependa una firma. Si alguna depende de él, «Corregir y reenviar» anula el sobre y envía una copia corregida. Los documentos enviados nunca cambian: anula el sobre y úsalo de nuevo.',
    },
  },
  {
    title: {
      en: 'What are the time stamp and the conservation record?',
      es: '¿Qué son el sello de tiempo y la constancia de conservación?',
    },
    body: {
      en: 'The time stamp proves when a signature existed. The conservation record (NOM-151) proves that it has not changed since. A certification provider issues both, for every signature.',
      es: 'El sello de tiempo prueba cuándo existía una firma. La constancia de conservación (NOM-151) prueba que no ha cambiado desde entonces. Un prestador de servicios de certificación emite ambos para cada firma.',
    },
  },
  {
    title: {
      en: 'How can someone else check a document?',
      es: '¿Cómo verifica un tercero un documento?',
    },
    body: {
      en: 'Give them the signed PDF or its evidence file. They need no account to verify it in Lacre, and the evidence file says how to check it without Lacre.',
      es: 'Entrégale el PDF firmado o su archivo de evidencia. No necesita cuenta para verificarlo en Lacre, y el archivo de evidencia explica cómo comprobarlo sin Lacre.',
    },
  },
  {
    title: {
      en: 'Acrobat says that the validity is unknown',
      es: 'Acrobat dice que la validez es desconocida',
    },
    body: {
      en: 'Acrobat trusts only the certificates on its own lists, and this server’s seal may not be on them. That warning does not mean that the document has changed, and Acrobat does not check the signers’ e.firmas. To check them and the seal, verify the PDF in Lacre.',
      es: 'Acrobat solo confía en los certificados de sus propias listas, y el sello de este servidor puede no estar en ellas. Ese aviso no significa que el documento haya cambiado, y Acrobat no revisa las e.firmas de los firmantes. Para comprobarlas junto con el sello, verifica el PDF en Lacre.',
    },
  },
  {
    title: { en: 'Acrobat won’t open an attachment', es: 'Acrobat no abre un archivo adjunto' },
    body: {
      en: 'Acrobat blocks .cer and .der attachments in every PDF. The same files are in the evidence file, a ZIP that anyone in the envelope can download.',
      es: 'Acrobat bloquea los adjuntos .cer y .der en cualquier PDF. Los mismos archivos están en el archivo de evidencia, un ZIP que puede descargar cualquier participante del sobre.',
    },
  },
  {
    title: { en: 'When do notices arrive?', es: '¿Cuándo llegan los avisos?' },
    body: {
      en: 'This device shows them while Lacre is open. Your turn, a completed envelope and a voided one also reach you by mail.',
      es: 'Este dispositivo los muestra mientras Lacre está abierto. Tu turno, un sobre completado y uno anulado también te llegan por correo.',
    },
  },
];
