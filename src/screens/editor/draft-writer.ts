import type { ApiClient } from '@core/api/client';
import type { Envelope, EnvelopeChanges } from '@core/schemas/envelope';
import { heldEnvelope, readEnvelope, storeAcceptedChange } from '@/api/envelopes';
import { createWriter } from '@/api/writes';
import { NEW_DRAFT_ID } from '@/routes';

export interface DraftWriter {
  /** `NEW_DRAFT_ID` until the draft has been created. */
  currentId: () => string;
  /** Runs after every earlier change. The first one creates the draft. */
  change: <Result>(
    run: (id: string, write: ApiClient) => Result | Promise<Result>,
  ) => Promise<Result>;
  update: (changes: EnvelopeChanges) => Promise<Envelope>;
  /** The team that it will be created for, which may become known after the editor has opened. */
  createFor: (teamId: string | null) => void;
  /** Shows a change that the server has accepted at once, then reads the draft again. */
  showAccepted: (change: (draft: Envelope) => Partial<Envelope>) => void;
  /** The draft as the server has it once every change has ended, if it can be read. */
  settled: () => Promise<Envelope | undefined>;
}

interface Options {
  id: string | undefined;
  /** The server wants a title before the person may have typed one. */
  untitled: string;
  onCreated: (id: string) => void;
}

export function createDraftWriter({ id, untitled, onCreated }: Options): DraftWriter {
  const write = createWriter();
  let teamId: string | null = null;
  let last: Promise<unknown> = Promise.resolve();

  async function create(): Promise<string> {
    const body = { title: untitled, ordering: 'sequential', teamId } as const;
    ({ id } = await write('createEnvelope', { body }));
    onCreated(id);
    return id;
  }

  const change: DraftWriter['change'] = run => {
    const result = last.then(async () => run(id ?? (await create()), write));
    last = result.catch(() => undefined);
    return result;
  };

  return {
    currentId: () => id ?? NEW_DRAFT_ID,
    change,
    update: body => change(id => write('updateEnvelope', { id, body })),
    createFor(chosen) {
      teamId = chosen;
    },
    showAccepted(change) {
      const draft = id && heldEnvelope(id);
      if (draft) storeAcceptedChange({ ...draft, ...change(draft) });
    },
    settled: () => last.then(() => (id ? readEnvelope(id) : undefined)).catch(() => undefined),
  };
}

/** Replaces the item that has the same id, or inserts it. */
export function withItem<Item extends { id: string }>(
  items: Item[],
  item: Item,
  place = items.length,
): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map(other => (other.id === item.id ? item : other))
    : [...items.slice(0, place), item, ...items.slice(place)];
}
