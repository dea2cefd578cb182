import type { ReactNode } from 'react';
import { Sheet } from '@/components/Sheet';
import { useTexts } from '@/contexts/language';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import type { Candidate } from './candidates';
import { CredentialChoices } from './CredentialChoices';

interface Props {
  visible: boolean;
  candidates: readonly Candidate[];
  chosenId: string | undefined;
  onChoose: (id: string) => void;
  onClose: () => void;
}

export function ChoiceSheet({ visible, onChoose, onClose, ...choices }: Props): ReactNode {
  const t = useTexts(CREDENTIAL_TEXTS);
  return (
    <Sheet visible={visible} title={t.choose} onClose={onClose}>
      <CredentialChoices
        inner
        {...choices}
        onChoose={id => {
          onChoose(id);
          onClose();
        }}
      />
    </Sheet>
  );
}
