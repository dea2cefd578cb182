// A phone's app holds all its code, whatever release the server runs.

export async function isAppOutdated(): Promise<boolean> {
  return false;
}

export function reloadApp(): void {}
