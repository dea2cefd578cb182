import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ORDERINGS } from '../schemas/envelope';
import { ROLES } from '../schemas/participant';
import { may } from './permissions';
import {
  actionFor,
  inboxFilterFor,
  participantsCalled,
  participantsInTurn,
  participantsToInvite,
  progressOf,
} from './turn';

const person = id => ({ id, email: `${id}@example.com` });
const idsOf = participants => participants.map(({ id }) => id);

function withStatus(envelope, changed, status) {
  const participants = envelope.participants.map(p => (changed.includes(p) ? { ...p, status } : p));
  return { ...envelope, participants };
}

const invite = envelope => withStatus(envelope, participantsToInvite(envelope), 'notified');

function send(ordering, roles, ownerId = 'creator') {
  const participants = roles.map((role, orderIndex) => ({
    ...person(`p${orderIndex}`),
    role,
    orderIndex,
    status: 'pending',
  }));
  // Rows come in no particular order.
  return invite({
    ownerId,
    senderSide: [{ id: ownerId }],
    ordering,
    status: 'in_progress',
    participants: participants.reverse(),
  });
}

function apply(envelope, act, caller) {
  const own = envelope.participants.filter(({ email }) => email === caller.email);
  if (act === 'manage') return { ...envelope, status: 'voided' };
  if (act === 'reject') return { ...withStatus(envelope, own, 'rejected'), status: 'voided' };
  const acted = withStatus(envelope, own, 'done');
  return participantsInTurn(acted).length === 0 ? { ...acted, status: 'completed' } : invite(acted);
}

const notified = envelope =>
  idsOf(envelope.participants.filter(p => p.status === 'notified')).sort();

describe('turns', () => {
  it('in order: calls reviewers first, and observers at once', () => {
    const sent = send('sequential', ['signatory', 'observer', 'reviewer', 'signatory']);
    expect(notified(sent)).toEqual(['p1', 'p2']);
    const approved = apply(sent, 'approve', person('p2'));
    expect(notified(approved)).toEqual(['p0', 'p1']);
    expect(progressOf(approved)).toEqual({ done: 1, required: 3 });
    expect(inboxFilterFor(approved, person('p0'))).toBe('to_act');
    expect(inboxFilterFor(approved, person('p3'))).toBe('waiting');
  });

  it('all at once: tells everyone, and calls signatories when the last reviewer is done', () => {
    const sent = send('parallel', ['signatory', 'reviewer', 'reviewer', 'signatory']);
    expect(notified(sent)).toEqual(['p0', 'p1', 'p2', 'p3']);
    const first = apply(sent, 'approve', person('p2'));
    expect(participantsCalled(sent, first)).toEqual([]);
    expect(idsOf(participantsCalled(first, apply(first, 'approve', person('p1'))))).toEqual([
      'p0',
      'p3',
    ]);
  });
});

describe('random envelopes, with anyone trying anything at any time', () => {
  const everyone = ['creator', 'stranger', 'p0', 'p1', 'p2', 'p3', 'p4', 'p5'];
  const envelopes = fc
    .tuple(
      fc.constantFrom(...ORDERINGS),
      fc
        .array(fc.constantFrom(...ROLES), { maxLength: 6 })
        .filter(roles => roles.includes('signatory')),
      fc.constantFrom('creator', 'p0'),
    )
    .map(parts => send(...parts));
  const acts = fc.oneof(
    { weight: 30, arbitrary: fc.constantFrom('sign', 'approve') },
    { weight: 1, arbitrary: fc.constantFrom('reject', 'manage') },
  );
  const attempts = fc.array(fc.tuple(acts, fc.constantFrom(...everyone).map(person)), {
    minLength: 60,
    maxLength: 150,
  });

  // Stated apart from the rules: who stands between a participant and their turn.
  function blockers({ ordering, participants }, actor) {
    return participants.filter(
      other =>
        other.status !== 'done' &&
        ((other.role === 'reviewer' && actor.role === 'signatory') ||
          (ordering === 'sequential' &&
            other.role === actor.role &&
            other.orderIndex < actor.orderIndex)),
    );
  }

  function shouldBeAllowed(envelope, act, caller) {
    if (envelope.status !== 'in_progress') return false;
    if (act === 'manage') return caller.id === envelope.ownerId;
    const actor = envelope.participants.find(({ id }) => id === caller.id);
    if (!actor || actor.role === 'observer' || actor.status === 'done') return false;
    if (act === 'reject') return true;
    return (
      (act === 'sign') === (actor.role === 'signatory') && blockers(envelope, actor).length === 0
    );
  }

  it('no one acts out of turn, no one in turn is refused, and no envelope gets stuck', () => {
    const endings = new Set();
    fc.assert(
      fc.property(envelopes, attempts, (envelope, tries) => {
        for (const [act, caller] of tries) {
          const allowed = may(act, envelope, caller);
          expect(allowed).toBe(shouldBeAllowed(envelope, act, caller));
          if (!allowed) continue;
          envelope = apply(envelope, act, caller);

          const inTurn = envelope.participants.filter(p => actionFor(envelope, p));
          expect(inTurn.length > 0).toBe(envelope.status === 'in_progress');
          if (envelope.status === 'in_progress' && envelope.ordering === 'sequential') {
            expect(
              envelope.participants.filter(p => p.role !== 'observer' && p.status === 'notified'),
            ).toEqual(inTurn);
          }
        }
        endings.add(envelope.status);
      }),
      { numRuns: 400 },
    );
    expect(endings).toEqual(new Set(['in_progress', 'completed', 'voided']));
  });
});
