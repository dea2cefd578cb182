import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_ZOOM, type Position } from '@viewer/protocol';
import { useTexts } from '@/contexts/language';
import { makeStyles } from '@/contexts/theme';
import { DOCUMENT_TEXTS } from '@/lang/document';
import { radius, space } from '@/theme';
import { JumpSheet } from './JumpSheet';
import { Tool } from './Tool';
import type { Viewer } from './use-viewer';

/** A button for whatever a swipe or a pinch does to the pages. */
export function PageTools({ viewer, position }: { viewer: Viewer; position: Position }): ReactNode {
  const { page, pageCount, zoom, canZoomIn } = position;
  const t = useTexts(DOCUMENT_TEXTS);
  const styles = useStyles();
  const [isJumping, setIsJumping] = useState(false);

  return (
    <>
      <View style={styles.tools}>
        <Tool
          icon="chevron-up"
          label={t.previousPage}
          repeatable
          disabled={page === 1}
          onPress={() => viewer.goTo(page - 1)}
        />
        <Tool
          icon="chevron-down"
          label={t.nextPage}
          repeatable
          disabled={page === pageCount}
          onPress={() => viewer.goTo(page + 1)}
        />
        <Tool
          icon="keypad-outline"
          label={t.jumpTitle}
          disabled={pageCount === 1}
          onPress={() => setIsJumping(true)}
        />
        <Tool
          icon="remove"
          label={t.zoomOut}
          repeatable
          disabled={zoom <= MIN_ZOOM}
          onPress={() => viewer.send({ type: 'zoom', direction: 'out' })}
        />
        <Tool
          icon="add"
          label={t.zoomIn}
          repeatable
          disabled={!canZoomIn}
          onPress={() => viewer.send({ type: 'zoom', direction: 'in' })}
        />
        <Tool
          icon="reload-outline"
          label={t.turn}
          repeatable
          onPress={() => viewer.send({ type: 'turn' })}
        />
      </View>
      <JumpSheet
        visible={isJumping}
        pageCount={pageCount}
        onGoTo={viewer.goTo}
        onClose={() => setIsJumping(false)}
      />
    </>
  );
}

const useStyles = makeStyles(colors => ({
  tools: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.card,
  },
}));
