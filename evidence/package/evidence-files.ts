import { LOCALES } from '@core/locale';
import * as v from 'valibot';
import { toPem } from '../pki/certificate';
import { sha256Hex } from '../pki/digest';
import type { AutographProof, SignatoryProof } from '../proofs/proofs';
import type { ParticipantProof, ParticipantProofs } from './participant-proofs';
import { instructionsIn } from './instructions';
import {
  autographPath,
  CHAIN,
  INSTRUCTIONS,
  MANIFEST,
  signaturePath,
  type EvidenceFiles,
} from './layout';
import { FORMAT, Manifest } from './manifest';
import type { SealInput } from './seal-input';

type EvidenceFile = [path: string, contents: Uint8Array];

function signatureFiles({
  participant: { id },
  proof,
}: ParticipantProof<SignatoryProof>): EvidenceFile[] {
  return [
    [signaturePath(id, 'document.p7s'), proof.documentP7s],
    [signaturePath(id, 'document.tsr'), proof.documentTsr],
    [signaturePath(id, 'document.nom151.tsr'), proof.record],
    [signaturePath(id, 'statement.txt'), proof.statement],
    [signaturePath(id, 'statement.p7s'), proof.statementP7s],
    [signaturePath(id, 'statement.tsr'), proof.statementTsr],
    [signaturePath(id, 'certificate.cer'), proof.certificate],
    [signaturePath(id, 'ocsp.der'), proof.ocspResponse],
  ];
}

function autographFiles({ participant, proof }: ParticipantProof<AutographProof>): EvidenceFile[] {
  return [
    [autographPath(participant, 'autograph.png'), proof.autograph],
    [autographPath(participant, 'statement.txt'), proof.statement],
    [autographPath(participant, 'statement.tsr'), proof.statementTsr],
    [autographPath(participant, 'statement.nom151.tsr'), proof.record],
  ];
}

export function proofFiles({
  signatures,
  simpleSignatures,
  approvals,
}: ParticipantProofs): EvidenceFile[] {
  return [
    ...signatures.flatMap(signatureFiles),
    ...[...simpleSignatures, ...approvals].flatMap(autographFiles),
  ];
}

function chainFile(signatures: ParticipantProof<SignatoryProof>[]): EvidenceFile {
  const issuers = signatures.flatMap(({ proof }) => proof.chain);
  const distinct = new Map(issuers.map(der => [sha256Hex(der), der]));
  return [CHAIN, Buffer.from(toPem([...distinct.values()]))];
}

/** The signed PDF's attachments, and the manifest that is the first of them. */
export function evidenceFiles(
  { document, envelope, auditTrail, verificationUrl }: SealInput,
  proofs: ParticipantProofs,
  sealing: Pick<Manifest, 'sealedAt' | 'testEvidence'>,
): { manifest: Manifest; attachments: EvidenceFiles } {
  const files = [
    ...LOCALES.map((locale): EvidenceFile => [INSTRUCTIONS[locale], instructionsIn(locale)]),
    chainFile(proofs.signatures),
    ...proofFiles(proofs),
  ];
  // Parsing drops whatever else the caller's rows hold, and proves that a verifier can read it.
  const manifest = v.parse(Manifest, {
    format: FORMAT,
    ...sealing,
    verificationUrl,
    document,
    envelope,
    files: Object.fromEntries(files.map(([path, contents]) => [path, sha256Hex(contents)])),
    auditTrail,
  } satisfies Manifest);
  const json = Buffer.from(`${JSON.stringify(manifest, null, 2)}\n`);
  return { manifest, attachments: new Map([[MANIFEST, json], ...files]) };
}
