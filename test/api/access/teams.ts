import { formOf } from '@test/support/client';
import { signatory } from '@test/support/envelopes';
import { logoPng } from '@test/support/logos';
import { addMember } from '@test/support/teams';
import { PDF } from '../office';
import type { Area } from './area';
import { cast, invite, office, team } from './cast';

const ROWS = {
  joinTeam: 'un++++',
  declineTeam: 'un+mmm',
  listMembers: 'unn+++',
  'createEnvelope for it': 'unn+++',
  'createAndSend for it': 'unn+++',
  'updateEnvelope into it': 'unn+++',
  'moveEnvelopes into it': 'unn+++',
  'listEnvelopes of it': 'unn+++',
  'listSummaries of it': 'unn+++',
  'listSenders of it': 'unn+++',
  'listContacts of it': 'unn+++',
  'listTemplates of it': 'unn+++',
  'exportIndex of it': 'unn+++',
  'exportArchive of it': 'unn+++',
  'createTemplate for it': 'unnf++',
  getTeamUsage: 'unnf++',
  updateTeam: 'unnff+',
  uploadLogo: 'unnff+',
  removeLogo: 'unnff+',
  downloadLogo: '++++++',
  listTeamLog: 'unnff+',
  inviteMember: 'unnff+',
  updateMember: 'unnff+',
  getHoldings: 'unnff+',
  removeMember: 'unnff+',
  'listApiTokens of it': 'unnff+',
  'createApiToken for it': 'unnff+',
  revokeApiToken: 'unnff+',
  'listWebhooks of it': 'unnff+',
  'createWebhook for it': 'unnff+',
  deleteWebhook: 'unnff+',
};

const { admin, invited } = cast;
const teamId = team.id;
const SALE = { title: 'Sale', ordering: 'parallel' };
const WHOLE = JSON.stringify({ ...SALE, teamId, participants: [signatory(cast.signatory)] });
const LOGO = { id: teamId, form: formOf({}, logoPng(), 'logo.png') };
const TOKEN = { body: { name: 'ERP', teamId } };
const HOOK = { body: { url: `${office.url}/health`, teamId } };

/** Someone who is signed out has none, and names any id. */
const ownDraftOf = caller => caller.api('createEnvelope', { body: SALE }).catch(() => team);

async function newMember() {
  const { id: memberId } = await addMember(admin, team, await office.signIn('Clerk'));
  return { memberId };
}

/** `made` holds what has been added to the team for these calls to aim at. */
async function inputOf(row, made, caller) {
  if (row.endsWith(' of it')) return { query: { teamId } };
  const inputs = {
    'createEnvelope for it': () => ({ body: { ...SALE, teamId } }),
    'createAndSend for it': () => ({ form: formOf({ envelope: WHOLE }, PDF) }),
    'updateEnvelope into it': async () => ({ ...(await ownDraftOf(caller)), body: { teamId } }),
    'moveEnvelopes into it': async () => ({ body: { envelopeId: (await ownDraftOf(caller)).id } }),
    'createTemplate for it': async () => ({
      body: { name: 'Sale', envelopeId: (await ownDraftOf(caller)).id, teamId },
    }),
    updateTeam: () => ({ body: { monthlyRecordLimit: 100_000 } }),
    uploadLogo: () => LOGO,
    async downloadLogo() {
      const { logoUrl } = await (made.logo ??= admin.api('uploadLogo', LOGO));
      return { id: logoUrl.split('/').at(-1) };
    },
    inviteMember: () => ({ body: { email: 'clerk@example.com', role: 'admin' } }),
    updateMember: async () => ({
      ...(await (made.member ??= newMember())),
      body: { role: 'manager' },
    }),
    getHoldings: () => (made.member ??= newMember()),
    removeMember: () => (made.member ??= newMember()),
    'createApiToken for it': () => TOKEN,
    revokeApiToken: () => (made.token ??= admin.api('createApiToken', TOKEN)),
    'createWebhook for it': () => HOOK,
    deleteWebhook: () => (made.webhook ??= admin.api('createWebhook', HOOK)),
  };
  return { id: teamId, ...(await inputs[row]?.()) };
}

export const TEAMS: Area = {
  standings: ['nobody', 'stranger', 'invited', 'member', 'manager', 'admin'],
  states: ['at work'],
  rows: ROWS,
  owners: {
    'a team': {
      author: 'admin',
      standings: {
        invited: ['invited'],
        member: ['member', 'otherMember'],
        manager: ['manager'],
        admin: ['admin', 'teamToken'],
      },
    },
  },
  harmless: /^(?!removeMember|revoke|delete)/,
  make: async () => ({}),
  inputOf,
  async restore(row, caller) {
    if (caller !== invited) return;
    if (row === 'joinTeam') {
      const { items } = await admin.api('listMembers', team);
      const memberId = items.find(({ email }) => email === invited.email).id;
      await admin.api('removeMember', { id: teamId, memberId });
    }
    await invite();
  },
};
