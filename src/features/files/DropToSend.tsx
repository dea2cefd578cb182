import type { ReactNode } from 'react';
import { useTexts } from '@/contexts/language';
import { FILE_TEXTS } from '@/lang/files';
import { DropArea } from './DropArea';
import { openWithFiles } from './handed-files';

/** PDFs dropped on the Inbox start an envelope, unless the screen beside it takes files itself. */
export function DropToSend({ active }: { active?: boolean }): ReactNode {
  const t = useTexts(FILE_TEXTS);
  return (
    <DropArea
      yields
      active={active}
      label={t.dropToSend}
      onFiles={files => openWithFiles('newDraft', files)}
    />
  );
}
