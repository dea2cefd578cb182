import type { ReportedApproval } from '@core/schemas/report';
import { approvalPath, type ApprovalFile } from '../package/layout';
import type { ManifestParticipant } from '../package/manifest';
import { checkRecord, checkTimestamp } from '../pki/check-token';
import { sameBytes, sha256, sha256Hex } from '../pki/digest';
import { ensure } from '../pki/ensure';
import { readToken, tokenIn } from '../pki/token';
import { fileIn, type SealedContents } from './check-contents';
import { lazily, orNull, type Checklist } from './checklist';

/** Its result also depends on the seal, which alone says who approved. */
export type ApprovalFacts = Omit<ReportedApproval, 'result'>;

export function checkApproval(
  { id, email }: ManifestParticipant,
  { format, envelope, files, trust }: SealedContents,
  list: Checklist,
): ApprovalFacts {
  const file = (name: ApprovalFile): Uint8Array => fileIn(files, approvalPath(id, name));
  const digest = lazily(() => sha256(file('statement.txt')));
  const stamp = lazily(() => readToken(tokenIn(file('statement.tsr'))));
  const record = lazily(() => readToken(tokenIn(file('statement.nom151.tsr'))));

  list.run('approval', () => {
    const instrument = { kind: 'autograph', sha256: sha256Hex(file('autograph.png')) } as const;
    ensure(
      sameBytes(format.buildStatement(envelope, id, instrument), file('statement.txt')),
      'Its statement names another autograph, other signers or other documents',
    );
  });
  list.runAnchored('timestamp', () => checkTimestamp(stamp(), digest(), trust));
  list.runAnchored('record', () => checkRecord(record(), digest(), trust));

  return {
    participantId: id,
    email,
    timestampAt: orNull(() => stamp().time.toISOString()),
    conservationRecordId: orNull(record)?.serial ?? null,
  };
}
