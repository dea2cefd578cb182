import { MAX_RECIPIENTS_AN_HOUR } from '@core/limits';
import { DAY_MS, HOUR_MS } from '@server/platform/time';
import {
  approve,
  download,
  observer as asObserver,
  reviewer as asReviewer,
  signatory as asSignatory,
  sign,
  whenSealed,
} from '@test/support/envelopes';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  auditTrailOf,
  feedOf,
  openOffice,
  OTHER_TAX_ID,
  sealedWordsOf,
  send,
  settled,
  signInAll,
  statusesOf,
} from './office';
import { formOf } from '@test/support/client';

const office = await openOffice();
afterAll(() => office.close());

let creator, first, second, third;
beforeEach(async () => {
  [creator, first, second, third] = await signInAll(office, 'Creator', 'First', 'Second', 'Third');
});

const about = ({ id, participants }, at, body?) => ({
  id,
  participantId: participants[at].id,
  body,
});
const correct = (...input) => creator.outcome('updateParticipant', about(...input));
const latest = envelope => creator.api('getEnvelope', envelope);
const mistyped = person => asSignatory(person, 'party', OTHER_TAX_ID);

async function verdictOn(envelope) {
  const { documents } = await whenSealed(creator, envelope);
  const form = formOf({}, await download(creator, documents[0].id, 'signed'));
  return (await office.nobody.api('verifyFile', { form })).verdict;
}

describe('a correction', () => {
  it('takes the envelope from the old address and invites the new one', async () => {
    const envelope = await send(creator, [mistyped(first)]);
    await first.api('viewEnvelope', envelope);
    const corrected = await creator.api(
      'updateParticipant',
      about(envelope, 0, asSignatory(second)),
    );
    expect(corrected).toMatchObject({ email: second.email, status: 'notified', viewedAt: null });

    expect(await first.outcome('getEnvelope', envelope)).toBe('404 not_found');
    expect(await first.outcome('downloadOriginal', envelope.documents[0])).toBe('404 not_found');
    expect(await first.api('listEnvelopes')).toMatchObject({ items: [], toActCount: 0 });
    expect(await first.api('listEvents')).toMatchObject({ items: [], unreadCount: 0 });

    expect(await office.mailAbout(envelope, second)).toHaveLength(1);
    expect(await feedOf(second, envelope)).toMatchObject([
      { type: 'corrected', subjectName: 'Second', yourTurn: true },
    ]);
    expect((await sign(second, await latest(envelope))).status).toBe('completed');
  });

  it('mends a tax ID, a company and a method after an approval, and the result verifies', async () => {
    const wrong = {
      ...asSignatory(first, 'legal_representative', OTHER_TAX_ID),
      method: 'autograph',
      representedTaxId: 'H&E951128469',
    };
    const envelope = await approve(second, await send(creator, [wrong, asReviewer(second)]));
    const right = {
      expectedTaxId: first.taxId,
      method: 'efirma',
      representedTaxId: 'EKU9003173C9',
    };
    expect(await correct(envelope, 0, right)).toBe('200');
    expect(await verdictOn(await sign(first, await latest(envelope)))).toBe('valid');
  });

  it('mends a second reviewer whose mail bounces', async () => {
    const lost = asReviewer({ ...third, email: 'third@example.invalid' });
    const envelope = await send(creator, [asSignatory(first), asReviewer(second), lost]);
    await approve(second, envelope);
    expect((await settled(creator, envelope)).participants[2].mailUndelivered).toBe(true);
    expect(await correct(envelope, 1, { email: 'new@example.com' })).toBe('409 not_correctable');
    expect(await correct(envelope, 2, { email: third.email })).toBe('200');
    expect(await verdictOn(await sign(first, await approve(third, envelope)))).toBe('valid');
  });

  it('after a signature, changes only what the statement does not say', async () => {
    const envelope = await send(creator, [
      asSignatory(first),
      { ...asSignatory(second, 'legal_representative'), representedTaxId: 'EKU9003173C9' },
      { ...asSignatory(third), method: 'autograph' },
    ]);
    expect(await correct(envelope, 2, { character: 'witness' })).toBe('409 not_draft');
    await sign(first, envelope);

    for (const [at, frozen] of [
      [0, { email: 'new@example.com' }],
      [0, { name: 'Tenant' }],
      [1, { expectedTaxId: OTHER_TAX_ID }],
      [1, { representedTaxId: null }],
      [1, { method: 'autograph' }],
      [2, { email: 'new@example.com' }],
    ]) {
      expect(await correct(envelope, at, frozen), JSON.stringify(frozen)).toBe(
        '409 not_correctable',
      );
    }
    expect(await correct(envelope, 1, { email: first.email })).toBe('409 duplicate_email');
    expect(await correct(envelope, 2, asSignatory(third))).toBe('200');
    const free = { email: 'new@example.com', name: 'Tenant', representedName: 'Kemper' };
    expect(await correct(envelope, 1, free)).toBe('200');
    expect(await auditTrailOf(office, envelope)).toEqual(['sent', 'signed', 'corrected']);

    const direct = office.services.database
      .updateTable('participants')
      .set({ expectedTaxId: OTHER_TAX_ID })
      .where('id', '=', envelope.participants[1].id);
    await expect(direct.execute()).rejects.toThrow('Signed records cannot be changed');
  });
});

