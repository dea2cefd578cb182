import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { participantOf } from '@core/rules/state';
import type { Envelope } from '@core/schemas/envelope';
import { useOnline } from '@/api/use-online';
import { useWriter } from '@/api/writes';
import { useAccount } from '@/contexts/account';
import { useIsSeen } from './use-is-seen';

export function useRecordFirstView(envelope: Envelope): void {
  const { id } = envelope;
  const me = participantOf(envelope, useAccount());
  // Someone who read ahead of their turn counts as having viewed it only once the turn has come.
  const unseen = me?.viewedAt === null || me?.status === 'notified';
  const isSeen = useIsSeen();
  const unrecorded = useOnline() && isSeen && envelope.status === 'in_progress' && unseen;
  const write = useWriter();
  const { mutate: record } = useMutation({
    mutationFn: () => write('viewEnvelope', { id }),
  });

  useEffect(() => {
    if (unrecorded) record();
  }, [unrecorded, record]);
}
