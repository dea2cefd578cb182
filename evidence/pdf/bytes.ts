/** The same memory with Buffer's methods: a 25 MB file is not worth copying for them. */
export function asBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
