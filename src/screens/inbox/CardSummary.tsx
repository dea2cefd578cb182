import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EnvelopeSummary } from '@core/schemas/summary';
import { EnvelopeStatusPill } from '@/components/EnvelopeStatusPill';
import { Text } from '@/components/Text';
import { useFormat } from '@/contexts/language';
import { joinWithDots } from '@/lang/texts';
import { space } from '@/theme';
import { ProgressMarks } from './ProgressMarks';
import { StandingLine } from './StandingLine';
import { useMyPart } from './use-my-part';

/** What a row says in a single column. */
export function CardSummary({ envelope }: { envelope: EnvelopeSummary }): ReactNode {
  const format = useFormat();
  const myPart = useMyPart(envelope, true);
  return (
    <View style={styles.summary}>
      <Text variant="strong" numberOfLines={2}>
        {envelope.title}
      </Text>
      <Text variant="caption" tone="neutral">
        {joinWithDots(myPart, format.recent(envelope.updatedAt))}
      </Text>
      <StandingLine envelope={envelope} />
      <View style={styles.state}>
        <EnvelopeStatusPill envelope={envelope} />
        {envelope.status !== 'draft' && <ProgressMarks {...envelope.signed} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 1 },
  state: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    marginTop: space.xs + 2,
  },
});
