/** A phone has nothing to fetch. */
export function KeepLaterScreens(): null {
  return null;
}
