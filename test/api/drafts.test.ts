import { MAX_PDF_BYTES } from '@core/limits';
import { sha256Hex } from '@evidence/pki/digest';
import { PDF as Document } from '@libpdf/core';
import { DAY_MS } from '@server/platform/time';
import { observer as asObserver, signatory as asSignatory, sign } from '@test/support/envelopes';
import { rawPdf, rawStream } from '@test/support/pdfs';
import { eventually } from '@test/support/platform';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { afterAll, describe, expect, it } from 'vitest';
import { formOf, outcomeOf } from '@test/support/client';
import { ANNEX, draft, openOffice, PDF, send, uploadOf } from './office';

const office = await openOffice();
afterAll(() => office.close());
const creator = await office.signIn('Creator');
const person = name => ({ name, email: `${name}@example.com`, taxId: 'CACX7605101P8' });

async function protectedPdf(passwords) {
  const pdf = await Document.load(PDF);
  pdf.setProtection({
    ...passwords,
    permissions: { modify: false, annotate: false, fillForms: false },
  });
  return pdf.save();
}

function pdfOfSize(bytes) {
  const padded = length =>
    rawPdf([
      '<< /Type /Catalog /Pages 2 0 R >>',
      '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
      '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R >>',
      rawStream(' '.repeat(length)),
    ]);
  return padded(2 * bytes - padded(bytes).length);
}

/** Sends a PDF and this much padding, and leaves the request open. */
function startUpload(envelope, bytes) {
  const headers = {
    authorization: `Bearer ${creator.token}`,
    'content-type': 'multipart/form-data; boundary=part',
  };
  const upload = request(`${office.url}/documents`, { method: 'POST', headers, agent: false }).on(
    'error',
    () => undefined,
  );
  const part = '--part\r\nContent-Disposition: form-data; name=';
  upload.write(
    `${part}"envelopeId"\r\n\r\n${envelope.id}\r\n${part}"file"; filename="a.pdf"\r\n\r\n`,
  );
  upload.write(Buffer.concat([PDF, Buffer.alloc(bytes)]));
  return upload;
}

