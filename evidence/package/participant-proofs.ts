import type { ApprovalProof, SignatoryProof } from '../proofs/proofs';
import type { ManifestParticipant } from './manifest';
import type { SealInput } from './seal-input';

export interface ParticipantProof<Proof> {
  participant: ManifestParticipant;
  proof: Proof;
}

export interface ParticipantProofs {
  signatures: ParticipantProof<SignatoryProof>[];
  approvals: ParticipantProof<ApprovalProof>[];
}

/** Every signatory and reviewer, with their proof. Nothing is sealed while one is missing. */
export function participantProofsOf({
  envelope,
  signatures,
  approvals,
}: SealInput): ParticipantProofs {
  function withProofs<Proof>(
    role: ManifestParticipant['role'],
    proofs: Record<string, Proof>,
  ): ParticipantProof<Proof>[] {
    return envelope.participants
      .filter(participant => participant.role === role)
      .map(participant => {
        const proof = proofs[participant.id];
        if (!proof) throw new Error(`There is no proof for the ${role} ${participant.id}`);
        return { participant, proof };
      });
  }
  return {
    signatures: withProofs('signatory', signatures),
    approvals: withProofs('reviewer', approvals),
  };
}
