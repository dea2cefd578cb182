import * as screens from './all';

type Screens = typeof screens;

/** A screen that a browser fetches after its start. A phone has them all. */
export function laterScreen<Name extends keyof Screens>(name: Name): Screens[Name] {
  return screens[name];
}
