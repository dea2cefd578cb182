import { combineSlices, configureStore, createAction } from '@reduxjs/toolkit';
import { whenChangedElsewhere } from '@/device/other-tabs';
import { storageKey, storedValue } from '@/device/stored-value';
import { commentDraftsSlice } from './comment-drafts';
import { keyLockoutSlice } from './key-lockout';
import { outgoingCommentsSlice } from './outgoing-comments';
import { readingPlacesSlice } from './reading-places';
import { templateEntriesSlice } from './template-entries';
import { unsavedDraftsSlice } from './unsaved-drafts';
import { unsentAutographSlice } from './unsent-autograph';

const slices = combineSlices(
  keyLockoutSlice,
  commentDraftsSlice,
  outgoingCommentsSlice,
  readingPlacesSlice,
  templateEntriesSlice,
  unsavedDraftsSlice,
  unsentAutographSlice,
);

export type RootState = ReturnType<typeof slices>;

const storedState = storedValue<Partial<RootState>>('state');

/** Slices that the payload lacks start afresh. */
const replaced = createAction<Partial<RootState>>('store/replaced');

export const store = configureStore<RootState>({
  reducer: (state, action) => slices(replaced.match(action) ? action.payload : state, action),
  devTools: __DEV__,
});

export type AppDispatch = typeof store.dispatch;

let isRestoring = false;

export async function restoreStore(): Promise<void> {
  const saved = await storedState.load();
  // Saving it back could undo what another tab has saved since.
  isRestoring = true;
  store.dispatch(replaced(saved ?? {}));
  isRestoring = false;
}

/**
 * Saves every change at once, so that closing the app cannot shake off a lockout, and takes in what
 * other tabs save.
 */
export function keepStoreSaved(): () => void {
  whenChangedElsewhere(storageKey('state'), () => void restoreStore());
  return store.subscribe(() => isRestoring || void storedState.save(store.getState()));
}

export async function wipeStore(): Promise<void> {
  store.dispatch(replaced({}));
  await storedState.clear();
}
