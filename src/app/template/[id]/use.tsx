import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { UseTemplateScreen } from '@/screens/use-template/UseTemplateScreen';

export default function UseTemplateRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <UseTemplateScreen id={id} />;
}
