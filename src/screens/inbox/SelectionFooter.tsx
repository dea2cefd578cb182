import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { useColumnAboveTabBar } from '@/components/TabScreen';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { SELECTION_TEXTS } from '@/lang/inbox-selection';
import { routes } from '@/routes';
import { space } from '@/theme';
import { ChaseButtons, type SelectionAction } from './ChaseButtons';
import type { Selection } from './use-selection';

interface Props {
  selection: Selection;
  onAct: (action: SelectionAction) => void;
}

export function SelectionFooter({ selection, onAct }: Props): ReactNode {
  const t = useTexts(SELECTION_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const router = useRouter();
  const online = useOnline();
  const column = useColumnAboveTabBar();
  const { purpose, reach, limit, chosen } = selection;
  const count = chosen.length;
  const missing = count === 0 ? t.chooseToSign : null;

  function review(): void {
    router.navigate(routes.batchSign(chosen.map(({ id }) => id)));
    selection.end();
  }

  return (
    <View style={[column, styles.footer]}>
      {reach !== 'some' && reach !== 'whole' && (
        <Text
          variant="caption"
          tone={reach === 'loading' ? 'neutral' : 'waiting'}
          center
          aria-live="polite"
        >
          {reach === 'limited' ? t.limit(limit) : t[reach]}
        </Text>
      )}
      {purpose === 'sign' ? (
        <Button
          icon="create"
          label={count === 0 ? t.signSeveral : t.signChosen(count)}
          disabled={reach === 'loading'}
          disabledReason={online ? missing : common.needsConnection}
          onPress={review}
        />
      ) : (
        <ChaseButtons selection={selection} onAct={onAct} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: space.sm, paddingTop: space.sm } });
