import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RowPreviewScreen } from '@/screens/bulk-send/RowPreviewScreen';

export default function RowPreviewRoute(): ReactNode {
  const { id, row } = useLocalSearchParams<{ id: string; row: string }>();
  return <RowPreviewScreen id={id} row={Number(row)} />;
}
