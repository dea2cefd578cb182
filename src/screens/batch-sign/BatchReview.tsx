import { useRouter } from 'expo-router';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { fittingCredentials, isUsable } from '@core/credential/choose-credential';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { withoutRepeats, type Candidate } from '@/features/credential/candidates';
import { ChoiceSheet } from '@/features/credential/ChoiceSheet';
import { ExpiryWarning } from '@/features/credential/ExpiryWarning';
import type { Keyring } from '@/features/credential/use-keyring';
import { useCompanyConfirmation } from '@/features/signing/use-company-confirmation';
import type { SigningOrder } from '@/features/signing/use-signing';
import { BATCH_SIGN_TEXTS } from '@/lang/batch-sign';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { routes } from '@/routes';
import { space } from '@/theme';
import { assignCredential, type Decisions } from './assign-credential';
import { BatchCard } from './BatchCard';
import { BatchFooter } from './BatchFooter';
import { useBatch, type BatchEntry } from './use-batch';

interface Props {
  ids: readonly string[];
  keyring: Keyring;
  onSign: (orders: SigningOrder[], leftOut: BatchEntry[]) => void;
}

export function BatchReview({ ids, ...props }: Props): ReactNode {
  // Drawing the cards for each envelope and hash that arrives would hold up the next ones.
  return <Review {...props} loaded={useDeferredValue(useBatch(ids))} />;
}

const Review = memo(function Review({
  loaded,
  keyring,
  onSign,
}: Omit<Props, 'ids'> & { loaded: BatchEntry[] }): ReactNode {
  const t = useTexts(BATCH_SIGN_TEXTS);
  const { addAnother } = useTexts(CREDENTIAL_TEXTS);
  const router = useRouter();
  const [chosen, setChosen] = useState<Decisions['chosen']>({});
  const [skipped, setSkipped] = useState<Decisions['skipped']>([]);
  const [choice, setChoice] = useState({ visible: false, entries: [] as BatchEntry[] });

  const { candidates, latest } = keyring;
  const now = new Date();
  const entries = loaded.map(each => assignCredential(each, candidates, { chosen, skipped }, now));
  const leftOut = entries.filter(entry => entry.obstacle);
  const included = entries.filter(entry => !entry.obstacle);
  const undecided = leftOut.filter(entry => entry.obstacle?.remedy === 'chooseCredential');
  const documents = included.flatMap(entry => entry.envelope?.documents ?? []);
  const confirmation = useCompanyConfirmation(orders =>
    onSign(
      orders,
      entries.filter(({ id }) => !orders.some(order => order.envelope.id === id)),
    ),
  );

  const fitting = (some: BatchEntry[], among: Candidate[]): Candidate[] =>
    withoutRepeats(
      some.flatMap(({ participant }) =>
        participant ? fittingCredentials(among, participant, now) : [],
      ),
    );
  const usable = candidates.filter(each => isUsable(each, now));
  const pickedInVain = fitting(entries, latest).length === 0 ? latest[0] : undefined;
  const chooseFor = (some: BatchEntry[]): void => setChoice({ visible: true, entries: some });

  const actions = {
    reload: (entry: BatchEntry) => entry.reload?.(),
    addCredential: () => keyring.pick(),
    chooseCredential: (entry: BatchEntry) => chooseFor([entry]),
    include: (entry: BatchEntry) => setSkipped(skipped.filter(id => id !== entry.credential?.id)),
    signAlone: (entry: BatchEntry) => router.push(routes.sign(entry.id)),
  };

  const header = (
    <View style={styles.header}>
      {included.length > 0 && (
        <Section icon="layers-outline" title={t.totals(included.length, documents.length)}>
          <Text variant="detail" tone="neutral" style={styles.lead}>
            {t.onePassword}
          </Text>
        </Section>
      )}
      <ExpiryWarning />
      {leftOut.length > 0 && (
        <Notice
          tone="waiting"
          message={t.leftOut(leftOut.length)}
          action={
            undecided.length > 1 && (
              <TextButton
                label={t.chooseForAll(undecided.length)}
                onPress={() => chooseFor(undecided)}
              />
            )
          }
        />
      )}
    </View>
  );

  const footer = (
    <>
      {pickedInVain && <Notice tone="bad" message={t.fitsNone(pickedInVain.facts.taxId)} />}
      <BatchFooter
        keyring={keyring}
        included={included}
        onSkip={id => setSkipped([...skipped, id])}
        onSign={confirmation.sign}
      />
    </>
  );

  return (
    <Screen title={t.title} leading="close" scroll={false} footer={footer}>
      <FlatList
        data={[...leftOut, ...included]}
        renderItem={({ item }) => (
          <BatchCard
            entry={item}
            namesCredential={
              item.credential?.facts.taxId !== item.participant?.expectedTaxId ||
              fitting([item], usable).length > 1
            }
            onAction={action => actions[action](item)}
          />
        )}
        windowSize={3}
        ListHeaderComponent={header}
        ListFooterComponent={
          candidates.length > 0 ? (
            <TextButton icon="key-outline" label={addAnother} onPress={keyring.pick} />
          ) : null
        }
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
      />
      <ChoiceSheet
        visible={choice.visible}
        candidates={fitting(choice.entries, usable)}
        chosenId={choice.entries[0]?.credential?.id}
        onChoose={id =>
          setChosen({ ...chosen, ...Object.fromEntries(choice.entries.map(each => [each.id, id])) })
        }
        onClose={() => setChoice({ ...choice, visible: false })}
      />
      {confirmation.sheet}
    </Screen>
  );
});

const styles = StyleSheet.create({
  list: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  header: { gap: space.md },
  lead: { paddingHorizontal: space.xs },
});
