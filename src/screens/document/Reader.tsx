import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope } from '@core/schemas/envelope';
import { CommentsPanel } from './CommentsPanel';
import { DocumentPages, type Copy } from './DocumentPages';
import { UnsealedState } from './UnsealedState';
import { useViewer } from './use-viewer';

interface Props {
  envelope: Envelope;
  document: EnvelopeDocument;
  copy: Copy;
  firstPage: number;
  showsComments: boolean;
  onHideComments: () => void;
}

const SIDE_BY_SIDE_WIDTH = 720;

/** The pages with their comments: below them on a phone, beside them where there is room. */
export function Reader(props: Props): ReactNode {
  const { envelope, document, copy, firstPage, showsComments, onHideComments } = props;
  const viewer = useViewer(firstPage);
  const isSidePanel = useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;

  if (copy === 'signed' && !document.signedStorageKey) {
    return <UnsealedState isPreparing={envelope.status === 'completed'} />;
  }
  return (
    <View style={[styles.fill, isSidePanel && styles.beside]}>
      <View style={styles.pages}>
        <DocumentPages document={document} copy={copy} viewer={viewer} />
      </View>
      {showsComments && (
        <CommentsPanel
          envelope={envelope}
          document={document}
          page={viewer.position?.page ?? Math.min(firstPage, document.pageCount)}
          isSidePanel={isSidePanel}
          onGoTo={viewer.goTo}
          onClose={onHideComments}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  pages: { flex: 1, overflow: 'hidden' },
});
