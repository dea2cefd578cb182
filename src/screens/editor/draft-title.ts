import { MAX_TITLE_LENGTH } from '@core/limits';
import { toLine } from '@core/text';
import { heldEnvelope } from '@/api/envelopes';
import { withoutPdfExtension } from '@/device/file-name';
import { EDITOR_TEXTS } from '@/lang/editor';
import { store } from '@/store/store';
import { textTyped } from '@/store/unsaved-drafts';

/** The server wants a title before there is one, and the editor shows that one as blank. */
export function shownTitle(stored: string): string {
  return Object.values(EDITOR_TEXTS.untitled).includes(stored) ? '' : stored;
}

function firstFileTitle(draftId: string): string {
  const name = withoutPdfExtension(heldEnvelope(draftId)?.documents[0]?.fileName ?? '');
  return toLine([...name].slice(0, MAX_TITLE_LENGTH).join(''));
}

/**
 * Runs a change after which another file may be the first, and has the title follow it unless one
 * was typed. Only the device that makes the change does so, or it could undo another's typing.
 */
export async function retitling(draftId: string, change: () => Promise<unknown>): Promise<void> {
  const before = firstFileTitle(draftId);
  await change();
  const typed = store.getState().unsavedDrafts[draftId]?.text.title;
  const shown = toLine(typed ?? shownTitle(heldEnvelope(draftId)?.title ?? ''));
  const title = firstFileTitle(draftId);
  if (['', before].includes(shown) && title !== shown) {
    store.dispatch(textTyped({ draftId, typed: { title } }));
  }
}
