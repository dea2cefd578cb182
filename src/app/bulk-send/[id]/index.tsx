import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { laterScreen } from '@/later-screens/later-screen';

const BulkSendScreen = laterScreen('BulkSendScreen');

export default function BulkSendRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BulkSendScreen id={id} />;
}
