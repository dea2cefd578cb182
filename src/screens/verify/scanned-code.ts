import { recordTokenIn } from '@/routes';

export type ScannedCode =
  { kind: 'record'; token: string } | { kind: 'other-service'; host: string } | { kind: 'foreign' };

/** Anyone can print a QR code, so its address is never opened: only a token is taken from it. */
export function readScannedCode(text: string, ownOrigin: string): ScannedCode {
  if (!URL.canParse(text)) return { kind: 'foreign' };
  const { protocol, origin, host, pathname } = new URL(text);
  const token = recordTokenIn(pathname);
  if (!token || !/^https?:$/.test(protocol)) return { kind: 'foreign' };
  return origin === ownOrigin ? { kind: 'record', token } : { kind: 'other-service', host };
}
