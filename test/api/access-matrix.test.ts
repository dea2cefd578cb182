import { routeOf } from '@core/api/call';
import { issueToken } from '@server/store/accounts/tokens';
import {
  approve,
  observer as asObserver,
  reviewer as asReviewer,
  signatory as asSignatory,
  sign,
} from '@test/support/envelopes';
import { markIn } from '@test/support/marks';
import { autographPng } from '@test/support/pdfs';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { clientOf, formOf } from '@test/support/client';
import { draft, openOffice, PDF, signInAll, signingOf, uploadOf, withReason } from './office';

const office = await openOffice({ env: { LACRE_ALLOW_PRIVATE_WEBHOOKS: 'true' } });
afterAll(() => office.close());
const [stranger, observer, reviewer, signatory, creator, integrator] = await signInAll(
  office,
  'Stranger',
  'Observer',
  'Reviewer',
  'Signatory',
  'Creator',
  'Integrator',
);
const CALLERS = [office.nobody, stranger, observer, reviewer, signatory, creator];
const STATES = ['draft', 'in review', 'to sign', 'completed', 'voided'];

const LETTERS = {
  '200': '+',
  '204': '+',
  '401 unauthenticated': 'u',
  '401 invalid_code': 'c',
  '403 forbidden': 'f',
  '404 not_found': 'n',
  '409 not_draft': 'd',
  '409 not_in_progress': 'p',
  '409 not_your_turn': 't',
  '409 not_ready': 'r',
};

const always = word => STATES.map(() => word).join(' ');

/** A word for each of STATES, with one of LETTERS for each of CALLERS. */
const MATRIX = {
  checkHealth: always('++++++'),
  getCapabilities: always('++++++'),
  requestCode: always('++++++'),
  verifyCode: always('cccccc'),
  getInvitation: 'nnnnnn ++++++ ++++++ ++++++ ++++++',
  requestInvitationCode: 'nnnnnn ++++++ ++++++ ++++++ ++++++',
  endSession: always('++++++'),
  verifyFile: always('++++++'),
  downloadSeals: always('++++++'),
  getSealedRecord: 'nnnnnn nnnnnn nnnnnn ++++++ nnnnnn',
  signOut: always('u+++++'),
  getMe: always('u+++++'),
  updateMe: always('u+++++'),
  listEnvelopes: always('u+++++'),
  createEnvelope: always('u+++++'),
  listEvents: always('u+++++'),
  markEventsRead: always('u+++++'),
  listApiTokens: always('u+++++'),
  createApiToken: always('u+++++'),
  revokeApiToken: always('unnnnn'),
  listWebhooks: always('u+++++'),
  createWebhook: always('u+++++'),
  deleteWebhook: always('unnnnn'),
  getEnvelope: 'unnnn+ un++++ un++++ un++++ un++++',
  viewEnvelope: 'unnnn+ un++++ un++++ un++++ un++++',
  downloadOriginal: 'unnnn+ un++++ un++++ un++++ un++++',
  listComments: 'unnnn+ un++++ un++++ un++++ un++++',
  downloadSigned: 'unnnnr unrrrr unrrrr un++++ unrrrr',
  downloadEvidence: 'unnnnr unrrrr unrrrr un++++ unrrrr',
  updateEnvelope: 'unnnn+ unfffd unfffd unfffd unfffd',
  deleteEnvelope: 'unnnn+ unfffd unfffd unfffd unfffd',
  sendEnvelope: 'unnnn+ unfffd unfffd unfffd unfffd',
  addParticipant: 'unnnn+ unfffd unfffd unfffd unfffd',
  removeParticipant: 'unnnn+ unfffd unfffd unfffd unfffd',
  setMarks: 'unnnn+ unfffd unfffd unfffd unfffd',
  uploadDocument: 'unnnn+ unfffd unfffd unfffd unfffd',
  deleteDocument: 'unnnn+ unfffd unfffd unfffd unfffd',
  updateParticipant: 'unnnn+ unfff+ unfff+ unfffp unfffp',
  correctAndResend: 'unnnnp unfff+ unfff+ unfffp unfffp',
  voidEnvelope: 'unnnnp unfff+ unfff+ unfffp unfffp',
  remindEnvelope: 'unnnnp unfff+ unfff+ unfffp unfffp',
  duplicateEnvelope: 'unnnn+ unfff+ unfff+ unfff+ unfff+',
  approveEnvelope: 'unnnnf unf+ff unftff unfpff unfpff',
  signEnvelope: 'unnnnf unfftf unff+f unffpf unffpf',
  signSimple: 'unnnnf unfftf unffff unffpf unffpf',
  rejectEnvelope: 'unnnnf unf++f unft+f unfppf unfppf',
  postComment: 'unnnn+ unf+++ unf+++ unfppp unfppp',
  deleteComment: 'unnnn+ unfff+ unfff+ unfppp unfppp',
};

/** Writes that leave the envelope fit for the next call. After any other, a new one is made. */
const HARMLESS = /^(view|duplicate|create|verify|request|mark|post|signOut|updateMe)/;

const openApi = await (await fetch(`${office.url}/openapi.json`)).json();
const operations = Object.values(openApi.paths).flatMap(methods =>
  Object.entries(methods).map(([method, operation]) => ({ ...operation, method })),
);

