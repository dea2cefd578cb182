import { base64 } from '@scure/base';
import * as v from 'valibot';
import type { LocalCredential } from '@core/credential/local-credential';

const Bytes = v.pipe(v.string(), v.base64(), v.transform(base64.decode));
const Moment = v.pipe(v.string(), v.toDate());

const StoredCredential = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    format: v.literal(1),
    facts: v.object({
      holderName: v.string(),
      taxId: v.string(),
      representativeTaxId: v.nullable(v.string()),
      serial: v.string(),
      notBefore: Moment,
      notAfter: Moment,
      isEfirma: v.boolean(),
    }),
    revoked: v.optional(v.boolean(), false),
    certificateDer: Bytes,
    encryptedKey: Bytes,
  }),
  v.transform(({ format, ...credential }) => credential),
);

function encodeCredential(credential: LocalCredential): string {
  return JSON.stringify({
    format: 1,
    facts: credential.facts,
    revoked: credential.revoked,
    certificateDer: base64.encode(credential.certificateDer),
    encryptedKey: base64.encode(credential.encryptedKey),
  });
}

/** One on each line, so the single credential that 1.0.0 stored is a list of one. */
export function encodeCredentials(credentials: readonly LocalCredential[]): string {
  return credentials.map(encodeCredential).join('\n');
}

/** Leaves out one of which the system has dropped a part, so that its files are asked for again. */
export function decodeCredentials(text: string): LocalCredential[] {
  return text.split('\n').flatMap(line => {
    const result = v.safeParse(StoredCredential, line);
    return result.success ? [result.output] : [];
  });
}
