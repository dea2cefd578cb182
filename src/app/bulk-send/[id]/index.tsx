import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BulkSendScreen } from '@/screens/bulk-send/BulkSendScreen';

export default function BulkSendRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BulkSendScreen id={id} />;
}
