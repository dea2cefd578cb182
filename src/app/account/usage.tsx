import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { laterScreen } from '@/later-screens/later-screen';

const UsageScreen = laterScreen('UsageScreen');

export default function UsageRoute(): ReactNode {
  const { teamId } = useLocalSearchParams<{ teamId?: string }>();
  return <UsageScreen key={teamId} teamId={teamId} />;
}
