import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { laterScreen } from '@/later-screens/later-screen';

const SharedFilesScreen = laterScreen('SharedFilesScreen');

export default function SharedFilesRoute(): ReactNode {
  const { arrival } = useLocalSearchParams<{ arrival: string }>();
  return <SharedFilesScreen arrival={Number(arrival)} />;
}
