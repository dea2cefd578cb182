import type { Envelope, EnvelopeChanges } from '@core/schemas/envelope';
import { api } from '@/api/client';
import { storeEnvelope } from '@/api/envelopes';
import { queryClient } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';

export interface DraftWriter {
  /** Runs after every earlier write. The first one creates the draft. */
  write: <Result>(change: (id: string) => Result | Promise<Result>) => Promise<Result>;
  update: (changes: EnvelopeChanges) => Promise<void>;
  /** Shows a change that the server has accepted, without reading the draft again. */
  applyToCache: (change: (draft: Envelope) => Partial<Envelope>) => void;
  /** The draft once every write has ended, if there is one. */
  settled: () => Promise<Envelope | undefined>;
}

interface Options {
  id: string | undefined;
  /** The server wants a title before the person may have typed one. */
  untitled: string;
  onCreated: (id: string) => void;
}

export function createDraftWriter({ id, untitled, onCreated }: Options): DraftWriter {
  let last: Promise<unknown> = Promise.resolve();

  const current = (): Envelope | undefined =>
    id === undefined ? undefined : queryClient.getQueryData(queryKeys.envelope(id));

  async function create(): Promise<string> {
    const draft = await api('createEnvelope', {
      body: { title: untitled, ordering: 'sequential' },
    });
    id = draft.id;
    storeEnvelope(draft);
    onCreated(id);
    return id;
  }

  const write: DraftWriter['write'] = change => {
    const result = last.then(async () => change(id ?? (await create())));
    last = result.catch(() => undefined);
    return result;
  };

  return {
    write,
    update: body => write(id => api('updateEnvelope', { id, body }).then(storeEnvelope)),
    applyToCache(change) {
      const draft = current();
      if (draft) storeEnvelope({ ...draft, ...change(draft) });
    },
    settled: () => last.then(current),
  };
}

/** Replaces the item that has the same id, or appends it. */
export function withItem<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  const known = items.some(({ id }) => id === item.id);
  return known ? items.map(other => (other.id === item.id ? item : other)) : [...items, item];
}
