import { useMemo } from 'react';
import { canHaveMark } from '@core/rules/marks';
import type { Envelope } from '@core/schemas/envelope';
import type { Mark } from '@core/schemas/mark';
import type { Participant } from '@core/schemas/participant';
import type { PageBox } from '@viewer/protocol';
import { useAccount } from '@/contexts/account';
import { useTexts } from '@/contexts/language';
import { MARK_TEXTS } from '@/lang/marks';
import { palettes } from '@/theme';
import { pageBoxesOf, type BoxLabel } from './mark-areas';

// Paper is white in the dark too.
const { primary, waiting, good, neutral } = palettes.light;
const OTHERS_COLORS = [waiting, good, neutral];

export type MarkOwner = Pick<Mark, 'participantId'>;
/** A participant, or a template's slot. */
export type Signer = Pick<Participant, 'id' | 'name' | 'role' | 'method'> & {
  email: string | null;
};

/** The reader's own marks are blue. */
export function useMarkLabels(people: Signer[]): (mark: MarkOwner) => BoxLabel | undefined {
  const t = useTexts(MARK_TEXTS);
  const { email } = useAccount();

  return useMemo(() => {
    const signers = people.filter(canHaveMark);
    const first = signers.find(signer => signer.email === email) ?? signers[0];
    const others = signers.filter(signer => signer !== first);

    return ({ participantId }) => {
      const signer = signers.find(({ id }) => id === participantId);
      return (
        signer && {
          title: signer.name,
          caption: t[signer.method ?? 'approval'],
          color: OTHERS_COLORS[others.indexOf(signer) % OTHERS_COLORS.length] ?? primary,
        }
      );
    };
  }, [people, email, t]);
}

/** One document's marks. A box's id is its mark's place in `marks`. */
export function useMarkBoxes(envelope: Envelope, documentId: string, marks: Mark[]): PageBox[] {
  const labelOf = useMarkLabels(envelope.participants);
  return useMemo(() => pageBoxesOf(marks, documentId, labelOf), [marks, documentId, labelOf]);
}
