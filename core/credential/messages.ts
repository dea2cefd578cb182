import type { Translated } from '../locale';
import { MAX_CREDENTIAL_FILES, MAX_CREDENTIAL_ZIP_MEGABYTES } from './limits';

export const CREDENTIAL_MESSAGES = {
  wrong_password: { en: 'Incorrect key password', es: 'Contraseña de la clave incorrecta' },
  key_mismatch: {
    en: 'This key does not belong to this certificate. If you renewed your e.firma, choose the two new files',
    es: 'Esta clave no corresponde a este certificado. Si renovaste tu e.firma, elige los dos archivos nuevos',
  },
  invoice_seal: {
    en: 'This is an invoice seal (CSD), which signs only invoices. Choose the files of your e.firma',
    es: 'Este es un sello digital (CSD), que solo sirve para facturar. Elige los archivos de tu e.firma',
  },
  certificate_request: {
    en: 'This is the request (.req or .ren) that you sent to SAT. Choose the .cer that SAT gave you, and your .key',
    es: 'Este es el requerimiento (.req o .ren) que enviaste al SAT. Elige el .cer que te entregó el SAT y tu .key',
  },
  not_credential: {
    en: 'This is not part of an e.firma. Choose your .cer and .key, their ZIP or a .pfx',
    es: 'Esto no es parte de una e.firma. Elige tu .cer y tu .key, su ZIP o un .pfx',
  },
  too_many_files: {
    en: `These are more than ${MAX_CREDENTIAL_FILES} files. Choose only your .cer and .key`,
    es: `Son más de ${MAX_CREDENTIAL_FILES} archivos. Elige solo tu .cer y tu .key`,
  },
  zip_without_credential: {
    en: 'This ZIP holds no .cer, .key or .pfx file. If another ZIP is inside, extract that one',
    es: 'Este ZIP no contiene archivos .cer, .key ni .pfx. Si trae otro ZIP dentro, extráelo',
  },
  zip_locked: {
    en: 'This ZIP has a password of its own. Extract it, then choose the .cer and .key',
    es: 'Este ZIP tiene su propia contraseña. Descomprímelo y elige el .cer y el .key',
  },
  zip_unreadable: {
    en: 'This ZIP could not be opened. Extract it, then choose the .cer and .key',
    es: 'No se pudo abrir este ZIP. Descomprímelo y elige el .cer y el .key',
  },
  zip_too_large: {
    en: `This ZIP is larger than ${MAX_CREDENTIAL_ZIP_MEGABYTES} MB. Extract it, then choose the .cer and .key`,
    es: `Este ZIP pesa más de ${MAX_CREDENTIAL_ZIP_MEGABYTES} MB. Descomprímelo y elige el .cer y el .key`,
  },
  bundle_unreadable: {
    en: 'This .pfx is damaged, or of a kind that Lacre cannot open. Choose the .cer and .key that it was made from',
    es: 'Este .pfx está dañado o es de un tipo que Lacre no puede abrir. Elige el .cer y el .key con los que se creó',
  },
  bundle_incomplete: {
    en: 'This .pfx lacks the key or the certificate. Choose your .cer and .key',
    es: 'A este .pfx le falta la clave o el certificado. Elige tu .cer y tu .key',
  },
  key_unencrypted: {
    en: 'This key has no password, so it is not safe to keep. Choose the original .key file',
    es: 'Esta clave no tiene contraseña y no es seguro guardarla. Elige el archivo .key original',
  },
  key_unsupported: {
    en: 'This key was converted to a format that Lacre cannot open. Choose the original .key file',
    es: 'Esta clave se convirtió a un formato que Lacre no puede abrir. Elige el archivo .key original',
  },
  key_damaged: {
    en: 'This key file is damaged. Choose another copy of it',
    es: 'El archivo de la clave está dañado. Elige otra copia',
  },
  not_key: {
    en: 'This file is not a private key, or it is damaged. Choose your .key file',
    es: 'Este archivo no es una clave privada o está dañado. Elige tu archivo .key',
  },
  not_certificate: {
    en: 'This file is not a certificate, or it is damaged. Choose your .cer file',
    es: 'Este archivo no es un certificado o está dañado. Elige tu archivo .cer',
  },
  not_taxpayer_certificate: {
    en: 'SAT did not issue this certificate to a taxpayer. Choose the .cer of your e.firma',
    es: 'Este no es un certificado que el SAT haya emitido a un contribuyente. Elige el .cer de tu e.firma',
  },
} satisfies Record<string, Translated>;
