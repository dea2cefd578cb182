import { routeOf } from '@core/api/call';
import { approve, observer, reviewer, sign, signatory } from '@test/support/envelopes';
import { markIn } from '@test/support/marks';
import { autographPng } from '@test/support/pdfs';
import { randomUUID } from 'node:crypto';
import { draft, signingOf, uploadOf, withReason } from '../office';
import type { Area } from './area';
import { cast, office, team } from './cast';

const STANDINGS = ['nobody', 'stranger', 'observer', 'reviewer', 'signatory', 'sender', 'overseer'];
const STATES = ['draft', 'in review', 'to sign', 'completed', 'voided'];

const ROWS = {
  getInvitation: 'nnnnnnn +++++++ +++++++ +++++++ +++++++',
  getSealedRecord: 'nnnnnnn nnnnnnn nnnnnnn +++++++ nnnnnnn',
  getEnvelope: 'unnnn+n un+++++ un+++++ un+++++ un+++++',
  viewEnvelope: 'unnnn+n un+++++ un+++++ un+++++ un+++++',
  downloadOriginal: 'unnnn+n un+++++ un+++++ un+++++ un+++++',
  listComments: 'unnnn+n un+++++ un+++++ un+++++ un+++++',
  downloadSigned: 'unnnnrn unrrrrr unrrrrr un+++++ unrrrrr',
  downloadEvidence: 'unnnnrn unrrrrr unrrrrr un+++++ unrrrrr',
  updateEnvelope: 'unnnn+n unfffdd unfffdd unfffdd unfffdd',
  deleteEnvelope: 'unnnn+n unfffdd unfffdd unfffdd unfffdd',
  sendEnvelope: 'unnnn+n unfffdd unfffdd unfffdd unfffdd',
  addParticipant: 'unnnn+n unfffdd unfffdd unfffdd unfffdd',
  removeParticipant: 'unnnn+n unfffdd unfffdd unfffdd unfffdd',
  setMarks: 'unnnn+n unfffdd unfffdd unfffdd unfffdd',
  uploadDocument: 'unnnn+n unfffdd unfffdd unfffdd unfffdd',
  deleteDocument: 'unnnn+n unfffdd unfffdd unfffdd unfffdd',
  updateParticipant: 'unnnn+n unfff++ unfff++ unfffpp unfffpp',
  correctAndResend: 'unnnnpn unfff++ unfff++ unfffpp unfffpp',
  inviteAgain: 'unnnnpn unfff++ unfff++ unfffpp unfffpp',
  voidEnvelope: 'unnnnpn unfff++ unfff++ unfffpp unfffpp',
  remindEnvelope: 'unnnnpn unfff++ unfff++ unfffpp unfffpp',
  duplicateEnvelope: 'unnnn+n unfff++ unfff++ unfff++ unfff++',
  createTemplate: 'unnnn+n unfff++ unfff++ unfff++ unfff++',
  moveEnvelopes: 'unnnn+n unnnn++ unnnn++ unnnn++ unnnn++',
  approveEnvelope: 'unnnnfn unf+fff unftfff unfpfff unfpfff',
  signEnvelope: 'unnnnfn unfftff unff+ff unffpff unffpff',
  signSimple: 'unnnnfn unfftff unfffff unffpff unffpff',
  rejectEnvelope: 'unnnnfn unf++ff unft+ff unfppff unfppff',
  postComment: 'unnnn+n unf++++ unf++++ unfpppp unfpppp',
  deleteComment: 'unnnn+n unfff+f unfff+f unfpppp unfpppp',
};

const TAKING_PART = { observer: ['observer'], reviewer: ['reviewer'], signatory: ['signatory'] };

const OWNERS = {
  'an admin’s own envelope': { author: 'admin', standings: { ...TAKING_PART, sender: ['admin'] } },
  'a team’s envelope that a leaver passed on': {
    author: 'leaver',
    standIn: 'member',
    teamId: team.id,
    standings: { ...TAKING_PART, sender: ['member'], overseer: ['manager', 'admin', 'teamToken'] },
  },
};

