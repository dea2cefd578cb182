import type { ReactNode } from 'react';
import { useMarkRead } from '@/api/feed';
import { useOnline } from '@/api/use-online';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { useErrorText, useTexts } from '@/contexts/language';
import { NOTIFICATIONS_TEXTS } from '@/lang/notifications';

/** Says why the tab still has a badge, and spares the person scrolling through all of them. */
export function OlderUnreadNotice({ count, cursor }: { count: number; cursor: string }): ReactNode {
  const t = useTexts(NOTIFICATIONS_TEXTS);
  const errorText = useErrorText();
  const online = useOnline();
  const { mutate: markRead, error, isPending } = useMarkRead();
  return (
    <Notice
      tone={error ? 'bad' : 'primary'}
      message={error ? errorText(error) : t.olderUnread(count)}
      action={
        <TextButton
          label={t.markAllRead}
          disabled={!online || isPending}
          onPress={() => markRead({ cursor })}
        />
      }
    />
  );
}
