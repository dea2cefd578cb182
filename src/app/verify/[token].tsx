import { RecordScreen } from '@/screens/verify/RecordScreen';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

export default function RecordRoute(): ReactNode {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <RecordScreen key={token} token={token} />;
}
