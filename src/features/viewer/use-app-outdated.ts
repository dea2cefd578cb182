import { useQuery } from '@tanstack/react-query';
import { isAppOutdated } from '@/device/app-update';

const ASK_EVERY_MS = 15_000;

/** While a part of the viewer is missing: whether an upgrade of the server took it away. */
export function useAppOutdated(isPartMissing: boolean): boolean {
  const { data } = useQuery({
    queryKey: ['app-outdated'],
    queryFn: isAppOutdated,
    enabled: isPartMissing,
    staleTime: 0,
    gcTime: 0,
    // The server may be down for that very upgrade.
    refetchInterval: ASK_EVERY_MS,
  });
  return isPartMissing && data === true;
}
