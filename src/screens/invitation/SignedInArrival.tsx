import { Redirect, router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { participantOf } from '@core/rules/state';
import { useEnvelope } from '@/api/envelopes';
import { useOnline } from '@/api/use-online';
import { PendingScreen } from '@/components/PendingScreen';
import { useAccount } from '@/contexts/account';
import { routes } from '@/routes';
import { EndedLink } from './EndedLink';
import { OtherAccount } from './OtherAccount';
import { isNotFound, useInvitation, type InvitationLink } from './use-invitation';

/** Takes the invited person straight to their reading, and tells anyone else whose link it is. */
export function SignedInArrival({ envelopeId, token }: InvitationLink): ReactNode {
  const account = useAccount();
  const online = useOnline();
  const invitation = useInvitation(token);
  const query = useEnvelope(envelopeId);
  const envelope = isNotFound(query) ? undefined : query.data;

  if (isNotFound(invitation)) return <EndedLink />;
  if (!invitation.data) {
    return envelope && !online ? (
      <Redirect href={routes.envelope(envelopeId)} />
    ) : (
      <PendingScreen query={invitation} />
    );
  }
  if (!envelope && !isNotFound(query)) return <PendingScreen query={query} />;
  if (!envelope || participantOf(envelope, account)?.id !== invitation.data.participantId) {
    return <OtherAccount invitation={invitation.data} readableId={envelope?.id} />;
  }

  const [first] = envelope.documents;
  return envelope.myAction && first ? (
    <OpenOverEnvelope id={first.id} envelopeId={envelopeId} />
  ) : (
    <Redirect href={routes.envelope(envelopeId)} />
  );
}

/** With the envelope beneath the document, an edge swipe reaches it too. */
function OpenOverEnvelope({ id, envelopeId }: { id: string; envelopeId: string }): ReactNode {
  useFocusEffect(
    useCallback(() => {
      router.replace(routes.envelope(envelopeId));
      router.push(routes.document({ id, envelopeId }));
    }, [id, envelopeId]),
  );
  return null;
}
