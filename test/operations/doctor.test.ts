import { STAND_IN_SERVICES } from '@dev/stand-ins';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startFaultyBucket } from './support/faulty-bucket';
import { siteForTest } from './support/site-for-test';

describe('lacre doctor', () => {
  it('passes a sound set-up, with records over RFC 3161, SOAP or JSON', async () => {
    const site = await siteForTest();
    const sound = { code: 0, stdout: expect.stringMatching(/^(ok .*\n){9}$/) };
    expect(await site.lacre(['doctor'])).toMatchObject(sound);
    for (const front of ['soap', 'json'] as const) {
      const { url, headers, template } = site.authorities.recordFront(front);
      const settings = {
        LACRE_RECORD_URL: url,
        LACRE_RECORD_HEADERS: JSON.stringify(headers),
        LACRE_RECORD_TEMPLATE: path.join(site.folder, front),
        LACRE_RECORD_REPLY_FIELD: template!.replyField,
      };
      writeFileSync(settings.LACRE_RECORD_TEMPLATE, `\uFEFF${template!.body}\r\n`);
      expect(await site.lacre(['doctor'], settings)).toMatchObject(sound);
    }
  });

  it('names all that is broken, each with what to mend, and shows no password', async () => {
    const site = await siteForTest();
    const bucket = await startFaultyBucket();
    onTestFinished(bucket.close);
    bucket.setFault({ down: true });
    for (const service of STAND_IN_SERVICES) site.setFault(service, { nonsense: true });
    const wrongServer = `lacre:hunter2@${new URL(bucket.env.LACRE_STORAGE_URL).host}`;

    const { code, stdout } = await site.lacre(['doctor'], {
      ...bucket.env,
      LACRE_DATABASE_URL: `postgres://${wrongServer}/lacre`,
      LACRE_SMTP_URL: `smtp://${wrongServer}`,
      LACRE_TRUST_DIR: path.join(site.folder, 'empty'),
      LACRE_TIMEOUT_MS: '500',
    });

    expect(code).toBe(1);
    expect(stdout).toMatch(/^(FAIL .+: .+\n {6}.*(LACRE_|lacre trust add).*\n){9}$/);
    expect(stdout).not.toContain('hunter2');
  });
});
