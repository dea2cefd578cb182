import type { Summed, SummedPerson } from '@core/rules/summary';
import { rowAsJson, rowsAsJson, type ColumnsOf } from '@server/platform/database/as-json';
import { compiledOnce } from '@server/platform/database/compiled-once';
import type { EnvelopeRow } from '@server/schema/envelope-rows';

type SenderColumn = Extract<keyof EnvelopeRow, `sender${string}` | 'assigneeId'>;
type SummedRow = Pick<EnvelopeRow, Extract<keyof EnvelopeRow, keyof Summed> | SenderColumn>;

const ENVELOPE_COLUMNS: ColumnsOf<SummedRow> = {
  id: true,
  revision: true,
  title: true,
  status: true,
  ordering: true,
  voidCause: true,
  ownerId: true,
  assigneeId: true,
  teamId: true,
  bulkSendId: true,
  sendMail: true,
  senderName: true,
  senderEmail: true,
  senderTeamName: true,
  senderLogoId: true,
  lastRemindedAt: true,
  sentAt: true,
  updatedAt: true,
};

const PERSON_COLUMNS: ColumnsOf<SummedPerson> = {
  id: true,
  userId: true,
  email: true,
  name: true,
  role: true,
  character: true,
  expectedTaxId: true,
  orderIndex: true,
  status: true,
  viewedAt: true,
  accountClosed: true,
  mailUndelivered: true,
  mailStatus: true,
};

/** What summaries are made from, as of one moment. */
export const selectSummed = compiledOnce((database, ids: string[]) =>
  database
    .selectFrom('envelopes')
    .innerJoin('users', 'users.id', 'envelopes.ownerId')
    .leftJoin('teams', 'teams.id', 'envelopes.teamId')
    .select(['fullName', 'email', 'closedAt', 'teams.name as teamName', 'logoId', 'searchText'])
    .select(rowAsJson(database, 'envelopes', ENVELOPE_COLUMNS).as('envelope'))
    .select(({ selectFrom }) =>
      selectFrom('participants')
        .select(rowsAsJson(database, 'participants', PERSON_COLUMNS, ['orderIndex']).as('all'))
        .whereRef('envelopeId', '=', 'envelopes.id')
        .$asScalar()
        .$notNull()
        .as('participants'),
    )
    .where('envelopes.id', 'in', ids),
);
