import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EnvelopeSummary } from '@core/schemas/summary';
import { Text } from '@/components/Text';
import { useLocale } from '@/contexts/language';
import { joinWithDots } from '@/lang/texts';
import { standingOf } from './standing';

/** Two texts, so that a long name is shortened and what holds the envelope up never is. */
export function StandingLine({ envelope }: { envelope: EnvelopeSummary }): ReactNode {
  const { who, state, others, isStuck } = standingOf(envelope, useLocale());
  return (
    <View style={styles.line}>
      <Text variant="caption" numberOfLines={2}>
        {state ? `${who}\u00a0·` : who}
      </Text>
      {state ? (
        <Text
          variant={isStuck ? 'tag' : 'caption'}
          tone={isStuck ? 'bad' : 'neutral'}
          numberOfLines={others ? 1 : 2}
        >
          {joinWithDots(state, others)}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 3 },
});
