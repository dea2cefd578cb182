import type { ReactNode } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { SignerRows } from '@/features/viewer/SignerRows';
import { MARK_TEXTS } from '@/lang/marks';

interface Props {
  envelope: Envelope;
  documentId: string;
  /** The one that shows. */
  page: number;
  onReveal: (boxId: string) => void;
}

/** Who has marks in a document. Choosing someone leads to the next of theirs. */
export function MarkList({ envelope, documentId, page, onReveal }: Props): ReactNode {
  const t = useTexts(MARK_TEXTS);
  const marks = envelope.marks
    .filter(mark => mark.documentId === documentId)
    .sort((a, b) => a.page - b.page);
  const signers = envelope.participants.filter(({ id }) =>
    marks.some(mark => mark.participantId === id),
  );

  function revealNext(participantId: string): void {
    const own = marks.filter(mark => mark.participantId === participantId);
    const next = own.find(mark => mark.page > page) ?? own[0];
    if (next) onReveal(String(envelope.marks.indexOf(next)));
  }

  if (signers.length === 0) return null;
  return (
    <>
      <Text variant="label" tone="neutral">
        {t.whereTheyGo}
      </Text>
      <SignerRows signers={signers} marks={marks} documentId={documentId} onChoose={revealNext} />
    </>
  );
}
