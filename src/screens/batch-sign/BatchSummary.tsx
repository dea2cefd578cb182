import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Hero } from '@/components/Hero';
import { useTexts } from '@/contexts/language';
import { makeStyles } from '@/contexts/theme';
import type { Signing } from '@/features/signing/use-signing';
import { BATCH_SIGN_TEXTS } from '@/lang/batch-sign';
import { joinWithDots } from '@/lang/texts';
import { radius, space } from '@/theme';
import type { BatchEntry } from './use-batch';

interface Props extends Pick<Signing, 'jobs' | 'phase'> {
  leftOut: readonly BatchEntry[];
}

/** It counts every envelope that was chosen, and calls none unsigned that may be signed. */
export function BatchSummary({ jobs, phase, leftOut }: Props): ReactNode {
  const t = useTexts(BATCH_SIGN_TEXTS);
  const styles = useStyles();
  const total = jobs.length + leftOut.length;
  const omitted = leftOut.filter(entry => !entry.alreadySigned).length;
  const unsigned = jobs.filter(job => job.stage !== 'done').length + omitted;
  const signed = total - unsigned;
  const unconfirmed = jobs.filter(job => job.unconfirmed).length;
  const failed = jobs.filter(job => job.error && !job.unconfirmed).length;
  const setAside = unconfirmed + omitted;

  function outcome(): ComponentProps<typeof Hero> {
    const warning = { icon: 'warning', tone: 'waiting' } as const;
    if (phase === 'running')
      return { icon: 'layers', tone: 'primary', title: t.signing(jobs.length) };
    if (phase === 'stopping')
      return { icon: 'hand-left', tone: 'waiting', title: t.finishingBegun };
    if (unconfirmed > 0) return { ...warning, title: t.someUnconfirmed(unconfirmed) };
    if (unsigned > 0) return { ...warning, title: t.someUnsigned(unsigned) };
    return { icon: 'shield-checkmark', tone: 'good', title: t.allSigned };
  }

  const count = unconfirmed > 0 ? t.confirmedCount : t.signedCount;
  return (
    <>
      <Hero
        {...outcome()}
        subtitle={joinWithDots(count(signed, total), omitted > 0 && t.leftOutCount(omitted))}
      />
      <View
        accessible
        role="progressbar"
        aria-label={t.title}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={signed + failed + setAside}
        style={styles.track}
      >
        <View style={[styles.signed, { flexGrow: signed }]} />
        <View style={[styles.failed, { flexGrow: failed }]} />
        <View style={{ flexGrow: unsigned - failed - setAside }} />
        <View style={[styles.setAside, { flexGrow: setAside }]} />
      </View>
    </>
  );
}

const useStyles = makeStyles(colors => ({
  track: {
    height: space.sm,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.track,
  },
  signed: { backgroundColor: colors.good },
  failed: { backgroundColor: colors.bad },
  setAside: { backgroundColor: colors.waiting },
}));
