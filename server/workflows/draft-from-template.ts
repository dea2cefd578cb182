import { LacreError } from '@core/errors';
import type { Caller } from '@core/rules/state';
import type { TemplateEntry } from '@core/schemas/template';
import { deadlineAfter } from '@core/templates/deadline';
import { nameKey } from '@core/templates/names';
import type { ReadEntry } from '@core/templates/read-entry';
import { sha256Hex } from '@evidence/pki/digest';
import type { CallersWrite } from '@server/consequences/change-envelope';
import type { Services } from '@server/platform/services';
import type { TemplateContent } from '@server/schema/template-rows';
import { ensureMaySend } from '@server/store/accounts/ensure-sender';
import type { UploadedDocument } from '@server/store/envelopes/save-envelope';
import { teamIdOf } from '@server/store/teams/team-access';
import { startDraft, type DraftFields } from './create-draft';

export type FilledEntry = ReadEntry & { documents: UploadedDocument[] };

type Origin = Pick<DraftFields, 'teamId' | 'externalId' | 'sendMail' | 'bulkSendId'> & {
  templateId: string;
};

/** The same for the same people and values, whatever the case and accents of their names. */
export function entrySha256Of(templateId: string, { people, values }: TemplateEntry): string {
  const facts = [
    ...Object.entries(people).map(([slot, { email, name, expectedTaxId, representedTaxId }]) =>
      JSON.stringify([slot, email, nameKey(name ?? ''), expectedTaxId, representedTaxId]),
    ),
    ...Object.entries(values).flatMap(value => (value[1] ? JSON.stringify(value) : [])),
  ];
  return sha256Hex(Buffer.from([templateId, ...facts.sort()].join('\n')));
}

/** The team that a template goes out for, if the caller may send so. A team's goes for no other. */
export async function sendingTeamOf(
  { services, caller }: { services: Services; caller: Caller },
  template: { teamId: string | null },
  named?: string | null,
): Promise<string | null> {
  const teamId = template.teamId ?? teamIdOf(caller, named);
  if (named && named !== teamId) throw new LacreError('invalid_request', { field: 'teamId' });
  await ensureMaySend({ services, caller, transaction: services.database }, teamId);
  return teamId;
}

/** As `startDraft`. */
export function startDraftFromTemplate(
  call: CallersWrite,
  { ordering, deadlineDays, reminderEveryDays, marks }: TemplateContent,
  entry: FilledEntry,
  origin: Origin,
): Promise<string> {
  const { title, message, participants, documents } = entry;
  const deadlineAt = deadlineDays ? deadlineAfter(deadlineDays, call.services.clock()) : null;
  const entrySha256 = entrySha256Of(origin.templateId, entry);
  return startDraft(
    call,
    { title, message, ordering, deadlineAt, reminderEveryDays, entrySha256, ...origin },
    { documents, participants, marks },
  );
}
