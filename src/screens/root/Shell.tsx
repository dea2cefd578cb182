import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from '@viewer/layout';
import { useSession } from '@/contexts/account';
import { useLayout } from '@/contexts/layout';
import { ListInView, OpenBeside } from '@/contexts/open-beside';
import { useColors } from '@/contexts/theme';
import { paneWidths } from '@/theme';
import { NothingOpen } from './NothingOpen';
import { Pane } from './Pane';
import { listSelection, type StackRoute } from './panes';
import { Rail } from './Rail';

const LIST_SHARE = 0.29;

interface Props {
  stack: (StackRoute & { key: string })[];
  screens: Record<string, { render: () => ReactNode }>;
}

/** Lays the stack's screens out. Only styles follow the width, so a resize loses nothing. */
export function Shell({ stack, screens }: Props): ReactNode {
  const { user } = useSession();
  const { width } = useWindowDimensions();
  const backgroundColor = useColors().screen;
  const fitting = useLayout();
  const layout = user?.fullName ? fitting : 'column';
  const selection = layout === 'column' ? null : listSelection(stack);
  const room = width - (layout === 'rail' ? paneWidths.rail : 0);
  const listWidth = selection
    ? clamp(Math.round(width * LIST_SHARE), Math.min(paneWidths.least, room / 2), paneWidths.most)
    : 0;

  return (
    <OpenBeside value={selection?.openId ?? null}>
      <ListInView value={selection?.tab ?? null}>
        <View style={[styles.shell, { backgroundColor }]}>
          {layout === 'rail' && <Rail stack={stack} />}
          {stack.map(({ key }, index) => {
            const isList = selection !== null && index === 0;
            return (
              <Pane
                key={key}
                width={isList ? listWidth : room - listWidth}
                isList={isList}
                isOnTop={index === stack.length - 1}
              >
                {screens[key]?.render()}
              </Pane>
            );
          })}
          {selection?.openId === null && <NothingOpen />}
        </View>
      </ListInView>
    </OpenBeside>
  );
}

const styles = StyleSheet.create({ shell: { flex: 1, flexDirection: 'row' } });
