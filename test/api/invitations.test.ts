import { observer as asObserver, signatory as asSignatory, sign } from '@test/support/envelopes';
import { codeFrom } from '@test/support/people';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { ANNEX, draft, openOffice, PDF, send, signInAll, withReason } from './office';
import { clientOf } from '@test/support/client';

const office = await openOffice();
afterAll(() => office.close());
const { nobody } = office;
const [creator, signer, other] = await signInAll(office, 'Creator', 'Signer', 'Other');

const newcomer = () => ({
  ...signer,
  name: 'Xochilt Casas',
  email: `x${randomUUID()}@example.com`,
});
const linkOf = ({ invitationUrl }) => ({ token: invitationUrl.split('/').at(-1) });

async function signInBy(participant) {
  const link = linkOf(participant);
  const code = await codeFrom(office, participant.email, () =>
    nobody.api('requestInvitationCode', link),
  );
  return nobody.api('verifyCode', { body: { invitation: link.token, code } });
}

it('mails each participant a link of their own, which only the sender can also copy', async () => {
  const unsent = await draft(creator, [asSignatory(signer), asObserver(other)]);
  const urlsIn = envelope => envelope.participants.map(({ invitationUrl }) => invitationUrl);
  expect(urlsIn(unsent)).toEqual([null, null]);

  const urls = urlsIn(await creator.api('sendEnvelope', unsent));
  expect(new Set(urls).size).toBe(2);
  expect((await office.mailAbout(unsent, signer))[0].text).toContain(`\n${urls[0]}\n`);
  expect((await office.mailAbout(unsent, other))[0].text).toContain(`\n${urls[1]}\n`);
  expect(urlsIn(await signer.api('getEnvelope', unsent))).toEqual([null, null]);
});

it('says who asks for what, and grants nothing', async () => {
  const envelope = await send(creator, [asSignatory(signer)], { files: [PDF, ANNEX] });
  const link = linkOf(envelope.participants[0]);
  expect(await nobody.api('getInvitation', link)).toEqual({
    participantId: envelope.participants[0].id,
    senderName: 'Creator',
    senderEmail: creator.email,
    teamName: null,
    teamLogoUrl: null,
    title: 'Lease',
    role: 'signatory',
    method: 'efirma',
    maskedEmail: 'x•••@example.com',
    documentCount: 2,
    deadlineAt: null,
    status: 'in_progress',
    awaited: true,
  });
  const holder = clientOf(office, link.token);
  expect(await holder.outcome('getEnvelope', envelope)).toBe('401 unauthenticated');
  const othersCode = { invitation: link.token, code: await office.codeFor(other.email) };
  expect(await nobody.outcome('verifyCode', { body: othersCode })).toBe('401 invalid_code');
  expect(await creator.api('getEnvelope', envelope)).toEqual(envelope);
});

it('signs a newcomer in under the name that the sender gave, and renames nobody', async () => {
  const participants = [asSignatory(newcomer()), asObserver({ ...other, name: 'Lender' })];
  const envelope = await send(creator, participants);
  const [first, second] = await Promise.all(envelope.participants.map(signInBy));
  expect([first.user.fullName, second.user.fullName]).toEqual(['Xochilt Casas', 'Other']);
  const opened = await clientOf(office, first.token).api('getEnvelope', envelope);
  expect(opened.myAction).toBe('sign');
});

it('asks no more of someone who has signed, or once the envelope is voided', async () => {
  const envelope = await send(creator, [asSignatory(signer), asSignatory(other)]);
  const awaited = () =>
    Promise.all(
      envelope.participants.map(
        async person => (await nobody.api('getInvitation', linkOf(person))).awaited,
      ),
    );
  await sign(signer, envelope);
  expect(await awaited()).toEqual([false, true]);
  await creator.api('voidEnvelope', withReason(envelope));
  expect(await awaited()).toEqual([false, false]);
});

it('ends with a corrected address, and outlasts a corrected name', async () => {
  const envelope = await send(creator, [asSignatory(newcomer())]);
  const [participant] = envelope.participants;
  const link = linkOf(participant);
  const correct = body =>
    creator.api('updateParticipant', { id: envelope.id, participantId: participant.id, body });
  expect(linkOf(await correct({ name: 'Xochilt Casas Chavez' }))).toEqual(link);

  const code = await office.codeFor(participant.email);
  const moved = await correct({ email: signer.email });
  expect([
    await nobody.outcome('getInvitation', link),
    await nobody.outcome('requestInvitationCode', link),
    await nobody.outcome('verifyCode', { body: { invitation: link.token, code } }),
  ]).toEqual(Array(3).fill('404 not_found'));
  expect((await signInBy(moved)).user.id).toBe(signer.id);
});

it('takes an address or an invitation with a code, never both or neither', async () => {
  const code = '12345678';
  for (const body of [{ code }, { code, email: signer.email, invitation: '0'.repeat(32) }]) {
    const { error } = await (await nobody.request('verifyCode', { body })).json();
    expect(error).toMatchObject({ code: 'invalid_request', field: 'email' });
  }
});
