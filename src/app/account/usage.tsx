import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { UsageScreen } from '@/screens/usage/UsageScreen';

export default function UsageRoute(): ReactNode {
  const { teamId } = useLocalSearchParams<{ teamId?: string }>();
  return <UsageScreen key={teamId} teamId={teamId} />;
}
