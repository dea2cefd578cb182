import { useState, type ReactNode } from 'react';
import { useOnline } from '@/api/use-online';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { EDITOR_TEXTS } from '@/lang/editor';

interface Props<Item> {
  sheet: SheetControl;
  title: string;
  item: Item;
  /** Those that it can change places with, itself among them. */
  group: readonly Item[];
  main: { icon: IconName; title: string; onPress: () => void };
  onMove: (target: Item) => void;
  onRemove: () => void;
  /** More rows, after the main one. */
  children?: ReactNode;
}

/** What can be done with one document or participant of a draft. */
export function ItemSheet<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { sheet, title, item, main, onMove, onRemove, children } = props;
  const t = useTexts(EDITOR_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const offline = !useOnline();
  // Its rows must not change while it slides away.
  const [group] = useState(props.group);
  const place = group.findIndex(({ id }) => id === item.id);
  const [above, below] = [group[place - 1], group[place + 1]];
  const closing = (change: () => void) => () => {
    if (sheet.props.visible) change();
    sheet.close();
  };

  return (
    <Sheet {...sheet.props} title={title}>
      {offline && <Notice tone="waiting" icon="cloud-offline" message={common.needsConnection} />}
      <Card inner>
        <Row {...main} onPress={() => sheet.close(main.onPress)} />
        {children}
        {above && (
          <Row
            icon="arrow-up"
            title={t.moveUp}
            disabled={offline}
            onPress={closing(() => onMove(above))}
          />
        )}
        {below && (
          <Row
            icon="arrow-down"
            title={t.moveDown}
            disabled={offline}
            onPress={closing(() => onMove(below))}
          />
        )}
        <Row
          icon="trash-outline"
          tone="bad"
          title={common.remove}
          disabled={offline}
          onPress={closing(onRemove)}
        />
      </Card>
    </Sheet>
  );
}
