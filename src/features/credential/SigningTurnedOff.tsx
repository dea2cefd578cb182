import type { ReactNode } from 'react';
import { ERROR_MESSAGES } from '@core/messages/errors';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useLocale, useTexts } from '@/contexts/language';
import { CREDENTIAL_TEXTS } from '@/lang/credential';

export function SigningTurnedOff(): ReactNode {
  const t = useTexts(CREDENTIAL_TEXTS);
  const message = ERROR_MESSAGES.browser_signing_disabled[useLocale()];
  return (
    <Screen leading="close">
      <EmptyState icon="phone-portrait" title={t.phoneOnly} message={message} />
    </Screen>
  );
}
