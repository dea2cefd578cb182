import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { useColumnAboveTabBar } from '@/components/TabScreen';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { INBOX_TEXTS } from '@/lang/inbox';
import { routes } from '@/routes';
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
    router.navigate(routes.batchSign(selection.chosenIds));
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
