import { useCallback, useRef, useState } from 'react';
import type { TemplateEntry } from '@core/schemas/template';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { BLANK_ENTRY, entryKept } from '@/store/template-entries';

export interface EntryInput {
  typed: TemplateEntry;
  /** Each slot or field that is given replaces the form's, and the device keeps the whole. */
  onTyped: (changed: Partial<TemplateEntry>) => void;
}

export function useKeptEntry(templateId: string): TemplateEntry {
  return useAppSelector(state => state.templateEntries[templateId]) ?? BLANK_ENTRY;
}

/** A form holds its own copy, since another tab may be filling the template in for someone else. */
export function useEntryInput(templateId: string): EntryInput {
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState(useKeptEntry(templateId));
  const latest = useRef(typed);

  const onTyped: EntryInput['onTyped'] = useCallback(
    ({ people, values }) => {
      latest.current = {
        people: { ...latest.current.people, ...people },
        values: { ...latest.current.values, ...values },
      };
      setTyped(latest.current);
      dispatch(entryKept({ templateId, ...latest.current }));
    },
    [dispatch, templateId],
  );
  return { typed, onTyped };
}
