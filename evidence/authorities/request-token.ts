import { randomBytes } from 'node:crypto';
import { SHA256_IDENTIFIER } from '../pki/algorithms';
import { checkRecord, checkTimestamp } from '../pki/check-token';
import { encode, oid, readElement, sequence, TAG } from '../pki/der';
import { ensure } from '../pki/ensure';
import { MAX_TIMESTAMP_BYTES, readToken, tokenIn, type Token } from '../pki/token';
import type { Standing } from '../trust/chain';
import { withRecordPolicy } from '../trust/trust-store';
import { checkFreshness, type AuthorityContext } from './context';
import { fetchRecord } from './fetch-record';
import { post, type Message } from './http';

const SEND_CERTIFICATES = encode(TAG.boolean, Buffer.of(0xff));

/** A verified time stamp or conservation record. */
export interface Stamp extends Standing {
  /** The authority's whole answer: a .tsr file. */
  response: Uint8Array;
  token: Uint8Array;
  time: Date;
  /** In hex. A record's serial is its ID. */
  serial: string;
}

function writeQuery(
  digest: Uint8Array,
  policy?: string,
): Message & { body: Buffer; nonce: Buffer } {
  // The first byte keeps the integer positive and minimal, so that it is echoed byte for byte.
  const nonce = Buffer.concat([Buffer.of(1), randomBytes(7)]);
  const body = sequence(
    encode(TAG.integer, Buffer.of(1)),
    sequence(SHA256_IDENTIFIER, encode(TAG.octetString, digest)),
    ...(policy ? [oid(policy)] : []),
    encode(TAG.integer, nonce),
    SEND_CERTIFICATES,
  );
  return { contentType: 'application/timestamp-query', body, nonce };
}

function checkPolicy({ policy }: Token, wanted = policy): void {
  ensure(policy === wanted, `It was issued under policy ${policy}, not ${wanted}`);
}

function toStamp(reply: Buffer, { der, time, serial }: Token, { testEvidence }: Standing): Stamp {
  return { response: readElement(reply).der, token: der, time, serial, testEvidence };
}

export async function requestTimestamp(
  digest: Uint8Array,
  { settings: { timestamp, timeoutMs }, trust, clock }: AuthorityContext,
): Promise<Stamp> {
  const query = writeQuery(digest, timestamp.policy);
  const reply = await post(timestamp, query, timeoutMs);
  const token = readToken(tokenIn(reply));
  ensure(token.der.length <= MAX_TIMESTAMP_BYTES, 'The time stamp is too large to fit in a seal');
  ensure(token.nonce?.equals(query.nonce), 'The answer is to another request');
  checkPolicy(token, timestamp.policy);
  checkFreshness(token.time, clock);
  return toStamp(reply, token, checkTimestamp(token, digest, trust));
}

export async function requestRecord(
  digest: Uint8Array,
  { settings, trust, clock }: AuthorityContext,
): Promise<Stamp> {
  const { policy } = settings.conservation;
  const query = writeQuery(digest, policy);
  const { response, askedBy } = await fetchRecord(digest, query, settings);
  const token = readToken(tokenIn(response));
  // Providers drop the nonce, and one that is sent only a hash may add its own.
  ensure(
    askedBy !== 'request' || !token.nonce || token.nonce.equals(query.nonce),
    'The answer is to another request',
  );
  checkPolicy(token, policy);
  // An address always gives the same record, so a retry gets the one made for the first try.
  const mayBeEarlier = askedBy === 'address' && token.time < clock();
  if (!mayBeEarlier) checkFreshness(token.time, clock);
  return toStamp(response, token, checkRecord(token, digest, withRecordPolicy(trust, policy)));
}