describe('a mistyped observer', () => {
  it.each([
    ['updateParticipant', { email: 'accounts@example.com', name: 'Accounts' }],
    ['removeParticipant', undefined],
  ])('loses the envelope at once by %s, and is masked in the signed PDF', async (call, body) => {
    const stranger = await office.signIn('Stranger', {
      email: `stranger@${call.toLowerCase()}.example`,
    });
    const people = [asObserver(stranger), asSignatory(first), asSignatory(second)];
    const envelope = await send(creator, people);
    await stranger.api('viewEnvelope', envelope);
    await sign(first, envelope);
    await creator.api(call, about(envelope, 0, body));

    const token = envelope.participants[0].invitationUrl.split('/').at(-1);
    expect(await stranger.outcome('getInvitation', { token })).toBe('404 not_found');
    expect((await stranger.api('listEnvelopes')).items).toEqual([]);
    expect(await stranger.api('listEvents', { query: { changesSince: '0' } })).toMatchObject({
      items: [],
      changes: expect.arrayContaining([
        { subject: 'envelope', envelopeId: envelope.id, revision: null },
      ]),
    });

    expect(await verdictOn(await sign(second, envelope))).toBe('valid');
    expect(await stranger.outcome('downloadSigned', envelope.documents[0])).toBe('404 not_found');
    expect(await office.mailAbout(envelope, stranger)).toHaveLength(1);
    const sealed = await sealedWordsOf(creator, envelope);
    expect(sealed).toContain('s•••@');
    expect(sealed).not.toMatch(/stranger/i);
  });

  it('is removed by the creator alone, while in progress, and leaves no gap in a copy', async () => {
    const envelope = await send(creator, [
      asObserver(second),
      asObserver(third),
      asSignatory(first),
    ]);
    const remove = (caller, at) => caller.outcome('removeParticipant', about(envelope, at));
    expect(await remove(first, 0)).toBe('403 forbidden');
    expect(await remove(creator, 0)).toBe('204');
    const copy = await creator.api('duplicateEnvelope', envelope);
    expect(copy.participants.map(({ orderIndex }) => orderIndex)).toEqual([0, 1]);

    const direct = at =>
      office.services.database
        .deleteFrom('participants')
        .where('id', '=', envelope.participants[at].id)
        .execute();
    await expect(direct(2)).rejects.toThrow('Signed records cannot be changed');
    await sign(first, envelope);
    expect(await remove(creator, 1)).toBe('409 not_draft');
    await expect(direct(1)).rejects.toThrow('Signed records cannot be changed');
  });
});

