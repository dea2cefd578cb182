import type { Translated } from '../locale';

export const CREDENTIAL_MESSAGES = {
  wrong_password: { en: 'Incorrect key password', es: 'Contraseña de la clave incorrecta' },
  key_mismatch: {
    en: 'This key does not belong to this certificate. If you renewed your e.firma, choose the two new files',
    es: 'Esta clave no corresponde a este certificado. Si renovaste tu e.firma, elige los dos archivos nuevos',
  },
  key_for_certificate: {
    en: 'This is a private key. The certificate is the .cer file',
    es: 'Este archivo es una clave privada. El certificado es el archivo .cer',
  },
  certificate_for_key: {
    en: 'This is a certificate. The private key is the .key file',
    es: 'Este archivo es un certificado. La clave privada es el archivo .key',
  },
  invoice_seal: {
    en: 'This is an invoice seal (CSD), which signs only invoices. Choose the certificate of your e.firma',
    es: 'Este es un sello digital (CSD), que solo sirve para facturar. Elige el certificado de tu e.firma',
  },
  certificate_request: {
    en: 'This is the request (.req) that you sent to SAT. Choose the .cer that SAT gave you, and your .key',
    es: 'Este es el requerimiento (.req) que enviaste al SAT. Elige el .cer que te entregó el SAT y tu .key',
  },
  pkcs12_bundle: {
    en: 'This is a .pfx or .p12 bundle. Choose the .cer and .key files that it was made from',
    es: 'Este es un paquete .pfx o .p12. Elige los archivos .cer y .key con los que se creó',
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
