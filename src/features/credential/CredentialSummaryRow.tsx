import type { ComponentProps, ReactNode } from 'react';
import type { CredentialStatus } from '@core/credential/local-credential';
import { Row } from '@/components/Row';
import { joinWithDots } from '@/lang/texts';
import { useValidity } from './use-validity';

interface Props extends Pick<ComponentProps<typeof Row>, 'onPress' | 'chevron' | 'checked'> {
  credential: CredentialStatus;
}

/** Whose an e.firma is, and until when it signs. */
export function CredentialSummaryRow({ credential, ...row }: Props): ReactNode {
  const { look, labelWithDate, advice } = useValidity()(credential);
  return (
    <Row
      {...row}
      icon={advice ? look.icon : 'key-outline'}
      iconTone={advice ? look.tone : 'primary'}
      title={credential.facts.holderName}
      subtitle={joinWithDots(credential.facts.taxId, labelWithDate)}
      subtitleTone={advice ? look.tone : 'neutral'}
    />
  );
}
