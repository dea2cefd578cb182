import { createHash } from 'node:crypto';

export async function digestOf(
  algorithm: 'sha256' | 'md5',
  chunks: AsyncIterable<Uint8Array>,
): Promise<Buffer> {
  const hash = createHash(algorithm);
  for await (const chunk of chunks) hash.update(chunk);
  return hash.digest();
}
