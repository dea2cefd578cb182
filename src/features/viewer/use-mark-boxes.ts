import { useMemo } from 'react';
import { canHaveMark } from '@core/rules/marks';
import { participantOf } from '@core/rules/state';
import type { Envelope } from '@core/schemas/envelope';
import type { Mark } from '@core/schemas/mark';
import type { PageBox } from '@viewer/protocol';
import { useAccount } from '@/contexts/account';
import { useTexts } from '@/contexts/language';
import { MARK_TEXTS } from '@/lang/marks';
import { palettes } from '@/theme';
import { toShares } from './mark-areas';

// Paper is white in the dark too.
const { primary, waiting, good, neutral } = palettes.light;
const OTHERS_COLORS = [waiting, good, neutral];

/** One document's marks, with the reader's own in blue. A box's id is its mark's place in `marks`. */
export function useMarkBoxes(envelope: Envelope, documentId: string, marks: Mark[]): PageBox[] {
  const t = useTexts(MARK_TEXTS);
  const me = participantOf(envelope, useAccount());
  const { participants } = envelope;

  return useMemo(() => {
    const signers = participants.filter(canHaveMark);
    const first = me && canHaveMark(me) ? me : signers[0];
    const others = signers.filter(signer => signer !== first);

    return marks.flatMap((mark, index) => {
      const signer = signers.find(({ id }) => id === mark.participantId);
      if (!signer || mark.documentId !== documentId) return [];
      return {
        id: String(index),
        page: mark.page,
        area: toShares(mark),
        title: signer.name,
        caption: t[signer.method ?? 'approval'],
        color: OTHERS_COLORS[others.indexOf(signer) % OTHERS_COLORS.length] ?? primary,
      };
    });
  }, [participants, me, marks, documentId, t]);
}
