import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TemplateEntry } from '@core/schemas/template';

interface TypedEntry extends TemplateEntry {
  /** From the first try at sending it, so that a try after a restart is the same write. */
  writeKey?: string;
}

/** By template: what was typed into its form and not yet sent. */
type TemplateEntries = Partial<Record<string, TypedEntry>>;

export const BLANK_ENTRY: TypedEntry = { people: {}, values: {} };

export const templateEntriesSlice = createSlice({
  name: 'templateEntries',
  initialState: {} as TemplateEntries,
  reducers: {
    entryKept(entries, action: PayloadAction<Partial<TypedEntry> & { templateId: string }>) {
      const { templateId, ...entry } = action.payload;
      entries[templateId] = { ...BLANK_ENTRY, ...entries[templateId], ...entry };
    },
    entryDropped(entries, action: PayloadAction<{ templateId: string }>) {
      const { [action.payload.templateId]: dropped, ...others } = entries;
      return others;
    },
  },
});

export const { entryKept, entryDropped } = templateEntriesSlice.actions;
