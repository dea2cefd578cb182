import type { Translated } from '@core/locale';

export const WORDS = {
  title: { es: 'Evidencia de firma electrónica', en: 'Electronic signature evidence' },
  verify: { es: 'Verificar', en: 'Verify' },
  document: { es: 'Documento', en: 'Document' },
  envelope: { es: 'Sobre', en: 'Envelope' },
  file: { es: 'Archivo', en: 'File' },
  originalHash: { es: 'Huella SHA-256 del original', en: 'SHA-256 of the original' },
  creator: { es: 'Enviado por', en: 'Sent by' },
  sentAt: { es: 'Enviado', en: 'Sent' },
  completedAt: { es: 'Completado', en: 'Completed' },
  taxId: { es: 'RFC', en: 'Tax ID' },
  email: { es: 'Correo', en: 'E-mail' },
  eventsLeftOut: {
    es: 'Eventos que solo constan en manifest.json',
    en: 'Events only in manifest.json',
  },
  auditTrail: { es: 'Bitácora', en: 'Audit trail' },
  system: { es: 'Sistema', en: 'System' },
  howToVerify: { es: 'Cómo verificar', en: 'How to verify' },
  address: { es: 'Dirección de verificación', en: 'Verification address' },
  seal: { es: 'Sello del operador', en: 'Operator’s seal' },
  readingCopy: { es: 'Copia de lectura', en: 'Reading copy' },
  attachedOnly: { es: 'El documento va adjunto', en: 'The document is attached' },
} satisfies Record<string, Translated>;

export const PASSAGES = {
  summary: {
    es: 'Las personas que aquí figuran como firmantes firmaron el documento original, cada una del modo que se indica. Cada firma tiene un sello de tiempo y una constancia de conservación (NOM-151-SCFI-2016), que van adjuntos a este PDF.',
    en: 'The signatories listed here signed the original document, each in the way stated. Each signature has a time stamp and a conservation record, attached to this PDF.',
  },
  teamIsSendersWord: {
    es: 'El equipo figura según el remitente: nadie verificó su nombre, su logotipo ni quién lo representa.',
    en: 'The team is shown according to the sender: nobody verified its name, its logo or who speaks for it.',
  },
  readingCopy: {
    es: 'Las páginas anteriores son una copia de lectura, porque el archivo ya tenía firmas o protección, o requería reparación. Lo firmado es el adjunto original.pdf, que está intacto y conserva las firmas que ya tuviera.',
    en: 'The pages before this one are a reading copy, as the file was already signed or protected, or needed repair. What was signed is the attachment original.pdf, which is untouched and keeps any earlier signatures.',
  },
  attachedOnly: {
    es: 'Lo firmado es el adjunto original.pdf, que también está en el archivo de evidencia. Sus páginas no se copian aquí porque, por la forma en que está hecho, podrían verse distintas de las que se firmaron.',
    en: 'What was signed is the attachment original.pdf, which is also in the evidence file. Its pages are not copied here because, given how it is built, they might not look like those that were signed.',
  },
  acrobat: {
    es: 'Acrobat puede decir que la validez de este sello es desconocida porque su certificado no está en la lista de Adobe: para verificarlo, cargue este PDF en la dirección de arriba.',
    en: 'Acrobat may call this seal’s validity unknown because its certificate is not on Adobe’s list: to verify it, upload this PDF at the address above.',
  },
  howToVerify: {
    es: 'La evidencia es el archivo electrónico, no su impresión. El código QR solo confirma que el registro existe: para comprobar las firmas, cargue este PDF en la dirección de abajo o siga las instrucciones del adjunto LEEME.txt, que no requieren de Lacre ni de conexión.',
    en: 'The evidence is the electronic file, not a printout. The QR code only confirms that the record exists: to check the signatures, upload this PDF at the address below, or follow the attached README.txt, which needs neither Lacre nor a network.',
  },
} satisfies Record<string, Translated>;

export function inBoth({ es, en }: Translated): string {
  return `${es} / ${en}`;
}
