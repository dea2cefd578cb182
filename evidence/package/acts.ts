import type { ApprovalProof, SignatoryProof } from '../proofs/proofs';
import type { ManifestParticipant } from './manifest';
import type { SealInput } from './seal-input';

export interface Act<Proof> {
  participant: ManifestParticipant;
  proof: Proof;
}

export interface Acts {
  signatures: Act<SignatoryProof>[];
  approvals: Act<ApprovalProof>[];
}

/** Everyone who had to act, with their proof. Nothing is sealed while one is missing. */
export function actsOf({ envelope, signatures, approvals }: SealInput): Acts {
  function actsAs<Proof>(
    role: ManifestParticipant['role'],
    proofs: Record<string, Proof>,
  ): Act<Proof>[] {
    return envelope.participants
      .filter(participant => participant.role === role)
      .map(participant => {
        const proof = proofs[participant.id];
        if (!proof) throw new Error(`There is no proof for the ${role} ${participant.id}`);
        return { participant, proof };
      });
  }
  return { signatures: actsAs('signatory', signatures), approvals: actsAs('reviewer', approvals) };
}
