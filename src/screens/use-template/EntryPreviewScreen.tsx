import type { ReactNode } from 'react';
import { useTemplate } from '@/api/templates';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useTexts } from '@/contexts/language';
import { TEMPLATE_TEXTS } from '@/lang/templates';
import { EntryPreview } from './EntryPreview';
import { useKeptEntry } from './use-entry';

export function EntryPreviewScreen({ id }: { id: string }): ReactNode {
  const { values } = useKeptEntry(id);
  return (
    <Screen title={useTexts(TEMPLATE_TEXTS).preview} scroll={false} wide>
      <QueryState query={useTemplate(id)}>
        {template => <EntryPreview template={template} typed={values} />}
      </QueryState>
    </Screen>
  );
}
