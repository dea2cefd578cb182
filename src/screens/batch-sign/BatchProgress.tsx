import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useGoBack } from '@/components/use-go-back';
import { useTexts } from '@/contexts/language';
import { canRetry, type SigningJob } from '@/features/signing/signing-run';
import type { Signing } from '@/features/signing/use-signing';
import { BATCH_SIGN_TEXTS } from '@/lang/batch-sign';
import { COMMON_TEXTS } from '@/lang/common';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { SIGN_TEXTS } from '@/lang/sign';
import { space } from '@/theme';
import { BatchSummary } from './BatchSummary';
import { LeaveSheet } from './LeaveSheet';
import { JobRow, LeftOutRow } from './OutcomeRows';
import type { BatchEntry } from './use-batch';

interface Props {
  signing: Signing;
  leftOut: readonly BatchEntry[];
  saveFailed: boolean;
  /** Takes the envelopes that may yet be signed another way. */
  onReview: (ids: string[]) => void;
}

/** What needs a look comes first: failures, the work under way, and what was left out. */
function rankOf(row: SigningJob | BatchEntry): number {
  if (!('stage' in row)) return 2;
  if (row.error) return 0;
  return row.stage === 'done' ? 3 : 1;
}

export function BatchProgress({ signing, leftOut, saveFailed, onReview }: Props): ReactNode {
  const { jobs, phase } = signing;
  const t = useTexts(BATCH_SIGN_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const { notKept } = useTexts(CREDENTIAL_TEXTS);
  const { outcomeUnknown } = useTexts(SIGN_TEXTS);
  const offlineReason = useOnline() ? null : common.needsConnection;
  const goBack = useGoBack();

  function nextStep(): ReactNode {
    if (jobs.some(canRetry)) {
      return <Button label={common.retry} disabledReason={offlineReason} onPress={signing.retry} />;
    }
    const signable = [
      ...jobs.flatMap(({ envelope }) => (envelope.myAction === 'sign' ? envelope.id : [])),
      ...leftOut.flatMap(({ id, obstacle }) => (obstacle?.remedy ? id : [])),
    ];
    return (
      signable.length > 0 && <Button label={t.reviewRest} onPress={() => onReview(signable)} />
    );
  }

  function footer(): ReactNode {
    if (phase !== 'idle') {
      const stopping = phase === 'stopping';
      const label = stopping ? t.stopping : t.stop;
      return <Button variant="danger" label={label} busy={stopping} onPress={signing.stop} />;
    }
    const step = nextStep();
    return (
      <>
        {step}
        <Button variant={step ? 'secondary' : 'primary'} label={t.backToInbox} onPress={goBack} />
      </>
    );
  }

  const header = (
    <View style={styles.header}>
      <BatchSummary jobs={jobs} phase={phase} leftOut={leftOut} />
      {phase === 'idle' && jobs.some(job => job.unconfirmed) && (
        <Notice tone="waiting" message={outcomeUnknown} />
      )}
      {saveFailed && <Notice tone="waiting" message={notKept} />}
    </View>
  );

  return (
    <Screen title={t.title} leading="close" scroll={false} footer={footer()}>
      <FlatList
        tabIndex={0}
        data={[...jobs, ...leftOut].sort((a, b) => rankOf(a) - rankOf(b))}
        keyExtractor={row => ('stage' in row ? row.envelope.id : row.id)}
        renderItem={({ item }) =>
          'stage' in item ? (
            <JobRow job={item} running={phase === 'running'} />
          ) : (
            <LeftOutRow {...item} />
          )
        }
        // Each stage of each envelope draws the list again.
        windowSize={3}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
      />
      <LeaveSheet running={phase === 'running'} onStop={signing.stop} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, padding: space.lg, paddingTop: space.xs },
  header: { gap: space.lg, paddingBottom: space.sm },
});
