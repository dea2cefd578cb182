import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { ABOUT_TEXTS } from '@/lang/about';
import { useOperator } from './use-operator';

/** For wherever someone is about to give their address for the first time. */
export function OperatorNote(): ReactNode {
  const t = useTexts(ABOUT_TEXTS);
  const { name, openPrivacyNotice } = useOperator();
  if (!name && !openPrivacyNotice) return null;
  return (
    <View style={styles.note}>
      {name !== null && (
        <Text variant="caption" tone="neutral" center>
          {t.runBy(name)}
        </Text>
      )}
      {openPrivacyNotice && <TextButton label={t.privacyNotice} onPress={openPrivacyNotice} />}
    </View>
  );
}

const styles = StyleSheet.create({ note: { alignItems: 'center' } });
