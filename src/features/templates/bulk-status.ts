import type { BulkSendStatus, BulkSendSummary } from '@core/schemas/bulk-send';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme';

export const BULK_STATUS_LOOKS: Record<BulkSendStatus, { icon: IconName; tone: Tone }> = {
  has_problems: { icon: 'alert-circle', tone: 'bad' },
  ready: { icon: 'grid-outline', tone: 'neutral' },
  sending: { icon: 'paper-plane', tone: 'primary' },
  stopped: { icon: 'stop-circle', tone: 'waiting' },
  halted: { icon: 'pause-circle', tone: 'waiting' },
  done: { icon: 'checkmark-circle', tone: 'good' },
  discarded: { icon: 'close-circle', tone: 'neutral' },
};

export function rowsToSend({ rowCount, skippedCount }: BulkSendSummary): number {
  return rowCount - skippedCount;
}
