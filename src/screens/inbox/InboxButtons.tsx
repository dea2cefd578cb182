import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RoundButton } from '@/components/RoundButton';
import { useTexts } from '@/contexts/language';
import { useLayout } from '@/contexts/layout';
import { INBOX_TEXTS } from '@/lang/inbox';
import { routes } from '@/routes';
import type { Tools } from './use-inbox-tools';

interface Props {
  tools: Tools;
  onSearch: () => void;
  onMenu: () => void;
}

export function InboxButtons({ tools, onSearch, onMenu }: Props): ReactNode {
  const t = useTexts(INBOX_TEXTS);
  const hasRail = useLayout() === 'rail';
  return (
    <>
      <RoundButton icon="search" label={t.search} onPress={onSearch} />
      {tools.inHeader.map(({ icon, label, onPress }) => (
        <RoundButton key={icon} icon={icon} label={label} onPress={onPress} />
      ))}
      {tools.inMenu.length > 0 && (
        <RoundButton icon="ellipsis-horizontal" label={t.options} onPress={onMenu} />
      )}
      {!hasRail && (
        <RoundButton
          variant="primary"
          icon="add"
          label={t.newEnvelope}
          onPress={() => router.navigate(routes.newDraft)}
        />
      )}
    </>
  );
}
