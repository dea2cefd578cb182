import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { laterScreen } from '@/later-screens/later-screen';

const MarksScreen = laterScreen('MarksScreen');

export default function MarksRoute(): ReactNode {
  const { id, documentId } = useLocalSearchParams<{ id: string; documentId: string }>();
  return <MarksScreen envelopeId={id} documentId={documentId} />;
}
