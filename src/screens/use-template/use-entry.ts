import { useAppSelector } from '@/store/hooks';
import { BLANK_ENTRY, type TypedEntry } from '@/store/template-entries';

export function useEntry(templateId: string): TypedEntry {
  return useAppSelector(state => state.templateEntries[templateId]) ?? BLANK_ENTRY;
}
