import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { Pack } from '@viewer/packs';
import { loadPack } from '@/device/viewer-packs';

/** Keeps trying for a pack that the viewer lacked, and calls back once the app has it. */
export function usePackArrival(pack: Pack | undefined, onArrival: () => void): void {
  const { isSuccess } = useQuery({
    queryKey: ['viewer-pack', pack],
    queryFn: pack ? () => loadPack(pack) : skipToken,
    retry: true,
    gcTime: 0,
  });
  const arrive = useEffectEvent(onArrival);

  useEffect(() => {
    if (isSuccess) arrive();
  }, [isSuccess]);
}
