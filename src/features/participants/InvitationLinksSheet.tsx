import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { displayEmail } from '@core/email';
import type { Envelope } from '@core/schemas/envelope';
import { Card } from '@/components/Card';
import { RoundButton } from '@/components/RoundButton';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { canShareText, shareText } from '@/device/share';
import { INVITATION_TEXTS } from '@/lang/invitation';
import { SENDER_TEXTS } from '@/lang/sender';
import { space } from '@/theme';

interface Props {
  envelope: Envelope;
  sheet: SheetControl;
}

export function InvitationLinksSheet({ envelope, sheet }: Props): ReactNode {
  const t = useTexts(INVITATION_TEXTS);
  const { sender } = useTexts(SENDER_TEXTS);
  const [copied, setCopied] = useState<string | null>(null);
  const copy = async (url: string): Promise<void> =>
    setCopied((await setStringAsync(url)) ? url : null);

  return (
    <Sheet {...sheet.props} title={t.links}>
      <Text variant="detail" tone="neutral" center>
        {t.linksHint}
      </Text>
      <Card inner>
        {envelope.participants.map(
          ({ id, name, email, role, invitationUrl: url }) =>
            url && (
              <Row
                key={id}
                title={name}
                subtitle={copied === url ? t.copied : displayEmail(email)}
                subtitleTone={copied === url ? 'good' : undefined}
                trailing={
                  <View style={styles.buttons}>
                    <RoundButton
                      icon="copy-outline"
                      label={t.copyLinkOf(name)}
                      onPress={() => copy(url)}
                    />
                    {canShareText && (
                      <RoundButton
                        icon="share-outline"
                        label={t.shareLinkOf(name)}
                        onPress={() =>
                          shareText(
                            `${t[`${role}Request`](sender(envelope))} “${envelope.title}”\n${url}`,
                          )
                        }
                      />
                    )}
                  </View>
                }
              />
            ),
        )}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: space.sm } });
