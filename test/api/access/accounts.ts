import { formOf } from '@test/support/client';
import { signatory } from '@test/support/envelopes';
import { randomUUID } from 'node:crypto';
import { PDF } from '../office';
import type { Area } from './area';
import { cast, office } from './cast';

const SALE = { title: 'Sale', ordering: 'parallel' };
const WHOLE = JSON.stringify({ ...SALE, participants: [signatory(cast.signatory)] });
const TOKEN = { body: { name: 'ERP' } };
const HOOK = { body: { url: `${office.url}/health` } };

export const ACCOUNTS: Area = {
  standings: ['nobody', 'stranger', 'teamToken', 'admin'],
  states: ['open'],
  rows: {
    checkHealth: '++++',
    getCapabilities: '++++',
    requestCode: '++++',
    verifyCode: 'cccc',
    endSession: '++++',
    verifyFile: '++++',
    downloadSeals: '++++',
    getMe: 'u+++',
    updateMe: 'u+f+',
    getOwnUsage: 'u+n+',
    listEnvelopes: 'u+++',
    listSummaries: 'u+++',
    getSummaries: 'u+++',
    listSenders: 'u+++',
    listContacts: 'u+++',
    listTemplates: 'u+++',
    listBulkSends: 'u+++',
    listTeams: 'u+++',
    listEvents: 'u+++',
    markEventsRead: 'u+f+',
    exportIndex: 'u+++',
    exportArchive: 'u+++',
    exportAccount: 'u+f+',
    getClosingEffects: 'u+f+',
    createEnvelope: 'u+++',
    createAndSend: 'u+++',
    createTeam: 'u+f+',
    listApiTokens: 'u+f+',
    createApiToken: 'u+f+',
    'revokeApiToken of the admin’s own': 'unf+',
    listWebhooks: 'u+f+',
    createWebhook: 'u+f+',
    'deleteWebhook of the admin’s own': 'unf+',
  },
  owners: {
    'each caller’s account': {
      author: 'admin',
      standings: { teamToken: ['teamToken', 'otherTeamsToken'], admin: ['admin'] },
    },
  },
  harmless: /./,
  make: async () => ({}),
  inputOf(row, made) {
    const inputs = {
      requestCode: () => ({ body: { email: `${randomUUID()}@example.com` } }),
      verifyCode: () => ({ body: { email: cast.admin.email, code: '00000000' } }),
      endSession: () => ({ body: { tokenHash: '0'.repeat(64) } }),
      verifyFile: () => ({ form: formOf({}, PDF) }),
      updateMe: () => ({ body: { locale: 'en' } }),
      markEventsRead: () => ({ body: { cursor: '1' } }),
      createEnvelope: () => ({ body: SALE }),
      createAndSend: () => ({ form: formOf({ envelope: WHOLE }, PDF) }),
      createTeam: () => ({ body: { name: 'Casas y Asociados' } }),
      createApiToken: () => TOKEN,
      revokeApiToken: () => (made.token ??= cast.admin.api('createApiToken', TOKEN)),
      createWebhook: () => HOOK,
      deleteWebhook: () => (made.webhook ??= cast.admin.api('createWebhook', HOOK)),
    };
    return inputs[row.split(' ')[0]]?.();
  },
  async restore(row, caller) {
    if (row !== 'createWebhook') return;
    await caller.api('deleteWebhook', (await caller.api('listWebhooks')).items[0]);
  },
};

/** Nobody's session outlasts these, so they come last. */
export const ENDINGS: Area = {
  ...ACCOUNTS,
  states: ['ending'],
  rows: { signOut: 'u+f+', signOutEverywhere: 'u+f+', closeAccount: 'u+fl' },
};
