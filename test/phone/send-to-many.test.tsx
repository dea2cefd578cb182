import { backend, launchApp } from './launch';

it('sends a sheet’s rows, and finds the batch again after a restart', async () => {
  const { sandbox, signIn, createDraft, signatory } = await backend();
  const sender = await signIn(sandbox);
  const draft = await createDraft(sender, {
    title: 'Préstamo {{Folio}}',
    participants: [signatory(sender)],
  });
  const { id } = await sender.api('createTemplate', {
    body: {
      name: 'Préstamo',
      envelopeId: draft.id,
      slots: { [draft.participants[0].id]: 'Deudor' },
    },
  });
  const rows = [1, 2].map(row => `Persona ${row};p${row}@example.com;${sender.taxId};00${row}`);
  const sheet = ['Deudor nombre;Deudor correo;Deudor RFC;Folio', ...rows].join('\r\n');

  let app = await launchApp({ as: sender, path: `/template/${id}` });
  await app.press('Send to many');
  await app.pickFiles('Choose a spreadsheet', { name: 'Enero.csv', bytes: Buffer.from(sheet) });
  await app.see('Préstamo 001');
  await app.press('Send 2 envelopes');
  await app.press('Send now');
  await app.see('2 of 2 sent');

  app = app.restart('/template');
  await app.see('Finished · 2 of 2 sent');
});
