import type { Translated } from '../locale';
import type { CheckName, CheckResult, Reason, Report, Verdict } from '../schemas/report';

export const VERDICT_NAMES: Record<Verdict, Translated> = {
  valid: { en: 'Valid', es: 'Válido' },
  invalid: { en: 'Not valid', es: 'No válido' },
  untrusted: { en: 'Not confirmed', es: 'Sin confirmar' },
  unsigned: { en: 'No Lacre signatures', es: 'Sin firmas de Lacre' },
};

type Aspect = 'intact' | 'valid' | 'trusted';

const ASPECT_NAMES: Record<Aspect, Translated> = {
  intact: { en: 'Unchanged since it was sealed', es: 'Sin cambios desde que se selló' },
  valid: { en: 'Every proof holds', es: 'Todas las pruebas son correctas' },
  trusted: { en: 'Trusted seal and authorities', es: 'Sello y autoridades de confianza' },
};

export const RESULT_NAMES: Record<CheckResult, Translated> = {
  passed: { en: 'Passed', es: 'Correcto' },
  failed: { en: 'Failed', es: 'Falló' },
  untrusted: { en: 'Not confirmed', es: 'Sin confirmar' },
};

export const ASPECT_ANSWERS: Record<CheckResult, Translated> = {
  passed: { en: 'Yes', es: 'Sí' },
  failed: { en: 'No', es: 'No' },
  untrusted: RESULT_NAMES.untrusted,
};

export const CHECK_LABELS: Record<CheckName, Translated> = {
  archive: { en: 'Contents of the evidence file', es: 'Contenido del archivo de evidencia' },
  seal: { en: 'Operator’s seal', es: 'Sello del operador' },
  coverage: { en: 'Seal over the whole file', es: 'Sello sobre todo el archivo' },
  manifest: { en: 'Manifest and attachments', es: 'Manifiesto y adjuntos' },
  original: { en: 'Original document', es: 'Documento original' },
  seal_trust: { en: 'Origin of the seal', es: 'Origen del sello' },
  seal_timestamp: { en: 'Time stamp of the seal', es: 'Sello de tiempo del archivo' },
  file_record: { en: 'NOM-151 record of the signed PDF', es: 'Constancia NOM-151 del PDF firmado' },
  completeness: { en: 'Full list of signers', es: 'Lista completa de firmantes' },
  signature: { en: 'Signature on the document', es: 'Firma del documento' },
  statement: { en: 'Statement for this envelope', es: 'Declaración para este sobre' },
  identity: { en: 'Tax ID and character', es: 'RFC y carácter' },
  chain: { en: 'Certificate and its issuer', es: 'Certificado y su emisor' },
  ocsp: { en: 'Certificate status at signing', es: 'Estado del certificado al firmar' },
  approval: { en: 'Autograph and statement', es: 'Firma autógrafa y declaración' },
  simple_signature: {
    en: 'Autograph, consent and statement',
    es: 'Firma autógrafa, consentimiento y declaración',
  },
  timestamp: { en: 'Time stamp', es: 'Sello de tiempo' },
  record: { en: 'NOM-151 conservation record', es: 'Constancia de conservación NOM-151' },
};

export const APPROVAL_NOTE: Translated = {
  en: 'Approval recorded by the operator for this e-mail address',
  es: 'Aprobación registrada por el operador para este correo',
};

export const EARLIER_SEALS: Translated = { en: 'Earlier signatures', es: 'Firmas anteriores' };

export const EARLIER_SEAL_UNCONFIRMED: Translated = {
  en: 'Earlier signatures that claim to be Lacre’s could not be confirmed. To see why, check the attached original.pdf by itself.',
  es: 'No se pudieron confirmar unas firmas anteriores que dicen ser de Lacre. Para saber por qué, verifica por separado el adjunto original.pdf.',
};

export interface Caveat extends Translated {
  kind: 'reading_copy' | 'earlier_signatures' | 'simple_signatures' | 'same_signer';
  appliesTo(report: Report): boolean;
}

