import type { CheckResult, Report } from '@core/schemas/report';
import JSZip from 'jszip';

/** The distinct names of the checks with that result, sorted. */
export const checksThat = (result: CheckResult, { checks }: Report) =>
  [...new Set(checks.filter(check => check.result === result).map(({ name }) => name))].sort();

/** A copy with one bit changed, at an offset or at the last place where some bytes stand. */
export function flipped(file: Uint8Array, at: number | string | Uint8Array) {
  const copy = Buffer.from(file);
  const offset = typeof at === 'number' ? at : copy.lastIndexOf(at);
  copy.writeUInt8(copy.readUInt8(offset) ^ 1, offset);
  return copy;
}

export async function rezipped(file: Uint8Array, change: (zip: JSZip) => unknown, options = {}) {
  const zip = await JSZip.loadAsync(file);
  await change(zip);
  return zip.generateAsync({ type: 'nodebuffer', ...options });
}
