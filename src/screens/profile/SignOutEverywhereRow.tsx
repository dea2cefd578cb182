import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Row';
import { useSheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { PROFILE_TEXTS } from '@/lang/profile';
import { useLeave } from './use-leave';

export function SignOutEverywhereRow(): ReactNode {
  const t = useTexts(PROFILE_TEXTS);
  const sheet = useSheets<'question'>();
  const leaving = useLeave('signOutEverywhere');

  function ask(): void {
    leaving.reset();
    sheet.open('question');
  }

  return (
    <>
      <Row icon="phone-portrait-outline" tone="bad" title={t.signOutEverywhere} onPress={ask} />
      <ConfirmSheet
        {...sheet.props}
        title={t.signOutEverywhereQuestion}
        message={t.signOutEverywhereWarning}
        confirmLabel={t.signOut}
        destructive
        needsConnection
        busy={leaving.isPending}
        error={leaving.error}
        onConfirm={() => leaving.mutate()}
      />
    </>
  );
}
