import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ReasonRequest } from '@core/schemas/envelope';
import type { EnvelopeSummary } from '@core/schemas/summary';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { ProgressBar } from '@/components/ProgressBar';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSchemaForm } from '@/components/use-schema-form';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { ENVELOPE_MENU_TEXTS } from '@/lang/envelope-menu';
import { CHASE_TEXTS } from '@/lang/inbox-selection';
import { ChaseOutcomes } from './ChaseOutcomes';
import { useChase, type ChaseAction } from './use-chase';

interface Props {
  sheet: SheetControl;
  action: ChaseAction;
  envelopes: EnvelopeSummary[];
  /** Kept by the screen, so that closing the sheet to change the choice does not lose it. */
  typedReason: string;
  onTypeReason: (reason: string) => void;
  /** The sheet has gone, and nothing is left to do. */
  onFinished: () => void;
}

/** Asks before reminding or voiding many envelopes, then shows what becomes of each. */
export function ChaseSheet(props: Props): ReactNode {
  const { sheet, action, envelopes, typedReason, onTypeReason, onFinished } = props;
  const t = useTexts(CHASE_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const menu = useTexts(ENVELOPE_MENU_TEXTS);
  const offlineReason = useOnline() ? null : common.needsConnection;
  const { control, handleSubmit } = useSchemaForm(ReasonRequest, { reason: typedReason });
  const { items, open, phase, run, stop } = useChase(action, envelopes);
  const settled = items.length - open.length;
  const isVoid = action === 'void';
  const close = (): void =>
    sheet.close(phase === 'ended' && open.length === 0 ? onFinished : undefined);

  function footer(): ReactNode {
    if (phase === 'running') return <Button variant="secondary" label={t.stop} onPress={stop} />;
    if (open.length === 0) return <Button label={common.done} onPress={close} />;
    if (phase === 'ended') {
      return <Button label={t.resume} disabledReason={offlineReason} onPress={run} />;
    }
    return (
      <Button
        variant={isVoid ? 'destructive' : 'primary'}
        label={t[`${action}Confirm`](open.length)}
        disabledReason={offlineReason}
        onPress={isVoid ? handleSubmit(({ reason }) => run(reason)) : run}
      />
    );
  }

  return (
    <Sheet
      {...sheet.props}
      title={t[`${action}Title`]}
      dismissible={phase !== 'running'}
      onClose={close}
      footer={footer()}
    >
      {phase === 'running' && (
        <>
          <Text tone="neutral" center>
            {t.progress(settled, items.length)}
          </Text>
          <ProgressBar label={t[`${action}Title`]} fraction={settled / items.length} />
        </>
      )}
      {phase === 'asking' ? (
        <>
          <Text tone="neutral" center>
            {open.length > 0 ? t[`${action}Hint`] : t[`${action}None`]}
          </Text>
          {isVoid && open.length > 0 && (
            <FormField
              control={control}
              name="reason"
              label={menu.reason}
              multiline
              onChangeText={onTypeReason}
            />
          )}
          <ChaseOutcomes action={action} items={items.filter(({ error }) => error)} />
        </>
      ) : (
        <View aria-live={phase === 'ended' ? 'polite' : 'off'}>
          <ChaseOutcomes action={action} items={items} />
        </View>
      )}
    </Sheet>
  );
}
