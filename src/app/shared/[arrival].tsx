import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SharedFilesScreen } from '@/screens/shared-files/SharedFilesScreen';

export default function SharedFilesRoute(): ReactNode {
  const { arrival } = useLocalSearchParams<{ arrival: string }>();
  return <SharedFilesScreen arrival={Number(arrival)} />;
}
