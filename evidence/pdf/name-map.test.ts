import fc from 'fast-check';
import { expect, it } from 'vitest';
import { NameMap } from './name-map';

const NAMES = Array.from({ length: 40 }, (_, index) => `K${index}`);
const name = fc.constantFrom(...NAMES);
/** An item that is itself a name must not be taken for one. Null deletes. */
const steps = fc.array(fc.tuple(name, fc.option(name)), { maxLength: 120, size: 'max' });

it('holds what a Map would, in the same order, at any size', () => {
  const stateOf = map => ({
    entries: [...map],
    keys: [...map.keys()],
    values: [...map.values()],
    size: map.size,
    found: NAMES.map(each => [map.has(each), map.get(each)]),
  });
  fc.assert(
    fc.property(steps, given => {
      const maps = [new NameMap(), new Map()];
      for (const [key, item] of given) {
        for (const map of maps) {
          if (item === null) map.delete(key);
          else map.set(key, item);
        }
      }
      expect(stateOf(maps[0])).toEqual(stateOf(maps[1]));
      for (const map of maps) map.clear();
      expect(stateOf(maps[0].set('K1', 'K2'))).toEqual(stateOf(maps[1].set('K1', 'K2')));
    }),
  );
});
