import type { Migrations } from '@server/platform/database/migrate';
import { createPlatformTables } from '@server/platform/database/platform-tables';
import { createAccountTables } from './0002-accounts';
import { createEnvelopeTables } from './0003-envelopes';
import { createActivityTables } from './0004-activity';
import { protectSignedRecords } from './0005-no-deletion';
import { addRepeatsAndChanges } from './0006-repeats-and-changes';
import { addNamesAndDeliveries } from './0007-names-and-deliveries';
import { addFairShares } from './0008-fair-shares';
import { createPurchaseTables } from './0009-purchases';
import { createRevokedSeals } from './0010-revoked-seals';
import { addInvitations } from './0011-invitations';
import { addMethodsAndMarks } from './0012-methods-and-marks';
import { allowCorrections } from './0013-corrections';
import { addEarlierSignatures } from './0014-earlier-signatures';
import { protectBoundAccounts } from './0015-bound-accounts';
import { createTeamTables } from './0016-teams';
import { addSendersSide } from './0017-senders-side';
import { addProgramsFields } from './0018-programs';
import { allowInheritedDrafts } from './0019-inherited-drafts';
import { prepareClosingAccounts } from './0020-closing-accounts';
import { addInboxFilters } from './0021-inbox-filters';
import { createUsageEntries } from './0022-usage';
import { createTemplateTables } from './0023-templates';
import { addEvidenceRecipes } from './0024-evidence-recipes';
import { addTotalsAndClosings } from './0025-totals-and-closings';

export const MIGRATIONS: Migrations = {
  '0001-platform': createPlatformTables,
  '0002-accounts': createAccountTables,
  '0003-envelopes': createEnvelopeTables,
  '0004-activity': createActivityTables,
  '0005-no-deletion': protectSignedRecords,
  '0006-repeats-and-changes': addRepeatsAndChanges,
  '0007-names-and-deliveries': addNamesAndDeliveries,
  '0008-fair-shares': addFairShares,
  '0009-purchases': createPurchaseTables,
  '0010-revoked-seals': createRevokedSeals,
  '0011-invitations': addInvitations,
  '0012-methods-and-marks': addMethodsAndMarks,
  '0013-corrections': allowCorrections,
  '0014-earlier-signatures': addEarlierSignatures,
  '0015-bound-accounts': protectBoundAccounts,
  '0016-teams': createTeamTables,
  '0017-senders-side': addSendersSide,
  '0018-programs': addProgramsFields,
  '0019-inherited-drafts': allowInheritedDrafts,
  '0020-closing-accounts': prepareClosingAccounts,
  '0021-inbox-filters': addInboxFilters,
  '0022-usage': createUsageEntries,
  '0023-templates': createTemplateTables,
  '0024-evidence-recipes': addEvidenceRecipes,
  '0025-totals-and-closings': addTotalsAndClosings,
};
