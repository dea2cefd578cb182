import type { ReactNode } from 'react';
import { PendingScreen } from '@/components/PendingScreen';
import { useSession } from '@/contexts/account';
import { useTexts } from '@/contexts/language';
import { CodeStep } from '@/features/sign-in/CodeStep';
import { useSentCode } from '@/features/sign-in/sent-code';
import { COMMON_TEXTS } from '@/lang/common';
import { EndedLink } from './EndedLink';
import { SignedInArrival } from './SignedInArrival';
import { isNotFound, useInvitation, type InvitationLink } from './use-invitation';
import { Welcome } from './Welcome';

export function InvitationScreen(link: InvitationLink): ReactNode {
  const { user } = useSession();
  return user ? <SignedInArrival {...link} /> : <SignedOutArrival {...link} />;
}

function SignedOutArrival(link: InvitationLink): ReactNode {
  const t = useTexts(COMMON_TEXTS);
  const query = useInvitation(link.token);
  const sent = useSentCode();

  if (isNotFound(query)) return <EndedLink />;
  if (!query.data || !sent.isKnown) return <PendingScreen query={query} />;
  return sent.to.invitation === link.token ? (
    <CodeStep
      to={sent.to}
      address={query.data.maskedEmail}
      backLabel={t.back}
      onBack={sent.abandon}
    />
  ) : (
    <Welcome {...link} invitation={query.data} onSent={sent.onSent} />
  );
}
