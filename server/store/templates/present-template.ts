import type { Template, TemplateDocument } from '@core/schemas/template';
import { slotsOf } from '@core/templates/slots';
import type { StoredTemplate } from './stored-template';

export function presentTemplateDocument(document: TemplateDocument): TemplateDocument {
  const { id, fileName, sizeBytes, pageCount, sha256 } = document;
  return { id, fileName, sizeBytes, pageCount, sha256 };
}

export function presentTemplate(template: StoredTemplate): Template {
  return {
    id: template.id,
    revision: template.revision,
    name: template.name,
    teamId: template.teamId,
    teamName: template.teamName,
    canEdit: template.canEdit,
    title: template.title,
    message: template.message,
    ordering: template.ordering,
    deadlineDays: template.deadlineDays,
    reminderEveryDays: template.reminderEveryDays,
    documents: template.documents.map(presentTemplateDocument),
    participants: template.participants,
    slots: slotsOf(template),
    marks: template.marks,
    fields: template.fields,
    createdAt: template.createdAt,
    updatedAt: template.updatedAt,
  };
}
