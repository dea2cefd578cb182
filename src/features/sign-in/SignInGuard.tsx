import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSession } from '@/contexts/account';
import { SignInFlow } from './SignInFlow';

/** Sign-in stands in the screen's own place, so a link still leads where it pointed afterwards. */
export function SignInGuard({ children }: { children: ReactNode }): ReactNode {
  const { user } = useSession();
  const focused = useIsFocused();
  const [visited, setVisited] = useState(focused);
  if (focused && !visited) setVisited(true);

  if (user?.fullName) return children;
  return visited && <SignInFlow />;
}
