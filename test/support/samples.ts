import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Outside files (SAT's test credentials, other producers' PDFs) that are never committed. */
const folder = path.resolve(process.env.LACRE_SAMPLES ?? '../shared/samples');

export const hasSamples = existsSync(folder);

export const samplePath = (...parts: string[]) => path.join(folder, ...parts);

export const readSample = (...parts: string[]) => readFileSync(samplePath(...parts));

/** The entries of a sample set's manifest; none where the samples are absent. */
export function sampleManifest(set: 'pdf' | 'pki') {
  if (!hasSamples) return [];
  const manifest = JSON.parse(readSample(set, 'manifest.json').toString());
  return set === 'pdf' ? manifest : manifest.files;
}
