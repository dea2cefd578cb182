import type { Translated } from '../locale';
import type { CheckName, CheckResult, Report, Verdict } from '../schemas/report';

export const VERDICT_NAMES: Record<Verdict, Translated> = {
  valid: { en: 'Valid', es: 'Válido' },
  invalid: { en: 'Not valid', es: 'No válido' },
  untrusted: { en: 'Not confirmed', es: 'Sin confirmar' },
  unsigned: { en: 'No Lacre signatures', es: 'Sin firmas de Lacre' },
};

export const ASPECT_NAMES: Record<'intact' | 'valid' | 'trusted', Translated> = {
  intact: { en: 'Unchanged since it was sealed', es: 'Sin cambios desde que se selló' },
  valid: { en: 'Every proof holds', es: 'Todas las pruebas son correctas' },
  trusted: { en: 'Trusted seal and authorities', es: 'Sello y autoridades de confianza' },
};

export const RESULT_NAMES: Record<CheckResult, Translated> = {
  passed: { en: 'Passed', es: 'Correcto' },
  failed: { en: 'Failed', es: 'Falló' },
  untrusted: { en: 'Not confirmed', es: 'Sin confirmar' },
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
  timestamp: { en: 'Time stamp', es: 'Sello de tiempo' },
  record: { en: 'NOM-151 conservation record', es: 'Constancia de conservación NOM-151' },
};

export const APPROVAL_NOTE: Translated = {
  en: 'Approval recorded by the operator for this e-mail address',
  es: 'Aprobación registrada por el operador para este correo',
};

const EXPLANATIONS: Record<Verdict | 'unknown_seal', Translated> = {
  valid: {
    en: 'These people signed this document, and it has not changed since it was sealed.',
    es: 'Estas personas firmaron este documento y no ha cambiado desde que se selló.',
  },
  invalid: {
    en: 'This file was changed, or its evidence does not hold. Do not rely on it: ask the sender for the signed PDF.',
    es: 'Este archivo fue modificado o su evidencia no es correcta. No confíes en él: pide el PDF firmado a quien lo envió.',
  },
  unknown_seal: {
    en: 'These people signed the original inside this file, but its seal is not known here. The pages shown, and whether anyone is missing, are unconfirmed.',
    es: 'Estas personas firmaron el original que contiene este archivo, pero aquí no se conoce su sello. No se confirman las páginas que muestra ni si falta alguien.',
  },
  untrusted: {
    en: 'This file rests on certificates that are not trusted here, so who signed it, and when, is unconfirmed.',
    es: 'Este archivo depende de certificados que aquí no son de confianza, así que no se confirma quién lo firmó ni cuándo.',
  },
  unsigned: {
    en: 'This file holds no Lacre evidence. Choose the signed PDF or its evidence file; a printed or re-saved copy loses the signatures.',
    es: 'Este archivo no contiene evidencia de Lacre. Elige el PDF firmado o su archivo de evidencia; una copia impresa o vuelta a guardar pierde las firmas.',
  },
};

/** What the verdict means for whoever holds the file. */
export function explainVerdict({ verdict, signers, checks }: Report): Translated {
  const isSealUnknown =
    verdict === 'untrusted' &&
    signers.every(signer => signer.result === 'passed') &&
    checks.some(check => check.name === 'seal_trust' && check.result === 'untrusted');
  return EXPLANATIONS[isSealUnknown ? 'unknown_seal' : verdict];
}
