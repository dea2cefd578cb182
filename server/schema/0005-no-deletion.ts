import { refuse, type Refusal } from '@server/platform/database/dialect';
import type { Kysely } from 'kysely';

const changes = (columns: string): string =>
  `(${columns
    .split(/\s+/)
    .map(name => `new."${name}" is distinct from old."${name}"`)
    .join(' or ')})`;

const statusOf = (row: 'old' | 'new'): string =>
  `(select status from envelopes where id = ${row}.envelope_id)`;

/** SQLite's INSERT OR REPLACE would otherwise delete the row that it collides with. */
const collides = (table: string, ...key: string[]): string =>
  `exists (select 1 from ${table} t where ${key.map(name => `t.${name} = new.${name}`).join(' and ')})`;

const ALWAYS = 'true';
const ENDED = `in ('completed', 'voided')`;
const STATUS_OF_COMMENT = `(select e.status from envelopes e
  join documents d on d.envelope_id = e.id where d.id = old.document_id)`;

const REFUSED_WHEN: Record<string, Record<Refusal['on'], string>> = {
  envelopes: {
    insert: collides('envelopes', 'id'),
    update: `${changes('id owner_id created_at')}
      or (old.status <> 'draft' and (new.status = 'draft' or ${changes('title message ordering sent_at')}))
      or (old.status ${ENDED} and ${changes('status completed_at voided_at void_reason void_cause deadline_at')})`,
    delete: `old.status <> 'draft'`,
  },
  documents: {
    insert: `${statusOf('new')} <> 'draft' or ${collides('documents', 'id')}`,
    update: `${changes('id envelope_id file_name storage_key sha256 base size_bytes page_count')}
      or (${changes('position')} and ${statusOf('old')} <> 'draft')
      or (${changes('signed_storage_key signed_sha256 evidence_storage_key evidence_sha256 verification_token test_evidence')}
        and (old.signed_storage_key is not null or ${statusOf('old')} <> 'completed'))`,
    delete: `${statusOf('old')} <> 'draft'`,
  },
  participants: {
    insert: `${statusOf('new')} <> 'draft' or ${collides('participants', 'id')}`,
    update: `${changes('id envelope_id')}
      or (${changes('email')} and ${collides('participants', 'envelope_id', 'email')})
      or (${changes('role character order_index')} and ${statusOf('old')} <> 'draft')
      or (${changes('email name expected_tax_id status acted_at reject_reason')}
        and (old.status in ('done', 'rejected') or ${statusOf('old')} ${ENDED}))`,
    delete: `${statusOf('old')} <> 'draft'`,
  },
  acts: {
    insert: `${statusOf('new')} <> 'in_progress' or ${collides('acts', 'participant_id')}`,
    update: ALWAYS,
    delete: ALWAYS,
  },
  signatures: {
    insert: `${statusOf('new')} <> 'in_progress' or ${collides('signatures', 'id')}
      or ${collides('signatures', 'document_id', 'participant_id')}`,
    update: ALWAYS,
    delete: ALWAYS,
  },
  events: {
    insert: `${collides('events', 'id')} or ${collides('events', 'sequence')}`,
    update: ALWAYS,
    delete: ALWAYS,
  },
  comments: {
    insert: `${collides('comments', 'id')} or ${collides('comments', 'sequence')}`,
    update: `${changes('sequence id document_id author_id author_name page body created_at')}
      or ${STATUS_OF_COMMENT} ${ENDED}`,
    delete: `${STATUS_OF_COMMENT} <> 'draft'`,
  },
};

export async function protectSignedRecords(database: Kysely<unknown>): Promise<void> {
  for (const [table, conditions] of Object.entries(REFUSED_WHEN)) {
    for (const on of ['insert', 'update', 'delete'] as const) {
      await refuse(database, { name: `${table}_guard_${on}`, table, on, when: conditions[on] });
    }
  }
}
