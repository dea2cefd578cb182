import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope } from '@core/schemas/envelope';
import { Frame } from '@/components/Frame';
import { RoundButton } from '@/components/RoundButton';
import { useTexts } from '@/contexts/language';
import { withoutPdfExtension } from '@/device/file-name';
import { useSystemBack } from '@/device/use-system-back';
import { useRecordFirstView } from '@/features/envelope/use-record-first-view';
import { COMMENT_TEXTS } from '@/lang/comments';
import { DOCUMENT_TEXTS } from '@/lang/document';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';
import { CommentsPanel } from './CommentsPanel';
import { DocumentPages, type Copy } from './DocumentPages';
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
  const t = useTexts(DOCUMENT_TEXTS);
  const { comments } = useTexts(COMMENT_TEXTS);
  const viewer = useViewer(linkedPage ?? 1);
  const hasDraft = useAppSelector(state => document.id in state.commentDrafts);
  const panel = useCommentsPanel(hasDraft || linkedPage !== undefined);
  useRecordFirstView(envelope);
  useSystemBack(panel.place ? () => panel.setOpen(false) : exits.back);

  const { documents } = envelope;
  const { fileName, commentCount } = document;
  const number = documents.indexOf(document) + 1;
  const side = panel.place?.side;
  const showsPages = side !== 'over';
  const showsHeader = showsPages || !panel.isCramped;
  const showsBar = side === undefined || side === 'beside';

  return (
    <Frame>
      <View style={[styles.fill, side === 'beside' && styles.row]} onLayout={panel.measureRoom}>
        <View style={showsPages && styles.fill}>
          {showsHeader && (
            <ReaderHeader
              title={copy === 'signed' ? t.signedCopy(withoutPdfExtension(fileName)) : fileName}
              subtitle={t.documentPosition(number, documents.length)}
              onBack={exits.back}
            />
          )}
          <View style={[styles.pages, showsPages ? styles.fill : styles.folded]}>
            <DocumentPages document={document} copy={copy} viewer={viewer} />
          </View>
          {showsBar && (
            <SafeAreaView edges={['bottom']} style={styles.bar}>
              <ReaderBar
                viewer={viewer}
                commentsButton={
                  <RoundButton
                    icon={side ? 'chatbubble' : 'chatbubble-outline'}
                    label={comments(commentCount)}
                    badge={commentCount}
                    onPress={() => panel.setOpen(!side)}
                  />
                }
                mainButton={
                  <OnwardButton
                    envelope={envelope}
                    next={documents[number]}
                    copy={copy}
                    exits={exits}
                  />
                }
              />
            </SafeAreaView>
          )}
        </View>
        {panel.place && (
          <CommentsPanel
            envelope={envelope}
            document={document}
            page={viewer.position?.page ?? Math.min(linkedPage ?? 1, document.pageCount)}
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
