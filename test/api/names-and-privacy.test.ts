import {
  approve,
  reviewer as asReviewer,
  signatory as asSignatory,
  sha256,
  sign,
} from '@test/support/envelopes';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { feedOf, openOffice, sealedWordsOf, send, signInAll } from './office';
import { clientOf } from '@test/support/client';

const office = await openOffice();
afterAll(() => office.close());

let creator, signer, other;
beforeEach(async () => {
  [creator, signer, other] = await signInAll(office, 'Creator', 'Signer', 'Other');
});

describe('a name', () => {
  it('of the sender stays as it was at sending', async () => {
    const envelope = await send(creator, [asSignatory(signer)]);
    await creator.api('updateMe', { body: { fullName: 'Renamed' } });
    const note = { id: envelope.documents[0].id, body: { page: 1, body: 'Clause 4' } };
    expect((await creator.api('postComment', note)).authorName).toBe('Creator');
    expect((await sign(signer, envelope)).ownerName).toBe('Creator');
    expect((await feedOf(signer, envelope))[0]).toMatchObject({ actorName: 'Creator' });

    const sealed = await sealedWordsOf(creator, envelope);
    expect(sealed).toContain('Creator');
    expect(sealed).not.toContain('Renamed');
  });

  it('of a participant is the one that the sender gave, everywhere', async () => {
    const named = asReviewer({ ...other, name: 'Lic. Urgate' });
    const envelope = await send(creator, [asSignatory(signer), named]);
    const note = { id: envelope.documents[0].id, body: { page: 1, body: 'Clause 4' } };
    expect((await other.api('postComment', note)).authorName).toBe('Lic. Urgate');
    await approve(other, envelope);
    expect((await feedOf(creator, envelope)).slice(1)).toMatchObject([
      { type: 'commented', actorName: 'Lic. Urgate', documentName: 'contract.pdf' },
      { type: 'approved', actorName: 'Lic. Urgate' },
    ]);
    expect(await sealedWordsOf(creator, await sign(signer, envelope))).not.toMatch(/\bOther\b/);
  });
});

it('seals the fact of a correction, and nothing that is a stranger’s or the creator’s own', async () => {
  const stranger = await office.signIn('Stranger', { email: 'stranger@mistyped.example' });
  const envelope = await send(creator, [asSignatory({ ...stranger, email: 'x@lost.invalid' })]);
  const correct = body =>
    creator.api('updateParticipant', {
      id: envelope.id,
      participantId: envelope.participants[0].id,
      body,
    });
  await correct({ email: stranger.email });
  await stranger.api('viewEnvelope', envelope);
  await creator.api('remindEnvelope', envelope);
  await creator.api('duplicateEnvelope', envelope);
  await correct(asSignatory(signer));

  const sealed = await sealedWordsOf(
    creator,
    await sign(signer, await signer.api('getEnvelope', envelope)),
  );
  expect(sealed).toContain(`s•••@m••• -> ${signer.email}`);
  expect(sealed).not.toMatch(/stranger|mistyped|lost\.invalid|duplicated|undelivered/i);
});

describe('a token that has ended', () => {
  it('gets no answer from a wait that it began before', async () => {
    const { token, id } = await signer.api('createApiToken', { body: { name: 'ERP' } });
    const waiting = clientOf(office, token).outcome('listEvents', {
      query: { wait: 25 },
    });
    await vi.waitUntil(async () => (await signer.api('listApiTokens')).items[0].lastUsedAt, 20_000);
    await signer.api('revokeApiToken', { id });
    await send(creator, [asSignatory(signer)]);
    expect(await waiting).toBe('401 unauthenticated');
  });

  it('can be a session that its device named by hash, but no API token', async () => {
    const { token } = await signer.api('createApiToken', { body: { name: 'ERP' } });
    for (const ended of [token, signer.token, signer.token]) {
      await office.nobody.api('endSession', { body: { tokenHash: sha256(Buffer.from(ended)) } });
    }
    expect(await signer.outcome('getMe')).toBe('401 unauthenticated');
    expect(await clientOf(office, token).outcome('getMe')).toBe('200');
  });
});
