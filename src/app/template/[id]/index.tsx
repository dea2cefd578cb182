import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TemplateScreen } from '@/screens/template/TemplateScreen';

export default function TemplateRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TemplateScreen id={id} />;
}
