import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { hasCode } from '@/api/unreachable-error';
import { useWriter } from '@/api/writes';
import { useSession } from '@/contexts/account';
import { routes } from '@/routes';

/**
 * A call that ends this session with all the others. Its repeat after a lost reply is refused, and
 * the server then tells this device what became of the account, as it tells every other.
 */
export function useLeave(
  call: 'signOutEverywhere' | 'closeAccount',
): UseMutationResult<void, Error, void> {
  const router = useRouter();
  const { signOut } = useSession();
  const write = useWriter();
  return useMutation({
    mutationFn: () => write(call),
    onSuccess() {
      router.replace(routes.signIn);
      void signOut();
    },
    onError(error) {
      // Whoever signs in next must not land on this question.
      if (hasCode(error, 'unauthenticated')) router.replace(routes.signIn);
    },
  });
}
