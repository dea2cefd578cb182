import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { TextButton } from '@/components/TextButton';
import { useErrorText, useTexts } from '@/contexts/language';
import { EDITOR_TEXTS } from '@/lang/editor';
import { space } from '@/theme';

export interface Refusal {
  fileName?: string;
  error: unknown;
}

interface Props {
  refusals: Refusal[];
  onDismiss: () => void;
}

/** For the footer, which is always in view. It stays short however many files were refused. */
export function RefusedFiles({ refusals, onDismiss }: Props): ReactNode {
  const t = useTexts(EDITOR_TEXTS);
  const errorText = useErrorText();
  const [listing, setListing] = useState(false);
  const [first, ...others] = refusals;
  if (!first) return null;

  const cause = [first.fileName, errorText(first.error)].filter(Boolean).join(': ');
  const heading = t.notAdded(refusals.length);
  return (
    <>
      <Notice
        tone="bad"
        message={others.length > 0 ? `${heading}. ${cause}` : cause}
        action={
          <View style={styles.actions}>
            {others.length > 0 && <TextButton label={t.seeAll} onPress={() => setListing(true)} />}
            <TextButton label={t.dismiss} onPress={onDismiss} />
          </View>
        }
      />
      <Sheet visible={listing} title={heading} onClose={() => setListing(false)}>
        <Card inner>
          {refusals.map(({ fileName = '', error }, index) => (
            <Row
              key={index}
              icon="alert-circle-outline"
              iconTone="bad"
              title={fileName}
              subtitle={errorText(error)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
});
