import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { MAX_CHOSEN_ENVELOPES, type EnvelopeQueryInput } from '@core/schemas/inbox';
import type { InboxView } from '@/api/inbox-view';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import type { Sheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { ExportSheet } from '@/features/exports/ExportSheet';
import { INBOX_TEXTS } from '@/lang/inbox';
import type { SelectionAction } from './ChaseButtons';
import { ChaseSheet } from './ChaseSheet';
import { FilterSheet } from './FilterSheet';
import type { ChaseAction } from './use-chase';
import type { InboxFilters } from './use-inbox-filters';
import type { Tool } from './use-inbox-tools';
import type { Selection } from './use-selection';

export type InboxSheet =
  | { kind: 'menu' | 'filter' | ChaseAction }
  | { kind: 'export'; query: EnvelopeQueryInput; count?: number };

export function sheetFor(
  action: SelectionAction,
  { chosen }: Selection,
  view: InboxView,
): InboxSheet {
  if (action !== 'download') return { kind: action };
  const count = chosen.length;
  const byId = { teamId: view.teamId, ids: chosen.map(({ id }) => id).join() };
  // More than can be named are offered for download only when they are the whole list.
  return { kind: 'export', count, query: count > MAX_CHOSEN_ENVELOPES ? view : byId };
}

interface Props {
  sheets: Sheets<InboxSheet>;
  filters: InboxFilters;
  selection: Selection;
  menu: Tool[];
}

export function InboxSheets({ sheets, filters, selection, menu }: Props): ReactNode {
  const t = useTexts(INBOX_TEXTS);
  const [reason, setReason] = useState('');
  const { current, key } = sheets;

  // An open sheet may name envelopes and people that the account can no longer see.
  const close = useEffectEvent(() => sheets.close());
  useEffect(() => close(), [filters.access]);

  switch (current?.kind) {
    case undefined:
      return null;
    case 'menu':
      return (
        <Sheet key={key} {...sheets.props} title={t.options}>
          <Card inner>
            {menu.map(({ icon, label, hint, onPress }) => (
              <Row
                key={icon}
                icon={icon}
                title={label}
                subtitle={hint}
                accessibilityLabel={label}
                onPress={() => sheets.close(onPress)}
              />
            ))}
          </Card>
        </Sheet>
      );
    case 'filter':
      return <FilterSheet key={key} sheet={sheets} filters={filters} />;
    case 'export':
      return (
        <ExportSheet key={key} {...sheets.props} query={current.query} count={current.count} />
      );
    case 'remind':
    case 'void':
      return (
        <ChaseSheet
          key={key}
          sheet={sheets}
          action={current.kind}
          envelopes={selection.chosen}
          typedReason={reason}
          onTypeReason={setReason}
          onFinished={() => {
            setReason('');
            selection.end();
          }}
        />
      );
  }
}
