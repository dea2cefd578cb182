import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTexts } from '@/contexts/language';
import { useOpenBeside } from '@/contexts/open-beside';
import { FILE_TEXTS } from '@/lang/files';
import { DropArea } from './DropArea';
import { openWithFiles } from './handed-files';

/** PDFs that are dropped while the Inbox is in view start an envelope. */
export function DropToSend(): ReactNode {
  const t = useTexts(FILE_TEXTS);
  const { openId } = useOpenBeside();
  return (
    <DropArea
      active={useIsFocused() || openId !== null}
      label={t.dropToSend}
      onFiles={files => openWithFiles('newDraft', files)}
    />
  );
}
