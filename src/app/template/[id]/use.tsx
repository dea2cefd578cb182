import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { laterScreen } from '@/later-screens/later-screen';

const UseTemplateScreen = laterScreen('UseTemplateScreen');

export default function UseTemplateRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <UseTemplateScreen id={id} />;
}
