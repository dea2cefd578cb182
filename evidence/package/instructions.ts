import type { Locale, Translated } from '@core/locale';
import { OPENSSL_STEPS } from './openssl-steps';

const TRUST_NOTES = '{"format": 1, "confirmed": [], "recordPolicies": ["<OID>"]}';

const INTRODUCTION: Translated = {
  en: `LACRE EVIDENCE FILE, FORMAT 2

original.pdf            the document that was signed
signed.pdf              the document with its evidence pages, under the operator's seal;
                        every file from manifest.json down is also attached to it
signed.pdf.nom151.tsr   a NOM-151 conservation record over signed.pdf
manifest.json           the envelope, its participants, file hashes and the audit trail
signatures/<id>/        each e.firma's signatures (.p7s), time stamps (.tsr), record
                        (.nom151.tsr), statement, certificate and status answer (ocsp.der)
simple-signatures/<id>/ each simple signature's autograph, statement (with the consent text),
                        time stamp and record; no certificate stands behind it
approvals/<id>/         each reviewer's autograph, statement, time stamp and record
chain.pem               issuers' certificates: a help in building paths, never trust

WHAT TO TRUST

Nothing in this file vouches for itself. Make a folder of PEM certificates (*.pem) that you
get from their owners ("openssl x509 -inform DER -in a.cer -out a.pem" converts a .cer):

signers/      SAT's roots and issuing authorities
timestamps/   the time-stamp authority's root
records/      the record provider's own certificate, and the Secretaría de Economía's root
seals/        the operator's seal certificates, from /seals.pem on their server
revoked/      only where the operator has revoked a seal: its certificate, one to a file
ocsp/         only where the operator trusts a status responder directly
trust.json    the OID of the policy that the provider publishes for its NOM-151 records:
              ${TRUST_NOTES}

Evidence that verifies only under test authorities has no legal value.

HOW TO VERIFY

With Lacre:    lacre verify signed.pdf --trust /path/to/trust

Without it, you need OpenSSL 3 and a POSIX shell, and no network. The lines below that start
with "|" are one script. Read it first, as you would any script that came with a file, or
take this README from a source that you trust: its script fits any file of format 1 or 2.
Then, in the unpacked folder, to which it adds nothing:

  TRUST=/path/to/trust sh -c "$(sed -n 's/^| //p' README.txt)"

The evidence is good only if the last line is "VERIFICADO / VERIFIED".`,
  es: `ARCHIVO DE EVIDENCIA DE LACRE, FORMATO 2

original.pdf            el documento que se firmó
signed.pdf              el documento con sus hojas de evidencia, bajo el sello del operador;
                        lleva adjuntos todos los archivos de manifest.json en adelante
signed.pdf.nom151.tsr   constancia de conservación NOM-151 de signed.pdf
manifest.json           el sobre, sus participantes, las huellas de los archivos y la bitácora
signatures/<id>/        de cada e.firma: firmas (.p7s), sellos de tiempo (.tsr), constancia
                        (.nom151.tsr), declaración, certificado y consulta de estado (ocsp.der)
simple-signatures/<id>/ de cada firma simple: firma autógrafa, declaración (con el texto de
                        consentimiento), sello y constancia; no la respalda un certificado
approvals/<id>/         de cada revisor: firma autógrafa, declaración, sello y constancia
chain.pem               certificados emisores: ayudan a formar la cadena, no dan confianza

EN QUÉ CONFIAR

Nada de este archivo se avala a sí mismo. Forme una carpeta con certificados PEM (*.pem)
obtenidos de sus titulares ("openssl x509 -inform DER -in a.cer -out a.pem" convierte un .cer):

signers/      las raíces y autoridades emisoras del SAT
timestamps/   la raíz de la autoridad de sellado de tiempo
records/      el certificado del PSC que emite las constancias y la raíz de la Secretaría de Economía
seals/        los certificados del sello del operador, de /seals.pem en su servidor
revoked/      solo si el operador revocó un sello: su certificado, uno por archivo
ocsp/         solo si el operador confía directamente en un servicio de consulta de estado
trust.json    el OID de la política que el PSC publica para sus constancias NOM-151:
              ${TRUST_NOTES}

La evidencia que solo se verifica con autoridades de prueba no tiene valor legal.

CÓMO VERIFICAR

Con Lacre:    lacre verify signed.pdf --trust /ruta/de/confianza --lang es

Sin Lacre, bastan OpenSSL 3 y un shell POSIX, sin conexión. Las líneas de abajo que empiezan
con "|" forman un solo script. Léalo antes, como cualquier script que llegue con un archivo, o
tome este LEEME de una fuente de su confianza: su script sirve para los formatos 1 y 2.
Después, en la carpeta descomprimida, a la que no añade nada:

  TRUST=/ruta/de/confianza sh -c "$(sed -n 's/^| //p' LEEME.txt)"

La evidencia es correcta solo si la última línea dice "VERIFICADO / VERIFIED".`,
};

export function instructionsIn(locale: Locale): Uint8Array {
  const steps = OPENSSL_STEPS.map(
    (step, index) => `${index + 1}. ${step[locale]}\n${step.commands.replaceAll('\n', '\n| ')}`,
  );
  return Buffer.from(`${[INTRODUCTION[locale], ...steps].join('\n\n')}\n`);
}
