import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { laterScreen } from '@/later-screens/later-screen';

const BatchSignScreen = laterScreen('BatchSignScreen');

export default function BatchSignRoute(): ReactNode {
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  return <BatchSignScreen ids={[...new Set(ids.split(','))].filter(Boolean)} />;
}
