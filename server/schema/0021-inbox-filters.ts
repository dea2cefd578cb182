import { searchableText } from '@core/search';
import { sql, type Kysely } from 'kysely';
import { shortSearchTextOf } from './activity-rows';
import { createIndex, required } from './columns';
import { contactBookOf, contactSearchText } from './contact-rows';

const ROWS_AT_ONCE = 200;

async function addFilterColumns(database: Kysely<unknown>): Promise<void> {
  for (const name of ['senderId', 'sentAt', 'externalId', 'bulkSendId']) {
    await database.schema.alterTable('inboxEntries').addColumn(name, 'text').execute();
  }
  await sql`update inbox_entries set (sender_id, sent_at, external_id, bulk_send_id) =
    (select owner_id, sent_at, external_id, bulk_send_id from envelopes where id = envelope_id)
  `.execute(database);

  const order = ['updatedAt', 'envelopeId', 'folder'];
  await createIndex(database, 'inboxEntries', 'email', 'senderId', ...order);
  await createIndex(
    database,
    'inboxEntries',
    'email',
    'sentAt',
    'envelopeId',
    'folder',
    'senderId',
  );
  for (const name of ['externalId', 'bulkSendId']) {
    await database.schema
      .createIndex(`inboxEntries_by_email_${name}`)
      .on('inboxEntries')
      .columns(['email', name, ...order, 'teamId'])
      .where(sql.ref(name), 'is not', null)
      .execute();
  }
}

async function createContacts(database: Kysely<unknown>): Promise<void> {
  await database.schema
    .createTable('contacts')
    .$call(required('text', 'book', 'email', 'participantId', 'sentAt', 'searchText'))
    .addPrimaryKeyConstraint('contactsKey', ['book', 'email'])
    .execute();
  // A search reads one book's stretch of this index, and nothing else.
  await createIndex(database, 'contacts', 'book', 'sentAt', 'searchText');
}

async function renewSearchTexts(database: Kysely<unknown>, ids: string[]): Promise<void> {
  const sources = [
    sql`select e.id, title, coalesce(sender_name, full_name) as name,
      coalesce(sender_email, email) as email, sender_team_name
      from envelopes e join users on users.id = owner_id where e.id`,
    sql`select envelope_id as id, file_name from documents where envelope_id`,
    sql`select envelope_id as id, name, email, expected_tax_id, represented_name,
      represented_tax_id from participants where envelope_id`,
    sql`select envelope_id as id, cert_holder_name, cert_subject_tax_id
      from signatures where envelope_id`,
  ];
  const texts = new Map(ids.map(id => [id, [] as (string | null)[]]));
  for (const source of sources) {
    const { rows } = await sql<{ id: string }>`${source} in (${sql.join(ids)})`.execute(database);
    for (const { id, ...row } of rows) texts.get(id)?.push(...Object.values<string | null>(row));
  }
  const values = [...texts].map(([id, own]) => {
    const text = searchableText(own);
    return sql`(${id}, ${text}, ${shortSearchTextOf(text)})`;
  });
  const renewed = sql`with renewed (id, whole, short) as (values ${sql.join(values)})`;
  await sql`${renewed} update envelopes set search_text = whole
    from renewed where renewed.id = envelopes.id`.execute(database);
  await sql`${renewed} update inbox_entries set short_search_text = short
    from renewed where renewed.id = envelope_id`.execute(database);
}

interface SentTo {
  id: string;
  name: string;
  email: string;
  expectedTaxId: string | null;
  ownerId: string;
  sentAt: string;
}

/** For each sender and address, the latest participant that has a tax ID, or else the latest. */
async function fillContacts(database: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<SentTo>`select * from (
      select p.id, name, email, expected_tax_id, owner_id, sent_at, row_number() over (
        partition by owner_id, email order by expected_tax_id is null, sent_at desc) as place
      from participants p join envelopes e on e.id = envelope_id
      where sent_at is not null and team_id is null) as sent
    where place = 1`.execute(database);
  while (rows.length > 0) {
    const values = rows.splice(-ROWS_AT_ONCE).map(
      row => sql`(${contactBookOf(null, row.ownerId)}, ${row.email}, ${row.id}, ${row.sentAt},
        ${contactSearchText(row)})`,
    );
    await sql`insert into contacts (book, email, participant_id, sent_at, search_text)
      values ${sql.join(values)}`.execute(database);
  }
}

export async function addInboxFilters(database: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ id: string }>`select id from envelopes`.execute(database);
  const ids = rows.map(({ id }) => id);
  while (ids.length > 0) await renewSearchTexts(database, ids.splice(-ROWS_AT_ONCE));
  await addFilterColumns(database);
  await createContacts(database);
  await fillContacts(database);
}
