import { backend, launchApp } from './launch';

it('sends no document that arrived while the question covered the editor', async () => {
  const { sandbox, signIn, createDraft, signatory, upload } = await backend();
  const creator = await signIn(sandbox);
  const { id } = await createDraft(creator, { participants: [signatory(creator)] });
  const app = await launchApp({ as: creator, path: `/draft/${id}` });
  await app.see('Draft saved');
  await app.press('Send');
  await app.see('You are sending 1 document');

  await upload(creator, id, 'Nómina.pdf');
  await app.see('This draft has changed');
  expect(await app.button('Send now')).toBe('absent');

  await app.press('Review');
  await app.see('Nómina.pdf');
  await app.press('Send');
  await app.see('You are sending 2 documents');
  await app.press('Send now');
  await app.see('Your turn');
});

it('hands a participant’s link to the system’s share sheet', async () => {
  const { sandbox, signIn, sendEnvelope, signatory } = await backend();
  const [creator, signer] = [await signIn(sandbox), await signIn(sandbox, 'fernando')];
  const { id, participants } = await sendEnvelope(creator, { participants: [signatory(signer)] });
  const app = await launchApp({ as: creator, path: `/envelope/${id}` });
  const share = jest.spyOn(require('react-native').Share, 'share').mockResolvedValue({});
  await app.press('Envelope options');
  await app.press('Share a link');
  await app.press(/^Share .*Fernando/);
  expect(share).toHaveBeenCalledWith({
    message: `${creator.name} asks you to sign “Arrendamiento 2027”\n${participants[0].invitationUrl}`,
  });
});
