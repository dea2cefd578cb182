import type { UseQueryOptions } from '@tanstack/react-query';
import { isAppOutdated } from '@/device/app-update';
import { APP_UPDATE_TEXTS } from '@/lang/app-update';
import { ExplainedError } from '@/lang/explained-error';
import { UnreachableError } from './unreachable-error';

/** The server was upgraded, and no longer has the code that this page asks for. */
export class OutdatedAppError extends ExplainedError {
  constructor() {
    super(APP_UPDATE_TEXTS.outdated);
  }
}

/** For an `import()` that failed: whether trying again can help, or only a reload. */
export async function explainMissingCode(cause: unknown): Promise<never> {
  throw (await isAppOutdated()) ? new OutdatedAppError() : new UnreachableError(cause);
}

/** Code as a read, so that it waits, fails and comes back with the network as any read does. */
export function codeQuery<Code>(name: string, load: () => Promise<Code>): UseQueryOptions<Code> {
  // Signing out empties the cache of reads.
  let loaded: Code | undefined;
  return {
    queryKey: ['code', name],
    queryFn: async () => (loaded = await load().catch(explainMissingCode)),
    initialData: () => loaded,
    staleTime: Infinity,
    structuralSharing: false,
    // The browser may have it from an earlier visit.
    networkMode: 'offlineFirst',
  };
}
