async function isGone({ src }: HTMLScriptElement): Promise<boolean> {
  const reply = await fetch(src, { method: 'HEAD', cache: 'no-store' }).catch(() => null);
  return reply?.status === 404;
}

/**
 * Whether the server has replaced the release that this page runs. Scripts are named by their
 * contents, and the page's own name every chunk. False where the server does not answer.
 */
export async function isAppOutdated(): Promise<boolean> {
  if (!navigator.onLine) return false;
  const scripts = document.querySelectorAll<HTMLScriptElement>('script[src^="/"]');
  return (await Promise.all(Array.from(scripts, isGone))).includes(true);
}

export function reloadApp(): void {
  location.reload();
}
