import { AsnConvert } from '@peculiar/asn1-schema';
import { PKIStatus, PKIStatusInfo, TSTInfo } from '@peculiar/asn1-tsp';
import { SHA256_OID } from './algorithms';
import { CONTENT } from './cms-oids';
import { childrenOf, encode, readElement, sequence, TAG, withTag } from './der';
import { ensure } from './ensure';
import { readCms, type Cms } from './read-cms';

/** A token with a chain of three 4,096-bit certificates takes about half of this. */
export const MAX_TIMESTAMP_BYTES = 16 * 1024;

/** An RFC 3161 token, read and not yet checked. A NOM-151 record holds one too. */
export interface Token {
  der: Uint8Array;
  cms: Cms;
  info: Buffer;
  policy: string;
  imprint: Buffer;
  /** The serial's bytes in hex, as real providers issue negative ones. */
  serial: string;
  time: Date;
  nonce: Buffer | null;
}

export function grantedResponse(token: Uint8Array): Buffer {
  return sequence(sequence(encode(TAG.integer, Buffer.of(PKIStatus.granted))), token);
}

/** A whole answer, also where a provider sends the token alone. Null for what is neither. */
export function asTokenResponse(bytes: Uint8Array): Buffer | null {
  try {
    const element = readElement(bytes);
    const [first] = childrenOf(element);
    // An answer starts with its status, and a token with its content type.
    if (first?.tag === TAG.oid) return grantedResponse(element.der);
    return first?.tag === TAG.sequence ? element.der : null;
  } catch {
    return null;
  }
}

/** The token inside an authority's whole answer, as a .tsr file holds it. */
export function tokenIn(response: Uint8Array): Buffer {
  const [statusInfo, token] = childrenOf(readElement(response));
  const status = withTag(TAG.integer, childrenOf(statusInfo)[0]).content[0];
  if (status === PKIStatus.granted || status === PKIStatus.grantedWithMods) {
    return withTag(TAG.sequence, token).der;
  }
  const refusal = AsnConvert.parse(withTag(TAG.sequence, statusInfo).der, PKIStatusInfo);
  const reasons = [...(refusal.statusString ?? []), ...(refusal.failInfo?.toJSON() ?? [])];
  throw new Error(['The authority refused the request', ...reasons].join(': '));
}

export function readToken(der: Uint8Array): Token {
  const cms = readCms(der);
  ensure(cms.content && cms.contentType.equals(CONTENT.timestampInfo), 'It is not a time stamp');
  const info = AsnConvert.parse(cms.content, TSTInfo);
  ensure(info.messageImprint.hashAlgorithm.algorithm === SHA256_OID, 'Its imprint is not SHA-256');
  ensure(!info.extensions?.some(({ critical }) => critical), 'It has a critical extension');
  return {
    der,
    cms,
    info: cms.content,
    policy: info.policy,
    imprint: Buffer.from(info.messageImprint.hashedMessage.buffer),
    serial: Buffer.from(info.serialNumber).toString('hex'),
    time: info.genTime,
    nonce: info.nonce ? Buffer.from(info.nonce) : null,
  };
}
