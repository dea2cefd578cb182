import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTexts } from '@/contexts/language';
import { makeStyles, useColors } from '@/contexts/theme';
import { STEP_STATE_TEXTS } from '@/lang/step-state';
import { space } from '@/theme';
import { Icon, ICON_SIZE } from './Icon';
import { Text } from './Text';

export type StepState = 'done' | 'current' | 'working' | 'pending' | 'failed' | 'unknown';

export interface TimelineStep {
  key: string;
  title: string;
  detail?: string | null;
  state: StepState;
  trailing?: ReactNode;
  children?: ReactNode;
}

const MARKS = {
  done: { name: 'checkmark-circle', tone: 'good' },
  current: { name: 'radio-button-on', tone: 'primary' },
  pending: { name: 'ellipse-outline', tone: 'neutral' },
  failed: { name: 'close-circle', tone: 'bad' },
  unknown: { name: 'help-circle', tone: 'waiting' },
} as const;

/** Steps joined by a line. It brings its own padding, for a Card that has none. */
export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactNode {
  const states = useTexts(STEP_STATE_TEXTS);
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="list" style={styles.list}>
      {steps.map(({ key, title, detail, state, trailing, children }, index) => {
        const hasNext = index < steps.length - 1;
        return (
          <View key={key} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <View accessible role="img" aria-label={states[state]} style={styles.mark}>
                {state === 'working' ? (
                  <ActivityIndicator aria-hidden color={colors.primary} />
                ) : (
                  <Icon {...MARKS[state]} />
                )}
              </View>
              {hasNext && <View style={styles.line} />}
            </View>
            <View style={[styles.words, hasNext && styles.hasNext]}>
              <Text>{title}</Text>
              {detail ? (
                <Text variant="caption" tone={state === 'failed' ? 'bad' : 'neutral'}>
                  {detail}
                </Text>
              ) : null}
              {children}
            </View>
            {trailing ? <View>{trailing}</View> : null}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  list: { padding: space.lg },
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  mark: { width: ICON_SIZE, height: ICON_SIZE, alignItems: 'center', justifyContent: 'center' },
  line: { flex: 1, width: 2, marginVertical: space.xs, backgroundColor: colors.hairline },
  words: { flex: 1 },
  hasNext: { paddingBottom: space.lg + space.xs },
}));
