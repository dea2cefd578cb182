import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MAX_DOCUMENTS = 200;

/** By document: the page that was last read. The latest document comes last. */
type ReadingPlaces = Partial<Record<string, number>>;

export const readingPlacesSlice = createSlice({
  name: 'readingPlaces',
  initialState: {} as ReadingPlaces,
  reducers: {
    pageRead(places, action: PayloadAction<{ documentId: string; page: number }>) {
      const { documentId, page } = action.payload;
      const others = Object.entries(places).filter(([id]) => id !== documentId);
      return { ...Object.fromEntries(others.slice(1 - MAX_DOCUMENTS)), [documentId]: page };
    },
  },
});

export const { pageRead } = readingPlacesSlice.actions;
