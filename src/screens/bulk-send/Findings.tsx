import { useState, type ReactNode } from 'react';
import type { RowProblem } from '@core/schemas/bulk-send';
import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useTexts } from '@/contexts/language';
import { BULK_SEND_TEXTS } from '@/lang/bulk-send';
import { joinWithDots } from '@/lang/texts';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

const ICONS = {
  bad: { heading: 'alert-circle-outline', row: 'close-circle' },
  waiting: { heading: 'warning-outline', row: 'warning' },
} as const;

interface Props {
  title: string;
  tone: keyof typeof ICONS;
  listed: RowProblem[];
  /** With those that the server did not list. */
  count: number;
  /** A row above them. */
  children?: ReactNode;
}

/** A sheet's problems or warnings. There can be thousands, so they show a few at a time. */
export function Findings({ title, tone, listed, count, children }: Props): ReactNode {
  const t = useTexts(BULK_SEND_TEXTS);
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (count === 0) return null;
  const hasMore = listed.length > shown;

  return (
    <Section icon={ICONS[tone].heading} title={title}>
      <Card>
        {children}
        {listed.slice(0, shown).map(({ row, column, message }, index) => (
          <Row
            key={index}
            icon={ICONS[tone].row}
            iconTone={tone}
            title={joinWithDots(row !== null && t.row(row), column) || t.wholeSheet}
            subtitle={message}
          />
        ))}
        {hasMore && (
          <Row
            icon="chevron-down"
            tone="primary"
            title={t.showMore}
            subtitle={t.more(count - shown)}
            onPress={() => setShown(shown + MORE_SHOWN)}
          />
        )}
      </Card>
      {!hasMore && count > listed.length && (
        <Footnote>{t.unlisted(count - listed.length)}</Footnote>
      )}
    </Section>
  );
}
