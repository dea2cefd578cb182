import { ERROR_MESSAGES } from '@core/messages/errors';
import type { Runner } from './checks';
import { addCredential, filesOf, signWith } from './driver';

const [SCHOOL, FORGE] = ['EKU9003173C9', 'H&E951128469'];
const FOR_THE_SCHOOL = {
  character: 'legal_representative',
  representedTaxId: SCHOOL,
  representedName: 'Kemper',
};

/** Signing for a company, by autograph, and checking an e.firma early: on every platform. */
export function whoSignsChecks({ it, expect, backend, open }: Runner) {
  async function given() {
    const server = await backend();
    const { sandbox, signIn, sendEnvelope, signatory } = server;
    const [signer, sender] = await Promise.all([signIn(sandbox), signIn(sandbox, 'fernando')]);
    return {
      ...server,
      signer,
      sender,
      send: (fields, ...before) =>
        sendEnvelope(sender, { participants: [...before, { ...signatory(signer), ...fields }] }),
      companyCredential: (taxId, name) =>
        signer.issueCredential({ taxId, name, representativeTaxId: signer.taxId }),
      signaturesOf: async ({ id }) => (await sender.api('getEnvelope', { id })).signatures,
    };
  }

  it('signs only for the company that the sender named, and the package names both', async () => {
    const { signer, send, companyCredential, signaturesOf } = await given();
    const envelope = await send(FOR_THE_SCHOOL);
    const app = await open({ as: signer, path: `/envelope/${envelope.id}/sign` });
    await app.see(`On behalf of Kemper (${SCHOOL})`);
    await addCredential(app, await companyCredential(FORGE, 'HERRERIA'));
    await app.see(`named the company ${SCHOOL}, and this e.firma belongs to ${FORGE}`);
    expect(await app.button('Sign 1 document')).toBe('absent');

    const schools = await companyCredential(SCHOOL, 'ESCUELA KEMPER URGATE');
    await app.pickFiles(
      'Use another e.firma',
      ...[await signer.credential(), schools].flatMap(filesOf),
    );
    await signWith(app, schools.password);
    await app.press('Back to the envelope');
    expect(await signaturesOf(envelope)).toMatchObject([{ certSubjectTaxId: SCHOOL }]);

    await app.press('Signed documents');
    await app.choose('Evidence');
    await app.see('Legal Representative · According to the sender');
    await app.see(signer.name);
    await app.see(`Kemper (${SCHOOL})`);
    await app.see(`ESCUELA KEMPER URGATE (${SCHOOL})`);
  });

  it('has the signer confirm a company that the sender did not name', async () => {
    const { signer, send, companyCredential, signaturesOf } = await given();
    const envelope = await send({ character: 'legal_representative' });
    const forges = await companyCredential(FORGE, 'HERRERIA');
    const app = await open({ as: signer, path: `/envelope/${envelope.id}/sign` });
    await addCredential(app, forges);
    await signWith(app, forges.password);
    await app.see('I sign on behalf of HERRERIA');
    expect(await signaturesOf(envelope)).toHaveLength(0);
    await app.press('Confirm and sign');
    await app.see('Back to the envelope');
    expect(await signaturesOf(envelope)).toMatchObject([{ certSubjectTaxId: FORGE }]);
  });

  it('leads from the viewer to a simple signature, and says where its mark is', async () => {
    const { signer, sender, createDraft, signatory, signaturesOf } = await given();
    const {
      id,
      documents: [document],
      participants,
    } = await createDraft(sender, {
      participants: [{ ...signatory(signer, 'witness'), method: 'autograph' }, signatory(sender)],
    });
    const box = { documentId: document.id, x: 1000, y: 8000, width: 3000, height: 800 };
    const marks = participants.map((each, index) => ({
      ...box,
      participantId: each.id,
      page: 2 - index,
    }));
    await sender.api('setMarks', { id, body: { marks } });
    await sender.api('sendEnvelope', { id });

    const app = await open({ as: signer, path: `/envelope/${id}/document/${document.id}` });
    await app.seeInDocument('Contrato');
    await app.press('Sign');
    await app.see('You sign as Witness');
    await app.see('A simple signature is not an e.firma');
    await app.see(/^Your signature: page 2$/);
    expect(await app.button('Continue')).toBe('disabled');
    await app.drawAutograph();
    await app.press('Continue');
    await app.see('I have read the documents of this envelope');
    await app.press('Accept and sign');
    await app.see('1 of 2 signed');
    expect(await signaturesOf({ id })).toMatchObject([{ kind: 'autograph', certSerial: null }]);
  });

  it('signs for no company that the sender put in after the signer drew', async () => {
    const { signer, sender, send, signaturesOf } = await given();
    const { id, participants } = await send({ ...FOR_THE_SCHOOL, method: 'autograph' });
    const app = await open({ as: signer, path: `/envelope/${id}/sign` });
    await app.drawAutograph();
    await app.press('Continue');
    const body = { representedTaxId: FORGE, representedName: 'Herrería' };
    await sender.api('updateParticipant', { id, participantId: participants[0].id, body });
    await app.press('Accept and sign');
    await app.see('the sender has just corrected your details');
    await app.see(`On behalf of Herrería (${FORGE})`);
    expect(await signaturesOf({ id })).toHaveLength(0);
  });

  it('takes a new code in place, and keeps the drawing and the e.firmas', async () => {
    const { sandbox, codeFrom, signer, send, signaturesOf } = await given();
    const [simple, advanced] = [await send({ method: 'autograph' }), await send({})];
    await sandbox.advance(16 * 60_000);
    const credential = await signer.credential();
    const app = await open({ as: signer, path: `/batch-sign?ids=${simple.id},${advanced.id}` });
    await app.pickFiles('Add your e.firma', ...filesOf(credential));
    await app.see('It asks for a simple signature');
    await app.type('Key password', credential.password);
    await app.press('Sign 1 envelope');
    await app.see('1 of 2 signed · 1 left out');
    await app.press('Review what is left');
    await app.press('Sign it by itself');

    await app.drawAutograph();
    await app.press('Continue');
    const code = await codeFrom(sandbox, signer.email, () => app.press('Accept and sign'));
    await app.see('You have not signed yet');
    expect(await signaturesOf(simple)).toHaveLength(0);
    await app.type(
      'Code',
      code.replace(/\d$/, digit => String((Number(digit) + 1) % 10)),
    );
    await app.see(ERROR_MESSAGES.invalid_code.en);
    await app.type('Code', code);
    await app.see('Completed · 1 of 1 signed');
    expect(await signaturesOf(simple)).toMatchObject([{ kind: 'autograph' }]);

    await send({});
    await app.press('Back');
    await app.press('Close');
    await app.press(/Your turn/);
    await app.press('Sign');
    await signWith(app, credential.password);
    await app.see('Back to the envelope');
  });

  it('tells a reviewer of earlier signatures, and why the envelope ended under them', async () => {
    const { signer, sender, ...server } = await given();
    const participants = [server.signatory(sender)];
    const earlier = await server.sendEnvelope(sender, { participants });
    await server.whenSealed(sender, await server.sign(sender, earlier));
    const bytes = await server.download(sender, earlier.documents[0].id, 'signed');
    const { id } = await server.sendEnvelope(sender, {
      documents: [{ name: 'Firmado.pdf', bytes }],
      participants: [server.reviewer(signer), ...participants],
    });
    const app = await open({ as: signer, path: `/envelope/${id}/approve` });
    await app.see('It already has digital signatures');
    await app.drawAutograph();
    await app.press('Approve');
    await app.see('Approve 1 document?');
    await sender.api('voidEnvelope', { id, body: { reason: 'Wrong file' } });
    await app.see('voided this envelope: Wrong file');
  });

  it('tells a later signer of a mistyped tax ID, and signs nothing before their turn', async () => {
    const { signer, sender, send, signatory, sign, signaturesOf } = await given();
    const { id, participants } = await send({ expectedTaxId: 'CACX7605101P9' }, signatory(sender));
    const credential = await signer.credential();
    const app = await open({ as: signer, path: `/envelope/${id}` });
    await app.press('Check my e.firma');
    await addCredential(app, credential);
    await app.see(`typed tax ID CACX7605101P9, and this e.firma has ${signer.taxId}`);
    await app.see(`ask ${sender.email} to correct it`);

    const body = { expectedTaxId: signer.taxId };
    await sender.api('updateParticipant', { id, participantId: participants[1].id, body });
    await app.type('Key password', credential.password);
    await app.press('Check without signing');
    await app.see('This e.firma fits the envelope');
    expect(await signaturesOf({ id })).toHaveLength(0);

    await sign(sender, await sender.api('getEnvelope', { id }));
    await signWith(app, credential.password);
    await app.see('Everyone has signed');
  });
}
