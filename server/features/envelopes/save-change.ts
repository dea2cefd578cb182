import { participantsCalled, participantsToInvite } from '@core/rules/turn';
import { recordEvents, type NewEvent } from '../feed/record-events';
import { fileInInboxes } from '../inbox/file-in-inboxes';
import { queueMail } from '../mail/send-envelope-mail';
import { scheduleFollowUps } from '../reminders/schedule-follow-ups';
import type { EnvelopeRow } from '@server/schema/tables';
import type { Change } from '@server/store/envelopes/access';
import { loadEnvelope, type StoredEnvelope } from '@server/store/envelopes/stored-envelope';

/** Invites whoever should now hear of the envelope. Returns the addresses whose turn has come. */
async function callParticipants(change: Change, after: StoredEnvelope): Promise<string[]> {
  const invited = participantsToInvite(after);
  const called = participantsCalled(change.envelope, after);
  for (const participant of invited) {
    participant.status = 'notified';
    await change.transaction
      .updateTable('participants')
      .set({ status: 'notified' })
      .where('id', '=', participant.id)
      .execute();
  }
  const invitedEarlier = called.filter(participant => !invited.includes(participant));
  await queueMail(
    change,
    'invitation',
    invited.map(({ email }) => email),
  );
  await queueMail(
    change,
    'turn',
    invitedEarlier.map(({ email }) => email),
  );
  return called.map(({ email }) => email);
}

/**
 * The last step of a change: stores the envelope's own fields, then brings invitations, Inboxes,
 * reminders and feeds into line with whatever the transaction has written.
 */
export async function saveChange(
  change: Change,
  fields: Partial<EnvelopeRow> = {},
  events: NewEvent[] = [],
): Promise<StoredEnvelope> {
  const { transaction, envelope, now } = change;
  await transaction
    .updateTable('envelopes')
    .set({ ...fields, updatedAt: now })
    .where('id', '=', envelope.id)
    .execute();
  const after = await loadEnvelope(transaction, envelope.id);
  const calls = await callParticipants(change, after);
  const calling = events.map(event => ({ calls, ...event }));
  await scheduleFollowUps(
    change,
    after,
    calling.some(event => event.calls.length > 0),
  );
  await fileInInboxes(transaction, after);
  await recordEvents({ ...change, envelope: after }, calling);
  return after;
}
