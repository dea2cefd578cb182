import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

interface Options {
  /** Something must be saved or tidied before the screen goes. */
  unsettled: boolean;
  /** Whether it could be. */
  settle: () => Promise<boolean>;
  ask: (leave: () => void) => void;
}

/** Holds back every way out, gestures too. Returns a way out that is not held back. */
export function useLeaveGuard({ unsettled, settle, ask }: Options): (navigate: () => void) => void {
  const navigation = useNavigation();
  const released = useRef(false);

  function leave(navigate: () => void): void {
    if (released.current) return;
    released.current = true;
    navigate();
  }

  usePreventRemove(unsettled, ({ data }) => {
    const proceed = (): void => navigation.dispatch(data.action);
    if (released.current) return proceed();
    void settle().then(settled => (settled ? leave(proceed) : ask(() => leave(proceed))));
  });

  return leave;
}
