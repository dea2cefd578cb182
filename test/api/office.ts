import { createDraft, download, signRequest, whenSealed } from '@test/support/envelopes';
import { attachmentKeysOf, attachmentOf, pageTextsOf, saveIn } from '@test/support/pdf-tools';
import { textPdf } from '@test/support/pdfs';
import { codeFrom, signIn } from '@test/support/people';
import { folderForTest } from '@test/support/platform';
import { startTestSandbox } from '@test/support/sandbox';
import { waitFor } from '@test/support/wait-for';
import { formOf, clientOf } from '@test/support/client';

export const OTHER_TAX_ID = 'CAÑF770131PA3';
export const PDF = await textPdf('Contrato', 2);
export const ANNEX = await textPdf('Anexo');

/** A sandbox whose people have the strict client too. */
export async function openOffice(options?) {
  const sandbox = await startTestSandbox(options);
  const { services, runDueJobs } = sandbox.server;
  const nobody = clientOf(sandbox);
  return {
    ...sandbox,
    services,
    runDueJobs,
    nobody,
    codeFor: email =>
      codeFrom(sandbox, email, () => nobody.api('requestCode', { body: { email } })),
    inMs: ms => new Date(sandbox.clock().getTime() + ms).toISOString(),
    async signIn(name, changes = {}) {
      const person = await signIn(sandbox, 'xochilt', { name, ...changes });
      return { ...person, id: person.user.id };
    },
    /** Oldest first, once the queue is empty. */
    async mailAbout(envelope, { email }) {
      await runDueJobs();
      return (await sandbox.mailTo(email))
        .filter(mail => mail.text.includes(envelope.id))
        .reverse();
    },
  };
}

export const signInAll = (office, ...names) => Promise.all(names.map(name => office.signIn(name)));

export function draft(creator, participants = [], { files = [PDF], ...fields } = {}) {
  const documents = files.map(bytes => ({ name: 'contract.pdf', bytes }));
  return createDraft(creator, { title: 'Lease', documents, participants, ...fields });
}

/** The envelope once its mail has gone out, so that it changes no more by itself. */
export function settled(creator, { id }) {
  return waitFor('its mail to go out', async () => {
    const envelope = await creator.api('getEnvelope', { id });
    const isWaiting = envelope.participants.some(({ lastMail }) => lastMail?.status === 'waiting');
    return isWaiting ? undefined : envelope;
  });
}

export async function send(creator, participants, fields?) {
  const { id } = await draft(creator, participants, fields);
  return settled(creator, await creator.api('sendEnvelope', { id }));
}

export const uploadOf = (envelope, file = PDF, name?) => ({
  form: formOf({ envelopeId: envelope.id }, file, name),
});
export const signingOf = async (signer, envelope, credential?) => ({
  id: envelope.id,
  body: await signRequest(signer, envelope, credential),
});
export const withReason = ({ id }, reason = 'Wrong annex') => ({ id, body: { reason } });
export const statusesOf = envelope => envelope.participants.map(({ status }) => status);

export async function feedOf(reader, envelope) {
  const { items } = await reader.api('listEvents');
  return items.filter(({ envelopeId }) => envelopeId === envelope.id);
}

export async function auditTrailOf(office, envelope) {
  const events = await office.services.database
    .selectFrom('events')
    .select('type')
    .where('envelopeId', '=', envelope.id)
    .orderBy('sequence')
    .execute();
  return events.map(({ type }) => type);
}

/** The words on a signed PDF's pages and in everything attached to it. */
export async function sealedWordsOf(reader, envelope) {
  const { documents } = await whenSealed(reader, envelope);
  const file = await saveIn(folderForTest(), await download(reader, documents[0].id, 'signed'));
  const attached = (await attachmentKeysOf(file)).map(key => attachmentOf(file, key));
  return [await pageTextsOf(file), await Promise.all(attached)].flat().join('\n');
}
