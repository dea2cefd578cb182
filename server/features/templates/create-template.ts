import { MAX_DEADLINE_DAYS, type Template } from '@core/schemas/template';
import { daysUntil } from '@core/templates/deadline';
import type { Context, Handler } from '@server/http/handler';
import { writeOnce } from '@server/http/idempotency';
import { refuseUnknownFields } from '@server/http/parse-input';
import type { StoredTemplateDocument, TemplateContent } from '@server/schema/template-rows';
import { readEnvelope } from '@server/store/envelopes/access';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import { teamIdOf } from '@server/store/teams/team-access';
import { presentTemplate } from '@server/store/templates/present-template';
import { readTemplate } from '@server/store/templates/stored-template';
import { holdFiles } from '@server/store/templates/template-files';
import { randomUUID } from 'node:crypto';
import { ensureMayAdd, signalTemplates } from './change-template';
import { settleContent } from './settle-content';
import { ensureDistinctSlots, fixedPerson, slotFor, templateDocumentOf } from './template-parts';

/** The time that people were given or, in a draft, would have been when it was last touched. */
function deadlineDaysOf({ deadlineAt, sentAt, updatedAt }: StoredEnvelope): number | null {
  if (!deadlineAt) return null;
  return Math.min(daysUntil(deadlineAt, new Date(sentAt ?? updatedAt)), MAX_DEADLINE_DAYS);
}

async function contentOfEnvelope(call: Context<'createTemplate'>): Promise<TemplateContent> {
  const { envelopeId, slots } = call.body;
  const envelope = await readEnvelope(call, envelopeId, 'duplicate');
  const participantIds = envelope.participants.map(({ id }) => id);
  refuseUnknownFields(slots, participantIds, 'slots.');
  const participants = envelope.participants.map(person => {
    const slot = slots[person.id];
    return slot ? slotFor(person.id, slot, person) : fixedPerson(person.id, person);
  });
  ensureDistinctSlots(participants, 'slots');

  const documents: StoredTemplateDocument[] = [];
  for (const each of envelope.documents) documents.push(await templateDocumentOf(call, each));
  const deadlineDays = deadlineDaysOf(envelope);
  return settleContent({ ...envelope, deadlineDays, participants, documents, fields: [] });
}

export const createTemplate: Handler<'createTemplate'> = call =>
  writeOnce<Template>(call, async commit => {
    const { services, caller, body } = call;
    const content = await contentOfEnvelope(call);
    return commit(async transaction => {
      const write = { ...call, transaction };
      const teamId = teamIdOf(caller, body.teamId);
      await ensureMayAdd(write, teamId);
      const id = randomUUID();
      const now = services.clock().toISOString();
      await transaction
        .insertInto('templates')
        .values({
          id,
          ownerId: caller.id,
          teamId,
          name: body.name,
          revision: 1,
          contentJson: JSON.stringify(content),
          createdAt: now,
          updatedAt: now,
        })
        .execute();
      await holdFiles(write, id, content.documents);
      await signalTemplates(write, teamId);
      return presentTemplate(await readTemplate(transaction, caller, id));
    });
  });
