import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope } from '@core/schemas/envelope';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Frame, layout } from '@/components/Frame';
import { RoundButton } from '@/components/RoundButton';
import { useTexts } from '@/contexts/language';
import { useSystemBack } from '@/device/use-system-back';
import { useRecordFirstView } from '@/features/envelope/use-record-first-view';
import { useShareDocument } from '@/features/envelope/use-share-document';
import { FIND_TEXTS } from '@/lang/find';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';
import { CommentsPanel } from './CommentsPanel';
import { DocumentMenu } from './DocumentMenu';
import { DocumentPages, type Copy } from './DocumentPages';
import { FindBar } from './FindBar';
import { OnwardButton } from './OnwardButton';
import { ReaderBar } from './ReaderBar';
import { ReaderHeader } from './ReaderHeader';
import { useCommentsPanel } from './use-comments-panel';
import type { Exits } from './use-exits';
import { useViewer } from './use-viewer';

interface Props {
  envelope: Envelope;
  document: EnvelopeDocument;
  copy: Copy;
  /** The page that a link to a comment points at. */
  linkedPage?: number;
  exits: Exits;
}

/** The pages between their controls, with the comments below them or beside them. */
export function Reader({ envelope, document, copy, linkedPage, exits }: Props): ReactNode {
  const findTexts = useTexts(FIND_TEXTS);
  const viewer = useViewer(document.id, linkedPage);
  const sharing = useShareDocument(envelope, document);
  const hasDraft = useAppSelector(state => document.id in state.commentDrafts);
  const panel = useCommentsPanel(hasDraft || linkedPage !== undefined);
  const [wantsFind, setWantsFind] = useState(false);
  useRecordFirstView(envelope);

  const { position } = viewer;
  const shown = { documents: envelope.documents, document, copy };
  const side = panel.place?.side;
  const showsPages = side !== 'over';
  const showsBar = side === undefined || side === 'beside';
  const isFinding = wantsFind && showsBar && position !== null;

  function toggleFind(): void {
    setWantsFind(!isFinding);
    if (!showsBar) panel.setOpen(false);
  }

  useSystemBack(() => {
    if (isFinding) setWantsFind(false);
    else if (side) panel.setOpen(false);
    else exits.back();
  });

  return (
    <Frame>
      <View style={[styles.fill, side === 'beside' && styles.row]} onLayout={panel.measureRoom}>
        <View style={showsPages && styles.fill}>
          {(showsPages || !panel.isCramped) && (
            <ReaderHeader {...shown} onBack={exits.back}>
              <RoundButton
                icon={isFinding ? 'close' : 'search'}
                label={isFinding ? findTexts.close : findTexts.open}
                variant={isFinding ? 'primary' : 'glass'}
                disabled={!position}
                onPress={toggleFind}
              />
              <DocumentMenu {...shown} viewer={viewer} onShare={sharing.mutate} />
            </ReaderHeader>
          )}
          <View style={layout.column}>
            <ErrorNotice error={sharing.error} />
          </View>
          <View style={[styles.pages, showsPages ? styles.fill : styles.folded]}>
            <DocumentPages
              document={document}
              copy={copy}
              viewer={viewer}
              onShare={() => sharing.mutate(copy)}
            />
          </View>
          {showsBar && (
            <SafeAreaView edges={['bottom']} style={styles.bar}>
              {isFinding ? (
                <FindBar viewer={viewer} pageCount={position.pageCount} />
              ) : (
                <ReaderBar viewer={viewer} panel={panel} commentCount={document.commentCount}>
                  <OnwardButton envelope={envelope} document={document} copy={copy} exits={exits} />
                </ReaderBar>
              )}
            </SafeAreaView>
          )}
        </View>
        {panel.place && (
          <CommentsPanel
            envelope={envelope}
            document={document}
            page={position?.page ?? Math.min(viewer.page, document.pageCount)}
            panel={panel}
            place={panel.place}
            onGoTo={viewer.goTo}
          />
        )}
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  pages: { overflow: 'hidden' },
  // Still mounted, so that the page and the zoom are there when the comments give way.
  folded: { height: 0 },
  bar: { paddingTop: space.sm, paddingBottom: space.md },
});