describe('correcting and sending again', () => {
  const REASON = 'A wrong character in the tax ID';
  const resending = (envelope, at, changes) => about(envelope, at, { ...changes, reason: REASON });
  const mailTo = async ({ email }) => (await office.runDueJobs(), await office.mailTo(email));

  it('voids, copies, corrects and sends, and tells those who had signed why', async () => {
    const fields = { message: 'Final', deadlineAt: office.inMs(DAY_MS), reminderEveryDays: 7 };
    const old = await sign(
      first,
      await send(creator, [asSignatory(first), mistyped(second), asSignatory(third)], fields),
    );
    const request = resending(old, 1, { expectedTaxId: second.taxId });
    const copy = await creator.api('correctAndResend', request);

    expect(copy).toMatchObject({
      ...fields,
      status: 'in_progress',
      signatures: [],
      documents: [{ sha256: old.documents[0].sha256 }],
    });
    expect(statusesOf(copy)).toEqual(['notified', 'pending', 'pending']);
    expect(await first.api('getEnvelope', old)).toMatchObject({
      status: 'voided',
      voidReason: REASON,
      replacedById: copy.id,
      signatures: old.signatures,
      participants: [{ status: 'done' }, { expectedTaxId: OTHER_TAX_ID }, {}],
    });
    const told = (await mailTo(first)).find(({ text }) => text.includes(REASON));
    expect(told.subject).toBe('“Lease” was corrected and sent again');
    expect(told.text).toContain('does not carry over');
    expect(told.text).toContain(copy.participants[0].invitationUrl);
    expect(await office.mailAbout(copy, third)).toEqual([]);

    expect(await creator.outcome('correctAndResend', request)).toBe('409 not_in_progress');
    for (const signer of [first, second, third]) await sign(signer, copy);
    expect(await verdictOn(copy)).toBe('valid');
  });

  it('leaves a mistyped address neither envelope, and no word of why', async () => {
    const people = [asSignatory(first), { ...asSignatory(third), method: 'autograph' }];
    const old = await sign(first, await send(creator, people, { ordering: 'parallel' }));
    const copy = await creator.api('correctAndResend', resending(old, 1, { email: second.email }));
    expect((await second.api('getEnvelope', copy)).myAction).toBe('sign');
    expect((await third.api('listEnvelopes')).items).toEqual([]);
    expect(await third.outcome('downloadOriginal', old.documents[0])).toBe('404 not_found');
    expect(await office.mailAbout(old, third)).toHaveLength(1);
  });

  it('promises no new envelope to a signer who is not in it', async () => {
    const old = await sign(first, await send(creator, [asSignatory(first), asSignatory(second)]));
    const copy = await creator.api('correctAndResend', resending(old, 0, { email: third.email }));
    expect((await mailTo(first))[0].subject).toBe('“Lease” was voided');
    expect((await first.api('getEnvelope', old)).signatures).toHaveLength(1);
    expect(await first.outcome('getEnvelope', copy)).toBe('404 not_found');
  });

  it('does nothing unless all of it can be done', async () => {
    const old = await send(creator, [asSignatory(first), mistyped(second)]);
    const resend = changes => creator.outcome('correctAndResend', resending(old, 1, changes));
    expect(await resend({})).toBe('400 invalid_request');
    expect(await resend({ email: first.email })).toBe('409 duplicate_email');
    const allowance = { max: MAX_RECIPIENTS_AN_HOUR, windowMs: HOUR_MS };
    await office.services.limiter.hit(`sending:${creator.id}`, allowance, {
      uses: allowance.max - 2,
    });
    expect(await resend({ email: third.email })).toBe('429 rate_limited');
    expect((await creator.api('listEnvelopes')).items).toEqual([old]);
  });
});
