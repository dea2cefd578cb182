import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope } from '@core/schemas/envelope';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Frame, layout } from '@/components/Frame';
import { RoundButton } from '@/components/RoundButton';
import { useTexts } from '@/contexts/language';
import { withoutPdfExtension } from '@/device/file-name';
import { useSystemBack } from '@/device/use-system-back';
import { useRecordFirstView } from '@/features/envelope/use-record-first-view';
import { useShareDocument } from '@/features/envelope/use-share-document';
import { DocumentPages, type Copy } from '@/features/viewer/DocumentPages';
import { useMarkBoxes } from '@/features/viewer/use-mark-boxes';
import { useViewer } from '@/features/viewer/use-viewer';
import { ViewerBar } from '@/features/viewer/ViewerBar';
import { ViewerFooter } from '@/features/viewer/ViewerFooter';
import { ViewerHeader } from '@/features/viewer/ViewerHeader';
import { COMMENT_TEXTS } from '@/lang/comments';
import { DOCUMENT_TEXTS } from '@/lang/document';
import { FIND_TEXTS } from '@/lang/find';
import { useAppSelector } from '@/store/hooks';
import { CommentsPanel } from './CommentsPanel';
import { DocumentMenu } from './DocumentMenu';
import { FindBar } from './FindBar';
import { OnwardButton } from './OnwardButton';
import { useCommentsPanel } from './use-comments-panel';
import type { Exits } from './use-exits';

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
  const t = useTexts(DOCUMENT_TEXTS);
  const { comments } = useTexts(COMMENT_TEXTS);
  const findTexts = useTexts(FIND_TEXTS);
  const sharing = useShareDocument(envelope, document);
  const hasDraft = useAppSelector(state => document.id in state.commentDrafts);
  const panel = useCommentsPanel(hasDraft || linkedPage !== undefined);
  const side = panel.place?.side;
  const showsPages = side !== 'over';
  const viewer = useViewer(document.id, linkedPage, !showsPages);
  const [wantsFind, setWantsFind] = useState(false);
  const marks = useMarkBoxes(envelope, document.id, envelope.marks);
  // The signed copy has the signatures themselves.
  const boxes = useMemo(() => ({ items: copy === 'signed' ? [] : marks }), [copy, marks]);
  useRecordFirstView(envelope);

  const { position } = viewer;
  const { documents } = envelope;
  const { fileName, commentCount } = document;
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
            <ViewerHeader
              title={copy === 'signed' ? t.signedCopy(withoutPdfExtension(fileName)) : fileName}
              subtitle={t.documentPosition(documents.indexOf(document) + 1, documents.length)}
              onBack={exits.back}
            >
              <RoundButton
                icon={isFinding ? 'close' : 'search'}
                label={isFinding ? findTexts.close : findTexts.open}
                variant={isFinding ? 'primary' : 'glass'}
                disabled={!position}
                onPress={toggleFind}
              />
              <DocumentMenu
                envelope={envelope}
                document={document}
                copy={copy}
                viewer={viewer}
                onShare={sharing.mutate}
              />
            </ViewerHeader>
          )}
          <View style={layout.column}>
            <ErrorNotice error={sharing.error} />
          </View>
          <View style={[styles.pages, showsPages ? styles.fill : styles.folded]}>
            <DocumentPages
              document={document}
              copy={copy}
              viewer={viewer}
              boxes={boxes}
              onShare={() => sharing.mutate(copy)}
            />
          </View>
          {showsBar && (
            <ViewerFooter>
              {isFinding ? (
                <FindBar viewer={viewer} pageCount={position.pageCount} />
              ) : (
                <ViewerBar
                  viewer={viewer}
                  aside={
                    <RoundButton
                      icon={panel.place ? 'chatbubble' : 'chatbubble-outline'}
                      label={comments(commentCount)}
                      badge={commentCount}
                      onPress={() => panel.setOpen(!panel.place)}
                    />
                  }
                >
                  <OnwardButton envelope={envelope} document={document} copy={copy} exits={exits} />
                </ViewerBar>
              )}
            </ViewerFooter>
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
});
