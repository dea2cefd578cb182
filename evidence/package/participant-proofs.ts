import type { AutographProof, SignatoryProof } from '../proofs/proofs';
import { proofKindOf, type ProofKind } from './layout';
import type { ManifestParticipant } from './manifest';
import type { Proofs, SealInput } from './seal-input';

export interface ParticipantProof<Proof> {
  participant: ManifestParticipant;
  proof: Proof;
}

export interface ParticipantProofs {
  signatures: ParticipantProof<SignatoryProof>[];
  simpleSignatures: ParticipantProof<AutographProof>[];
  approvals: ParticipantProof<AutographProof>[];
}

/** Every signatory and reviewer, with their proof. Nothing is sealed while one is missing. */
export function participantProofsOf(
  input: Proofs & { envelope: Pick<SealInput['envelope'], 'participants'> },
): ParticipantProofs {
  function withProofs<Proof>(
    kind: ProofKind,
    proofs: Record<string, Proof>,
  ): ParticipantProof<Proof>[] {
    return input.envelope.participants
      .filter(participant => proofKindOf(participant) === kind)
      .map(participant => {
        const { id, role } = participant;
        const proof = proofs[id];
        if (!proof) throw new Error(`There is no proof for the ${role} ${id}`);
        return { participant, proof };
      });
  }
  return {
    signatures: withProofs('signatures', input.signatures),
    simpleSignatures: withProofs('simpleSignatures', input.simpleSignatures),
    approvals: withProofs('approvals', input.approvals),
  };
}
