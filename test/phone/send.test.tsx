import { backend, launchApp } from './launch';

it('sends no document that the editor has not shown', async () => {
  const { sandbox, signIn, createDraft, signatory, upload, fileOf } = await backend();
  const creator = await signIn(sandbox);
  const { id } = await createDraft(creator, { participants: [signatory(creator)] });
  const app = await launchApp({ as: creator, path: `/draft/${id}` });
  await app.see('Draft saved');

  // As an upload does that was removed while the server was checking it.
  await upload(creator, id, await fileOf('Nómina.pdf'));
  await app.press('Send');
  await app.press('Send now');
  await app.see(/Your turn|This draft has changed/);
  expect(await creator.api('getEnvelope', { id })).toMatchObject({ status: 'draft' });

  await app.press('Cancel');
  await app.see('Nómina.pdf');
  await app.press('Send');
  await app.see('You are sending 2 documents');
  await app.press('Send now');
  await app.see('Your turn');
});
