import type { ReactNode } from 'react';
import { useTexts } from '@/contexts/language';
import { DropTarget } from '@/features/files/DropTarget';
import { FILE_TEXTS } from '@/lang/files';
import type { Keyring } from './use-keyring';

export function CredentialDrop({ keyring }: { keyring: Pick<Keyring, 'take'> }): ReactNode {
  const t = useTexts(FILE_TEXTS);
  return <DropTarget label={t.dropCredential} onFiles={keyring.take} />;
}
