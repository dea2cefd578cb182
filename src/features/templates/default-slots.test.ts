import { expect, test } from 'vitest';
import { defaultSlots } from './default-slots';

test('the sender stays fixed, and the others are named for their parts', () => {
  const people = [
    { email: 'ana@example.com', role: 'signatory', character: 'party' },
    { email: 'me@example.com', role: 'signatory', character: 'party' },
    { email: 'beto@example.com', role: 'signatory', character: 'party' },
    { email: 'caro@example.com', role: 'signatory', character: 'witness' },
    { email: 'dani@example.com', role: 'reviewer', character: null },
  ];
  const slots = defaultSlots(people, 'me@example.com', 'es').map(one => one.isSlot && one.slot);
  expect(slots).toEqual(['Firmante 1', false, 'Firmante 2', 'Testigo', 'Revisor']);
});
