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
    certificateDer: Bytes,
    encryptedKey: Bytes,
  }),
  v.transform(({ format, ...credential }) => credential),
);

export function encodeCredential({ facts, certificateDer, encryptedKey }: LocalCredential): string {
  return JSON.stringify({
    format: 1,
    facts,
    certificateDer: base64.encode(certificateDer),
    encryptedKey: base64.encode(encryptedKey),
  });
}

/** Null when the system has dropped a part, so that the person is asked for their files again. */
export function decodeCredential(text: string): LocalCredential | null {
  const result = v.safeParse(StoredCredential, text);
  return result.success ? result.output : null;
}
