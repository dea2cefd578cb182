import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TemplateDocument } from '@core/schemas/template';
import type { Boxes } from '@viewer/protocol';
import { JumpSheet } from '@/features/viewer/JumpSheet';
import { PageTools } from '@/features/viewer/PageTools';
import { useViewer } from '@/features/viewer/use-viewer';
import { ViewerFooter } from '@/features/viewer/ViewerFooter';
import { CONTROL_HEIGHT } from '@/theme';
import { FetchedPdf, type PdfSource } from './FetchedPdf';

interface Props {
  document: TemplateDocument;
  source: PdfSource;
  boxes: Boxes;
  /** Without one, it opens where the last preview of this document was left. */
  page?: number;
}

export function PreviewPages({ document, source, boxes, page }: Props): ReactNode {
  const viewer = useViewer(document.id, page);
  const [isJumping, setIsJumping] = useState(false);
  const { position } = viewer;

  return (
    <>
      <View style={styles.pages}>
        <FetchedPdf source={source} title={document.fileName} viewer={viewer} boxes={boxes} />
      </View>
      <ViewerFooter>
        <View style={styles.tools}>
          {position && (
            <PageTools viewer={viewer} position={position} onJump={() => setIsJumping(true)} />
          )}
        </View>
      </ViewerFooter>
      <JumpSheet
        visible={isJumping}
        pageCount={document.pageCount}
        onGoTo={viewer.goTo}
        onClose={() => setIsJumping(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, overflow: 'hidden' },
  tools: { minHeight: CONTROL_HEIGHT, alignItems: 'center' },
});
