import { participantOf } from '@core/rules/state';
import type { EventType } from '@core/schemas/event';
import { CORRECTABLE_FIELDS, SIGNING_METHODS } from '@core/schemas/participant';
import type { AuditEvent } from '@evidence/package/manifest';
import type { Database } from '@server/platform/database/database';
import type { EventRow } from '@server/schema/activity-rows';
import { masked, nameIn } from '@server/store/envelopes/people';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';

type Details = AuditEvent['details'];
type DetailsRule = (details: Partial<Details>, envelope: StoredEnvelope) => Partial<Details>;

/** A method, or the dash of an empty field, is nobody's. */
const IMPERSONAL_VALUES: string[] = [...SIGNING_METHODS, '-'];

/** What was corrected away may be a stranger's: only what still stands in the envelope is shown. */
function maskFormerValues(
  details: Partial<Details>,
  { participants }: StoredEnvelope,
): Partial<Details> {
  const current = participants.flatMap(person => CORRECTABLE_FIELDS.map(field => person[field]));
  const shown = (value: string): string =>
    current.includes(value) || IMPERSONAL_VALUES.includes(value) ? value : masked(value);
  const change = (field: string): string | undefined =>
    details[field]?.split(' -> ').map(shown).join(' -> ');
  return Object.fromEntries(
    ['subject', ...CORRECTABLE_FIELDS].map(field => [field, change(field)]),
  );
}

function dropFormerNames(
  { subject }: Partial<Details>,
  { participants }: StoredEnvelope,
): Partial<Details> {
  const names = new Set(participants.map(({ name }) => name));
  const reminded = [...names].filter(name => `, ${subject}, `.includes(`, ${name}, `));
  return { subject: reminded.join(', ') };
}

const noDetails: DetailsRule = () => ({});

/**
 * A signed PDF goes to every participant, and from them to anyone. So it holds these events with
 * these details, and nothing that is added to the trail later unless it is listed here.
 */
const SEALED_EVENTS: Partial<Record<EventType, DetailsRule>> = {
  sent: noDetails,
  viewed: noDetails,
  approved: noDetails,
  signed: noDetails,
  completed: noDetails,
  commented: ({ document, page }) => ({ document, page }),
  rescheduled: ({ deadlineAt, reminderEveryDays }) => ({ deadlineAt, reminderEveryDays }),
  corrected: maskFormerValues,
  observer_removed: maskFormerValues,
  reminded: dropFormerNames,
};

function actorOf(event: EventRow, envelope: StoredEnvelope): AuditEvent['actor'] {
  const { actorId: id, actorEmail: email, actorName, bySenderSide } = event;
  if (!id || !email) return null;
  const participant = participantOf(envelope, { id, email });
  const signature = envelope.signatures.find(each => each.participantId === participant?.id);
  const asColleague = bySenderSide && actorName ? actorName : undefined;
  return {
    // Evidence names a signatory as their certificate does, never as anyone typed.
    name: signature?.certHolderName ?? nameIn(envelope, { id, email }, asColleague),
    email: participant || bySenderSide || id === envelope.ownerId ? email : masked(email),
  };
}

function sealedEvent(event: EventRow, envelope: StoredEnvelope): AuditEvent[] {
  const { type, createdAt } = event;
  const details = SEALED_EVENTS[type]?.(JSON.parse(event.details) as Details, envelope);
  if (!details) return [];
  const given = Object.entries(details).filter((entry): entry is [string, string] =>
    Boolean(entry[1]),
  );
  const actor = actorOf(event, envelope);
  return [{ type, at: createdAt, actor, details: Object.fromEntries(given) }];
}

/** It ends at completion, so that every document's is the same whenever it is sealed. */
export async function loadAuditTrail(
  database: Database,
  envelope: StoredEnvelope,
): Promise<AuditEvent[]> {
  const events = await database
    .selectFrom('events')
    .selectAll()
    .where('envelopeId', '=', envelope.id)
    .orderBy('sequence')
    .execute();
  const end = events.findIndex(({ type }) => type === 'completed') + 1;
  return events.slice(0, end).flatMap(event => sealedEvent(event, envelope));
}
