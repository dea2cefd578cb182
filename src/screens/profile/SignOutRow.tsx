import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Row';
import { useSession } from '@/contexts/account';
import { PROFILE_TEXTS } from '@/lang/profile';
import { useTexts } from '@/lang/use-texts';

export function SignOutRow(): ReactNode {
  const t = useTexts(PROFILE_TEXTS);
  const router = useRouter();
  const { signOut } = useSession();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Row icon="log-out-outline" tone="bad" title={t.signOut} onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={asking}
        title={t.signOutQuestion}
        message={t.signOutWarning}
        confirmLabel={t.signOut}
        destructive
        onConfirm={() => {
          // Whoever signs in next starts from the Inbox.
          router.replace('/sign-in');
          void signOut();
        }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
