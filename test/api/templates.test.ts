import { DAY_MS } from '@server/platform/time';
import { loanPdf, saveLoanTemplate, textOfPdf } from '@test/support/bulk-sends';
import { formOf } from '@test/support/client';
import { download, observer, sha256, sign, signatory, whenSealed } from '@test/support/envelopes';
import { addMember, foundTeam, teamClient } from '@test/support/teams';
import { afterAll, describe, expect, it } from 'vitest';
import {
  ANNEX,
  auditTrailOf,
  draft,
  openOffice,
  OTHER_TAX_ID,
  PDF,
  send,
  signInAll,
} from './office';

const office = await openOffice({ now: '2027-03-02T18:00:00Z' });
afterAll(() => office.close());
const [author, borrower, colleague] = await signInAll(office, 'Author', 'Borrower', 'Colleague');

const BOX = { page: 1, x: 1000, y: 5000, width: 4000, height: 400 };
const ENTRY = {
  people: { Deudor: { email: borrower.email, name: 'Borrower', expectedTaxId: borrower.taxId } },
  values: { Folio: '0142', Monto: '250000' },
};
const useOf = ({ id }, changes = {}) => ({ id, body: { ...ENTRY, ...changes } });
const refusalOf = async response => (await (await response).json()).error;
const countEnvelopes = async () =>
  (await office.services.database.selectFrom('envelopes').select('id').execute()).length;

describe('saving a template', () => {
  it('keeps all but who the slots were, and turns the deadline into days', async () => {
    const representative = {
      ...signatory(borrower, 'legal_representative'),
      representedTaxId: 'EKU9003173C9',
      representedName: 'Kemper',
    };
    const source = await draft(author, [representative, observer(colleague)], {
      files: [loanPdf(), ANNEX],
      message: 'For {{ folio }} in {{Ciudad}}',
      ordering: 'parallel',
      deadlineAt: office.inMs(7 * DAY_MS),
      reminderEveryDays: 2,
    });
    const participantId = source.participants[0].id;
    const marks = [{ ...BOX, participantId, documentId: source.documents[1].id }];
    await author.api('setMarks', { id: source.id, body: { marks } });
    const template = await author.api('createTemplate', {
      body: { name: 'Loan', envelopeId: source.id, slots: { [participantId]: 'Deudor' } },
    });
    expect(template.fields.map(({ name }) => name)).toEqual(['Folio', 'Monto', 'Ciudad']);
    expect(template).toMatchObject({ deadlineDays: 7, slots: [{ name: 'Deudor' }] });
    expect(JSON.stringify(template)).not.toMatch(/Borrower|Kemper|EKU|CACX/);

    const values = { ...ENTRY.values, Ciudad: 'León' };
    const made = await author.api('createFromTemplate', useOf(template, { values }));
    expect(made).toMatchObject({
      status: 'draft',
      templateId: template.id,
      message: 'For 0142 in León',
      ordering: 'parallel',
      deadlineAt: `${office.inMs(8 * DAY_MS).slice(0, 10)}T05:59:59.000Z`,
      reminderEveryDays: 2,
      participants: [
        { character: 'legal_representative', representedTaxId: null, representedName: null },
        { email: colleague.email, role: 'observer' },
      ],
      marks: [{ ...BOX, participantId: made.participants[0].id, documentId: made.documents[1].id }],
    });
  });

  it('is for the sender’s side, and needs slots that can be told apart', async () => {
    const sent = await send(author, [signatory(borrower), observer(colleague)]);
    const body = { name: 'Loan', envelopeId: sent.id };
    expect(await borrower.outcome('createTemplate', { body })).toBe('403 forbidden');
    const save = slots => refusalOf(author.request('createTemplate', { body: { ...body, slots } }));
    const [first, second] = sent.participants.map(({ id }) => id);
    expect((await save({ [first]: 'Aval', [second]: 'AVÁL' })).reason).toBe('slot_repeated');
    expect((await save({ [sent.id]: 'Aval' })).field).toBe(`slots.${sent.id}`);
  });
});

