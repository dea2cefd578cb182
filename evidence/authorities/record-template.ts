import { XMLParser } from 'fast-xml-parser';
import { ensure } from '../pki/ensure';
import type { Message } from './post';
import type { RecordTemplate } from './settings';

export function fillTemplate(
  template: RecordTemplate,
  request: Buffer,
  digest: Uint8Array,
): Message {
  const body = template.body
    .replace(/{{\s*request\s*}}/g, request.toString('base64'))
    .replace(/{{\s*hashHex\s*}}/g, Buffer.from(digest).toString('hex'))
    .replace(/{{\s*hashBase64\s*}}/g, Buffer.from(digest).toString('base64'));
  return { contentType: template.contentType, body: Buffer.from(body) };
}

/** Every text in a parsed reply, with the names that lead to it: `.a.b`. */
function textsIn(node: unknown, path = ''): [path: string, text: string][] {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node ?? {}).flatMap(([name, child]) => textsIn(child, `${path}.${name}`));
}

export function recordInReply({ replyField }: RecordTemplate, reply: Buffer): Buffer {
  const text = new TextDecoder().decode(reply).trim();
  const isXml = text.startsWith('<');
  const tree: unknown = isXml
    ? new XMLParser({ removeNSPrefix: true, parseTagValue: false, htmlEntities: true }).parse(text)
    : JSON.parse(text);
  const wanted = isXml ? replyField.replace(/[^.]*:/g, '') : replyField;
  const [, record] = textsIn(tree).find(([path]) => path.endsWith(`.${wanted}`)) ?? [];
  ensure(record, `The reply has nothing in “${replyField}”`);
  return Buffer.from(record, 'base64');
}
