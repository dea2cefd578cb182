import type { ReactNode } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import { useTexts } from '@/contexts/language';
import { ENVELOPE_STATUS_TEXTS } from '@/lang/envelope-status';
import { joinWithDots } from '@/lang/texts';
import { Pill } from './Pill';

const LOOKS = {
  draft: { tone: 'neutral', icon: 'pencil' },
  your_turn: { tone: 'primary', icon: 'create' },
  in_progress: { tone: 'waiting', icon: 'time' },
  completed: { tone: 'good', icon: 'checkmark-circle' },
  voided: { tone: 'bad', icon: 'close-circle' },
} as const;

interface Props {
  envelope: Pick<Envelope, 'status' | 'myAction'>;
  raised?: boolean;
  /** Follows the status: "Your turn · 1 of 3 signed". */
  detail?: string;
}

export function EnvelopeStatusPill({ envelope, raised, detail }: Props): ReactNode {
  const t = useTexts(ENVELOPE_STATUS_TEXTS);
  const status = envelope.myAction ? 'your_turn' : envelope.status;
  return <Pill {...LOOKS[status]} raised={raised} label={joinWithDots(t[status], detail)} />;
}
