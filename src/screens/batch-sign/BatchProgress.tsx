import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Hero } from '@/components/Hero';
import { Screen } from '@/components/Screen';
import { useGoBack } from '@/components/use-go-back';
import { useTexts } from '@/contexts/language';
import { makeStyles } from '@/contexts/theme';
import { canRetry, type JobProgress } from '@/features/signing/signing-run';
import type { Signing } from '@/features/signing/use-signing';
import { BATCH_SIGN_TEXTS } from '@/lang/batch-sign';
import { COMMON_TEXTS } from '@/lang/common';
import { radius, space } from '@/theme';
import { JobRow } from './JobRow';

/** What needs a look comes first: failures, then the work under way. */
function rankOf({ error, stage }: JobProgress): number {
  if (error) return 0;
  return stage === 'done' ? 2 : 1;
}

export function BatchProgress({ jobs, running, retry, stop }: Signing): ReactNode {
  const t = useTexts(BATCH_SIGN_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const styles = useStyles();
  const goBack = useGoBack();
  const signed = jobs.filter(job => job.stage === 'done').length;
  const failed = jobs.filter(job => job.error).length;
  const unsigned = jobs.length - signed;

  function outcome(): Parameters<typeof Hero>[0] {
    if (running) return { icon: 'layers', tone: 'primary', title: t.signing(jobs.length) };
    if (unsigned === 0) return { icon: 'shield-checkmark', tone: 'good', title: t.allSigned };
    return { icon: 'warning', tone: 'waiting', title: t.someUnsigned(unsigned) };
  }

  const header = (
    <View style={styles.header}>
      <Hero {...outcome()} subtitle={t.signedCount(signed, jobs.length)} />
      <View
        accessible
        role="progressbar"
        aria-label={t.title}
        aria-valuemin={0}
        aria-valuemax={jobs.length}
        aria-valuenow={signed + failed}
        style={styles.track}
      >
        <View style={[styles.signed, { flexGrow: signed }]} />
        <View style={[styles.failed, { flexGrow: failed }]} />
        <View style={{ flexGrow: unsigned - failed }} />
      </View>
    </View>
  );

  const footer = running ? (
    <Button variant="danger" label={t.stop} onPress={stop} />
  ) : (
    <ButtonRow>
      {jobs.some(canRetry) && <Button variant="secondary" label={common.retry} onPress={retry} />}
      <Button label={t.backToInbox} onPress={goBack} />
    </ButtonRow>
  );

  return (
    <Screen title={t.title} leading="close" scroll={false} footer={footer}>
      <FlatList
        tabIndex={0}
        data={[...jobs].sort((a, b) => rankOf(a) - rankOf(b))}
        keyExtractor={job => job.envelope.id}
        renderItem={({ item }) => <JobRow job={item} running={running} />}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const useStyles = makeStyles(colors => ({
  list: { gap: space.sm, padding: space.lg, paddingTop: space.xs },
  header: { gap: space.lg, paddingBottom: space.sm },
  track: {
    height: space.sm,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.track,
  },
  signed: { backgroundColor: colors.good },
  failed: { backgroundColor: colors.bad },
}));
