import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { laterScreen } from '@/later-screens/later-screen';

const ChooseSheetScreen = laterScreen('ChooseSheetScreen');

export default function ChooseSheetRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ChooseSheetScreen templateId={id} />;
}
