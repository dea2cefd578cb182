import type { ReactNode } from 'react';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { SIGN_IN_TEXTS } from '@/lang/sign-in';
import { CodeForm } from './CodeForm';
import type { Addressee } from './sent-code';
import { StepFrame } from './StepFrame';

interface Props {
  to: Addressee;
  /** As it may be shown. */
  address: string;
  backLabel: string;
  onBack: () => void;
}

export function CodeStep({ to, address, backLabel, onBack }: Props): ReactNode {
  const t = useTexts(SIGN_IN_TEXTS);
  return (
    <StepFrame
      title={t.checkMail}
      message={t.codeSent(address)}
      aside={<TextButton icon="chevron-back" label={backLabel} onPress={onBack} />}
    >
      <CodeForm to={to} submitLabel={t.signIn} />
    </StepFrame>
  );
}
