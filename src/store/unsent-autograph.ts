import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface UnsentAutograph {
  envelopeId: string;
  strokes: readonly (readonly { x: number; y: number }[])[];
}

/** A drawing that waits for a code. Fetching one from the mail often reloads a phone's browser. */
export const unsentAutographSlice = createSlice({
  name: 'unsentAutograph',
  initialState: null as UnsentAutograph | null,
  reducers: {
    autographKept: (_, { payload }: PayloadAction<UnsentAutograph>) => payload,
    autographDropped: () => null,
  },
});

export const { autographKept, autographDropped } = unsentAutographSlice.actions;
