import * as Signer1 from '@core/format-1/signer';
import * as Statement1 from '@core/format-1/statement';
import type { ExpectedSigner } from '@core/format-2/participant';
import * as Signer2 from '@core/format-2/signer';
import * as Statement2 from '@core/format-2/statement';
import type * as v from 'valibot';
import { Manifest, ManifestOfFormat1 } from '../package/manifest';
import { ExplainedFailure } from './reasons';

/** All that differs from one format to the next. The checks are written once, over this. */
export interface EvidenceFormat {
  /** Reads the format's manifest into today's shape. */
  manifest: v.GenericSchema<unknown, Manifest>;
  buildStatement: typeof Statement2.buildStatement;
  bindingPartOfApproval(statement: Uint8Array, reviewerId: string): Uint8Array;
  signerProblem(holder: Signer1.Holder, signer: ExpectedSigner): Signer1.SignerProblem | null;
}

const FORMATS: Partial<Record<number, EvidenceFormat>> = {
  1: {
    manifest: ManifestOfFormat1,
    buildStatement: Statement1.buildStatement,
    bindingPartOfApproval: statement => statement,
    signerProblem: Signer1.signerProblem,
  },
  2: {
    manifest: Manifest,
    buildStatement: Statement2.buildStatement,
    bindingPartOfApproval: Statement2.bindingPartOfApproval,
    signerProblem: Signer2.signerProblem,
  },
};

/** The rules of the format that a manifest names. */
export function formatNumbered(number: number): EvidenceFormat {
  const format = FORMATS[number];
  if (format) return format;
  const detail = `Evidence of format ${number} needs a newer release of Lacre`;
  throw new ExplainedFailure('newer_format', detail);
}
