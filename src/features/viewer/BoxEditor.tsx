import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Frame, layout } from '@/components/Frame';
import { RoundButton } from '@/components/RoundButton';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { EDITOR_TEXTS } from '@/lang/editor';
import { MARK_TEXTS } from '@/lang/marks';
import { CONTROL_HEIGHT, space } from '@/theme';
import { BoxTools } from './BoxTools';
import { UnsavedBoxes, type SaveState } from './UnsavedBoxes';
import type { BoxTool } from './use-box-tool';
import type { Viewer } from './use-viewer';
import { ViewerBar } from './ViewerBar';
import { ViewerFooter } from './ViewerFooter';
import { ViewerHeader } from './ViewerHeader';

interface Props {
  fileName: string;
  words: Record<'placed' | 'hint' | 'add' | 'remove' | 'leaveWarning', string>;
  viewer: Viewer;
  saved: SaveState;
  tool: BoxTool<never>;
  error?: unknown;
  onAdd: () => void;
  onLeave: () => void;
  /** The pages, and the screen's sheets. */
  children: ReactNode;
}

/** The screen on which signatures and fields are placed. */
export function BoxEditor(props: Props): ReactNode {
  const { fileName, words, viewer, saved, tool, error, onAdd, onLeave, children } = props;
  const { selectedId } = tool;
  const { notSaved } = useTexts(MARK_TEXTS);
  const { done } = useTexts(COMMON_TEXTS);
  const { saving } = useTexts(EDITOR_TEXTS);
  const unsavedState = useOnline() && !saved.error ? saving : notSaved;

  return (
    <Frame>
      <ViewerHeader
        title={fileName}
        subtitle={saved.isUnsaved ? unsavedState : words.placed}
        onBack={onLeave}
      >
        <RoundButton icon="checkmark" variant="primary" label={done} onPress={onLeave} />
      </ViewerHeader>
      <View style={styles.pages}>{children}</View>
      <ViewerFooter>
        <View style={[layout.column, styles.above]}>
          <ErrorNotice error={error} />
          <UnsavedBoxes saved={saved} leaveWarning={words.leaveWarning} />
          <View style={styles.tools}>
            {selectedId === null ? (
              <Text variant="detail" tone="neutral" center>
                {words.hint}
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
              label={words.remove}
              disabled={selectedId === null}
              onPress={() => selectedId !== null && tool.remove(selectedId)}
            />
          }
        >
          <Button label={words.add} disabled={!viewer.position} onPress={onAdd} />
        </ViewerBar>
      </ViewerFooter>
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
