import { notFound } from '@core/errors';
import type { Database } from '@server/platform/database/database';
import type { Settings } from '@server/platform/settings/settings';
import type { ParticipantRow } from '@server/schema/envelope-rows';
import { randomBytes } from 'node:crypto';
import { loadEnvelope, type StoredEnvelope } from './stored-envelope';

/** It grants no access, so it is stored as it is and the sender can copy the link again. */
export const newInvitationToken = (): string => randomBytes(16).toString('hex');

export function invitationUrlOf(
  { envelopeId, invitationToken }: ParticipantRow,
  { publicUrl }: Pick<Settings, 'publicUrl'>,
): string {
  return `${publicUrl}/envelope/${envelopeId}/invitation/${invitationToken}`;
}

export async function findInvitation(
  database: Database,
  token: string,
): Promise<{ envelope: StoredEnvelope; participant: ParticipantRow }> {
  const { envelopeId } = await database
    .selectFrom('participants')
    .select('envelopeId')
    .where('invitationToken', '=', token)
    .executeTakeFirstOrThrow(notFound);
  const envelope = await loadEnvelope(database, envelopeId);
  const participant = envelope.participants.find(row => row.invitationToken === token);
  if (!participant || participant.accountClosed || envelope.status === 'draft') throw notFound();
  return { envelope, participant };
}
