import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TemplateEntry } from '@core/schemas/template';

export interface TypedEntry extends TemplateEntry {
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
    entryChanged(entries, action: PayloadAction<Partial<TypedEntry> & { templateId: string }>) {
      const { templateId, people, values, writeKey } = action.payload;
      const before = entries[templateId] ?? BLANK_ENTRY;
      entries[templateId] = {
        people: { ...before.people, ...people },
        values: { ...before.values, ...values },
        writeKey: writeKey ?? before.writeKey,
      };
    },
    entryDropped(entries, action: PayloadAction<{ templateId: string }>) {
      const { [action.payload.templateId]: dropped, ...others } = entries;
      return others;
    },
  },
});

export const { entryChanged, entryDropped } = templateEntriesSlice.actions;
