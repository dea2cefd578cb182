import type { ReactNode } from 'react';
import { useDeleteDraft } from '@/api/envelopes';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { RoundButton } from '@/components/RoundButton';
import { Screen } from '@/components/Screen';
import { useSheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { ScheduleRow } from '@/features/schedule/ScheduleRow';
import { EDITOR_TEXTS } from '@/lang/editor';
import { DraftDocuments } from './DraftDocuments';
import { DraftParticipants } from './DraftParticipants';
import { EditorSheets, type EditorSheet } from './EditorSheets';
import { SendFooter } from './SendFooter';
import { useDraft, type DraftContents } from './use-draft';
import { useDraftText } from './use-draft-text';
import { useLeaveGuard } from './use-leave-guard';
import { useUploads } from './use-uploads';

function holdsNothing({ documents, participants }: DraftContents): boolean {
  return documents.length + participants.length === 0;
}

/** Without `savedId`, the draft is created when something is first entered. */
export function Editor({ savedId }: { savedId?: string }): ReactNode {
  const t = useTexts(EDITOR_TEXTS);
  const draft = useDraft(savedId);
  const text = useDraftText(draft);
  const uploads = useUploads(draft, text.suggestTitle);
  const sheets = useSheets<EditorSheet>();
  const deletion = useDeleteDraft();
  const uploading = uploads.unfinished.length > 0;
  const emptied = draft.exists && text.blank && holdsNothing(draft.contents);

  const leave = useLeaveGuard({
    unsettled: text.unsaved || uploading || emptied,
    async settle() {
      if (!(await text.save()) || uploading) return false;
      const saved = await draft.settled();
      if (saved && text.blank && holdsNothing(saved)) deletion.mutate(saved.id);
      return true;
    },
    ask: proceed =>
      sheets.open({
        kind: 'unsaved',
        proceed() {
          uploads.unfinished.forEach(uploads.cancel);
          proceed();
        },
      }),
  });

  return (
    <Screen
      title={savedId ? t.editDraft : t.newEnvelope}
      leading="close"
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
          uploads={uploads.unfinished}
          onReady={() => sheets.open({ kind: 'send' })}
        />
      }
    >
      <FormField
        control={text.form.control}
        name="title"
        label={t.title}
        placeholder={t.titleExample}
        onChangeText={() => text.form.clearErrors('title')}
      />
      <FormField
        control={text.form.control}
        name="message"
        label={t.message}
        placeholder={t.messageHint}
        multiline
      />
      <DraftDocuments
        draft={draft}
        uploads={uploads}
        onOpen={document => sheets.open({ kind: 'document', document })}
      />
      <DraftParticipants
        draft={draft}
        onAdd={person => sheets.open({ kind: 'person', person })}
        onOpen={participant => sheets.open({ kind: 'participant', participant })}
      />
      <Card>
        <ScheduleRow schedule={draft.contents} onPress={() => sheets.open({ kind: 'schedule' })} />
      </Card>
      <EditorSheets key={sheets.key} sheets={sheets} draft={draft} leave={leave} />
    </Screen>
  );
}
