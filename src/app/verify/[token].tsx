import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { laterScreen } from '@/later-screens/later-screen';

const RecordScreen = laterScreen('RecordScreen');

export default function RecordRoute(): ReactNode {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <RecordScreen key={token} token={token} />;
}
