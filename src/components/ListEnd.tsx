import type { ReactNode } from 'react';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { ErrorNotice } from './ErrorNotice';
import { LoadingState } from './LoadingState';
import { TextButton } from './TextButton';

interface Props {
  loading?: boolean;
  error: unknown;
  onRetry: () => void;
}

/** At an end of a list that is showing: its rows there are loading, or failed to. */
export function ListEnd({ loading, error, onRetry }: Props): ReactNode {
  const t = useTexts(COMMON_TEXTS);
  if (loading) return <LoadingState />;
  return <ErrorNotice error={error} action={<TextButton label={t.retry} onPress={onRetry} />} />;
}
