import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { COMMON_TEXTS } from '@/lang/common';
import { INBOX_TEXTS } from '@/lang/inbox';
import { useTexts } from '@/lang/use-texts';
import { useColumnAboveTabBar } from '@/screens/tabs/TabScreen';
import { space } from '@/theme';
import { MAX_BATCH, type Selection } from './use-selection';

export function SelectionFooter({ selection }: { selection: Selection }): ReactNode {
  const t = useTexts(INBOX_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const router = useRouter();
  const online = useOnline();
  const column = useColumnAboveTabBar();
  const count = selection.chosenIds.length;
  const missing = count === 0 ? t.chooseSome : null;

  function review(): void {
    router.navigate({ pathname: '/batch-sign', params: { ids: selection.chosenIds.join(',') } });
    selection.end();
  }

  return (
    <View style={[column, styles.footer]}>
      {count === MAX_BATCH && (
        <Text variant="caption" tone="neutral" center>
          {t.batchLimit(MAX_BATCH)}
        </Text>
      )}
      <Button
        icon="create"
        label={count === 0 ? t.signSeveral : t.signChosen(count)}
        disabledReason={online ? missing : common.needsConnection}
        onPress={review}
      />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: space.sm, paddingTop: space.sm } });
