import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useSheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { BATCH_SIGN_TEXTS } from '@/lang/batch-sign';

/** While signing goes on, every way out of the screen asks first: gestures and Android's back too. */
export function LeaveSheet({
  running,
  onStop,
}: {
  running: boolean;
  onStop: () => void;
}): ReactNode {
  const t = useTexts(BATCH_SIGN_TEXTS);
  const navigation = useNavigation();
  const sheet = useSheets<NavigationAction>();
  const { current: wayOut } = sheet;
  usePreventRemove(running, ({ data }) => sheet.open(data.action));

  return (
    <ConfirmSheet
      destructive
      {...sheet.props}
      visible={sheet.props.visible && wayOut !== null && running}
      title={t.leaveTitle}
      message={t.leaveMessage}
      confirmLabel={t.leave}
      cancelLabel={t.stay}
      onConfirm={() => {
        onStop();
        sheet.close(() => wayOut && navigation.dispatch(wayOut));
      }}
    />
  );
}
