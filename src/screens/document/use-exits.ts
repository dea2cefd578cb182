import { router, useNavigation, useRoute } from 'expo-router';
import { routes } from '@/routes';

export type Action = 'sign' | 'approve';

export interface Exits {
  /** Sign several opened the viewer, and signs by itself. */
  isInBatch: boolean;
  back: () => void;
  proceedTo: (action: Action) => void;
}

/** Where the viewer leads depends on the screen beneath it. */
export function useExits(envelopeId: string): Exits {
  const { key } = useRoute();
  const stack = useNavigation().getState()?.routes ?? [];
  const beneath = stack[stack.findIndex(route => route.key === key) - 1]?.name ?? '(tabs)';
  const cameByLink = beneath === '(tabs)';
  const back = (): void =>
    cameByLink ? router.replace(routes.envelope(envelopeId)) : router.back();

  function proceedTo(action: Action): void {
    // Going back keeps the password or the autograph that was begun there.
    if (beneath === `envelope/[id]/${action}`) return back();
    if (cameByLink) back();
    router.navigate(routes[action](envelopeId));
  }

  return { isInBatch: beneath === 'batch-sign', back, proceedTo };
}
