import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ChooseSheetScreen } from '@/screens/bulk-send/ChooseSheetScreen';

export default function ChooseSheetRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ChooseSheetScreen templateId={id} />;
}
