import { toLine } from '@core/text';
import { XMLParser } from 'fast-xml-parser';
import type { Endpoint } from './settings';

const MAX_QUOTE_LENGTH = 300;
const MIN_SECRET_LENGTH = 4;

type NamedText = [path: string, text: string];

function leavesOf(node: unknown, path = ''): NamedText[] {
  if (typeof node !== 'object') return [[path, String(node)]];
  return Object.entries(node ?? {}).flatMap(([name, child]) => leavesOf(child, `${path}.${name}`));
}

/** Every text in XML or JSON, with the names that lead to it: `.a.b`. Anything else is one text. */
export function textsIn(body: Uint8Array): NamedText[] {
  const text = new TextDecoder().decode(body).trim();
  const xml = new XMLParser({ removeNSPrefix: true, parseTagValue: false, htmlEntities: true });
  try {
    return leavesOf(text.startsWith('<') ? xml.parse(text) : JSON.parse(text));
  } catch {
    return [['', text]];
  }
}

/** A request, as far as it may hold a secret. */
export interface Sent extends Endpoint {
  body?: Uint8Array;
}

function possibleSecrets({ url, headers = {}, body }: Sent): string[] {
  return [
    new URL(url).password,
    ...Object.values(headers).flatMap(value => value.split(' ').slice(-1)),
    ...(body ? textsIn(body).map(([, text]) => text) : []),
  ]
    .filter(text => text.length >= MIN_SECRET_LENGTH)
    .sort((a, b) => b.length - a.length);
}

/**
 * A failure, followed by the service's own words. They go to the log, so whatever they repeat of
 * the request is left out: it may be a password.
 */
export function refusal(failure: string, reply: Uint8Array, sent: Sent): Error {
  const secrets = possibleSecrets(sent);
  const words = textsIn(reply)
    .filter(([, text]) => text)
    .map(([path, text]) => {
      const safe = secrets.reduce((rest, secret) => rest.replaceAll(secret, '…'), text);
      return path ? `${path.split('.').at(-1)}: ${safe}` : safe;
    });
  const quote = toLine(words.join('; ')).slice(0, MAX_QUOTE_LENGTH);
  return new Error(quote ? `${failure}: “${quote}”` : failure);
}
