import { discardFile } from '@/device/files';
import { store } from '@/store/store';
import { workDiscarded } from '@/store/unsaved-drafts';

/** Drops the text and the picked files that this device was keeping for a draft. */
export function discardUnsavedWork(draftId: string): void {
  store.getState().unsavedDrafts[draftId]?.uploads.forEach(({ file }) => discardFile(file));
  store.dispatch(workDiscarded({ draftId }));
}
