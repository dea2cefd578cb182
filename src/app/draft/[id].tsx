import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { laterScreen } from '@/later-screens/later-screen';

const EditorScreen = laterScreen('EditorScreen');

export default function EditorRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditorScreen id={id} />;
}
