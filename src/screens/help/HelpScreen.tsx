import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/Screen';
import { useTexts } from '@/contexts/language';
import { QUESTIONS } from '@/lang/help';
import { PROFILE_TEXTS } from '@/lang/profile';
import { space } from '@/theme';
import { Question } from './Question';

export function HelpScreen(): ReactNode {
  const t = useTexts(PROFILE_TEXTS);
  return (
    <Screen title={t.help}>
      <View style={styles.questions}>
        {QUESTIONS.map(question => (
          <Question key={question.title.en} {...question} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ questions: { gap: space.sm } });