const NOTE = { page: 1, body: 'Check clause 4' };
// Not those that made the envelope's state, or the call would count as a repeat.
const secondCredential = await cast.signatory.issueCredential();
const autograph = autographPng(300, 120).toString('base64');

const originals = {};

function originalOf(author, teamId) {
  const people = [signatory(cast.signatory), reviewer(cast.reviewer)];
  const observers = [cast.observer, cast.closed].map(observer);
  return (originals[author.id] ??= draft(author, [...people, ...observers], { teamId }));
}

async function make(author, state, teamId) {
  const envelope = await author.api('duplicateEnvelope', await originalOf(author, teamId));
  const guest = { email: `${randomUUID()}@example.com`, name: 'Guest' };
  await author.api('addParticipant', { id: envelope.id, body: observer(guest) });
  const comment = await author.api('postComment', { ...envelope.documents[0], body: NOTE });
  if (state !== 'draft') await author.api('sendEnvelope', envelope);
  if (state === 'to sign' || state === 'completed') await approve(cast.reviewer, envelope);
  if (state === 'completed') await sign(cast.signatory, envelope).then(office.runDueJobs);
  if (state === 'voided') await author.api('voidEnvelope', withReason(envelope));

  const tokens = await office.services.database
    .selectFrom('documents')
    .innerJoin('participants', 'participants.envelopeId', 'documents.envelopeId')
    .select(['verificationToken', 'invitationToken'])
    .where('email', '=', guest.email)
    .executeTakeFirstOrThrow();
  return { ...envelope, ...tokens, comment, guest };
}

function inputOf(row, envelope) {
  if (row === 'signEnvelope') {
    return (envelope.signing ??= signingOf(cast.signatory, envelope, secondCredential));
  }
  const { id, documents, participants } = envelope;
  const participant = { id, participantId: participants[0].id };
  const inputs = {
    getInvitation: { token: envelope.invitationToken },
    requestInvitationCode: { token: envelope.invitationToken },
    getSealedRecord: { token: envelope.verificationToken ?? '0'.repeat(32) },
    updateEnvelope: { id, body: { title: 'Sale' } },
    voidEnvelope: withReason(envelope),
    rejectEnvelope: withReason(envelope),
    approveEnvelope: { id, body: { autograph } },
    signSimple: { id, body: { autograph, consent: true } },
    addParticipant: { id, body: observer({ email: 'notary@example.com', name: 'Notary' }) },
    updateParticipant: { ...participant, body: { name: 'Tenant' } },
    setMarks: { id, body: { marks: [markIn(envelope)] } },
    correctAndResend: { ...participant, body: { character: 'witness', reason: 'A witness' } },
    createTemplate: { body: { name: 'Lease', envelopeId: id } },
    moveEnvelopes: { id: team.id, body: { envelopeId: id } },
    uploadDocument: uploadOf(envelope),
    postComment: { ...documents[0], body: NOTE },
    deleteComment: { id: envelope.comment.id },
  };
  return inputs[row] ?? (routeOf(row).path.startsWith('/documents') ? documents[0] : participant);
}

export const ENVELOPES: Area = {
  standings: STANDINGS,
  states: STATES,
  owners: OWNERS,
  rows: ROWS,
  harmless: /^(view|duplicate|create|request|post|inviteAgain|updateParticipant)/,
  make,
  inputOf,
};

/** Apart, and in fewer states, since each success waits for a mail. */
export const INVITATION_CODES: Area = {
  ...ENVELOPES,
  states: ['draft', 'in review'],
  owners: { 'an invitation': OWNERS['a team’s envelope that a leaver passed on'] },
  rows: { requestInvitationCode: 'nnnnnnn +++++++' },
};
