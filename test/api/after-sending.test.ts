import { MAX_FOLLOW_UPS, MAX_RECIPIENTS_AN_HOUR } from '@core/limits';
import { sendEnvelopeMail } from '@server/features/mail/send-envelope-mail';
import { DAY_MS, HOUR_MS } from '@server/platform/time';
import { observer as asObserver, signatory as asSignatory, sign } from '@test/support/envelopes';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { outcomeOf } from '@test/support/client';
import {
  ANNEX,
  auditTrailOf,
  draft,
  feedOf,
  openOffice,
  PDF,
  send,
  signInAll,
  signingOf,
  statusesOf,
} from './office';

const office = await openOffice();
afterAll(() => office.close());

let creator, first, second, third;
beforeEach(async () => {
  [creator, first, second, third] = await signInAll(office, 'Creator', 'First', 'Second', 'Third');
});

const correction = ({ id, participants }, at, body) => ({
  id,
  participantId: participants[at].id,
  body,
});

async function remindersTo(person, envelope) {
  const mail = await office.mailAbout(envelope, person);
  return mail.filter(({ subject }) => subject.startsWith('Reminder: ')).length;
}

describe('mail', () => {
  const isUndelivered = async (person, envelope) =>
    (await person.api('getEnvelope', envelope)).participants[0].mailUndelivered;

  it('is in the reader’s language, or else the creator’s, and keeps typed text as text', async () => {
    await creator.api('updateMe', { body: { locale: 'es' } });
    const newcomer = { ...second, email: 'newcomer@example.com' };
    const typed = { title: '<b>Año</b>\r\nBcc: x@example.com', message: '<img src=x>' };
    const envelope = await send(creator, [asSignatory(newcomer), asObserver(first)], typed);

    const [mail] = await office.mailAbout(envelope, newcomer);
    expect(mail.subject).toBe('Creator te pide firmar “<b>Año</b> Bcc: x@example.com”');
    expect(mail.text).toContain('Necesitas tu e.firma');
    expect(mail.text).toContain(`\n${envelope.participants[0].invitationUrl}\n`);
    expect(mail.html).toContain('&lt;img src=x&gt;');
    expect(mail.html).not.toMatch(/<b>|<img/);
    expect((await office.mailAbout(envelope, first))[0].subject).toMatch(/^Creator shared/);
  });

  it('that is refused is shown to the creator alone, until the address is corrected', async () => {
    const mistyped = { ...first, email: 'first@example.invalid' };
    const envelope = await send(creator, [asSignatory(mistyped), asObserver(second)]);
    await office.runDueJobs();
    expect([await isUndelivered(creator, envelope), await isUndelivered(second, envelope)]).toEqual(
      [true, false],
    );
    expect((await feedOf(creator, envelope)).at(-1)).toMatchObject({
      type: 'mail_undelivered',
      subjectName: 'First',
      unread: true,
    });
    expect(await feedOf(second, envelope)).toHaveLength(1);
    await creator.api('updateParticipant', correction(envelope, 0, { email: first.email }));
    expect(await isUndelivered(creator, envelope)).toBe(false);
  });

  it('is waiting until the mail server has taken it', async () => {
    const mistyped = { ...second, email: 'second@example.invalid' };
    const { id } = await draft(creator, [asSignatory(first), asSignatory(mistyped)], {
      ordering: 'parallel',
    });
    const lastMail = async (reader = creator) =>
      (await reader.api('getEnvelope', { id })).participants.map(
        person => person.lastMail && `${person.lastMail.occasion} ${person.lastMail.status}`,
      );

    for (const [call, occasion] of [
      ['sendEnvelope', 'invitation'],
      ['remindEnvelope', 'reminder'],
    ]) {
      office.setFault('mail', { down: true });
      await creator.api(call, { id });
      await office.advance(HOUR_MS);
      expect(await lastMail()).toEqual([`${occasion} waiting`, `${occasion} waiting`]);
      office.setFault('mail', {});
      await office.advance(HOUR_MS);
      expect(await lastMail()).toEqual([`${occasion} sent`, `${occasion} failed`]);
    }
    expect(await lastMail(first)).toEqual([null, null]);
  });

  it('that was given up on is shown until one arrives', async () => {
    const envelope = await send(creator, [asSignatory(first)]);
    await office.runDueJobs();
    await sendEnvelopeMail.giveUp(office.services, { envelopeId: envelope.id, to: first.email });
    expect(await isUndelivered(creator, envelope)).toBe(true);
    await creator.api('remindEnvelope', envelope);
    await office.runDueJobs();
    expect(await isUndelivered(creator, envelope)).toBe(false);
  });
});

