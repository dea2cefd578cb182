import { sha256Hex } from '@evidence/pki/digest';
import { audit } from '@server/operations/audit';
import { readDataSettings } from '@server/platform/settings/read-settings';
import { pathOfKey } from '@server/platform/storage/disk-store';
import { signIn } from '@test/support/people';
import { rezipped } from '@test/support/reports';
import { startTestSandbox } from '@test/support/sandbox';
import { signedDocument } from '@test/support/signed-document';
import Sqlite from 'better-sqlite3';
import { rmSync, writeFileSync } from 'node:fs';
import { afterAll, expect, test } from 'vitest';

const sandbox = await startTestSandbox();
afterAll(sandbox.close);

const settings = readDataSettings(sandbox.env);
const signer = await signIn(sandbox);
const [{ document, evidence }, other] = [
  await signedDocument([signer]),
  await signedDocument([signer]),
];

/** The audit's findings once the evidence file is replaced by a whole one, and its row made to match. */
async function problemsWith(zip: Uint8Array) {
  const database = new Sqlite(settings.database.file);
  database.exec('drop trigger if exists documents_guard_update');
  database.exec('drop trigger if exists documents_guard_evidence_recipe');
  const key = database
    .prepare(
      `update documents set evidence_sha256 = ?, evidence_recipe_json = null
      where id = ? returning evidence_storage_key`,
    )
    .pluck()
    .get(sha256Hex(zip), document.id);
  database.close();
  const file = pathOfKey(settings.storage.folder, key);
  rmSync(file);
  writeFileSync(file, zip);

  const problems = [];
  for await (const envelope of audit(settings)) problems.push(...envelope.problems);
  return problems.join('\n');
}

test('the audit passes the evidence file as it was sealed', async () => {
  expect(await problemsWith(evidence.bytes)).toBe('');
});

test('the audit finds a record that is not over the signed PDF', async () => {
  const zip = await rezipped(evidence.bytes, files =>
    files.file('signed.pdf.nom151.tsr', files.file(/document.nom151/)[0].async('nodebuffer')),
  );
  expect(await problemsWith(zip)).toContain('file_record failed: It was issued over other data');
});

test('the audit finds another document’s evidence file', async () => {
  expect(await problemsWith(other.evidence.bytes)).toContain('is another document’s');
});
