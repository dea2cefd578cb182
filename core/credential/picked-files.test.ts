import { expect, it } from 'vitest';
import { addFoundFiles, missingPart, NOTHING_PICKED, wholeOnly } from './picked-files';

/** Each argument is one visit to the picker. */
function pick(...visits) {
  return visits.reduce((picked, visit) => {
    if (typeof visit === 'function') return visit(picked);
    const files = visit.split(' ').map(name => ({ name, facts: { serial: name } }));
    const ending = text => files.filter(({ name }) => name.endsWith(text));
    const found = { certificates: ending('.cer'), keys: ending('.key'), bundles: ending('.pfx') };
    return addFoundFiles(picked, found);
  }, NOTHING_PICKED);
}

const namesIn = credentials =>
  credentials.map(({ certificate, keys }) =>
    [certificate, ...keys].map(file => file.name).join(' '),
  );

it.each([
  [['a.cer a.key']],
  [['a.key a.cer']],
  [['a.cer', 'a.key']],
  [['a.key', 'a.cer']],
  [['a.cer old.key', 'a.key']],
  [['old.cer a.key', 'a.cer']],
  [['old.key', 'a.key', 'a.cer']],
  [['a.pfx', 'a.key', 'a.cer']],
  [['a.pfx a.cer a.key']],
])('pairs the files of %j', visits => {
  expect(namesIn(pick(...visits).latest)).toEqual(['a.cer a.key']);
  expect(pick(...visits)).toMatchObject({ spareKeys: [], bundles: [] });
});

it('knows which half is missing', () => {
  const visits = ['a.cer', 'a.key', 'a.cer a.key', 'a.cer a.pfx'];
  expect(visits.map(visit => missingPart(pick(visit)))).toEqual(['key', 'certificate', null, null]);
});

it('keeps a whole e.firma, and lends its key to no other', () => {
  const { latest, earlier } = pick('a.cer a.key', wholeOnly, 'b.cer');
  expect([namesIn(latest), namesIn(earlier)]).toEqual([['b.cer'], ['a.cer a.key']]);
});

it('tries first the key in the certificate’s own folder', () => {
  expect(namesIn(pick('a/1.cer b/2.cer a/1.key b/2.key').latest)).toEqual([
    'a/1.cer a/1.key b/2.key',
    'b/2.cer b/2.key a/1.key',
  ]);
});
