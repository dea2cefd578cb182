import type { ReactNode } from 'react';
import { CONSENT } from '@core/format-2/consent';
import { METHOD_NAMES, WHAT_A_SIMPLE_SIGNATURE_PROVES } from '@core/messages/terms';
import type { Envelope } from '@core/schemas/envelope';
import type { Participant } from '@core/schemas/participant';
import { Notice } from '@/components/Notice';
import { useLocale, useTexts } from '@/contexts/language';
import { AutographFlow } from '@/features/autograph/AutographFlow';
import { SIMPLE_SIGN_TEXTS } from '@/lang/autograph';
import { SigningAs } from './SigningAs';

interface Props {
  latest: Envelope;
  participant: Participant;
}

/** Sign, for a signatory by autograph. */
export function SimpleSign({ latest, participant }: Props): ReactNode {
  const texts = useTexts(SIMPLE_SIGN_TEXTS);
  const locale = useLocale();
  return (
    <AutographFlow
      latest={latest}
      purpose={{
        action: 'sign',
        title: METHOD_NAMES.autograph[locale],
        texts,
        consent: CONSENT[locale],
        send: (write, autograph) =>
          write('signSimple', { id: latest.id, body: { autograph, consent: true } }),
      }}
      abovePad={<SigningAs envelope={latest} participant={participant} />}
      belowPad={<Notice tone="primary" message={WHAT_A_SIMPLE_SIGNATURE_PROVES[locale]} />}
    />
  );
}
