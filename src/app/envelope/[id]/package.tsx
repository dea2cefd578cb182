import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PackageScreen } from '@/screens/package/PackageScreen';

export default function PackageRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PackageScreen id={id} />;
}
