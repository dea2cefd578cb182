import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useOnline } from '@/api/use-online';
import { useColors } from '@/contexts/theme';

/** Pull to refresh. It spins for a pull alone, not for refreshes in the background. */
export function useRefreshControl(
  onRefresh?: () => unknown,
): ReactElement<RefreshControlProps> | undefined {
  const [pulled, setPulled] = useState(false);
  const online = useOnline();
  const { neutral } = useColors();

  async function refresh(): Promise<void> {
    setPulled(true);
    await onRefresh?.();
    setPulled(false);
  }

  return (
    onRefresh && (
      <RefreshControl refreshing={pulled && online} tintColor={neutral} onRefresh={refresh} />
    )
  );
}
