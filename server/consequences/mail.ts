import { actingOrder, participantsToInvite } from '@core/rules/turn';
import { MAIL_OCCASIONS, type MailOccasion } from '@core/schemas/participant';
import type { ParticipantRow } from '@server/schema/envelope-rows';
import { addressesOf } from '@server/store/envelopes/people';
import { saveParticipant } from '@server/store/envelopes/save-envelope';
import { calledToAct, hasHappened, queueJob, type Outcome } from './outcome';

async function markInvited({ transaction, after }: Outcome): Promise<ParticipantRow[]> {
  const invited = participantsToInvite(after);
  for (const participant of invited) {
    participant.status = 'notified';
    await saveParticipant(transaction, participant.id, { status: 'notified' });
  }
  return invited;
}

/** Those not invited yet are left out: their invitation will name the deadline. */
function toldOfDeadline({ before, after }: Outcome): ParticipantRow[] {
  if (after.deadlineAt === null || after.deadlineAt === before.deadlineAt) return [];
  return actingOrder(after.participants).filter(
    ({ status }) => status === 'notified' || status === 'viewed',
  );
}

function recipientsOf(outcome: Outcome, invited: ParticipantRow[]): Record<MailOccasion, string[]> {
  const emailsOf = (people: ParticipantRow[]): string[] => people.map(({ email }) => email);
  const called = emailsOf(calledToAct(outcome).filter(person => !invited.includes(person)));
  const others = addressesOf(outcome.after).filter(email => email !== outcome.caller?.email);
  const isReminder = hasHappened(outcome, 'reminded');
  return {
    invitation: emailsOf(invited),
    turn: isReminder ? [] : called,
    reminder: isReminder ? called : [],
    deadline: emailsOf(toldOfDeadline(outcome)),
    completed: hasHappened(outcome, 'sealed') ? others : [],
    voided: hasHappened(outcome, 'voided') ? others : [],
  };
}

function isUnwanted(outcome: Outcome, to: string): boolean {
  const { after, caller } = outcome;
  if (!after.sendMail) return after.participants.some(({ email }) => email === to);
  // Whoever signs a whole batch of their own needs no invitation to each of its envelopes.
  return after.bulkSendId !== null && to === caller?.email && hasHappened(outcome, 'sent');
}

/** Queues each mail that is now due. It counts as waiting until its job has handed it over. */
export async function queueMail(outcome: Outcome): Promise<void> {
  const { transaction, after } = outcome;
  const recipients = recipientsOf(outcome, await markInvited(outcome));
  for (const occasion of MAIL_OCCASIONS) {
    for (const to of recipients[occasion]) {
      if (isUnwanted(outcome, to)) continue;
      await queueJob(outcome, 'send-envelope-mail', { occasion, envelopeId: after.id, to });
      const participant = after.participants.find(({ email }) => email === to);
      if (!participant) continue;
      const waiting = { mailOccasion: occasion, mailStatus: 'waiting' } as const;
      Object.assign(participant, waiting);
      await saveParticipant(transaction, participant.id, waiting);
    }
  }
}
