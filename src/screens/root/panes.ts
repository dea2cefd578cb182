export interface StackRoute {
  name: string;
  params?: object;
  /** Of the tabs. */
  state?: { index?: number; routes: { name: string }[] };
}

const TABS = '(tabs)';
const ENVELOPE = 'envelope/[id]/index';
const LISTS = ['index', 'notifications'];

/** The tab that shows, or that lies under the stack. */
export function tabOf([first]: StackRoute[]): string {
  return first?.state?.routes[first.state.index ?? 0]?.name ?? 'index';
}

/**
 * A list stays in view while nothing, or only an envelope, is open over it. Any other screen
 * takes its room. Null then; otherwise the open envelope's id, if there is one.
 */
export function listSelection(stack: StackRoute[]): { openId: string | null } | null {
  const [first, open, ...above] = stack;
  if (first?.name !== TABS || !LISTS.includes(tabOf(stack)) || above.length > 0) return null;
  if (!open) return { openId: null };
  return open.name === ENVELOPE ? { openId: (open.params as { id: string }).id } : null;
}
