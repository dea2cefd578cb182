import type { ReportedApproval } from '@core/schemas/report';
import { approvalPath, type ApprovalFile } from '../package/layout';
import type { ManifestParticipant } from '../package/manifest';
import { checkRecord, checkTimestamp } from '../pki/check-token';
import { sameBytes, sha256, sha256Hex } from '../pki/digest';
import { ensure, UntrustedError } from '../pki/ensure';
import { readToken, tokenIn } from '../pki/token';
import { fileIn, type SealedContents } from './check-contents';
import { lazily, orNull, worstResult, type Checklist } from './checklist';

export function checkApproval(
  { id, email }: ManifestParticipant,
  { format, envelope, files, trust, isVouchedFor }: SealedContents,
  list: Checklist,
): ReportedApproval {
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
    if (!isVouchedFor) throw new UntrustedError('Only a trusted seal can say who approved');
  });
  list.runAnchored('timestamp', () => checkTimestamp(stamp(), digest(), trust));
  list.runAnchored('record', () => checkRecord(record(), digest(), trust));

  return {
    participantId: id,
    email,
    timestampAt: orNull(() => stamp().time.toISOString()),
    conservationRecordId: orNull(record)?.serial ?? null,
    result: worstResult(list.checks),
  };
}
