import { asTokenResponse } from '../pki/token';
import { getWhenReady, post, type Message } from './http';
import {
  fillTemplate,
  hasHashHex,
  hasRequest,
  recordInReply,
  withHashHex,
} from './record-template';
import { refusal, type Sent } from './reply-texts';
import type { AuthoritySettings } from './settings';

export interface FetchedRecord {
  /** A whole RFC 3161 answer, not yet checked. */
  response: Buffer;
  /** What the provider was sent: our whole request, the hash in a body, or the hash in an address. */
  askedBy: 'request' | 'hash' | 'address';
}

function responseIn(record: Buffer, reply: Buffer, sent: Sent, field?: string): Buffer {
  const response = asTokenResponse(record);
  if (response) return response;
  const missing = field ? `no record in “${field}”` : 'no record';
  throw refusal(`The provider answered with ${missing}`, reply, sent);
}

/** Asks for a record in the way that the provider's settings describe. */
export async function fetchRecord(
  digest: Uint8Array,
  query: Message & { body: Buffer },
  { conservation: { template, ...endpoint }, timeoutMs }: AuthoritySettings,
): Promise<FetchedRecord> {
  if (template) {
    const message = fillTemplate(template, query.body, digest);
    const reply = await post(endpoint, message, timeoutMs);
    const record = recordInReply(template, reply);
    return {
      response: responseIn(record, reply, { ...endpoint, ...message }, template.replyField),
      askedBy: hasRequest(template) ? 'request' : 'hash',
    };
  }
  if (hasHashHex(endpoint.url)) {
    const url = withHashHex(endpoint.url, digest);
    const reply = await getWhenReady({ ...endpoint, url }, timeoutMs);
    return { response: responseIn(reply, reply, endpoint), askedBy: 'address' };
  }
  const reply = await post(endpoint, query, timeoutMs);
  return { response: responseIn(reply, reply, endpoint), askedBy: 'request' };
}