it('uses an envelope again, with its documents and people and nothing that they did', async () => {
  const fields = { files: [PDF, ANNEX], message: 'For January', deadlineAt: office.inMs(DAY_MS) };
  const envelope = await send(creator, [asSignatory(first), asObserver(second)], fields);
  await sign(first, envelope);
  await office.runDueJobs();

  const copy = await creator.api('duplicateEnvelope', envelope);
  expect(copy).toMatchObject({
    status: 'draft',
    message: 'For January',
    deadlineAt: null,
    signatures: [],
    documents: envelope.documents.map(({ sha256 }) => ({ sha256, signedStorageKey: null })),
    participants: [asSignatory(first), asObserver(second)],
  });
  expect(statusesOf(copy)).toEqual(['pending', 'pending']);
  expect((await auditTrailOf(office, envelope)).at(-1)).toBe('duplicated');
  expect((await sign(first, await creator.api('sendEnvelope', copy))).status).toBe('completed');
});

describe('a deadline', () => {
  it('can be moved, and voids the envelope when it passes', async () => {
    const envelope = await send(creator, [asSignatory(first), asSignatory(second)], {
      deadlineAt: office.inMs(HOUR_MS),
    });
    const change = body => creator.outcome('updateEnvelope', { id: envelope.id, body });
    expect(await change({ deadlineAt: office.inMs(-1) })).toBe('409 deadline_passed');
    expect(await change({ deadlineAt: null, title: 'Sale' })).toBe('409 not_draft');
    expect(await change({ deadlineAt: office.inMs(DAY_MS) })).toBe('200');
    await office.advance(2 * HOUR_MS);
    expect((await first.api('getEnvelope', envelope)).status).toBe('in_progress');

    await office.advance(DAY_MS);
    expect(await first.api('getEnvelope', envelope)).toMatchObject({
      status: 'voided',
      voidCause: 'deadline',
    });
    expect(await auditTrailOf(office, envelope)).toEqual(['sent', 'rescheduled', 'voided']);
    expect(await feedOf(second, envelope)).toMatchObject([{ type: 'voided', actorId: null }]);
    expect((await office.mailAbout(envelope, creator))[0].text).toContain('its deadline passed');
  });

  it('that is set after sending is mailed to those who must act', async () => {
    const participants = [asSignatory(first), asSignatory(second), asObserver(third)];
    const envelope = await send(creator, participants, { ordering: 'parallel' });
    await sign(first, envelope);
    await creator.api('updateEnvelope', {
      ...envelope,
      body: { deadlineAt: office.inMs(DAY_MS) },
    });
    const told = async person =>
      (await office.mailAbout(envelope, person)).some(({ subject }) =>
        /^New deadline/.test(subject),
      );
    expect(await Promise.all([first, second, third].map(told))).toEqual([false, true, false]);
  });

  it('stops signing even when the job that voids is late', async () => {
    const envelope = await send(creator, [asSignatory(first)], {
      deadlineAt: office.inMs(HOUR_MS),
    });
    await office.services.database
      .deleteFrom('jobs')
      .where('kind', '=', 'enforce-deadline')
      .execute();
    await office.advance(HOUR_MS);
    expect(await first.outcome('signEnvelope', await signingOf(first, envelope))).toBe(
      '409 deadline_passed',
    );
  });

  it('in the past stops sending', async () => {
    const envelope = await draft(creator, [asSignatory(first)], { deadlineAt: office.inMs(-1) });
    expect(await creator.outcome('sendEnvelope', envelope)).toBe('409 deadline_passed');
  });
});

