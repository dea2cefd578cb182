import { ESLint } from 'eslint';
import { expect, it } from 'vitest';

const eslint = new ESLint();

async function importRulesBrokenBy(filePath, imported) {
  const [{ messages }] = await eslint.lintText(`import type {} from '${imported}';`, { filePath });
  return messages.map(({ ruleId }) => ruleId);
}

it.each([
  ['server/platform/log.ts', '@server/schema/envelope-rows'],
  ['server/consequences/mail.ts', '@server/features/mail/envelope-words'],
  ['server/features/comments/post-comment.ts', '../documents/upload-document'],
  ['src/screens/help/HelpScreen.tsx', '../inbox/InboxScreen'],
  ['src/device/haptics.ts', '@/api/query-keys'],
  ['evidence/verify/verify-file.ts', '@core/rules/turn'],
])('keeps %s from importing %s', async (file, imported) => {
  expect(await importRulesBrokenBy(file, imported)).toContain('import-x/no-restricted-paths');
});

it('finds a cycle, even one of types through an alias', async () => {
  expect(await importRulesBrokenBy('core/limits.ts', '@core/api/calls')).toEqual([
    'import-x/no-cycle',
  ]);
});

it('lets an import go down', async () => {
  expect(await importRulesBrokenBy('server/consequences/mail.ts', '@server/platform/log')).toEqual(
    [],
  );
});
