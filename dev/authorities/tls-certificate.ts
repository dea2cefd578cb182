import { extension } from '@evidence/pki/issue-certificate';
import { toPem } from '@evidence/pki/pem';
import * as x509 from '@peculiar/asn1-x509';
import { isIP } from 'node:net';
import { extendedUsage, keyUsage, makeIdentity, NOT_AN_AUTHORITY, type Identity } from './identity';

const DAY_MS = 24 * 60 * 60 * 1000;

/** All in PEM. */
export interface TlsCertificate {
  cert: string;
  key: string;
  ca: string;
}

/** Dated by the real clock, as TLS clients judge it, and short enough for iOS to accept. */
export function issueTlsCertificate(hosts: string[], issuer: Identity): TlsCertificate {
  const names = hosts.map(
    host => new x509.GeneralName(isIP(host) ? { iPAddress: host } : { dNSName: host }),
  );
  const { certificate, privateKey } = makeIdentity('Lacre Sandbox', {
    issuer,
    notBefore: new Date(Date.now() - DAY_MS),
    notAfter: new Date(Date.now() + 365 * DAY_MS),
    extensions: [
      NOT_AN_AUTHORITY,
      keyUsage(x509.KeyUsageFlags.digitalSignature),
      extendedUsage([x509.id_kp_serverAuth]),
      extension(x509.id_ce_subjectAltName, new x509.SubjectAlternativeName(names)),
    ],
  });
  return {
    cert: toPem([certificate.der]),
    key: privateKey.export({ format: 'pem', type: 'pkcs8' }).toString(),
    ca: toPem([issuer.certificate.der]),
  };
}
