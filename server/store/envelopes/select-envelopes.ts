import { rowAsJson, rowsAsJson } from '@server/platform/database/as-json';
import { compiledOnce } from '@server/platform/database/compiled-once';
import {
  DOCUMENT_COLUMNS,
  ENVELOPE_COLUMNS,
  PARTICIPANT_COLUMNS,
  SIGNATURE_COLUMNS,
} from './envelope-columns';

/** Envelopes with their parts, their creator and their team, as of one moment. */
export const selectEnvelopes = compiledOnce((database, ids: string[]) =>
  database
    .selectFrom('envelopes')
    .innerJoin('users', 'users.id', 'envelopes.ownerId')
    .leftJoin('teams', 'teams.id', 'envelopes.teamId')
    .select(['fullName', 'email', 'closedAt', 'teams.name as teamName', 'logoId', 'marksJson'])
    .select(rowAsJson(database, 'envelopes', ENVELOPE_COLUMNS).as('envelope'))
    .select(({ selectFrom }) => [
      selectFrom('participants')
        .select(rowsAsJson(database, 'participants', PARTICIPANT_COLUMNS, ['orderIndex']).as('all'))
        .whereRef('envelopeId', '=', 'envelopes.id')
        .$asScalar()
        .$notNull()
        .as('participants'),
      selectFrom('documents')
        .select(rowsAsJson(database, 'documents', DOCUMENT_COLUMNS, ['position']).as('all'))
        .whereRef('envelopeId', '=', 'envelopes.id')
        .$asScalar()
        .$notNull()
        .as('documents'),
      selectFrom('signatures')
        .select(
          rowsAsJson(database, 'signatures', SIGNATURE_COLUMNS, ['createdAt', 'id']).as('all'),
        )
        .whereRef('envelopeId', '=', 'envelopes.id')
        .$asScalar()
        .$notNull()
        .as('signatures'),
    ])
    .where('envelopes.id', 'in', ids),
);
