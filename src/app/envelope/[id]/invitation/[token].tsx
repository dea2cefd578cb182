import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { InvitationScreen } from '@/screens/invitation/InvitationScreen';

export default function InvitationRoute(): ReactNode {
  const { id, token } = useLocalSearchParams<{ id: string; token: string }>();
  return <InvitationScreen key={token} envelopeId={id} token={token} />;
}
