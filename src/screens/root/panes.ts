export interface StackRoute {
  name: string;
  params?: object;
  /** Of the tabs. */
  state?: { index?: number; routes: { name: string }[] };
}

const TABS = '(tabs)';
const ENVELOPE = 'envelope/[id]/index';
const LISTS = ['index', 'notifications'];
/** By a route's folder. Any other screen belongs with the one under it. */
const SECTIONS: Partial<Record<string, string>> = {
  draft: 'index',
  template: 'template',
  'bulk-send': 'template',
  team: 'team',
};

/** The tab that shows, or that lies under the stack. */
function tabOf([first]: StackRoute[]): string {
  return first?.state?.routes[first.state.index ?? 0]?.name ?? 'index';
}

/** What the rail marks: a tab, Templates or Team. */
export function sectionOf(stack: StackRoute[]): string {
  const sections = stack.flatMap(({ name }) => SECTIONS[name.split('/')[0] ?? ''] ?? []);
  return sections.at(-1) ?? tabOf(stack);
}

/**
 * A list stays in view while nothing but envelopes is open over it. Any other screen takes its
 * room, and then this is null.
 */
export function listSelection(stack: StackRoute[]): { tab: string; openId: string | null } | null {
  const [first, ...above] = stack;
  const tab = tabOf(stack);
  if (first?.name !== TABS || !LISTS.includes(tab)) return null;
  if (above.some(({ name }) => name !== ENVELOPE)) return null;
  return { tab, openId: (above.at(-1)?.params as { id: string } | undefined)?.id ?? null };
}
