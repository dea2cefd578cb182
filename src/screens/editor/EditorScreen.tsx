import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useEnvelope } from '@/api/envelopes';
import { useServerReachable } from '@/api/server-reachability';
import { PendingScreen } from '@/components/PendingScreen';
import { NEW_DRAFT_ID, routes } from '@/routes';
import { Editor } from './Editor';

/** `NEW_DRAFT_ID` starts a draft. The address takes its real id later, under the same editor. */
export function EditorScreen({ id }: { id: string }): ReactNode {
  const [startedNew] = useState(id === NEW_DRAFT_ID);
  return startedNew ? <Editor /> : <SavedDraft key={id} id={id} />;
}

function SavedDraft({ id }: { id: string }): ReactNode {
  const query = useEnvelope(id);
  const [editing, setEditing] = useState(false);
  // Typing in a saved copy, while a later one is on its way, would undo another device's text.
  const mustWait = useServerReachable() && !query.isFetchedAfterMount;
  const current = mustWait ? undefined : query.data;
  const isDraft = current?.status === 'draft';
  // From then on the editor itself decides when to leave, since a sheet may be open.
  if (isDraft && !editing) setEditing(true);

  if (isDraft || editing) return <Editor savedId={id} />;
  if (current) return <Redirect href={routes.envelope(id)} />;
  return <PendingScreen query={{ ...query, data: undefined }} />;
}
