import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Row';
import { useSheets } from '@/components/use-sheets';
import { useSession } from '@/contexts/account';
import { useTexts } from '@/contexts/language';
import { PROFILE_TEXTS } from '@/lang/profile';
import { routes } from '@/routes';

export function SignOutRow(): ReactNode {
  const t = useTexts(PROFILE_TEXTS);
  const router = useRouter();
  const { signOut } = useSession();
  const sheet = useSheets<'question'>();

  function leave(): void {
    // Whoever signs in next starts from the Inbox.
    router.replace(routes.signIn);
    void signOut();
  }

  return (
    <>
      <Row
        icon="log-out-outline"
        tone="bad"
        title={t.signOut}
        onPress={() => sheet.open('question')}
      />
      <ConfirmSheet
        {...sheet.props}
        title={t.signOutQuestion}
        message={t.signOutWarning}
        confirmLabel={t.signOut}
        destructive
        onConfirm={() => sheet.close(leave)}
      />
    </>
  );
}
