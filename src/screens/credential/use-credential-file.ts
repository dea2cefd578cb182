import { useState } from 'react';
import { MAX_CREDENTIAL_FILE_BYTES } from '@core/limits';
import { discardFile, pickFiles, readBytes } from '@/device/files';
import { haptics } from '@/device/haptics';
import {
  loadCredentialCrypto,
  type CredentialCrypto,
} from '@/features/credential/load-credential-crypto';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { ExplainedError } from '@/lang/explained-error';

export interface CredentialFile<Content> {
  name?: string;
  content?: Content;
  error?: unknown;
  pick: () => Promise<void>;
}

async function pickOne(): Promise<{ name: string; bytes: Uint8Array } | null> {
  const [file] = await pickFiles();
  if (!file) return null;
  try {
    // One byte past the limit is enough to have a large file refused.
    const bytes = await readBytes(file, { start: 0, end: MAX_CREDENTIAL_FILE_BYTES + 1 });
    return { name: file.name, bytes };
  } finally {
    // The picker's copy of a key must not stay in the app's cache.
    discardFile(file);
  }
}

/** One of an e.firma's two files, checked as soon as it is picked. */
export function useCredentialFile<Content>(
  read: (crypto: CredentialCrypto, bytes: Uint8Array) => Content,
): CredentialFile<Content> {
  const [state, setState] = useState<Omit<CredentialFile<Content>, 'pick'>>({});

  async function pick(): Promise<void> {
    try {
      const file = await pickOne().catch(() => {
        throw new ExplainedError(CREDENTIAL_TEXTS.unreadableFile);
      });
      if (file)
        setState({ name: file.name, content: read(await loadCredentialCrypto(), file.bytes) });
    } catch (error) {
      haptics.failure();
      setState({ error });
    }
  }

  return { ...state, pick };
}
