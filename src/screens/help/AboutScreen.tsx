import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { SealMark } from '@/components/SealMark';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useLocale, useTexts } from '@/contexts/language';
import { serverAddress } from '@/device/server-address';
import { ABOUT_PASSAGES, ABOUT_TEXTS } from '@/lang/about';
import { PROFILE_TEXTS } from '@/lang/profile';
import { joinWithDots } from '@/lang/texts';
import { space } from '@/theme';
import { OperatorCard } from './OperatorCard';

export function AboutScreen(): ReactNode {
  const t = useTexts(ABOUT_TEXTS);
  const { about } = useTexts(PROFILE_TEXTS);
  const locale = useLocale();
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={about}>
      <View style={styles.brand}>
        <SealMark size={72} />
        <Text variant="display">Lacre</Text>
        <Text selectable variant="caption" tone="neutral" center>
          {joinWithDots(version && t.version(version), serverAddress())}
        </Text>
      </View>
      <OperatorCard />
      {ABOUT_PASSAGES.map(({ icon, title, body }) => (
        <Section key={icon} icon={icon} title={title[locale]}>
          <Card padded>
            <Text variant="detail">{body[locale]}</Text>
          </Card>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
});