const HOOK = { url: `${office.url}/health` };
const othersToken = await integrator.api('createApiToken', { body: { name: 'ERP' } });
const othersWebhook = await integrator.api('createWebhook', { body: HOOK });
// Not those that made the envelope's state, or the call would count as a repeat.
const secondCredential = await signatory.issueCredential();
const secondAutograph = autographPng(300, 120).toString('base64');
const template = await draft(creator, [
  asSignatory(signatory),
  asReviewer(reviewer),
  asObserver(observer),
]);
const NOTE = { page: 1, body: 'Check clause 4' };

async function envelopeIn(state) {
  const envelope = await creator.api('duplicateEnvelope', template);
  const comment = await creator.api('postComment', { ...envelope.documents[0], body: NOTE });
  const guest = await creator.api('addParticipant', {
    ...envelope,
    body: asObserver({ email: `${randomUUID()}@example.com`, name: 'Guest' }),
  });
  if (state !== 'draft') await creator.api('sendEnvelope', envelope);
  if (state === 'to sign' || state === 'completed') await approve(reviewer, envelope);
  if (state === 'completed') await sign(signatory, envelope).then(office.runDueJobs);
  if (state === 'voided') await creator.api('voidEnvelope', withReason(envelope));

  const { verificationToken } = await office.services.database
    .selectFrom('documents')
    .select('verificationToken')
    .where('envelopeId', '=', envelope.id)
    .executeTakeFirstOrThrow();
  const { invitationToken } = await office.services.database
    .selectFrom('participants')
    .select('invitationToken')
    .where('id', '=', guest.id)
    .executeTakeFirstOrThrow();
  const signing = await signingOf(signatory, envelope, secondCredential);
  return {
    ...envelope,
    comment,
    signing,
    invitationToken,
    token: verificationToken ?? '0'.repeat(32),
  };
}

function inputFor(name, envelope) {
  const {
    id,
    documents: [document],
    participants,
  } = envelope;
  const participant = { id, participantId: participants[0].id };
  const inputs = {
    requestCode: { body: { email: `${randomUUID()}@example.com` } },
    getInvitation: { token: envelope.invitationToken },
    requestInvitationCode: { token: envelope.invitationToken },
    endSession: { body: { tokenHash: '0'.repeat(64) } },
    verifyCode: { body: { email: creator.email, code: '00000000' } },
    verifyFile: { form: formOf({}, PDF) },
    updateMe: { body: { locale: 'en' } },
    createEnvelope: { body: { title: 'Sale', ordering: 'parallel' } },
    updateEnvelope: { id, body: { title: 'Sale' } },
    voidEnvelope: withReason(envelope),
    rejectEnvelope: withReason(envelope),
    approveEnvelope: { id, body: { autograph: secondAutograph } },
    signEnvelope: envelope.signing,
    signSimple: { id, body: { autograph: secondAutograph, consent: true } },
    addParticipant: { id, body: asObserver(integrator) },
    updateParticipant: { ...participant, body: { name: 'Tenant' } },
    removeParticipant: participant,
    setMarks: { id, body: { marks: [markIn(envelope)] } },
    correctAndResend: { ...participant, body: { character: 'witness', reason: 'A witness' } },
    uploadDocument: uploadOf(envelope),
    postComment: { ...document, body: NOTE },
    deleteComment: { id: envelope.comment.id },
    markEventsRead: { body: { cursor: '1' } },
    createApiToken: { body: { name: 'ERP' } },
    revokeApiToken: othersToken,
    createWebhook: { body: HOOK },
    deleteWebhook: othersWebhook,
  };
  return inputs[name] ?? (routeOf(name).path.startsWith('/documents') ? document : envelope);
}

async function attempt(caller, name, input) {
  if (name === 'signOut' && caller.id) {
    const session = { userId: caller.id, kind: 'session', name: '', createdAt: office.inMs(0) };
    const { token } = await issueToken(office.services.database, session);
    return clientOf(office, token).outcome(name);
  }
  const outcome = await caller.outcome(name, input);
  if (name === 'createWebhook' && caller.id) {
    for (const webhook of (await caller.api('listWebhooks')).items)
      await caller.api('deleteWebhook', webhook);
  }
  return outcome;
}

it('has a row for every route in the OpenAPI document', () => {
  expect(Object.keys(MATRIX).sort()).toEqual(
    operations.map(({ operationId }) => operationId).sort(),
  );
});

describe.each(STATES)('%s', state => {
  let envelope;

  it.each(operations)('$operationId', async ({ operationId: name, method }) => {
    let word = '';
    for (const caller of CALLERS) {
      envelope ??= await envelopeIn(state);
      const outcome = await attempt(caller, name, inputFor(name, envelope));
      word += LETTERS[outcome] ?? `(${outcome})`;
      if (LETTERS[outcome] === '+' && method !== 'get' && !HARMLESS.test(name))
        envelope = undefined;
    }
    expect(word).toBe(MATRIX[name].split(' ')[STATES.indexOf(state)]);
  });
});

it('refuses an API token wherever a person must act, as the OpenAPI document says', async () => {
  const personal = operations
    .filter(({ security }) => security.length === 1)
    .map(({ operationId }) => operationId);
  expect(personal).toEqual(
    expect.arrayContaining([
      'approveEnvelope',
      'signSimple',
      'rejectEnvelope',
      'createApiToken',
      'createWebhook',
    ]),
  );
  const program = clientOf(office, othersToken.token);
  for (const name of personal) {
    expect([name, await program.outcome(name, template)]).toEqual([name, '403 forbidden']);
  }
});
