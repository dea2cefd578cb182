import { useUnreadCount } from '@/api/feed';
import { useTexts } from '@/contexts/language';
import { NAVIGATION_TEXTS } from '@/lang/navigation';
import { badgeText } from '@/lang/texts';

const TABS = [
  { route: 'index', text: 'inbox', icon: 'file-tray', symbol: 'tray' },
  { route: 'notifications', text: 'notifications', icon: 'notifications', symbol: 'bell' },
  { route: 'profile', text: 'profile', icon: 'person-circle', symbol: 'person.crop.circle' },
] as const;

type Tab = (typeof TABS)[number] & { label: string; badge: string | undefined };

export function useTabs(): Tab[] {
  const t = useTexts(NAVIGATION_TEXTS);
  const unread = badgeText(useUnreadCount());
  return TABS.map(tab => ({
    ...tab,
    label: t[tab.text],
    badge: tab.route === 'notifications' ? unread : undefined,
  }));
}
