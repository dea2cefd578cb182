import { router } from 'expo-router';
import type { IconName } from '@/components/Icon';
import { useTexts } from '@/contexts/language';
import { useLayout, usePaneWidth } from '@/contexts/layout';
import { INBOX_TEXTS } from '@/lang/inbox';
import { FILTER_TEXTS } from '@/lang/inbox-filters';
import { routes } from '@/routes';
import { space, TOUCH_TARGET, typography } from '@/theme';

export interface Tool {
  icon: IconName;
  label: string;
  hint: string;
  onPress: () => void;
}

export interface Tools {
  inHeader: Tool[];
  inMenu: Tool[];
}

/** What "Bandeja" takes. */
const TITLE_WIDTH = typography.display.fontSize * 4.4;

/** As many as fit stand in the header, and a menu holds the rest. */
export function useInboxTools(actions: Record<'filter' | 'select' | 'export', () => void>): Tools {
  const t = useTexts(INBOX_TEXTS);
  const { title: filter } = useTexts(FILTER_TEXTS);
  const layout = useLayout();
  const width = usePaneWidth();
  const ofList: Tool[] = [
    { icon: 'options-outline', label: filter, hint: t.filterHint, onPress: actions.filter },
    { icon: 'checkbox-outline', label: t.select, hint: t.selectHint, onPress: actions.select },
    { icon: 'download-outline', label: t.export, hint: t.exportHint, onPress: actions.export },
  ];
  const verify: Tool = {
    icon: 'qr-code-outline',
    label: t.verify,
    hint: t.verifyHint,
    onPress: () => router.navigate(routes.verify),
  };

  // A phone has the camera at hand, and a desk the long lists.
  const tools = layout === 'column' ? [verify, ...ofList] : [...ofList, verify];
  const buttons = Math.floor((width - 2 * space.lg - TITLE_WIDTH) / (TOUCH_TARGET + space.sm));
  // Search is always there, and so is "+" unless the rail has it.
  const free = buttons - (layout === 'rail' ? 1 : 2);
  const shown = free >= tools.length ? tools.length : Math.max(0, free - 1);
  return { inHeader: tools.slice(0, shown), inMenu: tools.slice(shown) };
}
