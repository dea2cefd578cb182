export type FormFactor = 'phone' | 'tablet' | 'desk';

const TABLET_SHORT_SIDE = 600;

/** Of a device that is worked by touch. */
export function formFactorOf({ width, height }: { width: number; height: number }): FormFactor {
  return Math.min(width, height) < TABLET_SHORT_SIDE ? 'phone' : 'tablet';
}