describe('using a template', () => {
  it('sends what was previewed, once for each key, and it is signed and verifies', async () => {
    const template = await saveLoanTemplate(author);
    const preview = await author.api('previewTemplateDocument', {
      id: template.id,
      documentId: template.documents[0].id,
      body: { values: ENTRY.values },
    });
    const input = useOf(template, { send: true, externalId: 'L-142' });
    const call = () => author.api('createFromTemplate', input, { 'idempotency-key': 'loan-142' });
    const [sent, again] = await Promise.all([call(), call()]);
    expect(again).toEqual(sent);
    expect(sent).toMatchObject({
      title: 'Préstamo 0142',
      documents: [{ sha256: sha256(preview) }],
    });
    expect(textOfPdf(preview)).toBe('0142 250000');
    const listed = await author.api('listEnvelopes', { query: { externalId: 'L-142' } });
    expect(listed.items).toMatchObject([{ id: sent.id }]);

    await whenSealed(author, await sign(borrower, sent));
    const form = formOf({}, await download(borrower, sent.documents[0].id, 'signed'));
    expect((await office.nobody.api('verifyFile', { form })).verdict).toBe('valid');
  });

  it('names the person or field at fault, and makes nothing', async () => {
    const template = await saveLoanTemplate(author, { others: [observer(colleague)] });
    const person = changes => ({ people: { Deudor: { ...ENTRY.people.Deudor, ...changes } } });
    const values = changes => ({ values: { ...ENTRY.values, ...changes } });
    const before = await countEnvelopes();
    for (const [changes, field, words] of [
      [{ people: {} }, 'people.Deudor.email', 'e-mail'],
      [{ people: { ...ENTRY.people, Aval: {} } }, 'people.Aval', 'field'],
      [person({ expectedTaxId: 'CACX76O5101P8' }), 'people.Deudor.expectedTaxId', 'letter O'],
      [person({ email: colleague.email }), 'people.Deudor.email', 'already'],
      [person({ role: 'observer' }), 'people.Deudor.role', 'not valid'],
      [values({ Monto: ' ' }), 'values.Monto', 'required'],
      [values({ Monto: 'W'.repeat(300) }), 'values.Monto', 'does not fit'],
      [values({ Monto: '🦄' }), 'values.Monto', 'cannot be drawn'],
      [values({ Montoo: '1' }), 'values.Montoo', 'field'],
    ]) {
      const input = useOf(template, { ...changes, send: true });
      const error = await refusalOf(author.request('createFromTemplate', input));
      expect(error).toMatchObject({ field, message: expect.stringContaining(words) });
    }
    expect(await countEnvelopes()).toBe(before);
  });

  it('takes fields and slots whose names mean something to JavaScript', async () => {
    const files = [loanPdf(['constructor', '__proto__', 'toString'])];
    const saved = await saveLoanTemplate(author, { files, title: '{{prototype}}' });
    const body = { participants: [{ ...saved.participants[0], slot: 'prototype' }] };
    const template = await author.api('updateTemplate', { id: saved.id, body });
    const people = { [template.slots[0].name]: ENTRY.people.Deudor };
    const values = Object.fromEntries(template.fields.map(({ name }, at) => [name, `v${at}`]));
    const made = await author.api('createFromTemplate', useOf(template, { people, values }));
    expect(textOfPdf(await download(author, made.documents[0].id, 'original'))).toBe('v0 v1 v2');
    expect(made.title).toBe('v3');
  });

  it('lists all of a form’s problems in its language', async () => {
    const input = useOf(await saveLoanTemplate(author), { values: { Monto: 'W'.repeat(300) } });
    const check = await author.api('checkTemplateEntry', input, { 'accept-language': 'es' });
    expect(check.problems).toEqual([
      { field: 'values.Folio', message: 'Este dato es obligatorio' },
      { field: 'values.Monto', message: expect.stringContaining('No cabe') },
    ]);
  });
});