describe('uploads', () => {
  it('keeps the bytes and the name', async () => {
    const envelope = await draft(creator, [], { files: [] });
    const document = await creator.api('uploadDocument', uploadOf(envelope, PDF, 'Año "1".pdf'));
    expect(document).toMatchObject({
      fileName: 'Año "1".pdf',
      pageCount: 2,
      sizeBytes: PDF.length,
      sha256: sha256Hex(PDF),
    });
    const response = await creator.request('downloadOriginal', document);
    expect(response.headers.get('content-type')).toBe('application/pdf');
    expect(response.headers.get('content-disposition')).toContain('A%C3%B1o%20_1_.pdf');
    expect(Buffer.from(await response.arrayBuffer())).toEqual(PDF);

    const form = formOf({ envelopeId: envelope.id, fileName: 'Pagaré.pdf' }, PDF, 'cached.pdf');
    expect((await creator.api('uploadDocument', { form })).fileName).toBe('Pagaré.pdf');
  });

  it.each([
    [
      'a Word file',
      () => Buffer.from('PK\x03\x04word/document.xml'),
      415,
      'Only PDF files can be added',
    ],
    ['an empty file', () => Buffer.alloc(0), 415, 'Only PDF files can be added'],
    [
      'a password to open',
      () => protectedPdf({ userPassword: 'a', ownerPassword: 'b' }),
      415,
      'password to open',
    ],
    [
      'a password to change',
      () => protectedPdf({ ownerPassword: 'b' }),
      415,
      'locked against changes',
    ],
    ['one byte too many', () => pdfOfSize(MAX_PDF_BYTES + 1), 413, 'at most 25 MB'],
    ['30 MB', () => Buffer.alloc(30 * 1024 * 1024), 413, 'at most 25 MB'],
  ])('refuses %s and changes nothing', async (_, file, status, message) => {
    const envelope = await draft(creator, [], { files: [] });
    const response = await creator.request('uploadDocument', uploadOf(envelope, await file()));
    expect((await response.json()).error.message).toContain(message);
    expect(response.status).toBe(status);
    expect(await creator.api('getEnvelope', envelope)).toEqual(envelope);
  });

  it('refuses an upload of no stated length without waiting for its end', async () => {
    const upload = startUpload(await draft(creator, [], { files: [] }), MAX_PDF_BYTES + 100_000);
    const [response] = await once(upload, 'response');
    upload.destroy();
    expect(response.statusCode).toBe(413);
  });

  it('keeps nothing of uploads whose connection drops', async () => {
    const envelope = await draft(creator, [], { files: [] });
    for (const bytes of [0, 1000, 100_000, 10_000_000]) {
      const upload = startUpload(envelope, bytes);
      await new Promise(written => upload.write(' ', written));
      upload.destroy();
    }
    expect((await creator.api('uploadDocument', uploadOf(envelope))).position).toBe(0);
    const scratchFiles = () =>
      readdirSync(office.dataDir, { recursive: true }).filter(name => name.includes('scratch/'));
    await eventually(() => expect(scratchFiles()).toEqual([]));
  });

  it('takes exactly 25 MB, and verifies the larger evidence file that comes of it', async () => {
    const envelope = await send(creator, [asSignatory(creator)], {
      files: [pdfOfSize(MAX_PDF_BYTES)],
    });
    expect(envelope.documents[0].sizeBytes).toBe(MAX_PDF_BYTES);
    await sign(creator, envelope);
    await office.runDueJobs();
    const evidence = await creator.api('downloadEvidence', envelope.documents[0]);
    expect(evidence.length).toBeGreaterThan(2 * MAX_PDF_BYTES);
    expect((await office.nobody.api('verifyFile', { form: formOf({}, evidence) })).verdict).toBe(
      'valid',
    );
  });

  it('takes 20 of 22 documents sent at once', async () => {
    const envelope = await draft(creator, [], { files: [] });
    const outcomes = await Promise.all(
      Array.from({ length: 22 }, () => creator.outcome('uploadDocument', uploadOf(envelope))),
    );
    expect(outcomes.filter(outcome => outcome !== '200')).toEqual(
      Array(2).fill('409 too_many_documents'),
    );
    const { documents } = await creator.api('getEnvelope', envelope);
    expect(documents.map(({ position }) => position)).toEqual([...Array(20).keys()]);
  });

  it('names what a malformed upload lacks', async () => {
    const envelope = await draft(creator, [], { files: [] });
    const noFile = new FormData();
    noFile.append('envelopeId', envelope.id);
    await expect(creator.api('uploadDocument', { form: noFile })).rejects.toThrow(/^file:/);
    await expect(creator.api('uploadDocument', { body: {} })).rejects.toThrow(/^file:/);
    await expect(creator.api('uploadDocument', { form: formOf({}, PDF) })).rejects.toThrow(
      /^envelopeId:/,
    );

    const whole = new Response(uploadOf(envelope).form);
    const cutShort = await fetch(`${office.url}/documents`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${creator.token}`,
        'content-type': whole.headers.get('content-type'),
      },
      body: (await whole.arrayBuffer()).slice(0, -200),
    });
    expect(await outcomeOf(cutShort)).toBe('400 invalid_request');
  });
});

describe('a draft', () => {
  it('needs a document and a signatory to be sent', async () => {
    const empty = await draft(creator, [asSignatory(person('a'))], { files: [] });
    expect(await creator.outcome('sendEnvelope', empty)).toBe('409 no_document');
    const unsigned = await draft(creator, [asObserver(person('a'))]);
    await expect(creator.api('sendEnvelope', unsigned)).rejects.toThrow(
      'Add at least one signatory',
    );
  });

  it.each(['application/json', 'application/x-www-form-urlencoded'])(
    'is sent by a call with no body that declares %s',
    async type => {
      const envelope = await draft(creator, [asSignatory(creator)]);
      expect(await creator.outcome('sendEnvelope', envelope, { 'content-type': type })).toBe('200');
    },
  );

  it('does not tell that an address has an account until that person opens it', async () => {
    const known = await office.signIn('Known');
    const envelope = await send(creator, [asSignatory(known)]);
    expect(envelope.participants[0].userId).toBeNull();
    await known.api('viewEnvelope', envelope);
    expect((await creator.api('getEnvelope', envelope)).participants[0].userId).toBe(known.id);
  });

  it('refuses a repeated address and a malformed tax ID', async () => {
    const envelope = await draft(creator, [asSignatory(person('a')), asObserver(person('b'))]);
    const add = body => creator.outcome('addParticipant', { id: envelope.id, body });
    const change = body =>
      creator.outcome('updateParticipant', {
        id: envelope.id,
        participantId: envelope.participants[1].id,
        body,
      });
    expect(await add(asObserver(person(' A')))).toBe('409 duplicate_email');
    expect(await change({ email: 'A@example.com' })).toBe('409 duplicate_email');
    expect(await add(asSignatory(person('c'), 'party', 'CACX760510'))).toBe('400 invalid_request');
    expect(await change({ role: 'signatory' })).toBe('400 invalid_request');
    expect(await creator.api('getEnvelope', envelope)).toEqual(envelope);
  });

  it('is reordered and trimmed, with no gaps', async () => {
    const people = ['a', 'b', 'c'].map(name => asSignatory(person(name)));
    const { id, documents, participants } = await draft(creator, people, {
      files: [PDF, ANNEX, PDF],
    });
    const documentOrder = documents.map(each => each.id).reverse();
    const participantOrder = participants.map(each => each.id).reverse();
    const doubled = { documentOrder: documentOrder.with(0, documentOrder[1]) };
    expect(await creator.outcome('updateEnvelope', { id, body: doubled })).toBe(
      '400 invalid_request',
    );

    await creator.api('updateEnvelope', {
      id,
      body: { title: ' Sale ', documentOrder, participantOrder },
    });
    await creator.api('deleteDocument', documents[1]);
    await creator.api('removeParticipant', { id, participantId: participants[1].id });
    expect(await creator.api('getEnvelope', { id: id.toUpperCase() })).toMatchObject({
      title: 'Sale',
      documents: [
        { id: documents[2].id, position: 0 },
        { id: documents[0].id, position: 1 },
      ],
      participants: [
        { name: 'c', orderIndex: 0 },
        { name: 'a', orderIndex: 1 },
      ],
    });
  });

  it('is deleted with its comments, and its file goes with the last copy', async () => {
    const envelope = await draft(creator, [asSignatory(person('a'))]);
    const [{ id, storageKey }] = envelope.documents;
    await creator.api('postComment', { id, body: { page: 1, body: 'Check the date' } });
    const copy = await creator.api('duplicateEnvelope', envelope);
    const deleteAndWait = async doomed => {
      await creator.api('deleteEnvelope', doomed);
      await office.advance(2 * DAY_MS);
    };

    await deleteAndWait(envelope);
    expect(await creator.outcome('getEnvelope', envelope)).toBe('404 not_found');
    expect(await creator.api('downloadOriginal', copy.documents[0])).toEqual(PDF);
    await deleteAndWait(copy);
    await expect(office.services.storage.read(storageKey)).rejects.toThrow();
  });

  it.each(['nope', '\0', "' or '1'='1"])('is not found under the id %j', async id => {
    expect(await creator.outcome('getEnvelope', { id })).toBe('404 not_found');
  });
});
