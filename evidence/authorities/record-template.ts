import type { Message } from './http';
import { textsIn } from './reply-texts';
import type { RecordTemplate } from './settings';

const HASH_HEX = /{{\s*hashHex\s*}}/g;
const REQUEST = /{{\s*request\s*}}/g;

export function hasHashHex(url: string): boolean {
  return url.search(HASH_HEX) >= 0;
}

export function hasRequest({ body }: RecordTemplate): boolean {
  return body.search(REQUEST) >= 0;
}

export function withHashHex(text: string, digest: Uint8Array): string {
  return text.replace(HASH_HEX, Buffer.from(digest).toString('hex'));
}

export function fillTemplate(
  template: RecordTemplate,
  request: Buffer,
  digest: Uint8Array,
): Message {
  const body = withHashHex(template.body, digest)
    .replace(REQUEST, request.toString('base64'))
    .replace(/{{\s*hashBase64\s*}}/g, Buffer.from(digest).toString('base64'));
  return { contentType: template.contentType, body: Buffer.from(body) };
}

/** Empty where the reply has no such field. */
export function recordInReply({ replyField }: RecordTemplate, reply: Buffer): Buffer {
  // XML names are read without their namespace prefixes.
  const names = [replyField, replyField.replace(/[^.]*:/g, '')];
  const [, record = ''] =
    textsIn(reply).find(([path]) => names.some(name => path.endsWith(`.${name}`))) ?? [];
  return Buffer.from(record, 'base64');
}
