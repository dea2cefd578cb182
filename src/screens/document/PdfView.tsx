import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { makeStyles } from '@/contexts/theme';
import { ViewerFrame } from '@/device/viewer-frame';
import type { ViewerEvent, ViewerFrameProps } from '@/device/viewer-frame-props';
import { DOCUMENT_TEXTS } from '@/lang/document';
import type { Viewer } from './use-viewer';
import { useViewerAppearance } from './use-viewer-appearance';

interface Props extends Pick<ViewerFrameProps, 'file' | 'title'> {
  viewer: Viewer;
}

const NOT_SHOWN = { translated: DOCUMENT_TEXTS.notShown };

export function PdfView({ file, title, viewer }: Props): ReactNode {
  const { frameRef, setPosition, open } = viewer;
  const styles = useStyles();
  const appearance = useViewerAppearance(title);
  const [stage, setStage] = useState<'opening' | 'shown' | 'failed'>('opening');

  useEffect(() => {
    frameRef.current?.send({ type: 'appearance', appearance });
  }, [frameRef, appearance]);

  function follow(event: ViewerEvent): void {
    switch (event.type) {
      case 'ready':
        frameRef.current?.send({ type: 'appearance', appearance });
        return open(file.size);
      case 'position':
        setPosition(event);
        return setStage('shown');
      case 'failed':
        return setStage('failed');
    }
  }

  if (stage === 'failed') {
    return <ErrorState error={NOT_SHOWN} onRetry={() => setStage('opening')} />;
  }
  return (
    <>
      <ViewerFrame ref={frameRef} file={file} title={title} onEvent={follow} />
      {stage === 'opening' && (
        <View style={styles.cover}>
          <LoadingState />
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(colors => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.screen },
}));
