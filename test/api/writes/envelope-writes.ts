import {
  approve,
  observer as asObserver,
  reviewer as asReviewer,
  signatory as asSignatory,
} from '@test/support/envelopes';
import { markIn } from '@test/support/marks';
import { autographPng } from '@test/support/pdfs';
import { randomUUID } from 'node:crypto';
import { ANNEX, draft, signInAll, signingOf, uploadOf, withReason } from '../office';
import { office, type Writes } from './office';

export const parties = await signInAll(
  office,
  ...['Creator', 'Reviewer', 'First', 'Second', 'Observer', 'Newcomer'],
);
export const [creator, reviewer, first, second, observer, newcomer] = parties;
const template = await draft(creator, [
  asSignatory(first),
  asSignatory(second),
  asReviewer(reviewer),
  asObserver(observer),
]);
const NOTE = { page: 1, body: 'Check clause 4' };
const HOOK = { url: `${office.url}/health` };

const aDraft = () => creator.api('duplicateEnvelope', template);
export const inReview = async () => creator.api('sendEnvelope', await aDraft());
export const toSign = async () => approve(reviewer, await inReview());
const secondIn = ({ id, participants }) => ({ id, participantId: participants[1].id });
const noteOn = ({ documents }) => ({ id: documents[0].id, body: NOTE });

/** Each starts from an envelope of its own. */
export const ENVELOPE_WRITES: Writes = {
  updateMe: async () => [newcomer, { body: { fullName: randomUUID() } }],
  createEnvelope: async () => [creator, { body: { title: 'Sale', ordering: 'parallel' } }],
  updateEnvelope: async () => [creator, { ...(await aDraft()), body: { title: 'Sale' } }],
  deleteEnvelope: async () => [creator, await aDraft()],
  sendEnvelope: async () => [creator, await aDraft()],
  voidEnvelope: async () => [creator, withReason(await inReview())],
  remindEnvelope: async () => [creator, await inReview()],
  duplicateEnvelope: async () => [creator, await inReview()],
  addParticipant: async () => [creator, { ...(await aDraft()), body: asObserver(newcomer) }],
  updateParticipant: async () => [
    creator,
    { ...secondIn(await inReview()), body: { email: newcomer.email } },
  ],
  removeParticipant: async () => [creator, secondIn(await aDraft())],
  async setMarks() {
    const envelope = await aDraft();
    return [creator, { id: envelope.id, body: { marks: [markIn(envelope)] } }];
  },
  correctAndResend: async () => [
    creator,
    { ...secondIn(await toSign()), body: { email: newcomer.email, reason: 'Wrong address' } },
  ],
  async inviteAgain() {
    const [{ id }, closed] = [await aDraft(), await office.signIn('Closed')];
    const place = await creator.api('addParticipant', { id, body: asReviewer(closed) });
    await creator.api('sendEnvelope', { id });
    await closed.api('closeAccount');
    return [creator, { id, participantId: place.id }];
  },
  viewEnvelope: async () => [reviewer, await inReview()],
  signEnvelope: async () => [first, await signingOf(first, await toSign())],
  async signSimple() {
    const { id, participants } = await aDraft();
    const change = { id, participantId: participants[0].id, body: { method: 'autograph' } };
    await creator.api('updateParticipant', change);
    await approve(reviewer, await creator.api('sendEnvelope', { id }));
    return [first, { id, body: { autograph: autographPng().toString('base64'), consent: true } }];
  },
  approveEnvelope: async () => [
    reviewer,
    { ...(await inReview()), body: { autograph: autographPng().toString('base64') } },
  ],
  rejectEnvelope: async () => [first, withReason(await toSign())],
  uploadDocument: async () => [creator, uploadOf(await aDraft(), ANNEX)],
  deleteDocument: async () => [creator, (await aDraft()).documents[0]],
  postComment: async () => [reviewer, noteOn(await inReview())],
  async deleteComment() {
    const { id } = await reviewer.api('postComment', noteOn(await inReview()));
    return [reviewer, { id }];
  },
  async markEventsRead() {
    await inReview();
    return [reviewer, { body: { cursor: (await reviewer.api('listEvents')).cursor } }];
  },
  createApiToken: async () => [newcomer, { body: { name: 'ERP' } }],
  revokeApiToken: async () => [
    newcomer,
    await newcomer.api('createApiToken', { body: { name: 'ERP' } }),
  ],
  createWebhook: async () => [newcomer, { body: HOOK }],
  deleteWebhook: async () => [newcomer, await newcomer.api('createWebhook', { body: HOOK })],
};
