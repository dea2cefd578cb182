import fc from 'fast-check';
import { expect, it } from 'vitest';
import { spelledIn } from './spelled-names';

it.each([
  ['<Icon name="trash" />', 'trash'],
  ["icon={open ? 'chevron-up' : 'chevron-down'}", 'chevron-down'],
  ["const icon = 'people'; name={`${icon}-outline`}", 'people-outline'],
  ["`chevron-${isOpen ? 'up' : 'down'}`", 'chevron-up'],
  ["const [a, b] = ['arrow', 'back']; `${a}-${b}-circle`", 'arrow-back-circle'],
])('finds in %s the name %s', (source, name) => {
  expect(spelledIn(source)(name)).toBe(true);
});

it.each(['trash-outline', 'tras', 'camera', 'key'])('leaves out %s', name => {
  expect(spelledIn('// The camera.\n<Icon key={id} name="trash" />')(name)).toBe(false);
});

it('finds every quoted name, whatever stands around it', () => {
  const name = fc.stringMatching(/^[a-z][a-z\d-]{0,20}$/);
  const quote = fc.constantFrom("'", '"', '`');
  fc.assert(
    fc.property(fc.string(), quote, name, fc.string(), (before, mark, icon, after) =>
      spelledIn(before + mark + icon + mark + after)(icon),
    ),
  );
});
