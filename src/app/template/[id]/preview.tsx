import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { laterScreen } from '@/later-screens/later-screen';

const EntryPreviewScreen = laterScreen('EntryPreviewScreen');

export default function EntryPreviewRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EntryPreviewScreen id={id} />;
}
