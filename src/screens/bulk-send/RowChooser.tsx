import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { displayEmail } from '@core/email';
import { useBulkSendRow } from '@/api/bulk-sends';
import { api } from '@/api/client';
import { hasCode } from '@/api/unreachable-error';
import { Card } from '@/components/Card';
import { FieldSheet } from '@/components/FieldSheet';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { typedPageNumber } from '@/features/viewer/page-number';
import { StepTools } from '@/features/viewer/StepTools';
import { BULK_SEND_TEXTS } from '@/lang/bulk-send';
import { ExplainedError } from '@/lang/explained-error';
import { TEMPLATE_TEXTS } from '@/lang/templates';
import { joinWithDots } from '@/lang/texts';
import { routes } from '@/routes';

const VALUES_SHOWN = 4;

interface Props {
  id: string;
  row: number;
  lastRow: number;
  onChoose: (row: number) => void;
}

/** One row as it will go, with the way to its documents and to any other row. */
export function RowChooser({ id, row, lastRow, onChoose }: Props): ReactNode {
  const t = useTexts(BULK_SEND_TEXTS);
  const { preview } = useTexts(TEMPLATE_TEXTS);
  const query = useBulkSendRow(id, row);
  const [isAsking, setIsAsking] = useState(false);
  const RowNumber = v.pipe(
    v.nullable(v.string(), ''),
    v.transform(typedPageNumber),
    v.number(t.noSuchRow),
  );

  async function goTo(wanted: number): Promise<void> {
    await api('getBulkSendRow', { id, row: String(wanted) }).catch((error: unknown) => {
      throw hasCode(error, 'not_found') ? new ExplainedError(BULK_SEND_TEXTS.noSuchRow) : error;
    });
    onChoose(wanted);
  }

  return (
    <Section icon="eye-outline" title={preview}>
      <QueryState query={query}>
        {shown => (
          <Card>
            <Row
              icon="document-text-outline"
              iconTone="primary"
              title={shown.title}
              subtitle={joinWithDots(...Object.values(shown.values).slice(0, VALUES_SHOWN))}
              chevron
              onPress={() => router.push(routes.bulkSendRow(id, shown.row))}
            />
            {Object.entries(shown.people).map(([slot, { name, email, expectedTaxId }]) => (
              <Row
                key={slot}
                icon="person-outline"
                title={name || slot}
                subtitle={`${joinWithDots(slot, expectedTaxId)}\n${displayEmail(email ?? '')}`}
              />
            ))}
          </Card>
        )}
      </QueryState>
      <View style={styles.steps}>
        <StepTools
          previous={{ label: t.previousRow, to: query.data?.previousRow }}
          next={{ label: t.nextRow, to: query.data?.nextRow }}
          onStep={onChoose}
        >
          <TextButton
            label={t.rowOf(query.data?.row ?? row, lastRow)}
            onPress={() => setIsAsking(true)}
          />
        </StepTools>
      </View>
      <FieldSheet
        visible={isAsking}
        title={t.goToRow}
        field={{ label: t.rowNumber, inputMode: 'numeric' }}
        schema={RowNumber}
        submitLabel={t.show}
        onSubmit={goTo}
        onClose={() => setIsAsking(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center' },
});
