import { combineSlices, configureStore, createAction } from '@reduxjs/toolkit';
import { storedValue } from '@/device/stored-value';
import { commentDraftsSlice } from './comment-drafts';
import { keyLockoutSlice } from './key-lockout';

const slices = combineSlices(keyLockoutSlice, commentDraftsSlice);

export type RootState = ReturnType<typeof slices>;

const storedState = storedValue<Partial<RootState>>('state');

/** Slices that the payload lacks start afresh. */
const replaced = createAction<Partial<RootState>>('store/replaced');

export const store = configureStore<RootState>({
  reducer: (state, action) => slices(replaced.match(action) ? action.payload : state, action),
  devTools: __DEV__,
});

export type AppDispatch = typeof store.dispatch;

export async function restoreStore(): Promise<void> {
  store.dispatch(replaced((await storedState.load()) ?? {}));
}

/** Saves every change at once, so that closing the app cannot shake off a lockout. */
export function keepStoreSaved(): () => void {
  return store.subscribe(() => void storedState.save(store.getState()));
}

export async function wipeStore(): Promise<void> {
  store.dispatch(replaced({}));
  await storedState.clear();
}
