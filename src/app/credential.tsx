import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CredentialScreen } from '@/screens/credential/CredentialScreen';

export default function CredentialRoute(): ReactNode {
  const params = useLocalSearchParams<{ for?: string }>();
  return <CredentialScreen forSigning={params.for === 'signing'} />;
}
