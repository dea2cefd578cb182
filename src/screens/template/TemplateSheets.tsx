import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Template, TemplateDocument, TemplateParticipant } from '@core/schemas/template';
import type { TemplateField } from '@core/schemas/template-field';
import { storeTemplate } from '@/api/templates';
import { useWriter } from '@/api/writes';
import { Card } from '@/components/Card';
import { ItemSheet } from '@/components/ItemSheet';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import type { Sheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { orderAfterMove } from '@/features/envelope/reorder';
import { EDITOR_TEXTS } from '@/lang/editor';
import { TEMPLATE_EDITOR_TEXTS } from '@/lang/template-editor';
import { routes } from '@/routes';
import { DeadlineSheet } from './DeadlineSheet';
import { FieldFormSheet } from './FieldFormSheet';
import { PersonSheet } from './PersonSheet';
import { isOnlyPlaced, withField } from './placed-boxes';
import { RemoveSheet, type Removal } from './RemoveSheet';
import { wayToField } from './show-field';
import type { DocumentUpload } from './use-document-upload';
import { useTemplateEdit, type TemplateEdit } from './use-template-edit';
import { WordingSheet } from './WordingSheet';

export type TemplateSheet =
  | { kind: 'wording' | 'schedule' | 'place' }
  | { kind: 'document'; document: TemplateDocument }
  | { kind: 'field'; field: TemplateField }
  | { kind: 'participant'; person: TemplateParticipant }
  | { kind: 'person'; person?: TemplateParticipant }
  | ({ kind: 'remove' } & Removal);

interface Props {
  sheets: Sheets<TemplateSheet>;
  template: Template;
  /** For changes that go on after their sheet has closed. */
  edit: TemplateEdit;
  upload: DocumentUpload;
}

export function TemplateSheets({ sheets, template, edit, upload }: Props): ReactNode {
  const t = useTexts(TEMPLATE_EDITOR_TEXTS);
  const editor = useTexts(EDITOR_TEXTS);
  const { current } = sheets;
  const { id, documents, participants } = template;
  const write = useWriter();
  const saving = useTemplateEdit(id, sheets.close);
  const form = { sheet: sheets, template, saving };

  const place = (document: TemplateDocument) => (): void =>
    router.push(routes.templateDocument(id, document.id));
  const askToRemove = (name: string, remove: Removal['remove']) => (): void =>
    sheets.open({ kind: 'remove', name, remove });

  switch (current?.kind) {
    case 'wording':
      return <WordingSheet {...form} />;
    case 'schedule':
      return <DeadlineSheet {...form} />;
    case 'person':
      return <PersonSheet {...form} person={current.person} />;
    case 'remove':
      return <RemoveSheet sheet={sheets} name={current.name} remove={current.remove} />;
    case 'place':
      return (
        <Sheet {...sheets.props} title={t.whichDocument}>
          <Card inner>
            {documents.map(document => (
              <Row
                key={document.id}
                icon="document-text-outline"
                title={document.fileName}
                chevron
                onPress={() => sheets.close(place(document))}
              />
            ))}
          </Card>
        </Sheet>
      );
    case 'field': {
      const { field } = current;
      const remove = askToRemove(field.name, () =>
        saving.mutateAsync(latest => ({ fields: withField(latest, field.name, null) })),
      );
      return (
        <FieldFormSheet
          sheet={sheets}
          field={field}
          others={template.fields.filter(({ name }) => name !== field.name)}
          mutation={saving}
          onSubmit={rules =>
            saving.mutate(latest => ({ fields: withField(latest, field.name, rules) }))
          }
          onShow={wayToField(field, template)}
          onRemove={isOnlyPlaced(field, template) ? remove : undefined}
        />
      );
    }
    case 'document': {
      const { document } = current;
      return (
        <ItemSheet
          sheet={sheets}
          title={document.fileName}
          item={document}
          group={documents}
          main={{ icon: 'create-outline', title: t.place, onPress: place(document) }}
          onMove={to =>
            edit.mutate(latest => ({
              documentOrder: orderAfterMove(latest.documents, document, to),
            }))
          }
          onRemove={askToRemove(document.fileName, () =>
            write('deleteTemplateDocument', { id, documentId: document.id }).then(
              // Deleting what has already gone returns nothing.
              (left?: Template) => storeTemplate(left ?? template),
            ),
          )}
        >
          <Row
            icon="swap-horizontal"
            title={t.replaceDocument}
            subtitle={t.replaceHint}
            onPress={() => sheets.close(() => upload.pick(document.id))}
          />
        </ItemSheet>
      );
    }
    case 'participant': {
      const { person } = current;
      const name = person.slot ?? person.name ?? '';
      return (
        <ItemSheet
          sheet={sheets}
          title={name}
          item={person}
          group={participants.filter(({ role }) => role === person.role)}
          main={{
            icon: 'create-outline',
            title: editor.edit,
            onPress: () => sheets.open({ kind: 'person', person }),
          }}
          onMove={to =>
            edit.mutate(({ participants: all }) => ({
              participants: orderAfterMove(all, person, to).flatMap(next =>
                all.filter(one => one.id === next),
              ),
            }))
          }
          onRemove={askToRemove(name, () =>
            saving.mutateAsync(({ participants: all }) => ({
              participants: all.filter(one => one.id !== person.id),
            })),
          )}
        />
      );
    }
    default:
      return null;
  }
}
