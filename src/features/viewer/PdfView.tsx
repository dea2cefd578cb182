import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Boxes, BoxEvent } from '@viewer/protocol';
import { LoadingState } from '@/components/LoadingState';
import { useSheets } from '@/components/use-sheets';
import { makeStyles } from '@/contexts/theme';
import { showDropTarget } from '@/device/file-drop';
import { pressEscape } from '@/device/keyboard';
import { ViewerFrame } from '@/device/viewer-frame';
import type { ViewerEvent, ViewerFrameProps } from '@/device/viewer-frame-props';
import { LinkSheet } from './LinkSheet';
import { LossNotice } from './LossNotice';
import { NotShown } from './NotShown';
import { usePackArrival } from './use-pack-arrival';
import type { Viewer } from './use-viewer';
import { useViewerAppearance } from './use-viewer-appearance';

export interface PdfViewProps extends Pick<ViewerFrameProps, 'file' | 'title'> {
  viewer: Viewer;
  boxes: Boxes;
  onBoxEvent?: (event: BoxEvent) => void;
  /** Hands the file to another app, for what cannot be shown here. */
  onShare: () => void;
}

export function PdfView(props: PdfViewProps): ReactNode {
  const { file, title, viewer, boxes, onBoxEvent, onShare } = props;
  const { frameRef, position, page, loss, send, setPosition, setFindings, setLoss } = viewer;
  const styles = useStyles();
  const appearance = useViewerAppearance(title);
  const link = useSheets<string>();
  const [hasFailed, setHasFailed] = useState(false);
  const [openings, setOpenings] = useState(0);

  // pdf.js never asks twice for what it lacked, so the document opens anew, at the same page.
  usePackArrival(loss?.lacks, () => {
    setLoss(null);
    setPosition(null);
    setOpenings(openings + 1);
  });

  useEffect(() => {
    frameRef.current?.send({ type: 'appearance', appearance });
  }, [frameRef, appearance]);

  const isOpen = position !== null;
  useEffect(() => {
    if (isOpen) frameRef.current?.send({ type: 'boxes', boxes });
  }, [frameRef, isOpen, boxes]);

  function follow(event: ViewerEvent): void {
    switch (event.type) {
      case 'ready':
        setLoss(null);
        setPosition(null);
        send({ type: 'appearance', appearance });
        return send({ type: 'open', size: file.size, page });
      case 'position':
        return setPosition(event);
      case 'found':
        return setFindings(event);
      case 'link':
        return link.current === null ? link.open(event.address) : undefined;
      case 'files-over':
        return showDropTarget(true);
      case 'incomplete':
        return setLoss(event);
      case 'escape':
        return pressEscape();
      case 'failed':
        setPosition(null);
        return setHasFailed(true);
      default:
        return onBoxEvent?.(event);
    }
  }

  if (hasFailed) return <NotShown onShare={onShare} onRetry={() => setHasFailed(false)} />;
  return (
    <>
      {loss && <LossNotice lacksPack={loss.lacks !== undefined} onShare={onShare} />}
      <ViewerFrame key={openings} ref={frameRef} file={file} title={title} onEvent={follow} />
      {!position && (
        <View style={styles.cover}>
          <LoadingState />
        </View>
      )}
      <LinkSheet sheet={link} address={link.current ?? ''} />
    </>
  );
}

const useStyles = makeStyles(colors => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.screen },
}));
