import { expect, it } from 'vitest';
import { button, field, pickFiles, signInOnPage, text } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { createDraft, fileOf, sendEnvelope, sha256, signatory } from '../support/envelopes';
import { goWithoutSignals, loseReplies } from '../support/lost-replies';
import { clientOf } from '../support/client';
import { signIn } from '../support/people';

const { sandbox, open } = await startBrowserSuite();
const fernando = await signIn(sandbox, 'fernando');
const UNCONFIRMED = 'Could not reach the server to confirm this';

async function openDraft(documents: string[] = []) {
  const me = await signIn(sandbox);
  const draft = await createDraft(me, {
    documents,
    participants: [me, fernando].map(one => signatory(one)),
  });
  const page = await open({ as: me, path: '/health' });
  await goWithoutSignals(page, `/draft/${draft.id}`);
  await text(page, 'Draft saved').waitFor();
  return { me, draft, page, stored: () => me.api('getEnvelope', { id: draft.id }) };
}

it('keeps an unconfirmed comment apart from the next, over a reload, and stores it once', async () => {
  const { id, documents } = await sendEnvelope(fernando, { participants: [signatory(fernando)] });
  const page = await open({ as: fernando, path: '/health' });
  const replies = await loseReplies(page, 'postComment');
  await goWithoutSignals(page, `/envelope/${id}/document/${documents[0].id}?page=1`);
  await text(page, 'No comments on this').waitFor();
  // The list would show that it has arrived.
  await page.route('**/comments', route =>
    route.request().method() === 'GET' ? route.abort() : route.continue(),
  );
  await field(page, 'Add a comment').fill('Check clause 4');
  await button(page, 'Post comment').click();
  await text(page, 'Sending…').waitFor();
  await field(page, 'Add a comment').fill('And clause 5');
  await text(page, UNCONFIRMED).waitFor();

  replies.mend();
  await page.reload();
  await text(page, UNCONFIRMED).waitFor();
  await button(page, 'Retry').last().click();
  await text(page, /Sending…|to confirm this/).waitFor({ state: 'hidden' });
  expect(await field(page, 'Add a comment').inputValue()).toBe('And clause 5');
  expect(await fernando.api('listComments', { id: documents[0].id })).toMatchObject({
    items: [{ body: 'Check clause 4' }],
  });
});

it('shows the secret of the one token that an unconfirmed try made', async () => {
  const page = await open({ as: fernando, path: '/account/tokens' });
  const replies = await loseReplies(page, 'createApiToken');
  await button(page, 'New token').click();
  await field(page, 'Name').fill('Payroll');
  await button(page, 'Create token').click();
  await text(page, UNCONFIRMED).waitFor();
  replies.mend();
  await button(page, 'Retry').click();
  const token = await page.getByTestId('secret').innerText();
  expect((await clientOf(sandbox, token).send('/me')).status).toBe(200);
  expect((await fernando.api('listApiTokens')).items).toHaveLength(1);
});

it('retries a revised file of the same name and size, in its own place', async () => {
  const { page, stored } = await openDraft();
  const { bytes } = await fileOf('Contrato.pdf');
  const [old, revised] = ['%1', '%2'].map(mark => ({
    name: 'Contrato.pdf',
    bytes: Buffer.concat([bytes, Buffer.from(`\n${mark}\n`)]),
  }));
  await pickFiles(button(page, 'Add documents'), old);
  await button(page, /^Contrato.pdf 2 pages/).waitFor();
  await page.route('**/documents', route => route.abort(), { times: 3 });
  await pickFiles(button(page, 'Add documents'), revised, await fileOf('Anexo.pdf'));
  await button(page, /^Anexo.pdf 2 pages/).waitFor();
  expect(await button(page, 'Send').isDisabled()).toBe(true);

  await button(page, 'Retry').click();
  await text(page, 'Draft saved').waitFor();
  expect((await stored()).documents).toMatchObject([
    { sha256: sha256(old.bytes) },
    { sha256: sha256(revised.bytes) },
    { fileName: 'Anexo.pdf' },
  ]);
});

it.each([
  ['Plano.pdf', ['Plano.pdf']],
  ['Otro.pdf', ['Plano.pdf', 'Otro.pdf']],
])('blocks Send over a reload until Retry, for which %s is chosen', async (chosen, expected) => {
  const { page, stored } = await openDraft();
  const plan = await fileOf('Plano.pdf');
  const replies = await loseReplies(page, 'uploadDocument');
  await pickFiles(button(page, 'Add documents'), plan);
  await text(page, 'Upload interrupted').waitFor();

  replies.mend();
  await page.reload();
  await text(page, 'Retry asks for the file again').waitFor();
  expect(await button(page, 'Send').isDisabled()).toBe(true);
  await pickFiles(button(page, 'Retry'), { ...plan, name: chosen });
  await text(page, 'Draft saved').waitFor();
  expect((await stored()).documents.map(({ fileName }) => fileName)).toEqual(expected);
});

it('sends nothing once another device has removed a document and a person', async () => {
  const { me, draft, page, stored } = await openDraft(['A.pdf', 'B.pdf']);
  await button(page, 'Send').click();
  await text(page, '2 documents to 2 participants').waitFor();
  await me.api('deleteDocument', { id: draft.documents[1].id });
  await me.api('removeParticipant', { id: draft.id, participantId: draft.participants[0].id });
  await button(page, 'Send now').click();
  await button(page, 'Review').click();
  expect((await stored()).status).toBe('draft');

  await text(page, 'B.pdf').waitFor({ state: 'hidden' });
  await button(page, 'Send').click();
  await text(page, '1 document to 1 participant').waitFor();
  await button(page, 'Send now').click();
  await text(page, 'In progress · 0 of 1 signed').waitFor();
});

it('sends nothing that changed while the request was on its way', async () => {
  const { me, draft, page, stored } = await openDraft(['A.pdf']);
  await page.route('**/send', async route => {
    await me.api('updateEnvelope', { id: draft.id, body: { message: 'Unseen' } });
    await route.continue();
  });
  await button(page, 'Send').click();
  await button(page, 'Send now').click();
  await button(page, 'Review').waitFor();
  expect((await stored()).status).toBe('draft');
});

it('removes and deletes, with no error, what another device already has', async () => {
  const { me, draft, page } = await openDraft(['A.pdf']);
  await button(page, /^A.pdf/).click();
  await me.api('deleteDocument', { id: draft.documents[0].id });
  await button(page, 'Remove').click();
  await text(page, 'A.pdf').waitFor({ state: 'hidden' });
  await text(page, 'Draft saved').waitFor();

  await button(page, 'Delete draft').click();
  await button(page, 'Delete').hover();
  await me.api('deleteEnvelope', { id: draft.id });
  await button(page, 'Delete').click();
  await text(page, 'No envelopes yet').waitFor();
});

it('saves what was typed as the sign-in expired, once the person is back', async () => {
  const { me, draft, page } = await openDraft();
  const otherDevice = await signIn(sandbox, 'xochilt', { email: me.email });
  await page.route(`**/envelopes/${draft.id}`, async route => {
    if (route.request().method() === 'PATCH') await me.send('/auth/sign-out', { method: 'POST' });
    await route.continue();
  });
  await field(page, 'Message (optional)').fill('Para el lunes');
  await signInOnPage(page, sandbox, { email: me.email });
  await text(page, 'Draft saved').waitFor();
  expect(await field(page, 'Message (optional)').inputValue()).toBe('Para el lunes');
  expect((await otherDevice.api('getEnvelope', { id: draft.id })).message).toBe('Para el lunes');
});
