import { sameBytes } from '../pki/digest';
import type { ManifestParticipant } from './manifest';

/** The other signatories with this one's tax ID or certificate: they are not different people. */
export function sameSignerAs(
  signer: ManifestParticipant,
  participants: readonly ManifestParticipant[],
  certificateOf: (participantId: string) => Uint8Array | undefined,
): ManifestParticipant[] {
  const own = certificateOf(signer.id);
  return participants.filter(({ id, role, expectedTaxId }) => {
    if (id === signer.id || role !== 'signatory') return false;
    const theirs = certificateOf(id);
    return expectedTaxId === signer.expectedTaxId || (own && theirs && sameBytes(own, theirs));
  });
}
