import {
  loansOf,
  saveLoanTemplate,
  sheetOf,
  sheetUpload,
  whenAtRest,
} from '@test/support/bulk-sends';
import type { Area } from './area';
import { team } from './cast';

const overseer = ['manager', 'admin', 'teamToken'];

export const BULK_SENDS: Area = {
  standings: ['nobody', 'stranger', 'sender', 'overseer'],
  states: ['ready', 'done'],
  rows: {
    getBulkSend: 'un+n un++',
    getBulkSendRow: 'un+n unnf',
    previewBulkSendRow: 'un+n unnf',
    startBulkSend: 'un+n un+f',
    stopBulkSend: 'un+n un++',
    discardBulkSend: 'un+n un++',
  },
  owners: {
    'an admin’s own batch': { author: 'admin', standings: { sender: ['admin'] } },
    'a member’s batch for the team': {
      author: 'member',
      teamId: team.id,
      standings: { sender: ['member'], overseer },
    },
    'a leaver’s batch for the team': {
      author: 'leaver',
      standIn: 'member',
      teamId: team.id,
      standings: { overseer },
    },
  },
  harmless: /^stop/,
  async make(author, state, teamId) {
    const [template, sheet] = [await saveLoanTemplate(author), sheetOf(loansOf('batch', 1))];
    const upload = sheetUpload(template, sheet, teamId && { teamId });
    const batch = await author.api('createBulkSend', upload);
    return state === 'ready' ? batch : whenAtRest(author, await author.api('startBulkSend', batch));
  },
  inputOf: (_, { id, documents }) => ({ id, row: '2', documentId: documents[0].id }),
};
