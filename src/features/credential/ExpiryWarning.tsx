import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { useFormat, useTexts } from '@/contexts/language';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { routes } from '@/routes';
import { useCredentials } from './use-credentials';
import { nextToRenew } from './validity';

/** For the Inbox: someone may sign nothing in an e.firma's last month. */
export function ExpiryWarning(): ReactNode {
  const t = useTexts(CREDENTIAL_TEXTS);
  const format = useFormat();
  const router = useRouter();
  const facts = nextToRenew(useCredentials().data ?? [], new Date())?.facts;
  if (!facts) return null;
  return (
    <Notice
      tone="waiting"
      icon="time"
      message={t.renewSoon(facts.holderName, format.date(facts.notAfter))}
      action={<TextButton label={t.see} onPress={() => router.push(routes.credential)} />}
    />
  );
}