describe('editing a template', () => {
  it('changes people, kinds and boxes, and refuses an editor who is behind', async () => {
    const { id, revision, documents, participants } = await saveLoanTemplate(author);
    const fields = [
      { name: 'Monto', kind: 'amount' },
      { name: 'Fecha', kind: 'date', boxes: [{ ...BOX, documentId: documents[0].id }] },
    ];
    const witness = { slot: 'Testigo', role: 'signatory', character: 'witness' };
    const body = { revision, fields, participants: [...participants, witness] };
    const edited = await author.api('updateTemplate', { id, body });
    expect(edited.fields.map(({ name }) => name)).toEqual(['Monto', 'Fecha', 'Folio']);
    expect(await author.outcome('updateTemplate', { id, body })).toBe('409 template_changed');
    const stale = useOf(edited, { revision });
    expect(await author.outcome('createFromTemplate', stale)).toBe('409 template_changed');

    const Testigo = { email: `Luis <${colleague.email}>`, expectedTaxId: OTHER_TAX_ID };
    const entry = {
      people: { ...ENTRY.people, Testigo },
      values: { ...ENTRY.values, Fecha: '31/01/2027' },
    };
    const made = await author.api('createFromTemplate', useOf(edited, entry));
    expect(made.participants[1]).toMatchObject({ name: 'Luis', character: 'witness' });
    const text = textOfPdf(await download(author, made.documents[0].id, 'original'));
    expect(text).toBe('0142 $250,000.00 31 de enero de 2027');
  });

  it('names what is wrong with a change', async () => {
    const { id, documents } = await saveLoanTemplate(author);
    const boxes = [{ ...BOX, documentId: documents[0].id, page: 2 }];
    for (const [body, field] of [
      [{ fields: [{ name: 'Fecha', boxes }] }, 'fields.0.boxes.0'],
      [{ fields: [{ name: 'MONTO' }] }, 'fields.0.name'],
      [{ participants: [{ slot: 'Aval', role: 'signatory' }] }, 'participants.0.character'],
      [{ participants: [observer(author), observer(author)] }, 'participants.1.email'],
      [{ participants: [{ role: 'observer', name: 'Ana' }] }, 'participants.0.email'],
      [{ documentOrder: [id] }, 'documentOrder'],
    ]) {
      expect((await refusalOf(author.request('updateTemplate', { id, body }))).field).toBe(field);
    }
  });

  it('keeps the marks of a replaced document on the pages that remain', async () => {
    const template = await saveLoanTemplate(author, { files: [PDF] });
    const { id, documents, slots } = template;
    const documentId = documents[0].id;
    const mark = { ...BOX, documentId, participantId: slots[0].participantId };
    await author.api('updateTemplate', { id, body: { marks: [mark, { ...mark, page: 2 }] } });
    const upload = (fields, file) => ({ id, form: formOf(fields, file) });
    const wording = loanPdf(['Plazo']);
    const after = await author.api(
      'uploadTemplateDocument',
      upload({ replaces: documentId }, wording),
    );
    expect(after).toMatchObject({ marks: [mark], fields: [{ name: 'Folio' }, { name: 'Plazo' }] });
    expect(await author.api('downloadTemplateDocument', { id, documentId })).toEqual(wording);
    const notPdf = upload({}, Buffer.from('words'));
    expect(await author.outcome('uploadTemplateDocument', notPdf)).toBe('415 not_pdf');

    await author.api('uploadTemplateDocument', upload({}, ANNEX));
    expect(await author.api('deleteTemplateDocument', { id, documentId })).toMatchObject({
      documents: [{ sha256: sha256(ANNEX) }],
      marks: [],
      fields: [{ name: 'Folio' }],
    });
  });

  it('keeps its file after its draft has gone, and what was sent after it has', async () => {
    const source = await draft(author, [signatory(borrower)], { files: [loanPdf()] });
    const slots = { [source.participants[0].id]: 'Deudor' };
    const body = { name: 'Loan', envelopeId: source.id, slots };
    const template = await author.api('createTemplate', { body });
    await author.api('deleteEnvelope', source);
    await office.advance(2 * DAY_MS);
    const sent = await author.api('createFromTemplate', useOf(template, { send: true }));

    await author.api('deleteTemplate', template);
    await office.advance(2 * DAY_MS);
    await expect(office.services.storage.read(source.documents[0].storageKey)).rejects.toThrow();
    const [{ id, sha256: hash }] = sent.documents;
    expect(sha256(await download(borrower, id, 'original'))).toBe(hash);
  });
});

it('lets a team’s members use its templates, its managers edit them, and nobody else see them', async () => {
  const team = await foundTeam(author);
  await addMember(author, team, colleague);
  const { changeCursor } = await colleague.api('listEvents');
  const shared = await saveLoanTemplate(author, { teamId: team.id });
  const { changes } = await colleague.api('listEvents', { query: { changesSince: changeCursor } });
  expect(changes.map(({ subject }) => subject)).toContain('templates');

  const { items } = await colleague.api('listTemplates');
  expect(items).toMatchObject([{ id: shared.id, canEdit: false }]);
  expect((await colleague.api('createFromTemplate', useOf(shared))).teamId).toBe(team.id);
  expect(await colleague.outcome('deleteTemplate', shared)).toBe('403 forbidden');
  await expect(saveLoanTemplate(colleague, { teamId: team.id })).rejects.toMatchObject({
    code: 'forbidden',
  });
  expect(await borrower.outcome('createFromTemplate', useOf(shared))).toBe('404 not_found');

  const program = await teamClient(office, author, team);
  expect(await program.outcome('getTemplate', await saveLoanTemplate(author))).toBe(
    '404 not_found',
  );
  expect((await program.api('listTemplates')).items).toMatchObject([{ id: shared.id }]);
});

