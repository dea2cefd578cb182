import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { laterScreen } from '@/later-screens/later-screen';

const RowPreviewScreen = laterScreen('RowPreviewScreen');

export default function RowPreviewRoute(): ReactNode {
  const { id, row } = useLocalSearchParams<{ id: string; row: string }>();
  return <RowPreviewScreen id={id} row={Number(row)} />;
}
