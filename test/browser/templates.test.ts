import { expect, it } from 'vitest';
import { button, field, pickFiles, text } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { loanPdf, saveLoanTemplate, textOfPdf } from '../support/bulk-sends';
import { download, sendEnvelope, signatory } from '../support/envelopes';
import { loseReplies } from '../support/lost-replies';
import { signIn } from '../support/people';
import { dragByMouse, viewerIn } from '../support/viewer-screen';
import { waitFor } from '../support/wait-for';

const { sandbox, open } = await startBrowserSuite();
const [sender, borrower] = [await signIn(sandbox, 'kemper'), await signIn(sandbox)];
const stored = ({ id }) => sender.api('getTemplate', { id });
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

it('saves an envelope with the sender fixed and everyone else a slot', async () => {
  const { id } = await sendEnvelope(sender, {
    participants: [signatory(borrower), signatory(sender)],
  });
  const page = await open({ as: sender, path: `/envelope/${id}` });
  await button(page, 'Envelope options').click();
  await button(page, /^Save as template/).click();
  expect(await field(page, 'What to call this place').inputValue()).toBe('Signatory');
  await field(page, 'What to call this place').fill('Inquilino');
  await button(page, 'Save template').click();
  await page.waitForURL('**/template/*');

  expect(await stored({ id: page.url().split('/').at(-1) })).toMatchObject({
    name: 'Arrendamiento 2027',
    participants: [
      { slot: 'Inquilino', email: null },
      { slot: null, email: sender.email },
    ],
  });
});

it('places one field in two boxes, and a signature, beside the PDF’s own', async () => {
  const template = await saveLoanTemplate(sender);
  const page = await open({ as: sender, path: `/template/${template.id}` });
  await button(page, 'Place fields and signatures').click();
  await button(page, 'Add box').click();
  await button(page, 'New field').click();
  await field(page, 'Field name').fill('Vence');
  await choose(page, 'Date');
  await button(page, 'Place it').click();
  await dragByMouse(viewerIn(page).getByLabel('Vence, Date'), -190, 0);
  for (const content of ['Vence', /^Deudor/]) {
    await button(page, 'Add box').click();
    await button(page, content).click();
  }
  await text(page, '5 boxes').waitFor();
  expect(
    await viewerIn(page)
      .getByRole('button', { name: /^Folio/ })
      .count(),
  ).toBe(0);
  await button(page, 'Done').click();
  await text(page, 'Date · 2 boxes').waitFor();

  const { fields, marks, documents } = await stored(template);
  expect(marks).toMatchObject([{ participantId: template.slots[0].participantId }]);
  expect(fields.at(-1)).toMatchObject({ name: 'Vence', boxes: [{ x: 0 }, { x: 3000 }] });
  const filled = await sender.api('previewTemplateDocument', {
    id: template.id,
    documentId: documents[0].id,
    body: { values: { Vence: '31/01/2027' } },
  });
  expect(textOfPdf(filled).match(/31 de enero de 2027/g)).toHaveLength(2);
});

it('edits a template’s title, people, deadline and documents, and deletes it', async () => {
  const template = await saveLoanTemplate(sender);
  const page = await open({ as: sender, path: `/template/${template.id}` });
  await button(page, /^Name, title and message/).click();
  await button(page, 'Insert Monto').click();
  await sender.api('updateTemplate', { id: template.id, body: { message: 'From elsewhere' } });
  await button(page, 'Save').click();

  await button(page, 'Add participant').click();
  await field(page, 'What to call this place').fill('deudor');
  await button(page, 'Add').click();
  await text(page, 'Another place has this name').waitFor();
  await field(page, 'What to call this place').fill('Aval');
  await button(page, 'Add').click();
  await button(page, /^Deudor/).click();
  await button(page, 'Remove').click();
  await button(page.getByLabel('Remove Deudor?'), 'Remove').click();

  await button(page, /^Deadline and reminders/).click();
  await choose(page, '14 days');
  await button(page, 'Save').click();
  await pickFiles(button(page, 'Add documents'), { name: 'Pagaré.pdf', bytes: loanPdf(['Plazo']) });
  await button(page, /^Plazo/).waitFor();
  expect(await stored(template)).toMatchObject({
    title: 'Préstamo {{Folio}} {{Monto}}',
    message: 'From elsewhere',
    slots: [{ name: 'Aval' }],
    deadlineDays: 14,
  });

  await button(page, 'Delete template').click();
  await button(page, 'Delete').click();
  await page.waitForURL(`${sandbox.url}/`);
  expect(await sender.outcome('getTemplate', { id: template.id })).toBe('404 not_found');
});

it('keeps a form through a reload, sends it once, and starts the next one blank', async () => {
  const template = await saveLoanTemplate(sender);
  const page = await open({ as: sender, path: `/template/${template.id}/use` });
  await field(page, 'E-mail').fill(`${borrower.name} <once@example.com>`);
  await field(page, 'Folio').fill('F-0142');
  await field(page, 'Monto').fill('W'.repeat(300));
  await button(page, 'Send').click();
  await text(page, 'does not fit').waitFor();
  expect(await field(page, 'Tax ID (RFC)').getAttribute('aria-invalid')).toBe('true');
  await button(page, /^Preview/).click();
  await text(page, /Monto.*does not fit/).waitFor();
  await button(page, 'Back').click();
  await field(page, 'Tax ID (RFC)').fill(borrower.taxId);
  await field(page, 'Monto').fill('mil pesos');
  await button(page, /^Preview/).click();
  await viewerIn(page).getByText('mil pesos').waitFor({ state: 'attached' });
  await button(page, 'Back').click();

  const replies = await loseReplies(page, 'createFromTemplate');
  await button(page, 'Send').click();
  await button(page, 'Send now').click();
  await waitFor('a reply to be lost', async () => replies.lost > 0);
  await page.reload();
  replies.mend();
  await button(page, 'Send').click();
  await button(page, 'Send now').click();
  await page.waitForURL('**/envelope/*');

  const { items } = await sender.api('listEnvelopes');
  const sent = items.filter(({ templateId }) => templateId === template.id);
  expect(sent).toMatchObject([
    {
      title: 'Préstamo F-0142',
      participants: [{ email: 'once@example.com', name: borrower.name }],
    },
  ]);
  const original = await download(sender, sent[0].documents[0].id, 'original');
  expect(textOfPdf(original)).toBe('F-0142 mil pesos');

  await button(page, 'Envelope options').click();
  await button(page, /^Use again/).click();
  expect(await field(page, 'Folio').inputValue()).toBe('');
  expect(await field(page, 'E-mail').inputValue()).toBe('');
});

it('fills the document beside the form in a wide window', async () => {
  const { id } = await saveLoanTemplate(sender);
  const viewport = { width: 1440, height: 900 };
  const page = await open({ as: sender, path: `/template/${id}/use`, viewport });
  for (const folio of ['F-0001', 'Peña 2']) {
    await field(page, 'Folio').fill(folio);
    await viewerIn(page).getByText(folio).waitFor({ state: 'attached' });
  }
  expect(await viewerIn(page).getByText('F-0001').count()).toBe(0);
  expect(await field(page, 'Folio').and(page.locator(':focus')).count()).toBe(1);
});
