import { LacreError, type Problem } from '../errors';
import { PAGE_PARTS } from '../format-2/mark';
import { MAX_MARKS, MIN_MARK_SIDE } from '../limits';
import type { EnvelopeDocument } from '../schemas/document';
import type { Mark } from '../schemas/mark';
import type { Participant } from '../schemas/participant';

interface Contents {
  participants: readonly Pick<Participant, 'id' | 'role'>[];
  documents: readonly Pick<EnvelopeDocument, 'id' | 'pageCount'>[];
}

export function canHaveMark({ role }: Pick<Participant, 'role'>): boolean {
  return role !== 'observer';
}

/** A mark has no id: two that agree in everything are one. */
export function markKey({ participantId, documentId, page, x, y, width, height }: Mark): string {
  return [participantId, documentId, page, x, y, width, height].join(' ');
}

export function distinctMarks(marks: readonly Mark[]): Mark[] {
  return [...new Map(marks.map(mark => [markKey(mark), mark])).values()];
}

/** The pages of a document on which one person's signature shows, in order. */
export function markedPages(
  marks: readonly Mark[],
  participantId: string,
  documentId: string,
): number[] {
  const pages = marks
    .filter(mark => mark.participantId === participantId && mark.documentId === documentId)
    .map(({ page }) => page);
  return [...new Set(pages)].sort((a, b) => a - b);
}

export function markFault(mark: Mark, contents: Contents): [Problem, keyof Mark] | null {
  const participant = contents.participants.find(({ id }) => id === mark.participantId);
  const document = contents.documents.find(({ id }) => id === mark.documentId);
  if (!participant || !canHaveMark(participant)) return ['mark_without_signer', 'participantId'];
  if (!document) return ['mark_off_page', 'documentId'];
  if (mark.page > document.pageCount) return ['mark_off_page', 'page'];
  if (mark.width < MIN_MARK_SIDE) return ['mark_too_small', 'width'];
  if (mark.height < MIN_MARK_SIDE) return ['mark_too_small', 'height'];
  if (mark.x + mark.width > PAGE_PARTS) return ['mark_off_page', 'x'];
  if (mark.y + mark.height > PAGE_PARTS) return ['mark_off_page', 'y'];
  return null;
}

export function checkMarks(marks: readonly Mark[], contents: Contents): void {
  if (marks.length > MAX_MARKS) throw new LacreError('too_many_marks', { field: 'marks' });
  for (const [index, mark] of marks.entries()) {
    const [problem, field] = markFault(mark, contents) ?? [];
    if (problem) throw new LacreError(problem, { field: `marks.${index}.${field}` });
  }
}
