import { describe, expect, it } from 'vitest';
import { addDocumentProblem, participantProblem, sendProblem } from './contents';
import { refusalOf } from './permissions';
import { secondsUntilReminder } from './schedule';

const participants = ['reviewer', 'signatory', 'observer'].map((role, orderIndex) => ({
  id: role,
  email: role,
  role,
  orderIndex,
  status: 'notified',
}));
const [reviewer] = participants;
const envelope = status => ({
  senderSide: [{ id: 'creator' }],
  ordering: 'parallel',
  status,
  participants,
});
const now = new Date('2027-01-07T12:00:00Z');

describe('refusals', () => {
  it.each([
    ['stranger', 'read', 'completed', 'not_found'],
    ['signatory', 'read', 'draft', 'not_found'],
    ['observer', 'read', 'voided', null],
    ['observer', 'comment', 'in_progress', 'forbidden'],
    ['signatory', 'comment', 'completed', 'not_in_progress'],
    ['signatory', 'manage', 'in_progress', 'forbidden'],
    ['signatory', 'sign', 'in_progress', 'not_your_turn'],
    ['creator', 'sign', 'in_progress', 'forbidden'],
    ['creator', 'edit', 'completed', 'not_draft'],
    ['creator', 'manage', 'draft', 'not_in_progress'],
    ['creator', 'duplicate', 'voided', null],
  ])('%s, %s, %s: %s', (who, act, status, refusal) => {
    expect(refusalOf(act, envelope(status), { id: who, email: who })).toBe(refusal);
  });

  it('sending needs a document, a signatory and time left', () => {
    const draft = { documents: [{}], participants, deadlineAt: null };
    expect(sendProblem(draft, now)).toBeNull();
    expect(sendProblem({ ...draft, documents: [] }, now)).toBe('no_document');
    expect(sendProblem({ ...draft, participants: [reviewer] }, now)).toBe('no_signatory');
    expect(sendProblem({ ...draft, deadlineAt: now.toISOString() }, now)).toBe('deadline_passed');
  });

  it('takes a 20th document and no 21st, and an address once', () => {
    expect([19, 20].map(addDocumentProblem)).toEqual([null, 'too_many_documents']);
    expect(participantProblem(participants, 'reviewer')).toBe('duplicate_email');
    expect(participantProblem(participants, 'another')).toBeNull();
  });

  it('allows a reminder an hour after the last', () => {
    expect(secondsUntilReminder({ lastRemindedAt: '2027-01-07T11:00:30Z' }, now)).toBe(30);
    expect(secondsUntilReminder({ lastRemindedAt: '2027-01-07T11:00:00Z' }, now)).toBe(0);
  });
});
