import { createAuthorities } from '@evidence/authorities/authorities';
import type { AuthoritySettings } from '@evidence/authorities/settings';
import { sealDocument } from '@evidence/package/seal-document';
import type { SealedDocument, SealInput } from '@evidence/package/seal-input';
import { sha256Hex } from '@evidence/pki/digest';
import type { SealKey } from '@evidence/pki/seal-key';
import type { TrustStore } from '@evidence/trust/trust-store';
import { readFileSync, writeFileSync } from 'node:fs';
import type { ScratchFile } from '../storage/storage';
import { serveTasks } from './serve-tasks';

export type SealFacts = Omit<SealedDocument, 'signedPdf' | 'evidenceZip'>;

interface SealTask {
  paths: Record<'original' | 'signed' | 'evidence', string>;
  input: Omit<SealInput, 'original'>;
  sealKey: SealKey;
  authorities: AuthoritySettings;
  trust: TrustStore;
  /** How far the server's clock is ahead of the machine's. */
  clockOffsetMs: number;
}

function write(path: string, bytes: Uint8Array, sha256 = sha256Hex(bytes)): ScratchFile {
  writeFileSync(path, bytes, { mode: 0o600 });
  return { path, sizeBytes: bytes.length, sha256 };
}

// Files cross by path, so that the server never holds one in memory.
const tasks = {
  async seal(task: SealTask): Promise<SealFacts & Record<'signed' | 'evidence', ScratchFile>> {
    const { paths, input, sealKey } = task;
    const clock = (): Date => new Date(Date.now() + task.clockOffsetMs);
    const authorities = createAuthorities(task.authorities, task.trust, clock);
    const { signedPdf, evidenceZip, ...facts } = await sealDocument(
      { ...input, original: readFileSync(paths.original) },
      { sealKey, authorities, clock },
    );
    return {
      ...facts,
      signed: write(paths.signed, signedPdf, facts.signedSha256),
      evidence: write(paths.evidence, evidenceZip),
    };
  },
};

export type SealTasks = typeof tasks;

serveTasks(tasks);
