import { useMutation, useQuery } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { DEFAULT_REMINDER_DAYS } from '@core/limits';
import type { Envelope, EnvelopeChanges } from '@core/schemas/envelope';
import { envelopeQuery } from '@/api/envelopes';
import { hasCode } from '@/api/unreachable-error';
import { useTexts } from '@/contexts/language';
import { useSendingTeamId } from '@/features/teams/use-current-team';
import { EDITOR_TEXTS } from '@/lang/editor';
import { NEW_DRAFT_ID } from '@/routes';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { draftCreated, NO_UNSAVED_WORK, type UnsavedWork } from '@/store/unsaved-drafts';
import { retitling } from './draft-title';
import { createDraftWriter, type DraftWriter } from './draft-writer';

export type DraftContents = Pick<
  Envelope,
  | 'teamId'
  | 'title'
  | 'message'
  | 'ordering'
  | 'deadlineAt'
  | 'reminderEveryDays'
  | 'documents'
  | 'participants'
  | 'marks'
>;
export type DraftList = 'documents' | 'participants';
type Arrangement = Pick<EnvelopeChanges, 'ordering' | 'documentOrder' | 'participantOrder'>;

const BLANK: DraftContents = {
  teamId: null,
  title: '',
  message: null,
  ordering: 'sequential',
  deadlineAt: null,
  reminderEveryDays: DEFAULT_REMINDER_DAYS,
  documents: [],
  participants: [],
  marks: [],
};

export interface Draft extends DraftWriter {
  exists: boolean;
  ended: 'sent' | 'deleted' | null;
  saved: Envelope | undefined;
  contents: DraftContents;
  unsaved: UnsavedWork;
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
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const dispatch = useAppDispatch();
  const [id, setId] = useState(savedId);
  const [writer] = useState(() =>
    createDraftWriter({
      id,
      untitled,
      onCreated(createdId) {
        setId(createdId);
        dispatch(draftCreated({ draftId: NEW_DRAFT_ID, createdId }));
        // A reload then opens this draft, not another new one.
        navigation.setParams({ id: createdId, files: undefined });
      },
    }),
  );
  const teamId = useSendingTeamId();
  useEffect(() => writer.createFor(teamId), [writer, teamId]);
  const unsaved = useAppSelector(state => state.unsavedDrafts[writer.currentId()]);
  const { data, error } = useQuery({
    ...envelopeQuery(id ?? NEW_DRAFT_ID),
    enabled: id !== undefined,
    staleTime: Infinity,
  });
  // A deleted draft stays on screen while the editor closes.
  const [latest, setLatest] = useState(data);
  if (data && data !== latest) setLatest(data);
  const saved = latest ?? { ...BLANK, teamId };
  const sent = latest && latest.status !== 'draft' ? 'sent' : null;

  const arranging = useMutation({
    mutationFn: (arrangement: Arrangement) =>
      retitling(writer.currentId(), () => writer.update(arrangement)),
  });
  const remove = ([list, itemId]: [DraftList, string]): Promise<void> =>
    writer.change(async (draftId, write) => {
      if (list === 'documents') await write('deleteDocument', { id: itemId });
      else await write('removeParticipant', { id: draftId, participantId: itemId });
      writer.showAccepted(draft => ({ [list]: draft[list].filter(item => item.id !== itemId) }));
    });
  const removal = useMutation({
    mutationFn: (item: [DraftList, string]) => retitling(writer.currentId(), () => remove(item)),
  });
  // A removal that went unconfirmed is no failure once its item has left the draft.
  const [list, itemId] = removal.variables ?? [];
  const stillThere = list && saved[list].some(item => item.id === itemId);
  const pending = arranging.isPending ? arranging.variables : {};

  return {
    ...writer,
    exists: id !== undefined,
    saved: latest,
    ended: hasCode(error, 'not_found') ? 'deleted' : sent,
    unsaved: unsaved ?? NO_UNSAVED_WORK,
    contents: {
      ...saved,
      ordering: pending.ordering ?? saved.ordering,
      documents: sortedBy(saved.documents, pending.documentOrder),
      participants: sortedBy(saved.participants, pending.participantOrder),
    },
    arrange: arranging.mutate,
    remove: (...item) => removal.mutate(item),
    error: arranging.error ?? (stillThere ? removal.error : null),
  };
}
