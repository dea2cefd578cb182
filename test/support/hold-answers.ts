import type { AuthorityService, RouteServer } from '@dev/authorities/serve-routes';

/**
 * Keeps an authority's answers back, but for the first `skip`. `asked` resolves once it holds a
 * request. Mending the service lets later requests through, and `release` the held ones too.
 */
export function holdAnswers(
  { authorities }: { authorities: Pick<RouteServer, 'setFault'> },
  service: AuthorityService,
  { skip = 0 } = {},
) {
  let [onAsked, open] = [() => {}, () => {}];
  const asked = new Promise<void>(resolve => (onAsked = resolve));
  const opened = new Promise<void>(resolve => (open = resolve));
  authorities.setFault(service, {
    async waitFor() {
      if (skip-- > 0) return;
      onAsked();
      await opened;
    },
  });
  return {
    asked,
    release() {
      authorities.setFault(service, {});
      open();
    },
  };
}
