import { expect, test } from 'vitest';
import { typedPageNumber } from './page-number';

test.each(['1500', ' 1500 ', '1,500', '1 500', '01500'])('reads %j as page 1500', typed => {
  expect(typedPageNumber(typed)).toBe(1500);
});

test.each(['', '0', '-2', '1.5', '1,5', '1 2', '1e3', 'dos'])('reads no page in %j', typed => {
  expect(typedPageNumber(typed)).toBeUndefined();
});
