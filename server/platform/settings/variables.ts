import { readMailbox } from '@core/email';
import { Email } from '@core/schemas/fields';
import ipaddr from 'ipaddr.js';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import * as v from 'valibot';
import { describeError } from '../describe-error';
import { isLoopback } from '../loopback';

type Variable<Value> = v.GenericSchema<string, Value>;

function urlOf(...schemes: string[]): Variable<string> {
  const hasScheme = (text: string): boolean =>
    URL.canParse(text) && schemes.some(scheme => text.toLowerCase().startsWith(`${scheme}://`));
  const starts = schemes.map(scheme => `${scheme}://`).join(' or ');
  return v.pipe(v.string(), v.check(hasScheme, `must be a URL that starts with ${starts}`));
}

function wholeNumber(min: number, max: number): Variable<number> {
  const message = `must be a whole number from ${min} to ${max}`;
  const inRange = (text: string): boolean => /^\d+$/.test(text) && +text >= min && +text <= max;
  return v.pipe(v.string(), v.check(inRange, message), v.transform(Number));
}

function isSender(item: string): boolean {
  return item === '*' || v.is(Email, item.replace(/^@/, 'anyone@'));
}

function listOf(isItem: (item: string) => boolean, what: string): Variable<string[]> {
  return v.pipe(
    v.string(),
    v.transform(text => text.split(/[\s,;]+/).filter(Boolean)),
    v.everyItem(isItem, `must be ${what}, separated by commas`),
  );
}

export function isEncryptedOrLocal(text: string): boolean {
  const { protocol, hostname } = new URL(text);
  return protocol === 'https:' || isLoopback(hostname);
}

const Text = v.string();
const Path = v.pipe(
  Text,
  v.transform(path => resolve(path)),
);
const NamedFile = v.pipe(
  Text,
  v.rawTransform<string, { path: string; bytes: Buffer }>(({ dataset, addIssue, NEVER }) => {
    try {
      return { path: resolve(dataset.value), bytes: readFileSync(dataset.value) };
    } catch (error) {
      // Someone may have pasted a key where its path belongs.
      const [reason] = describeError(error).split(',');
      addIssue({ message: `must be the path of a readable file (${reason})` });
      return NEVER;
    }
  }),
);
const File = v.pipe(
  NamedFile,
  v.transform(({ bytes }) => bytes),
);
const Flag = v.pipe(Text, v.parseBoolean(undefined, 'must be true or false'));
const WebUrl = urlOf('https', 'http');
const TlsUrl = v.pipe(WebUrl, v.check(isEncryptedOrLocal, 'must use https:// off loopback'));
const Oid = v.pipe(Text, v.regex(/^[0-2](\.\d+)+$/, 'must be an OID: numbers joined by dots'));
const HEADERS = 'must be a JSON object such as {"Authorization":"Basic ..."}';
const Headers = v.pipe(
  Text,
  v.parseJson(undefined, HEADERS),
  v.record(v.pipe(Text, v.regex(/^[a-z][\w-]*$/i, HEADERS)), v.string(HEADERS), HEADERS),
);
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

/** Every setting, and the form that its value takes. */
export const VARIABLES = {
  LACRE_PUBLIC_URL: v.pipe(
    TlsUrl,
    v.check(text => new URL(text).pathname === '/', 'must have no path'),
    v.transform(text => new URL(text).origin),
  ),
  LACRE_HOST: Text,
  LACRE_PORT: wholeNumber(0, 65_535),
  LACRE_TLS_CERT: File,
  LACRE_TLS_KEY: File,
  LACRE_TRUSTED_PROXIES: listOf(
    item => /[.:]/.test(item) && (ipaddr.isValid(item) || ipaddr.isValidCIDR(item)),
    'addresses or CIDR ranges',
  ),
  LACRE_DATA_DIR: Path,
  LACRE_TRUST_DIR: Path,
  LACRE_DATABASE_URL: urlOf('postgres', 'postgresql'),
  LACRE_STORAGE_URL: TlsUrl,
  LACRE_STORAGE_REGION: Text,
  LACRE_STORAGE_ACCESS_KEY: Text,
  LACRE_STORAGE_SECRET_KEY: Text,
  LACRE_SMTP_URL: urlOf('smtp', 'smtps'),
  LACRE_MAIL_FROM: v.pipe(Text, v.regex(/\S@\S/, 'must be an e-mail address, or Name <address>')),
  LACRE_OCSP_URL: WebUrl,
  LACRE_OCSP_HEADERS: Headers,
  LACRE_TIMESTAMP_URL: WebUrl,
  LACRE_TIMESTAMP_HEADERS: Headers,
  LACRE_TIMESTAMP_POLICY: Oid,
  LACRE_RECORD_URL: TlsUrl,
  LACRE_RECORD_HEADERS: Headers,
  LACRE_RECORD_POLICY: Oid,
  LACRE_RECORD_PROVIDER: v.pipe(Text, v.toLowerCase()),
  LACRE_RECORD_USER: Text,
  LACRE_RECORD_PASSWORD: Text,
  LACRE_RECORD_ENTITY: Text,
  LACRE_RECORD_TOKEN: Text,
  LACRE_RECORD_TEMPLATE: v.pipe(
    File,
    v.transform(bytes => new TextDecoder().decode(bytes)),
    v.regex(
      /\{\{(request|hashHex|hashBase64)\}\}/,
      'must be a UTF-8 file that holds {{request}}, {{hashHex}} or {{hashBase64}}',
    ),
  ),
  LACRE_RECORD_CONTENT_TYPE: Text,
  LACRE_RECORD_REPLY_FIELD: Text,
  LACRE_TIMEOUT_MS: wholeNumber(100, 60_000),
  LACRE_SEAL_P12: NamedFile,
  LACRE_SEAL_PASSWORD: Text,
  LACRE_WEB_DIR: Path,
  LACRE_SENDERS: v.pipe(
    Text,
    // A domain is often written *@example.com.
    v.transform(text => text.replace(/(?<![^\s,;])\*@/g, '@')),
    listOf(isSender, 'e-mail addresses, @domains or *'),
    v.mapItems(item => readMailbox(item).address),
    v.nonEmpty('must name someone, or be * for everyone'),
  ),
  LACRE_OPERATOR_NAME: Text,
  LACRE_PRIVACY_URL: TlsUrl,
  LACRE_BROWSER_SIGNING: Flag,
  LACRE_ALLOW_PRIVATE_WEBHOOKS: Flag,
  LACRE_APPLE_APP_ID: v.pipe(
    Text,
    v.regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be the team ID, a dot and the bundle ID'),
  ),
  LACRE_ANDROID_PACKAGE: Text,
  LACRE_ANDROID_FINGERPRINTS: v.pipe(
    Text,
    v.toUpperCase(),
    listOf(
      item => /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/.test(item),
      'SHA-256 fingerprints (AB:CD:...)',
    ),
  ),
  LACRE_PDF_WORKERS: wholeNumber(1, 64),
  LACRE_LOG_LEVEL: v.pipe(
    Text,
    v.toLowerCase(),
    v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`),
  ),
};
