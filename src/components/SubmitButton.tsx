import type { ReactNode } from 'react';
import { isTransient } from '@/api/query-client';
import { useOnline } from '@/api/use-online';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';

interface Props {
  label: string;
  mutation: { isPending: boolean; error: unknown };
  onPress: () => void;
}

/** A form's button, with its failure above it. It is off while offline, and says so. */
export function SubmitButton({ label, mutation, onPress }: Props): ReactNode {
  const t = useTexts(COMMON_TEXTS);
  const online = useOnline();
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        label={isTransient(mutation.error) ? t.retry : label}
        busy={mutation.isPending}
        disabledReason={online ? null : t.needsConnection}
        onPress={onPress}
      />
    </>
  );
}
