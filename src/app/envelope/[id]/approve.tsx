import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { laterScreen } from '@/later-screens/later-screen';

const ApproveScreen = laterScreen('ApproveScreen');

export default function ApproveRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ApproveScreen id={id} />;
}
