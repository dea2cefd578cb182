import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EnvelopeSummary } from '@core/schemas/summary';
import { EnvelopeStatusPill } from '@/components/EnvelopeStatusPill';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { usePaneWidth } from '@/contexts/layout';
import { ROW_TEXTS } from '@/lang/inbox-row';
import { space, TOUCH_TARGET } from '@/theme';
import { StandingLine } from './StandingLine';
import { useMyPart } from './use-my-part';

const TWO_LINE_PANE_WIDTH = 400;

/** What a row says beside the open envelope: two lines, unless the pane is too narrow. */
export function DenseSummary({ envelope }: { envelope: EnvelopeSummary }): ReactNode {
  const t = useTexts(ROW_TEXTS);
  const myPart = useMyPart(envelope, false);
  const { done, required } = envelope.signed;
  const isNarrow = usePaneWidth() < TWO_LINE_PANE_WIDTH;
  const isDraft = envelope.status === 'draft';
  const besideButton = isDraft && styles.beforeDeleteButton;
  return (
    <View style={[styles.summary, !isNarrow && besideButton]}>
      <View style={[styles.line, styles.first]}>
        <Text variant="label" numberOfLines={2} style={styles.title}>
          {envelope.title}
        </Text>
        <EnvelopeStatusPill envelope={envelope} />
      </View>
      <View style={isNarrow ? besideButton : styles.line}>
        <View style={!isNarrow && styles.main}>
          <StandingLine envelope={envelope} />
        </View>
        <View style={[styles.part, !isNarrow && styles.aside]}>
          <Text variant="caption" tone="neutral" numberOfLines={1} style={styles.shrinking}>
            {myPart}
          </Text>
          {!isDraft && (
            <Text variant="caption" tone="neutral">
              · {t.progress(done, required)}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 2 },
  beforeDeleteButton: { marginRight: TOUCH_TARGET - space.sm },
  line: { flexDirection: 'row', gap: space.sm },
  first: { flexWrap: 'wrap', alignItems: 'center', rowGap: 2 },
  // In large text the pill goes under the title, which it would otherwise break mid-word.
  title: { flexGrow: 1, flexBasis: '48%' },
  main: { flex: 1 },
  aside: { maxWidth: '42%' },
  part: { flexDirection: 'row', alignItems: 'flex-start', gap: 3 },
  shrinking: { flexShrink: 1 },
});
