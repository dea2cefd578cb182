import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EnvelopeScreen } from '@/screens/envelope/EnvelopeScreen';

export default function EnvelopeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EnvelopeScreen key={id} id={id} />;
}
