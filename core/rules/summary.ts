import type { Envelope } from '../schemas/envelope';
import type { MailStatus, Participant } from '../schemas/participant';
import { MAX_NAMED, type EnvelopeSummary, type People } from '../schemas/summary';
import { participantOf, type Caller, type EnvelopeState, type ParticipantState } from './state';
import { actingOrder, actionFor, participantsInTurn, progressOf, type Progress } from './turn';

/** As a reply or a row has it. */
type Flag = boolean | number;

export interface SummedPerson
  extends ParticipantState, Pick<Participant, 'name' | 'character' | 'expectedTaxId' | 'viewedAt'> {
  accountClosed: Flag;
  mailUndelivered: Flag;
  mailStatus: MailStatus | null;
}

type Copied = Exclude<Extract<keyof EnvelopeSummary, keyof Envelope>, 'myAction' | 'sendMail'>;

/** As little of an envelope as a summary is made from, so that the server loads no more. */
export interface Summed extends EnvelopeState<SummedPerson>, Pick<Envelope, Copied | 'assignee'> {
  sendMail: Flag;
  isTracked: boolean;
}

/** Counts signatories alone: a reviewer's approval is not one of the signatures. */
export function signingProgress(envelope: EnvelopeState): Progress {
  const signatories = envelope.participants.filter(({ role }) => role === 'signatory');
  return progressOf({ participants: signatories });
}

/** Two are named in full, since a template's first signatory is often the same in every envelope. */
function peopleOf(people: SummedPerson[]): People {
  return { names: people.slice(0, MAX_NAMED).map(({ name }) => name), count: people.length };
}

/** Those who sign, or failing that anyone else who takes part: the sender last of all. */
function otherSideOf({ participants, ownerEmail }: Summed, me: Caller): SummedPerson[] {
  const others = participants.filter(({ email }) => email !== me.email);
  const invited = others.filter(({ email }) => email !== ownerEmail);
  const signatories = invited.filter(({ role }) => role === 'signatory');
  return [signatories, invited].find(people => people.length > 0) ?? others;
}

function obstacleIn(
  { status, participants }: Summed,
  myPart?: SummedPerson,
): EnvelopeSummary['obstacle'] {
  if (status !== 'in_progress') {
    const rejecter = participants.find(person => person.status === 'rejected');
    return rejecter ? { name: rejecter.name, cause: 'rejected' } : null;
  }
  const yetToAct = actingOrder(participants).filter(
    person => person.status !== 'done' && person !== myPart,
  );
  for (const { name, accountClosed, mailUndelivered, viewedAt } of yetToAct) {
    if (accountClosed) return { name, cause: 'account_closed' };
    // Someone who was given their link by hand needs no mail.
    if (mailUndelivered && !viewedAt) return { name, cause: 'mail_undelivered' };
  }
  return null;
}

// Every field is named here, so a new column is shown to nobody until someone adds it.
export function summaryOf(envelope: Summed, me: Caller): EnvelopeSummary {
  const { isTracked, participants } = envelope;
  const myPart = participantOf(envelope, me);
  const myAction = actionFor(envelope, me);
  const awaited = myAction ? [] : participantsInTurn(envelope);
  const views = awaited.flatMap(({ viewedAt }) => viewedAt ?? []).sort();
  const otherSide = otherSideOf(envelope, me);
  return {
    id: envelope.id,
    revision: envelope.revision,
    title: envelope.title,
    status: envelope.status,
    voidCause: envelope.voidCause,
    ownerId: envelope.ownerId,
    ownerName: envelope.ownerName,
    ownerEmail: envelope.ownerEmail,
    teamId: envelope.teamId,
    teamName: envelope.teamName,
    teamLogoUrl: envelope.teamLogoUrl,
    bulkSendId: isTracked ? envelope.bulkSendId : null,
    sendMail: Boolean(envelope.sendMail),
    lastRemindedAt: envelope.lastRemindedAt,
    updatedAt: envelope.updatedAt,
    sentAt: envelope.sentAt,
    myAction,
    myRole: myPart?.role ?? null,
    myCharacter: myPart?.character ?? null,
    isMine: myPart !== undefined || envelope.assignee?.id === me.id,
    isTracked,
    participantCount: participants.length,
    signed: signingProgress(envelope),
    awaited: {
      names: peopleOf(awaited).names,
      count: awaited.length,
      notViewedCount: awaited.length - views.length,
      lastViewedAt: views.at(-1) ?? null,
    },
    otherSide: peopleOf(otherSide),
    notAwaited: peopleOf(otherSide.filter(person => !awaited.includes(person))),
    keywords: otherSide
      .slice(0, MAX_NAMED)
      .flatMap(({ email, expectedTaxId }) => (expectedTaxId ? [email, expectedTaxId] : [email])),
    obstacle: isTracked ? obstacleIn(envelope, myPart) : null,
    awaitsMail: isTracked && participants.some(({ mailStatus }) => mailStatus === 'waiting'),
  };
}

/** The summary of a whole envelope that was shown to this caller. */
export function summarize(envelope: Envelope, me: Caller): EnvelopeSummary {
  const participants = envelope.participants.map(person => ({
    ...person,
    accountClosed: person.warnings.includes('account_closed'),
    mailStatus: person.lastMail?.status ?? null,
  }));
  const isTracked = envelope.myPermissions.includes('track');
  return summaryOf({ ...envelope, participants, isTracked }, me);
}
