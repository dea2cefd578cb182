import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useOnline } from '@/api/use-online';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { makeStyles } from '@/contexts/theme';
import { DraggedView, useDragOffset } from '@/device/drag-offset';
import { haptics } from '@/device/haptics';
import { indexAfterDrag } from '@/features/envelope/reorder';
import { TOUCH_TARGET } from '@/theme';

interface Props<Item> {
  items: readonly Item[];
  renderRow: (item: Item, handle: ReactNode) => ReactNode;
  onMove: (moved: Item, target: Item) => void;
  /** Rows that follow, and stay in place. */
  children?: ReactNode;
}

/** A card of rows that are dragged by a handle. Each row's own sheet moves it with buttons. */
export function ReorderableRows<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { items, renderRow, onMove, children } = props;
  const movable = useOnline() && items.length > 1;
  const [measured, setMeasured] = useState<Record<string, number>>({});
  const [drag, setDrag] = useState<{ from: number; to: number } | null>(null);
  const heights = items.map(({ id }) => measured[id] ?? 0);

  function shiftOf(index: number): number {
    if (!drag || (index - drag.from) * (index - drag.to) > 0) return 0;
    return Math.sign(drag.from - index) * (heights[drag.from] ?? 0);
  }

  return (
    <Card>
      {items.map((item, from) => (
        <DraggableRow
          key={item.id}
          lifted={drag?.from === from}
          shift={shiftOf(from)}
          onHeight={height => setMeasured(others => ({ ...others, [item.id]: height }))}
          onDrag={distance => {
            const to = indexAfterDrag(heights, from, distance);
            if (to === drag?.to) return;
            haptics.selection();
            setDrag({ from, to });
          }}
          onDrop={distance => {
            const target = items[indexAfterDrag(heights, from, distance)];
            setDrag(null);
            if (target && target !== item) onMove(item, target);
          }}
        >
          {handle => renderRow(item, movable && handle)}
        </DraggableRow>
      ))}
      {children}
    </Card>
  );
}

interface RowProps {
  lifted: boolean;
  shift: number;
  onHeight: (height: number) => void;
  onDrag: (distance: number) => void;
  onDrop: (distance: number) => void;
  children: (handle: ReactNode) => ReactNode;
}

function DraggableRow({ lifted, shift, onHeight, onDrag, onDrop, children }: RowProps): ReactNode {
  const styles = useStyles();
  const dragged = useDragOffset(shift);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ translationY }) => {
      dragged.moveTo(translationY);
      onDrag(translationY);
    })
    .onEnd(({ translationY }, completed) => {
      dragged.moveTo(0);
      onDrop(completed ? translationY : 0);
    });

  return (
    <DraggedView
      style={[dragged.style, lifted && styles.lifted]}
      onLayout={event => onHeight(event.nativeEvent.layout.height)}
    >
      {children(
        <GestureDetector gesture={pan}>
          <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
            <Icon name="reorder-three" tone="neutral" />
          </View>
        </GestureDetector>,
      )}
    </DraggedView>
  );
}

const useStyles = makeStyles(colors => ({
  lifted: { zIndex: 1, backgroundColor: colors.innerCard },
  handle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
