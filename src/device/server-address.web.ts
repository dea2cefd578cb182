/** The server that sent the page. */
export function serverAddress(): string | undefined {
  return window.location.origin;
}