describe('reminders', () => {
  it('go on request to whoever’s turn it is, once an hour', async () => {
    const envelope = await send(creator, [
      asSignatory(first),
      asSignatory(second),
      asObserver(third),
    ]);
    await creator.api('remindEnvelope', envelope);
    const again = await creator.request('remindEnvelope', envelope);
    expect(Number(again.headers.get('retry-after'))).toBeGreaterThan(3000);
    expect(await outcomeOf(again)).toBe('429 rate_limited');
    await office.advance(HOUR_MS);
    await creator.api('remindEnvelope', envelope);
    expect(
      await Promise.all([first, second, third].map(person => remindersTo(person, envelope))),
    ).toEqual([2, 0, 0]);
  });

  it('go by themselves, counted from each turn, until switched off', async () => {
    const envelope = await send(creator, [asSignatory(first), asSignatory(second)]);
    await office.advance(3 * DAY_MS);
    await office.advance(3 * DAY_MS);
    await office.advance(2 * DAY_MS);
    expect(await remindersTo(first, envelope)).toBe(2);

    await sign(first, envelope);
    await office.advance(2 * DAY_MS);
    expect(await remindersTo(second, envelope)).toBe(0);
    await office.advance(DAY_MS);
    await creator.api('updateEnvelope', { id: envelope.id, body: { reminderEveryDays: null } });
    await office.advance(10 * DAY_MS);
    expect([await remindersTo(first, envelope), await remindersTo(second, envelope)]).toEqual([
      2, 1,
    ]);
  });

  it('stop after 90 days in which no one acts', async () => {
    const envelope = await send(creator, [asSignatory(first)], { reminderEveryDays: 29 });
    for (let month = 0; month < 5; month++) await office.advance(29 * DAY_MS);
    expect(await remindersTo(first, envelope)).toBe(3);
  });
});

it('a creator cannot lengthen the audit trail until it no longer seals', async () => {
  const envelope = await send(creator, [asSignatory(first)]);
  const { id } = envelope;
  const earlier = Array.from({ length: MAX_FOLLOW_UPS - 1 }, () => ({
    id: crypto.randomUUID(),
    envelopeId: id,
    type: 'rescheduled',
    actorId: creator.id,
    details: '{}',
    createdAt: office.inMs(0),
  }));
  await office.services.database.insertInto('events').values(earlier).execute();
  await creator.api('updateParticipant', correction(envelope, 0, { name: 'Last' }));

  for (const [call, input] of [
    ['updateParticipant', correction(envelope, 0, { name: 'Refused' })],
    ['updateEnvelope', { id, body: { reminderEveryDays: 9 } }],
    ['remindEnvelope', { id }],
    ['duplicateEnvelope', { id }],
  ]) {
    expect(await creator.outcome(call, input)).toBe('409 too_many_follow_ups');
  }
  expect(await sign(first, envelope)).toMatchObject({
    status: 'completed',
    participants: [{ name: 'Last' }],
  });
  expect(await creator.api('duplicateEnvelope', { id })).toMatchObject({ status: 'draft' });
});

it('limits the people whom one account sends to in an hour', async () => {
  const limit = { max: MAX_RECIPIENTS_AN_HOUR, windowMs: HOUR_MS };
  await office.services.limiter.hit(`sending:${creator.id}`, limit, { uses: limit.max - 1 });
  const envelope = await draft(creator, [asSignatory(first), asSignatory(second)]);
  expect(await creator.outcome('sendEnvelope', envelope)).toBe('429 rate_limited');
  expect((await send(first, [asSignatory(second)])).status).toBe('in_progress');
  await office.advance(HOUR_MS);
  expect(await creator.outcome('sendEnvelope', envelope)).toBe('200');
});
