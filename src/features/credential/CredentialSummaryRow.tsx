import type { ComponentProps, ReactNode } from 'react';
import type { CredentialStatus } from '@core/credential/local-credential';
import { Row } from '@/components/Row';
import { useValidity } from './use-validity';

interface Props extends Pick<ComponentProps<typeof Row>, 'onPress' | 'chevron' | 'checked'> {
  credential: CredentialStatus;
  /** It is not the expected signer's. */
  unfit?: boolean;
}

/** Whose an e.firma is, and until when it signs. */
export function CredentialSummaryRow({ credential, unfit, ...row }: Props): ReactNode {
  const { look, labelWithDate, advice } = useValidity()(credential);
  const usualTone = unfit ? 'bad' : 'primary';
  return (
    <Row
      {...row}
      icon={advice ? look.icon : 'key-outline'}
      iconTone={advice ? look.tone : usualTone}
      title={credential.facts.holderName}
      subtitle={`${credential.facts.taxId}\n${labelWithDate}`}
      subtitleTone={advice ? look.tone : 'neutral'}
    />
  );
}
