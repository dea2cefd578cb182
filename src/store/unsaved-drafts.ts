import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalFile } from '@/device/files-shared';

export const TEXT_FIELDS = ['title', 'message'] as const;
export type TypedText = Partial<Record<(typeof TEXT_FIELDS)[number], string>>;

export interface UnfinishedUpload {
  /** The same for every try, so that the server adds the document once. */
  writeKey: string;
  file: Omit<LocalFile, 'blob'>;
  /** The documents that were picked after it and arrived before it. */
  overtakenBy: string[];
}

/** What was entered in the editor and is not known to have reached the server. */
export interface UnsavedWork {
  text: TypedText;
  uploads: UnfinishedUpload[];
}

export const NO_UNSAVED_WORK: UnsavedWork = { text: {}, uploads: [] };

type UnsavedDrafts = Partial<Record<string, UnsavedWork>>;
type DraftAction<Payload = unknown> = PayloadAction<Payload & { draftId: string }>;

/** A reducer for one draft's work, which is dropped once nothing is left in it. */
function changing<Payload>(change: (work: UnsavedWork, payload: Payload) => Partial<UnsavedWork>) {
  return (drafts: UnsavedDrafts, { payload }: DraftAction<Payload>): UnsavedDrafts => {
    const { [payload.draftId]: before = NO_UNSAVED_WORK, ...others } = drafts;
    const work = { ...before, ...change(before, payload) };
    const isEmpty = Object.keys(work.text).length + work.uploads.length === 0;
    return isEmpty ? others : { ...others, [payload.draftId]: work };
  };
}

export const unsavedDraftsSlice = createSlice({
  name: 'unsavedDrafts',
  initialState: {} as UnsavedDrafts,
  reducers: {
    textTyped: changing<{ typed: TypedText }>(({ text }, { typed }) => ({
      text: { ...text, ...typed },
    })),
    /** A field that has been typed in since stays unsaved. */
    textSaved: changing<{ saved: TypedText }>(({ text }, { saved }) => {
      const left = TEXT_FIELDS.filter(field => field in text && text[field] !== saved[field]);
      return { text: Object.fromEntries(left.map(field => [field, text[field]])) };
    }),
    /** With `replacing`, it takes the place of the upload that has that key. */
    uploadPicked: changing<Omit<UnfinishedUpload, 'overtakenBy'> & { replacing?: string }>(
      ({ uploads }, { writeKey, file, replacing }) => ({
        uploads: replacing
          ? uploads.map(one => (one.writeKey === replacing ? { ...one, writeKey, file } : one))
          : [...uploads, { writeKey, file, overtakenBy: [] }],
      }),
    ),
    /** With `documentId` it has arrived, and without one it was refused or removed. */
    uploadEnded: changing<{ writeKey: string; documentId?: string }>(
      ({ uploads }, { writeKey, documentId }) => {
        const place = uploads.findIndex(upload => upload.writeKey === writeKey);
        const marked = uploads.map((upload, index) =>
          documentId && index < place
            ? { ...upload, overtakenBy: [...upload.overtakenBy, documentId] }
            : upload,
        );
        return { uploads: marked.filter((_, index) => index !== place) };
      },
    ),
    workDiscarded: changing(() => NO_UNSAVED_WORK),
    /** Work that was begun before the draft existed moves under its id. */
    draftCreated(drafts, { payload }: DraftAction<{ createdId: string }>) {
      const { [payload.draftId]: work, ...others } = drafts;
      return work ? { ...others, [payload.createdId]: work } : others;
    },
  },
});

export const { textTyped, textSaved, uploadPicked, uploadEnded, workDiscarded, draftCreated } =
  unsavedDraftsSlice.actions;
