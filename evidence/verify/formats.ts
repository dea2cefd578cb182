import type { ExpectedSigner, StatementParticipant } from '@core/format-1/participant';
import {
  holderOf,
  signedWithCompanyCredential,
  signerProblem,
  type Holder,
  type SignerProblem,
} from '@core/format-1/signer';
import { buildStatement, type Instrument, type StatementEnvelope } from '@core/format-1/statement';
import type { TBSCertificate } from '@peculiar/asn1-x509';
import type * as v from 'valibot';
import { pathsOf } from '../package/layout';
import { Manifest } from '../package/manifest';
import { ExplainedFailure } from './reasons';

/** All that may differ from one format to the next. The checks are written once, over this. */
export interface EvidenceFormat {
  manifest: v.GenericSchema<unknown, Manifest>;
  /** The files that a participant must have. */
  pathsOf(participant: StatementParticipant): string[];
  buildStatement(envelope: StatementEnvelope, participantId: string, used: Instrument): Uint8Array;
  holderOf(certificate: TBSCertificate): Holder | null;
  signerProblem(holder: Holder, signer: ExpectedSigner): SignerProblem | null;
  signedWithCompanyCredential(signer: ExpectedSigner, holderTaxId: string): boolean;
}

const FORMATS: Partial<Record<number, EvidenceFormat>> = {
  1: {
    manifest: Manifest,
    pathsOf,
    buildStatement,
    holderOf,
    signerProblem,
    signedWithCompanyCredential,
  },
};

/** The rules of the format that a manifest names. */
export function formatNumbered(number: number): EvidenceFormat {
  const format = FORMATS[number];
  if (format) return format;
  const detail = `Evidence of format ${number} needs a newer release of Lacre`;
  throw new ExplainedFailure('newer_format', detail);
}
