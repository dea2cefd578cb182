import type { ReactNode } from 'react';
import type { ApiClient } from '@core/api/client';
import { CONSENT } from '@core/format-2/consent';
import { METHOD_NAMES, WHAT_A_SIMPLE_SIGNATURE_PROVES } from '@core/messages/terms';
import { changedFields } from '@core/rules/corrections';
import type { Envelope } from '@core/schemas/envelope';
import type { Participant } from '@core/schemas/participant';
import { readEnvelope } from '@/api/envelopes';
import { Notice } from '@/components/Notice';
import { useLocale, useTexts } from '@/contexts/language';
import { AutographFlow } from '@/features/autograph/AutographFlow';
import { AUTOGRAPH_TEXTS, SIMPLE_SIGN_TEXTS } from '@/lang/autograph';
import { ExplainedError } from '@/lang/explained-error';
import { SigningAs } from './SigningAs';

interface Props {
  latest: Envelope;
  participant: Participant;
}

/** Sign, for a signatory by autograph. */
export function SimpleSign({ latest, participant }: Props): ReactNode {
  const texts = useTexts(SIMPLE_SIGN_TEXTS);
  const locale = useLocale();
  const { id } = latest;

  // The sheet covers their details, so they have not seen a correction made since they drew.
  async function send(write: ApiClient, autograph: string): Promise<Envelope> {
    const stored = (await readEnvelope(id)).participants.find(each => each.id === participant.id);
    if (stored && changedFields(participant, stored).length > 0) {
      throw new ExplainedError(AUTOGRAPH_TEXTS.corrected);
    }
    const { expectedTaxId, representedTaxId } = participant;
    const signingAs = { expectedTaxId, representedTaxId };
    return write('signSimple', { id, body: { autograph, consent: true, signingAs } });
  }

  return (
    <AutographFlow
      latest={latest}
      purpose={{
        action: 'sign',
        title: METHOD_NAMES.autograph[locale],
        texts,
        consent: CONSENT[locale],
        send,
      }}
      abovePad={<SigningAs envelope={latest} participant={participant} />}
      belowPad={<Notice tone="primary" message={WHAT_A_SIMPLE_SIGNATURE_PROVES[locale]} />}
    />
  );
}
