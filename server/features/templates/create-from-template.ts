import { LacreError, refuseIf } from '@core/errors';
import type { Locale } from '@core/locale';
import { sendProblem } from '@core/rules/contents';
import type { Envelope } from '@core/schemas/envelope';
import { readValues, type EntryProblem, type ReadEntry } from '@core/templates/read-entry';
import { slotsOf } from '@core/templates/slots';
import type { Context, Handler } from '@server/http/handler';
import { writeOnce } from '@server/http/idempotency';
import { invalidField, refuseUnknownFields } from '@server/http/parse-input';
import { findById } from '@server/store/envelopes/stored-envelope';
import { readTemplate, type StoredTemplate } from '@server/store/templates/stored-template';
import { announceDraft } from '@server/workflows/create-draft';
import { sendingTeamOf, startDraftFromTemplate } from '@server/workflows/draft-from-template';
import {
  checkEntries,
  fillDocuments,
  findMisfits,
  previewDocument,
} from '@server/workflows/fill-template';
import { sendDraft } from '@server/workflows/send-draft';

const namesOf = (named: { name: string }[]): string[] => named.map(({ name }) => name);

function refuseFirst([problem]: EntryProblem[], locale: Locale): void {
  if (!problem) return;
  const field = problem.path.join('.');
  if (problem.isDuplicate) throw new LacreError('duplicate_email', { field });
  throw invalidField(field, problem.message[locale]);
}

async function checkEntry(
  call: Context<'checkTemplateEntry'>,
  template: StoredTemplate,
): Promise<ReadEntry> {
  const { people, values } = call.body;
  refuseUnknownFields(people, namesOf(slotsOf(template)), 'people.');
  refuseUnknownFields(values, namesOf(template.fields), 'values.');
  const [entry] = await checkEntries(call, template, [{ people, values }]);
  return entry;
}

export const checkTemplateEntry: Handler<'checkTemplateEntry'> = async call => {
  const template = await readTemplate(call.services.database, call.caller, call.params.id);
  const entry = await checkEntry(call, template);
  const problems = entry.problems.map(({ path, message }) => ({
    field: path.join('.'),
    message: message[call.locale],
  }));
  return { title: entry.title, message: entry.message, problems };
};

/** A value that has not been typed yet stays blank. */
export const previewTemplateDocument: Handler<'previewTemplateDocument'> = async call => {
  const { services, caller, params, body, locale } = call;
  const template = await readTemplate(services.database, caller, params.id);
  const shown = { ...template, documents: [findById(template.documents, params.documentId)] };
  refuseUnknownFields(body.values, namesOf(template.fields), 'values.');
  const optional = template.fields.map(field => ({ ...field, required: false }));
  const { values, problems } = readValues(optional, body.values);
  refuseFirst(problems, locale);
  refuseFirst((await findMisfits(call, shown, [values])).flat(), locale);
  return previewDocument(call, template, params.documentId, values);
};

export const createFromTemplate: Handler<'createFromTemplate'> = call =>
  writeOnce<Envelope>(call, async commit => {
    const { services, caller, params, body, locale } = call;
    const { externalId, sendMail, send } = body;
    const template = await readTemplate(services.database, caller, params.id, body.revision);
    const teamId = await sendingTeamOf(call, template, body.teamId);
    if (send) refuseIf(sendProblem({ ...template, deadlineAt: null }, services.clock()));
    const entry = await checkEntry(call, template);
    refuseFirst(entry.problems, locale);
    const documents = await fillDocuments(call, template, entry.values);

    return commit(async transaction => {
      const write = { ...call, transaction };
      const origin = { templateId: template.id, teamId, externalId, sendMail };
      const id = await startDraftFromTemplate(write, template, { ...entry, documents }, origin);
      return send ? sendDraft(write, id) : announceDraft(write, id);
    });
  });
