import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditorScreen } from '@/screens/editor/EditorScreen';

export default function EditorRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditorScreen id={id} />;
}
