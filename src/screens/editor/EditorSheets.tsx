import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Participant } from '@core/schemas/participant';
import { heldEnvelope } from '@/api/envelopes';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ItemSheet } from '@/components/ItemSheet';
import { Row } from '@/components/Row';
import type { Sheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { openDocument } from '@/features/envelope/open-document';
import { orderAfterMove } from '@/features/envelope/reorder';
import { ScheduleSheet } from '@/features/schedule/ScheduleSheet';
import { SaveTemplateSheet } from '@/features/templates/SaveTemplateSheet';
import { EDITOR_TEXTS } from '@/lang/editor';
import { MARK_TEXTS } from '@/lang/marks';
import { routes } from '@/routes';
import { DeleteSheet } from './DeleteSheet';
import { ParticipantSheet } from './ParticipantSheet';
import { SendSheet } from './SendSheet';
import type { Draft } from './use-draft';

export type EditorSheet =
  | { kind: 'schedule' | 'template' | 'send' | 'delete' }
  | { kind: 'document'; document: EnvelopeDocument }
  | { kind: 'participant'; participant: Participant }
  | { kind: 'person'; person: Partial<Participant> }
  | { kind: 'unsaved'; proceed: () => void };

interface Props {
  sheets: Sheets<EditorSheet>;
  draft: Draft;
}

export function EditorSheets({ sheets, draft }: Props): ReactNode {
  const t = useTexts(EDITOR_TEXTS);
  const marks = useTexts(MARK_TEXTS);
  const { current } = sheets;
  const { documents, participants } = draft.contents;

  switch (current?.kind) {
    case 'document': {
      const { document } = current;
      const placed = heldEnvelope(document.envelopeId)?.marks.filter(
        mark => mark.documentId === document.id,
      ).length;
      return (
        <ItemSheet
          sheet={sheets}
          title={document.fileName}
          item={document}
          group={documents}
          main={{ icon: 'eye-outline', title: t.view, onPress: () => openDocument(document) }}
          onMove={to => draft.arrange({ documentOrder: orderAfterMove(documents, document, to) })}
          onRemove={() => draft.remove('documents', document.id)}
        >
          <Row
            icon="create-outline"
            title={marks.place}
            subtitle={placed ? marks.placed(placed) : marks.optional}
            onPress={() => sheets.close(() => router.navigate(routes.marks(document)))}
          />
        </ItemSheet>
      );
    }
    case 'participant': {
      const { participant: person } = current;
      const edit = (): void => sheets.open({ kind: 'person', person });
      return (
        <ItemSheet
          sheet={sheets}
          title={person.name}
          item={person}
          group={participants.filter(({ role }) => role === person.role)}
          main={{ icon: 'create-outline', title: t.edit, onPress: edit }}
          onMove={to =>
            draft.arrange({ participantOrder: orderAfterMove(participants, person, to) })
          }
          onRemove={() => draft.remove('participants', person.id)}
        />
      );
    }
    case 'person':
      return <ParticipantSheet sheet={sheets} draft={draft} person={current.person} />;
    case 'schedule':
      return <ScheduleSheet sheet={sheets} schedule={draft.contents} onSave={draft.update} />;
    case 'template':
      return draft.saved && <SaveTemplateSheet sheet={sheets} envelope={draft.saved} />;
    case 'send':
      return <SendSheet sheet={sheets} draft={draft} />;
    case 'delete':
      return <DeleteSheet sheet={sheets} draft={draft} />;
    case 'unsaved':
      return (
        <ConfirmSheet
          {...sheets.props}
          title={t.leaveQuestion}
          message={t.leaveWarning}
          confirmLabel={t.leave}
          cancelLabel={t.stay}
          destructive
          onConfirm={() => sheets.close(current.proceed)}
        />
      );
    default:
      return null;
  }
}
