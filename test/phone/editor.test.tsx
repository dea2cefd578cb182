import { backend, launchApp } from './launch';

it('uploads several picked files under their own names, and a cancelled pick changes nothing', async () => {
  const { sandbox, signIn, fileOf, sha256 } = await backend();
  const creator = await signIn(sandbox);
  const drafts = async () => (await creator.api('listEnvelopes', { query: {} })).items;
  const { bytes } = await fileOf('Contrato.pdf');
  const names = ['Compañía "A" [final].pdf', '100% {listo} #2.pdf', 'a^b|c.pdf'];
  const app = await launchApp({ as: creator, path: '/draft/new' });

  await app.pickFiles('Add documents');
  expect(await drafts()).toHaveLength(0);

  await app.pickFiles('Add documents', ...names.map(name => ({ name, bytes })));
  await app.see('Draft saved');
  expect(await drafts()).toMatchObject([
    {
      title: 'Compañía "A" [final]',
      documents: names.map(fileName => ({ fileName, sha256: sha256(bytes) })),
    },
  ]);
});

it('takes the deadline from the system’s calendar', async () => {
  const { sandbox, signIn, createDraft } = await backend();
  const creator = await signIn(sandbox);
  const { id } = await createDraft(creator);
  const app = await launchApp({ as: creator, path: `/draft/${id}` });
  const { fireEvent } = require('@testing-library/react-native');
  const timestamp = new Date(2099, 2, 15, 9).getTime();

  await app.press('Deadline and reminders');
  const toggle = await app.screen.findByLabelText('Deadline', {}, { timeout: 45_000 });
  fireEvent(toggle, 'valueChange', true);
  if (require('react-native').Platform.OS === 'ios') {
    const calendar = app.screen.UNSAFE_getByType('RNDateTimePicker');
    fireEvent(calendar, 'change', { nativeEvent: { timestamp } });
  } else {
    app.device.nextDay = timestamp;
    await app.press('Last day to sign');
    await app.see('15 Mar 2099');
  }
  await app.press('Save');
  await app.see('Due 15 Mar 2099, 23:59');
});

it('keeps text typed offline and a failed upload over a restart, and finishes both', async () => {
  const { sandbox, signIn, createDraft, fileOf, signatory } = await backend();
  const creator = await signIn(sandbox);
  const { id } = await createDraft(creator, { participants: [signatory(creator)] });
  const earlier = await launchApp({ as: creator, path: `/draft/${id}` });
  await earlier.see('Draft saved');
  // The connection dies before the phone has noticed.
  earlier.device.radio.abort();
  await earlier.pickFiles('Add documents', await fileOf('Plano.pdf'));
  await earlier.see('Upload interrupted');
  await earlier.setAirplaneMode(true);
  await earlier.type('Message (optional)', 'Escrito sin red');
  await creator.api('updateEnvelope', { id, body: { title: 'Desde la oficina' } });

  const app = earlier.restart(`/draft/${id}`);
  await app.setAirplaneMode(false);
  await app.see('Retry the failed upload to send');
  expect(await app.button('Send')).toBe('disabled');
  await app.press('Retry');
  await app.see('Draft saved');
  expect(await creator.api('getEnvelope', { id })).toMatchObject({
    title: 'Desde la oficina',
    message: 'Escrito sin red',
    documents: [{ fileName: 'Contrato.pdf' }, { fileName: 'Plano.pdf' }],
  });
});
