import type { StatementEnvelope } from '@core/format-2/statement';
import * as v from 'valibot';
import { MANIFEST, pathsOf, type EvidenceFiles } from '../package/layout';
import type { Manifest } from '../package/manifest';
import { sha256Hex } from '../pki/digest';
import { ensure } from '../pki/ensure';
import type { TrustStore } from '../trust/trust-store';
import { formatNumbered, type EvidenceFormat } from './formats';

// Far above what an envelope may hold. Each participant's statement lists them all.
const MAX_PARTICIPANTS_AND_DOCUMENTS = 1000;
const MAX_MARKS = 5000;

export const OTHER_TERMS = 'other signers, characters, methods, companies, marks or documents';

/** What each person's evidence is checked against. */
export interface SealedContents {
  format: EvidenceFormat;
  envelope: StatementEnvelope;
  files: EvidenceFiles;
  /** Of the recovered original itself, whatever the manifest says. */
  originalDigest: Buffer;
  trust: TrustStore;
}

export function fileIn(files: EvidenceFiles, path: string): Uint8Array {
  const file = files.get(path);
  ensure(file, `${path} is missing`);
  return file;
}

export function readManifest(files: EvidenceFiles): Manifest {
  const json: unknown = JSON.parse(new TextDecoder().decode(fileIn(files, MANIFEST)));
  const { format } = v.parse(v.object({ format: v.number() }), json);
  const manifest = v.parse(formatNumbered(format).manifest, json, { abortEarly: true });
  const { participants, documents, marks } = manifest.envelope;
  ensure(
    participants.length + documents.length <= MAX_PARTICIPANTS_AND_DOCUMENTS &&
      marks.length <= MAX_MARKS,
    'The envelope is too large',
  );
  return manifest;
}

export function checkFileHashes(manifest: Manifest, files: EvidenceFiles): void {
  const listed = new Map(Object.entries(manifest.files));
  for (const [path, hash] of listed) {
    ensure(sha256Hex(fileIn(files, path)) === hash, `${path} is not the one in the manifest`);
  }
  for (const path of files.keys()) {
    ensure(path === MANIFEST || listed.has(path), `${path} is not in the manifest`);
  }
}

export function checkOriginal({ document, envelope }: Manifest, digest: Buffer): void {
  const hash = digest.toString('hex');
  ensure(hash === document.sha256, 'The original is not the one in the manifest');
  ensure(
    envelope.documents.some(({ id, sha256 }) => id === document.id && sha256 === hash),
    'The original is not one of the envelope’s documents',
  );
}

export function checkCompleteness({ envelope, files }: SealedContents): void {
  const { participants } = envelope;
  ensure(
    participants.some(({ role }) => role === 'signatory'),
    'Nobody signed',
  );
  const expected = new Set(participants.flatMap(pathsOf));
  for (const path of expected) fileIn(files, path);
  for (const path of files.keys()) {
    ensure(!path.includes('/') || expected.has(path), `${path} belongs to nobody in the envelope`);
  }
}
