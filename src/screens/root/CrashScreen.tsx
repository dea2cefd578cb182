import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorState } from '@/components/ErrorState';
import { useColors } from '@/contexts/theme';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View style={{ flex: 1, backgroundColor: useColors().screen }}>
      <ErrorState error={error} onRetry={retry} />
    </View>
  );
}
