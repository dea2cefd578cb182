import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CertificateFacts } from '@core/credential/certificate';
import { signerProblem } from '@core/credential/signer-checks';
import { CHARACTER_NAMES } from '@core/messages/terms';
import type { Participant } from '@core/schemas/participant';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { useLocale, useTexts } from '@/contexts/language';
import { SIGN_TEXTS } from '@/lang/sign';
import { space } from '@/theme';

interface Props {
  participant: Participant;
  facts: CertificateFacts | undefined;
}

export function SignerCard({ participant, facts }: Props): ReactNode {
  const t = useTexts(SIGN_TEXTS);
  const locale = useLocale();
  const { character, expectedTaxId } = participant;
  const matches = facts && !signerProblem(facts, participant);
  return (
    <Card padded>
      <View style={styles.pair}>
        {character && <Fact label={t.character} value={CHARACTER_NAMES[character][locale]} />}
        {expectedTaxId !== null && (
          <Fact label={matches ? t.taxId : t.expectedTaxId} value={expectedTaxId} />
        )}
      </View>
      {facts && <Fact label={t.credentialOf} value={facts.holderName} />}
      {facts && facts.taxId !== expectedTaxId && (
        <Fact label={matches ? t.companyTaxId : t.credentialTaxId} value={facts.taxId} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, columnGap: space.xxl },
});
