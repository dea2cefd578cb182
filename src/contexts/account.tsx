import { createContext, use, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import type { Session, User } from '@core/schemas/account';
import { updateRequestContext } from '@/api/client';
import { usePreferences } from './preferences';
import { dropToken, saveSession, storedOwner, wipeAccount } from './saved-session';

interface SessionActions {
  signIn: (session: Session) => Promise<void>;
  /** Works offline too: the server is told as soon as it can be reached. */
  signOut: () => Promise<void>;
  /** Takes the account as the server has just returned it. */
  updateUser: (user: User) => void;
}

interface SessionState extends SessionActions {
  user: User | null;
}

const SessionContext = createContext<SessionState | null>(null);

/** One person's language is not the next person's. */
const DEVICE_LANGUAGE = { locale: undefined, unsavedLocale: null };

interface Props {
  restored: User | null;
  children: ReactNode;
}

export function AccountProvider({ restored, children }: Props): ReactNode {
  const [user, setUser] = useState(restored);
  const { locale, choose } = usePreferences();

  // Ahead of the screens' effects, which make the first requests.
  useLayoutEffect(() => {
    updateRequestContext({
      locale,
      onTokenRefused() {
        setUser(null);
        void dropToken();
      },
    });
  }, [locale]);

  useLayoutEffect(() => {
    if (user) void storedOwner.save(user);
  }, [user]);

  const actions = useMemo(
    (): SessionActions => ({
      async signIn(session) {
        if ((await storedOwner.load())?.id !== session.user.id) choose(DEVICE_LANGUAGE);
        await saveSession(session);
        setUser(session.user);
      },
      async signOut() {
        setUser(null);
        choose(DEVICE_LANGUAGE);
        await wipeAccount();
      },
      updateUser: fresh => setUser(current => (current?.id === fresh.id ? fresh : current)),
    }),
    [choose],
  );

  const session = useMemo(() => ({ user, ...actions }), [user, actions]);
  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): SessionState {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs an AccountProvider');
  return session;
}

/** For screens behind sign-in. One that is on its way out after sign-out keeps its account. */
export function useAccount(): User {
  const { user } = useSession();
  const [first] = useState(user);
  const account = user ?? first;
  if (!account) throw new Error('useAccount is for screens behind sign-in');
  return account;
}
