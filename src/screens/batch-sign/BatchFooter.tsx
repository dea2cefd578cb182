import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fileNamesOf, missingPart } from '@core/credential/picked-files';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { withoutRepeats } from '@/features/credential/candidates';
import type { UnlockedCredential } from '@/features/credential/credential-crypto';
import { PickPrompt } from '@/features/credential/PickPrompt';
import { UnlockForm } from '@/features/credential/UnlockForm';
import type { Keyring } from '@/features/credential/use-keyring';
import type { SigningOrder } from '@/features/signing/use-signing';
import { BATCH_SIGN_TEXTS } from '@/lang/batch-sign';
import { COMMON_TEXTS } from '@/lang/common';
import { space } from '@/theme';
import type { BatchEntry } from './use-batch';

interface Props {
  keyring: Keyring;
  included: readonly BatchEntry[];
  onSkip: (credentialId: string) => void;
  onSign: (orders: SigningOrder[]) => void;
}

function ordersFor(
  entries: readonly BatchEntry[],
  unlocked: readonly UnlockedCredential[],
): SigningOrder[] {
  return entries.flatMap(({ envelope, participant, documentHashes, ...entry }) => {
    const credential = unlocked.find(({ id }) => id === entry.credential?.id);
    if (!envelope || !participant || !documentHashes || !credential) return [];
    return { envelope, participant, documentHashes, credential };
  });
}

/** Asks for the password of each e.firma that the batch needs. The last one starts the signing. */
export function BatchFooter({ keyring, included, onSkip, onSign }: Props): ReactNode {
  const t = useTexts(BATCH_SIGN_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const online = useOnline();
  const [unlocked, setUnlocked] = useState<UnlockedCredential[]>([]);

  const { bundles } = keyring.picked;
  const needed = withoutRepeats(included.flatMap(entry => entry.credential ?? []));
  const [next, ...later] = needed.filter(({ id }) => !unlocked.some(each => each.id === id));
  const locked = bundles.length > 0 ? 'bundle' : next;
  const moreToCome = locked === 'bundle' || later.length > 0;

  function disabledReason(): string | null {
    if (!online) return common.needsConnection;
    if (included.length === 0) return t.nothingToSign;
    const ready = included.filter(entry => entry.documentHashes).length;
    return ready < included.length ? t.preparing(ready, included.length) : null;
  }

  function heading(): ReactNode {
    if (locked === 'bundle') {
      return <StepHeading name={fileNamesOf(bundles)} onSkip={keyring.endPicking} />;
    }
    if (!next) return null;
    const { id, facts } = next;
    if (needed.length === 1) return <StepHeading name={facts.holderName} />;
    const envelopes = included.filter(entry => entry.credential?.id === id).length;
    const step = t.step(needed.length - later.length, needed.length, envelopes);
    return <StepHeading name={facts.holderName} step={step} onSkip={() => onSkip(id)} />;
  }

  const signButton = {
    icon: 'create',
    label: included.length > 0 ? t.sign(included.length) : t.title,
    disabledReason: disabledReason(),
  } as const;

  if (!locked && keyring.candidates.length === 0 && included.length > 0)
    return <PickPrompt keyring={keyring} />;
  if (missingPart(keyring.picked)) {
    return (
      <>
        <StepHeading name={t.addCredential} onSkip={keyring.endPicking} />
        <PickPrompt keyring={keyring} />
      </>
    );
  }
  if (!locked) {
    return (
      <>
        <ErrorNotice error={keyring.pickError} />
        <Button {...signButton} onPress={() => onSign(ordersFor(included, unlocked))} />
      </>
    );
  }
  return (
    <>
      {heading()}
      <UnlockForm
        keyring={keyring}
        locked={locked}
        moreToCome={moreToCome}
        {...(moreToCome ? { label: t.next } : signButton)}
        onUnlocked={credential => {
          const all = [...unlocked, credential];
          if (moreToCome) setUnlocked(all);
          else onSign(ordersFor(included, all));
        }}
      />
    </>
  );
}

function StepHeading(props: { name: string; step?: string; onSkip?: () => void }): ReactNode {
  const t = useTexts(BATCH_SIGN_TEXTS);
  return (
    <View style={styles.heading}>
      <View aria-live="polite" style={styles.words}>
        {props.step !== undefined && (
          <Text variant="caption" tone="neutral">
            {props.step}
          </Text>
        )}
        <Text variant="label" numberOfLines={2}>
          {props.name}
        </Text>
      </View>
      {props.onSkip && <TextButton label={t.skip} onPress={props.onSkip} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
