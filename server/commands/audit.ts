import { readDataSettings } from '@server/platform/settings/read-settings';
import { Command } from 'commander';

const PROGRESS_EVERY_MS = 2000;

async function runAudit(): Promise<void> {
  const settings = readDataSettings(process.env);
  const { audit } = await import('@server/operations/audit');
  const seen = { envelopes: 0, documents: 0, signatures: 0, problems: 0 };
  let shownAt = -Infinity;
  for await (const { id, documents, signatures, problems, total } of audit(settings)) {
    for (const problem of problems) console.log(`envelope ${id}: ${problem}`);
    seen.envelopes += 1;
    seen.documents += documents;
    seen.signatures += signatures;
    seen.problems += problems.length;
    if (performance.now() - shownAt < PROGRESS_EVERY_MS) continue;
    shownAt = performance.now();
    console.error(`Audited ${seen.envelopes} of ${total} envelopes`);
  }
  const { auditTemplates } = await import('@server/operations/audit-templates');
  const { auditUsage } = await import('@server/operations/audit-usage');
  for (const auditRest of [auditTemplates, auditUsage]) {
    for await (const problem of auditRest(settings)) {
      console.log(problem);
      seen.problems += 1;
    }
  }
  const totals = Object.entries(seen).map(([name, count]) => `${name}: ${count}`);
  console.log(totals.join(', '));
  process.exitCode = seen.problems === 0 ? 0 : 1;
}

export function auditCommand(): Command {
  return new Command('audit')
    .description('re-hash every stored file and re-verify every signature; exits with 0 if clean')
    .action(runAudit);
}
