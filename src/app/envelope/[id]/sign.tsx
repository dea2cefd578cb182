import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SignScreen } from '@/screens/sign/SignScreen';

export default function SignRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SignScreen id={id} />;
}
