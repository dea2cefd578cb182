import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { laterScreen } from '@/later-screens/later-screen';

const SignScreen = laterScreen('SignScreen');

export default function SignRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SignScreen id={id} />;
}
