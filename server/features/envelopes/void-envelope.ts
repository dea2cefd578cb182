import type { Envelope } from '@core/schemas/envelope';
import type { NewEvent } from '../feed/record-events';
import type { Handler } from '@server/http/handler';
import { queueMail } from '../mail/send-envelope-mail';
import { changeEnvelope, type Change } from '@server/store/envelopes/access';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { saveChange } from './save-change';
import { addressesOf, type StoredEnvelope } from '@server/store/envelopes/stored-envelope';

export async function saveAsVoided(
  change: Change,
  voidCause: NonNullable<Envelope['voidCause']>,
  reason: string,
): Promise<StoredEnvelope> {
  const readers = addressesOf(change.envelope);
  await queueMail(
    change,
    'voided',
    readers.filter(email => email !== change.caller?.email),
  );
  const voided: NewEvent = { type: 'voided', details: { reason }, readers };
  // A rejection is two events in the audit trail, and one piece of news.
  const events: NewEvent[] =
    voidCause === 'rejection'
      ? [
          { ...voided, type: 'rejected' },
          { ...voided, readers: [] },
        ]
      : [voided];
  return saveChange(
    change,
    { status: 'voided', voidCause, voidReason: reason, voidedAt: change.now },
    events,
  );
}

export const voidEnvelope: Handler<'voidEnvelope'> = context =>
  changeEnvelope(context, context.params.id, 'manage', async change =>
    presentEnvelope(await saveAsVoided(change, 'creator', context.body.reason), context.caller),
  );
