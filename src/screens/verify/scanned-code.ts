export type ScannedCode =
  { kind: 'record'; token: string } | { kind: 'other-service'; host: string } | { kind: 'foreign' };

const RECORD_PATH = /^\/verify\/([\w-]{16,128})\/?$/;

/** Anyone can print a QR code, so its address is never opened: only a token is taken from it. */
export function readScannedCode(text: string, ownOrigin: string): ScannedCode {
  if (!URL.canParse(text)) return { kind: 'foreign' };
  const { protocol, origin, host, pathname } = new URL(text);
  const token = RECORD_PATH.exec(pathname)?.[1];
  if (!token || !/^https?:$/.test(protocol)) return { kind: 'foreign' };
  return origin === ownOrigin ? { kind: 'record', token } : { kind: 'other-service', host };
}
