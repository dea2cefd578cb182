import { expect, it } from 'vitest';
import { listSelection, sectionOf } from './panes';

const tab = name => ({ name: '(tabs)', state: { index: 0, routes: [{ name }] } });
const envelope = id => ({ name: 'envelope/[id]/index', params: { id } });

it('keeps the list beside the last of several envelopes, as after Use again', () => {
  expect(listSelection([{ name: '(tabs)' }])).toEqual({ tab: 'index', openId: null });
  expect(listSelection([tab('notifications'), envelope('a'), envelope('b')])).toEqual({
    tab: 'notifications',
    openId: 'b',
  });
});

it('gives the room of the list to any other screen, and has no list in Profile', () => {
  expect(listSelection([tab('index'), envelope('a'), { name: 'envelope/[id]/sign' }])).toBeNull();
  expect(listSelection([tab('index'), { name: 'bulk-send/[id]/index' }, envelope('a')])).toBeNull();
  expect(listSelection([tab('profile'), envelope('a')])).toBeNull();
});

it.each([
  [['credential'], 'profile'],
  [['envelope/[id]/index', 'template/index'], 'template'],
  [['template/index', 'team/[id]/index', 'account/usage'], 'team'],
  [['template/index', 'draft/[id]'], 'index'],
])('marks in the rail, for %j over Profile, %s', (names, section) => {
  expect(sectionOf([tab('profile'), ...names.map(name => ({ name }))])).toBe(section);
});
