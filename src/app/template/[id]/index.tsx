import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { laterScreen } from '@/later-screens/later-screen';

const TemplateScreen = laterScreen('TemplateScreen');

export default function TemplateRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TemplateScreen id={id} />;
}
