import { bytesType, identityColumn } from '@server/platform/database/dialect';
import type { Kysely } from 'kysely';
import { createIndex, idColumn, optional, reference, required } from './columns';

export async function createTeamTables(database: Kysely<unknown>): Promise<void> {
  const { schema } = database;
  await schema
    .createTable('logos')
    .$call(idColumn)
    .$call(required(bytesType(database), 'png'))
    .execute();

  await schema
    .createTable('teams')
    .$call(idColumn)
    .$call(reference('founderId', 'users.id'))
    .$call(required('text', 'name', 'createdAt'))
    .$call(optional('text', 'logoId', 'suspendedAt'))
    .$call(optional('integer', 'monthlyRecordLimit'))
    .execute();
  await createIndex(database, 'teams', 'founderId');

  await schema
    .createTable('members')
    .$call(idColumn)
    .$call(reference('teamId', 'teams.id'))
    .$call(reference('inviterId', 'users.id'))
    .$call(required('text', 'email', 'role', 'invitedAt'))
    .$call(optional('text', 'userId', 'joinedAt'))
    .addUniqueConstraint('membersEmail', ['teamId', 'email'])
    .execute();
  await createIndex(database, 'members', 'email');

  await schema
    .createTable('teamLog')
    .$call(identityColumn(database, 'sequence'))
    .$call(reference('teamId', 'teams.id'))
    .$call(required('text', 'type', 'actorName', 'actorEmail', 'details', 'createdAt'))
    .execute();
  await createIndex(database, 'teamLog', 'teamId', 'sequence');

  for (const table of ['accessTokens', 'webhooks']) {
    await schema.alterTable(table).addColumn('teamId', 'text').execute();
    await createIndex(database, table, 'teamId');
  }
}
