import type { ReactNode } from 'react';
import { useErrorText } from '@/contexts/language';
import { Notice } from './Notice';

interface Props {
  /** Whatever was thrown, or words that are ready to show. */
  error: unknown;
  action?: ReactNode;
}

export function ErrorNotice({ error, action }: Props): ReactNode {
  const errorText = useErrorText();
  if (!error) return null;
  const message = typeof error === 'string' ? error : errorText(error);
  return <Notice tone="bad" message={message} action={action} />;
}
