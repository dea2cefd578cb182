import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ApproveScreen } from '@/screens/approve/ApproveScreen';

export default function ApproveRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ApproveScreen id={id} />;
}
