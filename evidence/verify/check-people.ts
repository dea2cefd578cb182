import type { Report, ReportedSignatory } from '@core/schemas/report';
import { proofKindOf, signaturePath } from '../package/layout';
import type { ManifestParticipant } from '../package/manifest';
import { sameSignerAs } from '../package/same-signer';
import { checkAutograph } from './check-autograph';
import type { SealedContents } from './check-contents';
import { checkSignatory } from './check-signatory';
import { Checklist } from './checklist';

/** Without their results, which also depend on the seal. */
export type People = {
  [List in 'signers' | 'simpleSigners' | 'approvals']: Omit<Report[List][number], 'result'>[];
};

/** Checks each participant by the kind of proof that they owe, in a checklist of their own. */
export function checkPeople(
  participants: readonly ManifestParticipant[],
  contents: SealedContents,
): People & { checklists: Checklist[] } {
  const certificateOf = (id: string): Uint8Array | undefined =>
    contents.files.get(signaturePath(id, 'certificate.cer'));
  const asSignatory = (person: ManifestParticipant): ReportedSignatory => ({
    character: person.character,
    representedTaxId: person.representedTaxId,
    representedName: person.representedName,
    sameSignerAs: sameSignerAs(person, participants, certificateOf).map(({ id }) => id),
  });

  const people: People = { signers: [], simpleSigners: [], approvals: [] };
  const checklists = participants.map(person => {
    const { id, name, expectedTaxId: taxId } = person;
    const list = new Checklist(id);
    const kind = proofKindOf(person);
    if (kind === 'signatures') {
      const found = checkSignatory(person, contents, list);
      people.signers.push({ ...found, invitedName: name, ...asSignatory(person) });
    } else if (kind === 'simpleSignatures') {
      const found = checkAutograph(person, contents, list);
      people.simpleSigners.push({ ...found, name, taxId, ...asSignatory(person) });
    } else if (kind === 'approvals') {
      people.approvals.push(checkAutograph(person, contents, list));
    }
    return list;
  });
  return { ...people, checklists };
}
