const FRAME_MS = 16;

/** Deriving a key and signing hold the thread, so a busy button must be drawn first. */
export function letScreenDraw(milliseconds = FRAME_MS): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, milliseconds));
}
