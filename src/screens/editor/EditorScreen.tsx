import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useEnvelope } from '@/api/envelopes';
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
  // Editing a copy from the cache would undo what was changed on another device.
  const current = query.isFetchedAfterMount || query.isPaused ? query.data : undefined;
  if (!editing && current?.status === 'draft') setEditing(true);

  if (editing || current?.status === 'draft') return <Editor savedId={id} />;
  if (current) return <Redirect href={routes.envelope(id)} />;
  return <PendingScreen query={{ ...query, data: undefined }} />;
}
