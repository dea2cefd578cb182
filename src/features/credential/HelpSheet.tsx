import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '@/api/client';
import { useBrowserSigning } from '@/api/signing-capability';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { CREDENTIAL_HELP_TEXTS } from '@/lang/credential-help';
import { routes } from '@/routes';
import { space } from '@/theme';

const SAT_APPOINTMENTS = 'https://citas.sat.gob.mx';

/** For someone who is asked for an e.firma and has none here. */
export function HelpSheet(sheet: { visible: boolean; onClose: () => void }): ReactNode {
  const t = useTexts(CREDENTIAL_HELP_TEXTS);
  return (
    <Sheet {...sheet} title={t.title}>
      <Card inner>
        <OnAnotherDevice />
        <Topic icon="search" title={t.lostTitle} body={t.lost} />
        <Topic icon="calendar-outline" title={t.noneTitle} body={t.none}>
          <TextButton
            icon="open-outline"
            label={t.openAppointments}
            onPress={() => openURL(SAT_APPOINTMENTS)}
          />
        </Topic>
      </Card>
    </Sheet>
  );
}

function OnAnotherDevice(): ReactNode {
  const t = useTexts(CREDENTIAL_HELP_TEXTS);
  const browserSigning = useBrowserSigning();
  const { id: envelopeId } = useLocalSearchParams<{ id?: string }>();
  const path = envelopeId ? String(routes.envelope(envelopeId)) : routes.inbox;
  const copy = useMutation({ mutationFn: () => setStringAsync(serverUrl(path)) });
  return (
    <Topic
      icon="laptop-outline"
      title={t.elsewhereTitle}
      body={browserSigning ? `${t.bringFiles} ${t.signThere}` : t.bringFiles}
    >
      {browserSigning && (
        <TextButton
          icon={copy.data ? 'checkmark' : 'link'}
          label={copy.data ? t.linkCopied : t.copyLink}
          onPress={copy.mutate}
        />
      )}
    </Topic>
  );
}

interface TopicProps {
  icon: IconName;
  title: string;
  body: string;
  children?: ReactNode;
}

function Topic({ icon, title, body, children }: TopicProps): ReactNode {
  return (
    <View style={styles.topic}>
      <Icon name={icon} tone="primary" />
      <View style={styles.words}>
        <Text role="heading" aria-level={3} variant="strong">
          {title}
        </Text>
        <Text variant="detail" tone="neutral">
          {body}
        </Text>
        {children ? <View style={styles.action}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: space.md, padding: space.lg },
  words: { flex: 1, gap: space.xs },
  action: { alignItems: 'flex-start', marginLeft: -space.xs, marginBottom: -space.md },
});