/** Gravest first, as a small screen shows only two. */
const CAVEATS: Caveat[] = [
  {
    kind: 'same_signer',
    appliesTo: ({ signers, simpleSigners }) =>
      [...signers, ...simpleSigners].some(({ sameSignerAs }) => sameSignerAs.length > 0),
    en: 'Two or more signatories signed with the same e.firma or tax ID, so they may be one person.',
    es: 'Dos o más firmantes firmaron con la misma e.firma o el mismo RFC, así que pueden ser una sola persona.',
  },
  {
    kind: 'simple_signatures',
    appliesTo: report => report.simpleSigners.length > 0,
    en: 'It has simple signatures, which were drawn by hand and are backed by no e.firma.',
    es: 'Tiene firmas simples, que se trazaron a mano y no están respaldadas por una e.firma.',
  },
  {
    kind: 'reading_copy',
    appliesTo: report => report.readingCopy,
    en: 'The pages shown are a reading copy. What was signed is original.pdf, attached to the signed PDF.',
    es: 'Las páginas que se muestran son una copia de lectura. Lo que se firmó es original.pdf, adjunto al PDF firmado.',
  },
  {
    kind: 'earlier_signatures',
    appliesTo: report => report.earlierSeals.length > 0,
    en: 'The document already had signatures, which PDF readers show only in original.pdf. Lacre’s are listed below.',
    es: 'El documento ya tenía firmas, que los lectores de PDF solo muestran en original.pdf. Las de Lacre aparecen abajo.',
  },
  {
    kind: 'earlier_signatures',
    appliesTo: report => report.uncheckedSignatures,
    en: 'The document has earlier signatures that Lacre did not check, such as another product’s. They are kept in original.pdf.',
    es: 'El documento tiene firmas anteriores que Lacre no verificó, como las de otro producto. Se conservan en original.pdf.',
  },
];

/** What a reader must know beside the verdict, whichever it is. */
export function caveatsOf(report: Report): Caveat[] {
  return CAVEATS.filter(({ appliesTo }) => appliesTo(report));
}

/** Heads the title and other facts that no trusted seal vouches for. */
export const UNCONFIRMED_FACTS: Translated = {
  en: 'Not confirmed: this is only what the file says of itself.',
  es: 'Sin confirmar: esto es solo lo que el archivo dice de sí mismo.',
};

const VALID: Translated = {
  en: 'These people signed this document, and it has not changed since it was sealed.',
  es: 'Estas personas firmaron este documento y no ha cambiado desde que se selló.',
};

const MAX_FILE_NAME_LENGTH = 100;

const EXPLANATIONS: Record<Reason, Translated | ((file: string) => Translated)> = {
  incomplete: {
    en: 'This file is incomplete: its end is missing. Download it again, or ask the sender for another copy.',
    es: 'Este archivo está incompleto: le falta el final. Descárgalo de nuevo o pide otra copia a quien lo envió.',
  },
  changed: {
    en: 'This file was changed or saved again after it was sealed. Do not rely on it: ask the sender for the signed PDF.',
    es: 'Este archivo se modificó o se volvió a guardar después de sellarse. No confíes en él: pide el PDF firmado a quien lo envió.',
  },
  appended: {
    en: 'Something was added to this file after it was sealed, and it may change what the pages show. Do not rely on it: ask the sender for the signed PDF.',
    es: 'A este archivo se le añadió algo después de sellarse, y eso puede cambiar lo que muestra. No confíes en él: pide el PDF firmado a quien lo envió.',
  },
  newer_format: {
    en: 'This file’s evidence is of a format that this release of Lacre does not know. Check it with a newer one.',
    es: 'La evidencia de este archivo tiene un formato que esta versión de Lacre no conoce. Verifícalo con una más reciente.',
  },
  failed_proof: {
    en: 'Some of this file’s evidence does not hold. Do not rely on it: ask the sender for the signed PDF.',
    es: 'Parte de la evidencia de este archivo no es correcta. No confíes en él: pide el PDF firmado a quien lo envió.',
  },
  extra_file: file => ({
    en: `This ZIP holds “${file}”, which nobody signed or sealed. Take it out, or check signed.pdf by itself.`,
    es: `Este ZIP contiene “${file}”, que nadie firmó ni selló. Quítalo o verifica solo signed.pdf.`,
  }),
  missing_file: file => ({
    en: `“${file}” is missing from this ZIP. Download the evidence file again.`,
    es: `A este ZIP le falta “${file}”. Descarga de nuevo el archivo de evidencia.`,
  }),
  changed_file: file => ({
    en: `“${file}” in this ZIP is not the one that was sealed. Do not rely on it: ask the sender for the evidence file.`,
    es: `“${file}”, en este ZIP, no es el que se selló. No confíes en él: pide el archivo de evidencia a quien lo envió.`,
  }),
  ambiguous_archive: {
    en: 'This ZIP is damaged, or built so that programs could unpack different files from it. Do not rely on it: ask the sender for the signed PDF.',
    es: 'Este ZIP está dañado, o hecho de modo que cada programa podría extraer archivos distintos. No confíes en él: pide el PDF firmado a quien lo envió.',
  },
  unsupported_archive: {
    en: 'Lacre cannot unpack this ZIP: it has a password, an unusual compression or too much in it. Unpack it yourself and check the signed PDF.',
    es: 'Lacre no puede descomprimir este ZIP: tiene contraseña, una compresión poco común o demasiado contenido. Descomprímelo y verifica el PDF firmado.',
  },
  misnamed: {
    en: 'This is a PDF named as a ZIP, or a ZIP named as a PDF, and opening it could show something that nobody signed. Do not rely on it: ask the sender for the signed PDF.',
    es: 'Es un PDF con nombre de ZIP, o un ZIP con nombre de PDF, y al abrirlo podría mostrar algo que nadie firmó. No confíes en él: pide el PDF firmado a quien lo envió.',
  },
  revoked_seal: {
    en: 'This file’s seal was revoked, as someone else may have its key. The pages shown, the title and whether anyone is missing are unconfirmed: ask the service that sealed it.',
    es: 'El sello de este archivo se revocó porque alguien más podría tener su llave. No se confirman las páginas que muestra, el título ni si falta alguien: consulta al servicio que lo selló.',
  },
  unknown_seal: {
    en: 'This file’s seal is not trusted here, so anyone could have made it. The pages shown, the title and whether anyone is missing are unconfirmed.',
    es: 'El sello de este archivo no es de confianza aquí, así que cualquiera pudo haberlo hecho. No se confirman las páginas que muestra, el título ni si falta alguien.',
  },
  unknown_authority: {
    en: 'This file rests on certificates that are not trusted here, so who signed it, and when, is unconfirmed.',
    es: 'Este archivo depende de certificados que aquí no son de confianza, así que no se confirma quién lo firmó ni cuándo.',
  },
  unknown_record_policy: {
    en: 'This file’s conservation records have a policy that is not trusted here, so they are not confirmed as NOM-151 records.',
    es: 'Las constancias de este archivo tienen una política que aquí no es de confianza, así que no se confirma que sean constancias NOM-151.',
  },
  other_signatures: {
    en: 'This PDF has another product’s signature, which Lacre does not check. Check it with the service that made it.',
    es: 'Este PDF tiene la firma de otro producto, que Lacre no verifica. Verifícalo con el servicio que lo generó.',
  },
  no_signatures: {
    en: 'This PDF holds no Lacre evidence. Choose the signed PDF or its evidence file; a printed or re-saved copy loses the signatures.',
    es: 'Este PDF no contiene evidencia de Lacre. Elige el PDF firmado o su archivo de evidencia; una copia impresa o vuelta a guardar pierde las firmas.',
  },
  other_archive: {
    en: 'This ZIP is not an evidence file. Unpack it, and check each signed PDF or evidence file by itself.',
    es: 'Este ZIP no es un archivo de evidencia. Descomprímelo y verifica por separado cada PDF firmado o archivo de evidencia.',
  },
  other_file: {
    en: 'This is neither a PDF nor an evidence file. Choose the signed PDF or its evidence file (ZIP).',
    es: 'Esto no es un PDF ni un archivo de evidencia. Elige el PDF firmado o su archivo de evidencia (ZIP).',
  },
  empty: {
    en: 'This file is empty. Download it again, or ask the sender for another copy.',
    es: 'Este archivo está vacío. Descárgalo de nuevo o pide otra copia a quien lo envió.',
  },
};

