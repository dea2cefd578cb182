import { existsSync, readdirSync } from 'node:fs';
import { expect, it } from 'vitest';

const twins = readdirSync('src', { recursive: true, encoding: 'utf8' }).filter(name =>
  name.includes('.web.'),
);

// Metro takes `name.ts` before `name.web.tsx`, and the browser would get the phone's code.
it.each(twins)('%s has the extension of the phone’s file', name => {
  expect(existsSync(`src/${name.replace('.web.', '.')}`)).toBe(true);
});
