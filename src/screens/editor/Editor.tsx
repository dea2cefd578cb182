import type { ReactNode } from 'react';
import { useTeams } from '@/api/teams';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { RoundButton } from '@/components/RoundButton';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useSheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { discardUnsavedWork } from '@/features/envelope/unsaved-work';
import { useDeleteDraft } from '@/features/envelope/use-delete-draft';
import { useLeaveGuard } from '@/features/envelope/use-leave-guard';
import { DropTarget } from '@/features/files/DropTarget';
import { useHandedFiles } from '@/features/files/handed-files';
import { ScheduleRow } from '@/features/schedule/ScheduleRow';
import { SendAsRow } from '@/features/teams/SendAsRow';
import { TemplateOffer } from '@/features/templates/TemplateOffer';
import { useDocumentPane } from '@/features/viewer/use-document-pane';
import { EDITOR_TEXTS } from '@/lang/editor';
import { FILE_TEXTS } from '@/lang/files';
import { TEMPLATE_TEXTS } from '@/lang/templates';
import { DraftDocuments } from './DraftDocuments';
import { DraftParticipants } from './DraftParticipants';
import { EditorSheets, type EditorSheet } from './EditorSheets';
import { NoDocumentYet } from './NoDocumentYet';
import { SendFooter } from './SendFooter';
import { useDraft, type DraftContents } from './use-draft';
import { useDraftText } from './use-draft-text';
import { useLeaveWhenEnded } from './use-leave-when-ended';
import { useUploads } from './use-uploads';

function holdsNothing({ documents, participants }: DraftContents): boolean {
  return documents.length + participants.length === 0;
}

/** Without `savedId`, the draft is created when something is first entered. */
export function Editor({ savedId }: { savedId?: string }): ReactNode {
  const t = useTexts(EDITOR_TEXTS);
  const { dropToAdd } = useTexts(FILE_TEXTS);
  const { saveAs, saveAsHint } = useTexts(TEMPLATE_TEXTS);
  const draft = useDraft(savedId);
  const text = useDraftText(draft);
  const uploads = useUploads(draft);
  const sheets = useSheets<EditorSheet>();
  const hasTeams = useTeams().length > 0;
  const deletion = useDeleteDraft();
  const uploading = uploads.unfinished.length > 0;
  const emptied = draft.exists && text.blank && holdsNothing(draft.contents);

  async function deleteIfEmpty(): Promise<void> {
    const saved = await draft.settled();
    if (saved && holdsNothing(saved)) deletion.mutate(saved.id);
  }

  const leave = useLeaveGuard({
    unsettled: text.unsaved || uploading || emptied,
    async settle() {
      if (!(await text.save()) || uploading) return false;
      if (text.blank) void deleteIfEmpty();
      return true;
    },
    ask: proceed =>
      sheets.open({
        kind: 'unsaved',
        proceed() {
          uploads.unfinished.forEach(upload => uploads.cancel(upload));
          discardUnsavedWork(draft.currentId());
          proceed();
        },
      }),
  });
  useLeaveWhenEnded(draft, sheets, leave);
  useHandedFiles(uploads.add);

  return (
    <Screen
      title={savedId ? t.editDraft : t.newEnvelope}
      leading="close"
      aside={useDocumentPane(draft.saved) ?? <NoDocumentYet onPick={uploads.pick} />}
      actions={
        draft.exists && (
          <RoundButton
            icon="trash-outline"
            label={t.deleteDraft}
            onPress={() => sheets.open({ kind: 'delete' })}
          />
        )
      }
      footer={
        <SendFooter
          draft={draft}
          text={text}
          uploads={uploads}
          onReady={() => sheets.open({ kind: 'send' })}
        />
      }
    >
      {!savedId && !uploading && holdsNothing(draft.contents) && <TemplateOffer />}
      <FormField
        control={text.form.control}
        name="title"
        label={t.title}
        placeholder={t.titleExample}
        onChangeText={title => {
          text.form.clearErrors('title');
          text.onTyped({ title });
        }}
      />
      <FormField
        control={text.form.control}
        name="message"
        label={t.message}
        placeholder={t.messageHint}
        multiline
        onChangeText={message => text.onTyped({ message })}
      />
      <DraftDocuments
        draft={draft}
        uploads={uploads}
        onOpen={document => sheets.open({ kind: 'document', document })}
      />
      <DraftParticipants
        participants={draft.contents.participants}
        ordering={draft.contents.ordering}
        onArrange={draft.arrange}
        onOpen={sheets.open}
      />
      <Card>
        {hasTeams && (
          <SendAsRow teamId={draft.contents.teamId} onChange={teamId => draft.update({ teamId })} />
        )}
        <ScheduleRow schedule={draft.contents} onPress={() => sheets.open({ kind: 'schedule' })} />
        {draft.contents.documents.length > 0 && (
          <Row
            icon="bookmark-outline"
            title={saveAs}
            subtitle={saveAsHint}
            chevron
            disabled={uploading || text.unsaved}
            onPress={() => sheets.open({ kind: 'template' })}
          />
        )}
      </Card>
      <DropTarget label={dropToAdd} onFiles={uploads.add} />
      <EditorSheets key={sheets.key} sheets={sheets} draft={draft} />
    </Screen>
  );
}
