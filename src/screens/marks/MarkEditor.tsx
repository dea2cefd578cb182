import type { ReactNode } from 'react';
import { canHaveMark } from '@core/rules/marks';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope } from '@core/schemas/envelope';
import { Sheet } from '@/components/Sheet';
import { useSheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { useShareDocument } from '@/features/envelope/use-share-document';
import { BoxEditor } from '@/features/viewer/BoxEditor';
import { DocumentPages } from '@/features/viewer/DocumentPages';
import { SignerRows } from '@/features/viewer/SignerRows';
import { useBoxTool } from '@/features/viewer/use-box-tool';
import { useMarkLabels, type MarkOwner } from '@/features/viewer/use-mark-boxes';
import { useViewer } from '@/features/viewer/use-viewer';
import { MARK_TEXTS } from '@/lang/marks';
import { useDraftMarks } from './use-draft-marks';

interface Props {
  envelope: Envelope;
  document: EnvelopeDocument;
  onLeave: () => void;
}

export function MarkEditor({ envelope, document, onLeave }: Props): ReactNode {
  const t = useTexts(MARK_TEXTS);
  const viewer = useViewer(document.id, undefined);
  const sharing = useShareDocument(envelope, document);
  const saved = useDraftMarks(envelope);
  const labelOf = useMarkLabels(envelope.participants);
  const tool = useBoxTool<MarkOwner>({ documentId: document.id, viewer, saved, labelOf });
  const sheet = useSheets<'signers'>();

  const signers = envelope.participants.filter(canHaveMark);
  const onlySigner = signers.length === 1 ? signers[0] : undefined;
  const count = tool.boxes.items.length;
  const addFor = (participantId: string): void => tool.add({ participantId });

  return (
    <BoxEditor
      fileName={document.fileName}
      words={{ ...t, placed: t.placed(count), hint: count > 0 ? t.adjustHint : t.startHint }}
      viewer={viewer}
      saved={saved}
      tool={tool}
      error={sharing.error}
      onAdd={() => (onlySigner ? addFor(onlySigner.id) : sheet.open('signers'))}
      onLeave={onLeave}
    >
      <DocumentPages
        document={document}
        copy="original"
        viewer={viewer}
        boxes={tool.boxes}
        onBoxEvent={tool.follow}
        onShare={() => sharing.mutate('original')}
      />
      <Sheet {...sheet.props} title={t.whose}>
        <SignerRows
          signers={signers}
          marks={saved.items}
          documentId={document.id}
          onChoose={id => sheet.close(() => addFor(id))}
        />
      </Sheet>
    </BoxEditor>
  );
}
