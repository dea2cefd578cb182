import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { useTexts } from '@/contexts/language';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import type { Candidate } from './candidates';
import { CredentialSummaryRow } from './CredentialSummaryRow';

interface Props {
  candidates: readonly Candidate[];
  chosenId: string | undefined;
  /** On a sheet. */
  inner?: boolean;
  onChoose: (id: string) => void;
}

export function CredentialChoices({ candidates, chosenId, inner, onChoose }: Props): ReactNode {
  const t = useTexts(CREDENTIAL_TEXTS);
  return (
    <View role="radiogroup" aria-label={t.choose}>
      <Card inner={inner}>
        {candidates.map(candidate => (
          <CredentialSummaryRow
            key={candidate.id}
            credential={candidate}
            checked={candidate.id === chosenId}
            onPress={() => onChoose(candidate.id)}
          />
        ))}
      </Card>
    </View>
  );
}
