import { attachmentHeader } from '@server/http/file-names';
import type { Handler } from '@server/http/handler';
import { findById } from '@server/store/envelopes/stored-envelope';
import { readTeam } from '@server/store/teams/team-access';
import { presentTemplate } from '@server/store/templates/present-template';
import { listTemplatesOf, readTemplate } from '@server/store/templates/stored-template';

export const listTemplates: Handler<'listTemplates'> = async ({ services, caller, query }) => {
  if (query.teamId) await readTeam(services.database, caller, query.teamId, 'send');
  const templates = await listTemplatesOf(services.database, caller);
  const wanted = templates.filter(({ teamId }) => !query.teamId || teamId === query.teamId);
  return { items: wanted.map(presentTemplate) };
};

export const getTemplate: Handler<'getTemplate'> = async ({ services, caller, params }) =>
  presentTemplate(await readTemplate(services.database, caller, params.id));

export const downloadTemplateDocument: Handler<'downloadTemplateDocument'> = async call => {
  const { services, caller, params, reply } = call;
  const { documents } = await readTemplate(services.database, caller, params.id);
  const { storageKey, fileName } = findById(documents, params.documentId);
  const { stream, sizeBytes } = await services.storage.open(storageKey);
  reply.header('content-length', sizeBytes);
  reply.header('content-disposition', attachmentHeader(fileName, '.pdf'));
  return stream;
};
