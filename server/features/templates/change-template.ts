import { LacreError } from '@core/errors';
import { MAX_TEMPLATES } from '@core/limits';
import type { Template } from '@core/schemas/template';
import type { CallersWrite } from '@server/consequences/change-envelope';
import { lockName } from '@server/platform/database/lock-name';
import { signalChange } from '@server/store/change-signals';
import { readTeam } from '@server/store/teams/team-access';
import { presentTemplate } from '@server/store/templates/present-template';
import { readTemplate, type StoredTemplate } from '@server/store/templates/stored-template';
import { holdFiles } from '@server/store/templates/template-files';
import { settleContent, type LooseContent } from './settle-content';

type Changed = LooseContent & Pick<StoredTemplate, 'name' | 'teamId'>;

/** What a team's template says goes out in its name from every member, so a member adds none. */
export async function ensureMayAdd(
  { transaction, caller }: CallersWrite,
  teamId: string | null,
): Promise<void> {
  if (teamId) await readTeam(transaction, caller, teamId, 'oversee');
  await lockName(transaction, `templates:${teamId ?? caller.id}`);
  const kept = await transaction
    .selectFrom('templates')
    .select('id')
    .where(row =>
      teamId
        ? row('teamId', '=', teamId)
        : row('ownerId', '=', caller.id).and('teamId', 'is', null),
    )
    .execute();
  if (kept.length >= MAX_TEMPLATES) throw new LacreError('too_many_templates');
}

/** Tells the caller's devices, and every member of these teams. */
export async function signalTemplates(
  call: CallersWrite,
  ...teamIds: (string | null)[]
): Promise<void> {
  const members = await call.transaction
    .selectFrom('members')
    .select('email')
    .where(row => row.or(teamIds.flatMap(id => (id ? row('teamId', '=', id) : []))))
    .where('userId', 'is not', null)
    .execute();
  const emails = [call.caller, ...members].map(({ email }) => email);
  await signalChange(call, emails, { subject: 'templates' });
}

export async function lockTemplate(
  { transaction, caller }: CallersWrite,
  id: string,
  seenRevision?: number,
): Promise<StoredTemplate> {
  await transaction.selectFrom('templates').select('id').where('id', '=', id).forUpdate().execute();
  const template = await readTemplate(transaction, caller, id, seenRevision);
  if (!template.canEdit) throw new LacreError('forbidden');
  return template;
}

/** The transaction must hold the template's lock. */
export async function saveTemplate(
  call: CallersWrite,
  before: StoredTemplate,
  changed: Changed,
): Promise<Template> {
  const { services, transaction, caller } = call;
  const { name, teamId } = changed;
  const content = settleContent(changed);
  if (teamId !== before.teamId) await ensureMayAdd(call, teamId);
  await transaction
    .updateTable('templates')
    .set({
      name,
      teamId,
      ownerId: teamId ? before.ownerId : caller.id,
      contentJson: JSON.stringify(content),
      revision: before.revision + 1,
      updatedAt: services.clock().toISOString(),
    })
    .where('id', '=', before.id)
    .execute();
  await holdFiles(call, before.id, content.documents);
  await signalTemplates(call, before.teamId, teamId);
  return presentTemplate(await readTemplate(transaction, caller, before.id));
}
