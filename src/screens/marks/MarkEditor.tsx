import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { canHaveMark } from '@core/rules/marks';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope } from '@core/schemas/envelope';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Frame, layout } from '@/components/Frame';
import { RoundButton } from '@/components/RoundButton';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { useShareDocument } from '@/features/envelope/use-share-document';
import { BoxTools } from '@/features/viewer/BoxTools';
import { DocumentPages } from '@/features/viewer/DocumentPages';
import { SignerRows } from '@/features/viewer/SignerRows';
import { useViewer } from '@/features/viewer/use-viewer';
import { ViewerBar } from '@/features/viewer/ViewerBar';
import { ViewerFooter } from '@/features/viewer/ViewerFooter';
import { ViewerHeader } from '@/features/viewer/ViewerHeader';
import { COMMON_TEXTS } from '@/lang/common';
import { EDITOR_TEXTS } from '@/lang/editor';
import { MARK_TEXTS } from '@/lang/marks';
import { CONTROL_HEIGHT, space } from '@/theme';
import { UnsavedMarks } from './UnsavedMarks';
import { useDraftMarks } from './use-draft-marks';
import { useMarkTool } from './use-mark-tool';

interface Props {
  envelope: Envelope;
  document: EnvelopeDocument;
  onLeave: () => void;
}

export function MarkEditor({ envelope, document, onLeave }: Props): ReactNode {
  const t = useTexts(MARK_TEXTS);
  const { done } = useTexts(COMMON_TEXTS);
  const { saving } = useTexts(EDITOR_TEXTS);
  const online = useOnline();
  const viewer = useViewer(document.id, undefined);
  const sharing = useShareDocument(envelope, document);
  const draft = useDraftMarks(envelope);
  const { boxes, selectedId, ...tool } = useMarkTool(envelope, document.id, draft, viewer);
  const sheet = useSheets<'signers'>();

  const signers = envelope.participants.filter(canHaveMark);
  const onlySigner = signers.length === 1 ? signers[0] : undefined;
  const unsavedState = online && !draft.error ? saving : t.notSaved;

  return (
    <Frame>
      <ViewerHeader
        title={document.fileName}
        subtitle={draft.isUnsaved ? unsavedState : t.placed(boxes.items.length)}
        onBack={onLeave}
      >
        <RoundButton icon="checkmark" variant="primary" label={done} onPress={onLeave} />
      </ViewerHeader>
      <View style={styles.pages}>
        <DocumentPages
          document={document}
          copy="original"
          viewer={viewer}
          boxes={boxes}
          onBoxEvent={tool.follow}
          onShare={() => sharing.mutate('original')}
        />
      </View>
      <ViewerFooter>
        <View style={[layout.column, styles.above]}>
          <ErrorNotice error={sharing.error} />
          <UnsavedMarks draft={draft} />
          <View style={styles.tools}>
            {selectedId === null ? (
              <Text variant="detail" tone="neutral" center>
                {boxes.items.length > 0 ? t.adjustHint : t.startHint}
              </Text>
            ) : (
              <BoxTools viewer={viewer} id={selectedId} />
            )}
          </View>
        </View>
        <ViewerBar
          viewer={viewer}
          aside={
            <RoundButton
              icon="trash-outline"
              label={t.remove}
              disabled={selectedId === null}
              onPress={() => selectedId !== null && tool.remove(selectedId)}
            />
          }
        >
          <Button
            label={t.add}
            disabled={!viewer.position}
            onPress={() => (onlySigner ? tool.addFor(onlySigner.id) : sheet.open('signers'))}
          />
        </ViewerBar>
      </ViewerFooter>
      <Sheet {...sheet.props} title={t.whose}>
        <SignerRows
          signers={signers}
          marks={draft.marks}
          documentId={document.id}
          onChoose={id => sheet.close(() => tool.addFor(id))}
        />
      </Sheet>
    </Frame>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, overflow: 'hidden' },
  above: { gap: space.sm, paddingBottom: space.sm },
  // As high with the hint as with the tools, so that selecting a box shifts no page.
  tools: {
    width: '100%',
    maxWidth: 400,
    minHeight: CONTROL_HEIGHT,
    alignSelf: 'center',
    justifyContent: 'center',
  },
});
