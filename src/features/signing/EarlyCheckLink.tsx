import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { SIGN_TEXTS } from '@/lang/sign';
import { routes } from '@/routes';

/** Before a signer's turn, Sign checks their e.firma and signs nothing. */
export function EarlyCheckLink({ envelopeId }: { envelopeId: string }): ReactNode {
  const t = useTexts(SIGN_TEXTS);
  const router = useRouter();
  return (
    <TextButton label={t.checkEarly} onPress={() => router.navigate(routes.sign(envelopeId))} />
  );
}
