import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EntryPreviewScreen } from '@/screens/use-template/EntryPreviewScreen';

export default function EntryPreviewRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EntryPreviewScreen id={id} />;
}
