import type { Mark } from '@core/schemas/mark';
import { saveEnvelope, type LockedEnvelope } from './save-envelope';

export function saveMarks(
  { transaction, envelope }: LockedEnvelope,
  marks: readonly Mark[],
): Promise<void> {
  return saveEnvelope(transaction, envelope.id, { marksJson: JSON.stringify(marks) });
}

/** Takes a participant's id or a document's. */
export async function removeMarksOf(locked: LockedEnvelope, id: string): Promise<void> {
  const { marks } = locked.envelope;
  const kept = marks.filter(mark => mark.participantId !== id && mark.documentId !== id);
  if (kept.length < marks.length) await saveMarks(locked, kept);
}

/** `newIds` has the copy's id for each of the source's participants and documents that it keeps. */
export function copyMarks(
  copy: LockedEnvelope,
  marks: readonly Mark[],
  newIds: ReadonlyMap<string, string>,
): Promise<void> {
  const copied = marks.flatMap(mark => {
    const participantId = newIds.get(mark.participantId);
    const documentId = newIds.get(mark.documentId);
    return participantId && documentId ? { ...mark, participantId, documentId } : [];
  });
  return saveMarks(copy, copied);
}
