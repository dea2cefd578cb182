import type { ReportedApproval } from '@core/schemas/report';
import { autographPath, type AutographFile } from '../package/layout';
import type { ManifestParticipant } from '../package/manifest';
import { checkRecord, checkTimestamp } from '../pki/check-token';
import { sameBytes, sha256, sha256Hex } from '../pki/digest';
import { ensure } from '../pki/ensure';
import { readToken, tokenIn } from '../pki/token';
import { fileIn, OTHER_TERMS, type SealedContents } from './check-contents';
import { lazily, orNull, type Checklist } from './checklist';

/** A reviewer's approval, or a signatory's simple signature. */
export function checkAutograph(
  participant: ManifestParticipant,
  { format, envelope, files, trust }: SealedContents,
  list: Checklist,
): Omit<ReportedApproval, 'result'> {
  const { id, role, email } = participant;
  const file = (name: AutographFile): Uint8Array => fileIn(files, autographPath(participant, name));
  const digest = lazily(() => sha256(file('statement.txt')));
  const stamp = lazily(() => readToken(tokenIn(file('statement.tsr'))));
  const record = lazily(() => readToken(tokenIn(file('statement.nom151.tsr'))));

  function checkStatement(statement: Uint8Array): void {
    const instrument = { kind: 'autograph', sha256: sha256Hex(file('autograph.png')) } as const;
    ensure(
      sameBytes(format.buildStatement(envelope, id, instrument), statement),
      `Its statement names another autograph, or ${OTHER_TERMS}`,
    );
  }

  if (role === 'reviewer') {
    list.run('approval', () =>
      checkStatement(format.bindingPartOfApproval(file('statement.txt'), id)),
    );
  } else {
    list.run('simple_signature', () => checkStatement(file('statement.txt')));
  }
  list.runAnchored('timestamp', () => checkTimestamp(stamp(), digest(), trust));
  list.runAnchored('record', () => checkRecord(record(), digest(), trust));

  return {
    participantId: id,
    email,
    timestampAt: orNull(() => stamp().time.toISOString()),
    conservationRecordId: orNull(record)?.serial ?? null,
  };
}