/** Heads the signers where no trusted seal ties the pages to what they signed. */
export const SIGNED_THE_ORIGINAL: Translated = {
  en: 'These signatures are on the original inside the file, which may not be what its pages show.',
  es: 'Estas firmas son del original que contiene el archivo, que puede no ser lo que muestran sus páginas.',
};

/** For a server of another release than the app's, which gives no reason or a new one. */
const GENERAL_EXPLANATIONS = {
  valid: VALID,
  invalid: EXPLANATIONS.failed_proof,
  untrusted: EXPLANATIONS.unknown_authority,
  unsigned: EXPLANATIONS.no_signatures,
};

/** What the verdict means for whoever holds the file, and what they can do. */
export function explainVerdict({ verdict, reason, reasonFile }: Report): Translated {
  const explanation = (reason && EXPLANATIONS[reason]) ?? GENERAL_EXPLANATIONS[verdict];
  if (typeof explanation !== 'function') return explanation;
  // Whoever made the ZIP chose the name, and must not get to write a paragraph here.
  const file = reasonFile ?? '';
  const isLong = file.length > MAX_FILE_NAME_LENGTH;
  return explanation(isLong ? `…${file.slice(-MAX_FILE_NAME_LENGTH)}` : file);
}

/** The report's three answers. One that is not "yes" is "no" only where a check showed that. */
export function aspectsOf(report: Report): { name: Translated; result: CheckResult }[] {
  const { verdict, reason } = report;
  const hasFailed =
    verdict === 'invalid' && reason !== 'newer_format' && reason !== 'unsupported_archive';
  const isDisproved = {
    intact: hasFailed && reason !== 'failed_proof',
    valid: hasFailed,
    trusted: false,
  };
  return (['intact', 'valid', 'trusted'] as const).map(aspect => {
    const otherwise = isDisproved[aspect] ? 'failed' : 'untrusted';
    return { name: ASPECT_NAMES[aspect], result: report[aspect] ? 'passed' : otherwise };
  });
}
