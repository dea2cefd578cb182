import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { LocalCredential } from '@core/credential/local-credential';
import { useOnline } from '@/api/use-online';
import { Hero } from '@/components/Hero';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useTexts } from '@/contexts/language';
import { AddCredentialButton } from '@/features/credential/AddCredentialButton';
import type { Signer } from '@/features/credential/credential-crypto';
import { UnlockForm } from '@/features/credential/UnlockForm';
import { ValidityNotice } from '@/features/credential/ValidityNotice';
import type { SigningJob } from '@/features/signing/signing-run';
import { BATCH_SIGN_TEXTS } from '@/lang/batch-sign';
import { COMMON_TEXTS } from '@/lang/common';
import { space } from '@/theme';
import { BatchCard } from './BatchCard';
import { useBatch } from './use-batch';

interface Props {
  ids: readonly string[];
  credential: LocalCredential | null;
  onSign: (jobs: SigningJob[], signer: Signer) => void;
}

export function BatchReview({ ids, credential, onSign }: Props): ReactNode {
  const t = useTexts(BATCH_SIGN_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const online = useOnline();
  const entries = useBatch(ids, credential?.facts);
  const leftOut = entries.filter(entry => entry.obstacle);
  const included = entries.filter(entry => !entry.obstacle);
  const jobs = included.flatMap(entry => entry.job ?? []);
  const documents = included.flatMap(entry => entry.envelope?.documents ?? []);

  function disabledReason(): string | null {
    if (!online) return common.needsConnection;
    if (included.length === 0) return t.nothingToSign;
    return jobs.length < included.length ? t.preparing(jobs.length, included.length) : null;
  }

  const header = (
    <View style={styles.header}>
      <Hero
        icon="layers"
        tone="primary"
        title={t.totals(included.length, documents.length)}
        subtitle={credential ? t.withCredential(credential.facts.holderName) : t.onePassword}
      />
      {credential && <ValidityNotice facts={credential.facts} />}
      {leftOut.length > 0 && <Notice tone="waiting" message={t.leftOut(leftOut.length)} />}
    </View>
  );

  const footer = credential ? (
    <UnlockForm
      credential={credential}
      icon="create"
      label={t.sign(included.length)}
      disabledReason={disabledReason()}
      onUnlocked={signer => onSign(jobs, signer)}
    />
  ) : (
    <AddCredentialButton replacing={false} />
  );

  return (
    <Screen title={t.title} leading="close" scroll={false} footer={footer}>
      <FlatList
        data={[...leftOut, ...included]}
        renderItem={({ item }) => <BatchCard {...item} />}
        ListHeaderComponent={header}
        ListFooterComponent={credential && <AddCredentialButton replacing variant="secondary" />}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  header: { gap: space.lg, paddingBottom: space.xs },
});
