import { expect, it } from 'vitest';
import { button, field, pickFiles, text } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { loanPdf, saveLoanTemplate, textOfPdf } from '../support/bulk-sends';
import { dropFiles } from '../support/drop';
import { download, fileOf, sendEnvelope, signatory } from '../support/envelopes';
import { loseReplies } from '../support/lost-replies';
import { signIn } from '../support/people';
import { addMember, foundTeam } from '../support/teams';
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
  await text(page, 'Date · Page 1, and 1 more box').waitFor();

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
  await viewerIn(page).getByLabel('Folio, Blank').waitFor();
  for (const folio of ['F-0001', 'Peña 2']) {
    await field(page, 'Folio').fill(folio);
    await viewerIn(page).getByText(folio).waitFor({ state: 'attached' });
  }
  await viewerIn(page).getByLabel('Monto, Blank').waitFor();
  expect(
    await viewerIn(page)
      .getByText(/F-0001|Folio/)
      .count(),
  ).toBe(0);
  expect(await field(page, 'Folio').and(page.locator(':focus')).count()).toBe(1);
});

it('sends what the form shows while another tab fills it in for someone else', async () => {
  const { id } = await saveLoanTemplate(sender);
  await sendEnvelope(sender, { participants: [signatory(borrower)] });
  const page = await open({ as: sender, path: `/template/${id}/use` });
  await field(page, 'E-mail').fill(borrower.email.split('@')[0]);
  await button(page, new RegExp(borrower.email)).click();
  await field(page, 'Folio').fill('F-1');
  await field(page, 'Monto').fill('mine');

  const tab = await page.context().newPage();
  await tab.goto(`/template/${id}/use`);
  await field(tab, 'E-mail').fill('other@example.com');
  await field(tab, 'Monto').fill('theirs');
  await page.waitForFunction('localStorage["lacre.v1.state"].includes("theirs")');

  await page.bringToFront();
  await button(page, 'Send').click();
  await button(page, 'Send now').click();
  await page.waitForURL('**/envelope/*');
  const sent = await sender.api('getEnvelope', { id: page.url().split('/').at(-1) });
  expect(sent.participants).toMatchObject([
    { email: borrower.email, expectedTaxId: borrower.taxId },
  ]);
  expect(textOfPdf(await download(sender, sent.documents[0].id, 'original'))).toBe('F-1 mine');
});

it('holds a form back offline, and when its template changes under the question', async () => {
  const { id } = await saveLoanTemplate(sender, { files: [loanPdf(['Folio'])] });
  const page = await open({ as: sender, path: `/template/${id}/use` });
  await field(page, 'E-mail').fill('Ana <ana@example.com>');
  await page.context().setOffline(true);
  await field(page, 'Tax ID (RFC)').fill(borrower.taxId);
  await field(page, 'Folio').fill('F-7');
  await page.getByRole('button', { name: 'Send', disabled: true }).waitFor();
  await page.context().setOffline(false);

  await button(page, 'Send').click();
  await text(page, 'Préstamo F-7').waitFor();
  await sender.api('updateTemplate', { id, body: { title: 'Mutuo {{Folio}}' } });
  await button(page, 'Send now').click();
  await text(page, 'The template has changed').waitFor();
  await button(page, 'Cancel').click();
  await button(page, 'Send').click();
  await text(page, 'Mutuo F-7').waitFor();
  await sender.api('deleteTemplate', { id });
  await text(page, 'This does not exist').waitFor();
  expect(await button(page, 'Send now').count()).toBe(0);
});

it('replaces a PDF, tells of boxes that lost their page, and takes dropped files', async () => {
  const template = await saveLoanTemplate(sender, { files: [loanPdf(['Folio'], 2)] });
  const { id, documents } = template;
  const area = { documentId: documents[0].id, x: 0, y: 0, width: 3000, height: 200 };
  const boxes = [1, 2].map(page => ({ page, ...area }));
  await sender.api('updateTemplate', { id, body: { fields: [{ name: 'Vence', boxes }] } });
  const page = await open({ as: sender, path: `/template/${id}` });
  await button(page, /^Contrato\.pdf/).click();
  await pickFiles(button(page, /^Replace the PDF/), { name: 'Corto.pdf', bytes: loanPdf() });
  await text(page, 'Place 1 box again').waitFor();

  const letter = { name: 'Carta.docx', bytes: Buffer.from('PK') };
  await dropFiles(page, 'to add them', letter, await fileOf('Anexo.pdf'));
  await text(page, 'Carta.docx: Only PDF files').waitFor();
  await button(page, /^Anexo\.pdf/).waitFor();
  const after = await stored(template);
  expect(after.documents).toMatchObject([{ fileName: 'Corto.pdf' }, { fileName: 'Anexo.pdf' }]);
  expect(after.fields[0]).toMatchObject({ name: 'Vence', boxes: [boxes[0]] });
});

it('saves a team’s envelope for the team, whose members see where a field lies', async () => {
  const [admin, member] = [await signIn(sandbox, 'kemper'), await signIn(sandbox)];
  const team = await foundTeam(admin);
  await addMember(admin, team, member);
  const { id } = await sendEnvelope(admin, {
    teamId: team.id,
    documents: [{ name: 'Forma.pdf', bytes: loanPdf(['Text1'], 3) }],
    participants: [signatory(borrower)],
  });
  const page = await open({ as: admin, path: `/envelope/${id}` });
  await button(page, 'Envelope options').click();
  await button(page, /^Save as template/).click();
  await page.getByRole('radio', { name: team.name, checked: true }).waitFor();
  await button(page, 'Save template').click();
  await page.waitForURL('**/template/*');
  const [template] = (await member.api('listTemplates')).items;
  const box = {
    documentId: template.documents[0].id,
    page: 2,
    x: 0,
    y: 0,
    width: 900,
    height: 200,
  };
  const body = { fields: [{ name: 'Plazo', boxes: [box] }] };
  await admin.api('updateTemplate', { id: template.id, body });

  const theirs = await open({ as: member, path: `/template/${template.id}` });
  await button(theirs, 'Text1 Text · Page 1, and 2 more boxes').waitFor();
  expect(await button(theirs, /^(Delete template|Add |Place fields|Name, title)/).count()).toBe(0);
  await button(theirs, 'Plazo Text · Page 2').click();
  await theirs.waitForURL('**/document/*?page=2');
  await viewerIn(theirs).getByRole('note', { name: 'Plazo, Text' }).waitFor();
});