describe('creating and sending in one call', () => {
  const WHOLE = { title: 'Lease', participants: [signatory(borrower)] };

  function wholeOf(envelope, files = [PDF], asPart = JSON.stringify) {
    const form = new FormData();
    form.append('envelope', asPart(envelope));
    files.forEach((file, at) => form.append('file', new Blob([file]), `Anexo ${at}.pdf`));
    return { form };
  }

  it('sends once for each key, with marks and links', async () => {
    const marks = [{ ...BOX, participant: 0, document: 1 }];
    const key = { 'idempotency-key': 'whole' };
    const call = files => ['createAndSend', wholeOf({ ...WHOLE, marks }, files), key];
    const [sent, again] = await Promise.all([1, 2].map(() => author.api(...call([PDF, ANNEX]))));
    expect(again).toEqual(sent);
    expect(sent).toMatchObject({
      status: 'in_progress',
      documents: [{ sha256: sha256(PDF) }, { sha256: sha256(ANNEX), fileName: 'Anexo 1.pdf' }],
      participants: [{ status: 'notified', invitationUrl: expect.stringContaining(office.url) }],
      marks: [{ participantId: sent.participants[0].id, documentId: sent.documents[1].id }],
    });
    expect(await office.mailAbout(sent, borrower)).toHaveLength(1);
    expect(await author.outcome(...call([ANNEX, PDF]))).toBe('409 idempotency_conflict');
  });

  it('takes its JSON as a file too', async () => {
    for (const type of ['application/json', '']) {
      const asFile = envelope => new Blob([JSON.stringify(envelope)], { type });
      const input = wholeOf({ ...WHOLE, title: 'Año' }, [PDF], asFile);
      expect((await author.api('createAndSend', input)).title).toBe('Año');
    }
  });

  it('leaves nothing when any part is refused', async () => {
    const people = (...participants) => wholeOf({ ...WHOLE, participants });
    const before = await countEnvelopes();
    for (const [input, code, field] of [
      [wholeOf(WHOLE, [PDF, Buffer.from('words')]), 'not_pdf', 'file.1'],
      [wholeOf(WHOLE, [PDF, Buffer.alloc(25 * 2 ** 20 + 1)]), 'too_large'],
      [wholeOf(WHOLE, Array(21).fill(PDF)), 'too_many_documents'],
      [wholeOf(WHOLE, Array(30).fill(PDF)), 'too_many_documents'],
      [wholeOf(WHOLE, []), 'no_document'],
      [wholeOf('{', [PDF], String), 'invalid_request', 'envelope'],
      [{ form: formOf({}, PDF) }, 'invalid_request', 'envelope'],
      [wholeOf({ ...WHOLE, sendmail: false }), 'invalid_request', 'sendmail'],
      [people(observer(borrower)), 'no_signatory'],
      [people({ ...signatory(borrower), rfc: '' }), 'invalid_request', 'participants.0.rfc'],
      [people(signatory(borrower), observer(borrower)), 'duplicate_email', 'participants.1.email'],
    ]) {
      const error = await refusalOf(author.request('createAndSend', input));
      expect([error.code, error.field]).toEqual([code, field]);
    }
    expect(await countEnvelopes()).toBe(before);
  });

  it('mails no participant and records no reminder when told to send no mail', async () => {
    const participants = [signatory(borrower), observer(colleague)];
    const sent = await author.api(
      'createAndSend',
      wholeOf({ ...WHOLE, participants, sendMail: false }),
    );
    const { id } = sent;
    expect(sent).toMatchObject({ reminderEveryDays: null, participants: [{ lastMail: null }, {}] });
    expect(await author.outcome('remindEnvelope', { id })).toBe('409 mail_turned_off');
    const body = { reminderEveryDays: 1 };
    expect(await author.outcome('updateEnvelope', { id, body })).toBe('409 mail_turned_off');
    await office.advance(4 * DAY_MS);
    await whenSealed(author, await sign(borrower, sent));

    for (const person of [borrower, colleague]) {
      expect(await office.mailAbout(sent, person)).toEqual([]);
    }
    expect(await office.mailAbout(sent, author)).toHaveLength(1);
    expect(await auditTrailOf(office, sent)).toEqual(['sent', 'signed', 'completed', 'sealed']);
  });
});
