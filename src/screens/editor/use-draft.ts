import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { DEFAULT_REMINDER_DAYS } from '@core/limits';
import type { Envelope, EnvelopeChanges } from '@core/schemas/envelope';
import { api } from '@/api/client';
import { refreshEnvelope } from '@/api/envelopes';
import { queryKeys } from '@/api/query-keys';
import { useTexts } from '@/contexts/language';
import { EDITOR_TEXTS } from '@/lang/editor';
import { NEW_DRAFT_ID } from '@/routes';
import { createDraftWriter, type DraftWriter } from './draft-writer';

export type DraftContents = Pick<
  Envelope,
  | 'title'
  | 'message'
  | 'ordering'
  | 'deadlineAt'
  | 'reminderEveryDays'
  | 'documents'
  | 'participants'
>;
export type DraftList = 'documents' | 'participants';
type Arrangement = Pick<EnvelopeChanges, 'ordering' | 'documentOrder' | 'participantOrder'>;

const BLANK: DraftContents = {
  title: '',
  message: null,
  ordering: 'sequential',
  deadlineAt: null,
  reminderEveryDays: DEFAULT_REMINDER_DAYS,
  documents: [],
  participants: [],
};

export interface Draft extends DraftWriter {
  exists: boolean;
  contents: DraftContents;
  /** Shown at once, and undone if the server refuses. */
  arrange: (arrangement: Arrangement) => void;
  remove: (list: DraftList, itemId: string) => void;
  error: unknown;
}

function sortedBy<Item extends { id: string }>(items: Item[], order?: string[]): Item[] {
  return order ? [...items].sort((a, b) => order.indexOf(a.id) - order.indexOf(b.id)) : items;
}

export function useDraft(savedId: string | undefined): Draft {
  const { untitled } = useTexts(EDITOR_TEXTS);
  const navigation = useNavigation<{ setParams: (params: { id: string }) => void }>();
  const [id, setId] = useState(savedId);
  const [writer] = useState(() =>
    createDraftWriter({
      id,
      untitled,
      onCreated(createdId) {
        setId(createdId);
        // A reload then opens this draft, not another new one.
        navigation.setParams({ id: createdId });
      },
    }),
  );
  const { data: saved = BLANK } = useQuery<DraftContents>({
    queryKey: queryKeys.envelope(id ?? NEW_DRAFT_ID),
    queryFn: id ? () => api('getEnvelope', { id }) : skipToken,
    staleTime: Infinity,
  });

  const arranging = useMutation({
    mutationFn: (arrangement: Arrangement) => writer.update(arrangement),
    onError: () => void (id && refreshEnvelope(id)),
  });
  const removal = useMutation({
    mutationFn: ([list, itemId]: [DraftList, string]) =>
      writer.write(async draftId => {
        if (list === 'documents') await api('deleteDocument', { id: itemId });
        else await api('removeParticipant', { id: draftId, participantId: itemId });
        writer.applyToCache(draft => ({ [list]: draft[list].filter(item => item.id !== itemId) }));
      }),
  });
  const pending = arranging.isPending ? arranging.variables : {};

  return {
    ...writer,
    exists: id !== undefined,
    contents: {
      ...saved,
      ordering: pending.ordering ?? saved.ordering,
      documents: sortedBy(saved.documents, pending.documentOrder),
      participants: sortedBy(saved.participants, pending.participantOrder),
    },
    arrange: arranging.mutate,
    remove: (...item) => removal.mutate(item),
    error: arranging.error ?? removal.error,
  };
}
