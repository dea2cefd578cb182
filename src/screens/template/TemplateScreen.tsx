import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Template } from '@core/schemas/template';
import { useTemplate } from '@/api/templates';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Footnote } from '@/components/Footnote';
import { Hero } from '@/components/Hero';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { QueryScreen } from '@/components/QueryScreen';
import { RoundButton } from '@/components/RoundButton';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useSheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { DropTarget } from '@/features/files/DropTarget';
import { RefusedFiles } from '@/features/files/RefusedFiles';
import { BulkSendList } from '@/features/templates/BulkSendList';
import { useWhyUnusable } from '@/features/templates/use-why-unusable';
import { FILE_TEXTS } from '@/lang/files';
import { SCHEDULE_TEXTS } from '@/lang/schedule';
import { TEMPLATE_EDITOR_TEXTS } from '@/lang/template-editor';
import { TEMPLATE_TEXTS } from '@/lang/templates';
import { joinWithDots } from '@/lang/texts';
import { routes } from '@/routes';
import { DeleteTemplateSheet } from './DeleteTemplateSheet';
import { DocumentRows } from './DocumentRows';
import { FieldRows } from './FieldRows';
import { PeopleRows } from './PeopleRows';
import { TemplatePages } from './TemplatePages';
import { TemplateSheets, type TemplateSheet } from './TemplateSheets';
import { useDocumentUpload } from './use-document-upload';
import { useTemplateEdit } from './use-template-edit';

interface Props {
  template: Template;
  onDelete: () => void;
}

function Overview({ template, onDelete }: Props): ReactNode {
  const { id, name, teamName, canEdit, deadlineDays, reminderEveryDays } = template;
  const t = useTexts(TEMPLATE_EDITOR_TEXTS);
  const { use: useLabel, sendToMany } = useTexts(TEMPLATE_TEXTS);
  const schedule = useTexts(SCHEDULE_TEXTS);
  const { dropToAdd } = useTexts(FILE_TEXTS);
  const sheets = useSheets<TemplateSheet>();
  const edit = useTemplateEdit(id);
  const upload = useDocumentUpload(template);
  const takesFiles = useOnline() && canEdit && upload.sending === null;
  const whyUnusable = useWhyUnusable(template);
  const disabled = whyUnusable !== null || upload.sending !== null;
  const onOpen = canEdit ? sheets.open : undefined;

  return (
    <Screen
      actions={
        canEdit && <RoundButton icon="trash-outline" label={t.deleteTemplate} onPress={onDelete} />
      }
      aside={template.documents.length > 0 && <TemplatePages template={template} />}
      footer={
        <>
          <ErrorNotice error={edit.error} />
          <RefusedFiles refusals={upload.refusals} onDismiss={upload.dismissRefusals} />
          {upload.lostBoxCount > 0 && (
            <Notice tone="waiting" message={t.boxesLost(upload.lostBoxCount)} />
          )}
          {whyUnusable && <Notice tone="waiting" message={whyUnusable} />}
          <ButtonRow>
            <Button
              variant="secondary"
              label={sendToMany}
              disabled={disabled}
              onPress={() => router.push(routes.sendToMany(id))}
            />
            <Button
              label={useLabel}
              disabled={disabled}
              onPress={() => router.push(routes.fillTemplate(id))}
            />
          </ButtonRow>
        </>
      }
    >
      <Hero icon="copy" tone="primary" title={name}>
        <Pill
          raised
          tone="primary"
          icon={teamName ? 'people' : 'person'}
          label={teamName ?? t.personal}
        />
      </Hero>
      <BulkSendList templateId={id} />
      <DocumentRows template={template} upload={upload} onOpen={onOpen} />
      <FieldRows template={template} onOpen={onOpen} />
      <PeopleRows template={template} edit={edit} onOpen={onOpen} />
      <Card>
        <Row
          icon="text-outline"
          title={t.wording}
          subtitle={canEdit ? template.title : joinWithDots(template.title, template.message)}
          chevron={canEdit}
          onPress={onOpen && (() => onOpen({ kind: 'wording' }))}
        />
        <Row
          icon="alarm-outline"
          title={schedule.title}
          subtitle={joinWithDots(
            deadlineDays ? t.dueAfter(deadlineDays) : schedule.noDeadline,
            reminderEveryDays ? schedule.remindsEvery(reminderEveryDays) : schedule.noReminders,
          )}
          chevron={canEdit}
          onPress={onOpen && (() => onOpen({ kind: 'schedule' }))}
        />
      </Card>
      <Footnote>{canEdit ? t.sentStays : t.readOnly}</Footnote>
      <DropTarget label={dropToAdd} active={takesFiles} onFiles={upload.add} />
      <TemplateSheets key={sheets.key} {...{ sheets, template, edit, upload }} />
    </Screen>
  );
}

export function TemplateScreen({ id }: { id: string }): ReactNode {
  // It outlasts the template, so that it can close before the screen goes.
  const deleting = useSheets<Template>();

  return (
    <>
      <QueryScreen query={useTemplate(id)}>
        {template => <Overview template={template} onDelete={() => deleting.open(template)} />}
      </QueryScreen>
      {deleting.current && <DeleteTemplateSheet sheet={deleting} template={deleting.current} />}
    </>
  );
}
