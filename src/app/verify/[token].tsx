import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordScreen } from '@/screens/verify/RecordScreen';

export default function RecordRoute(): ReactNode {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <RecordScreen key={token} token={token} />;
}
