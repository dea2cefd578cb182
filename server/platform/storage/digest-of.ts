import { createHash } from 'node:crypto';
import type { Readable } from 'node:stream';

export async function digestOf(algorithm: 'sha256' | 'md5', stream: Readable): Promise<Buffer> {
  const hash = createHash(algorithm);
  for await (const chunk of stream) hash.update(chunk as Uint8Array);
  return hash.digest();
}
