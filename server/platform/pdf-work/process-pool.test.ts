import { eventually } from '@test/support/platform';
import { resolve } from 'node:path';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createProcessPool } from './process-pool';

const pool = createProcessPool<Record<string, (input: null) => Promise<unknown>>>(
  resolve('test/operations/support/unruly-worker.ts'),
);
afterAll(pool.close);
const ROOMY = { computeMs: 100_000, memoryMb: 2000 };

describe('worker processes', () => {
  it.each([
    ['spin', { computeMs: 200 }],
    ['hoardBuffers', { memoryMb: 250 }],
  ])('ends one that tries to %s, and replaces it', async (task, cap) => {
    const before = await pool.run('identify', null, ROOMY);
    await expect(pool.run(task, null, { ...ROOMY, ...cap })).rejects.toMatchObject({
      problem: 'pdf_too_complex',
    });
    expect(await pool.run('identify', null, ROOMY)).not.toBe(before);
  });

  it('does not count waiting as computing', async () => {
    expect(await pool.run('wait', null, { ...ROOMY, computeMs: 400 })).toBe('rested');
  });

  it('does not count one task’s memory against the next', async () => {
    await pool.run('bloat', null, ROOMY);
    expect(await pool.run('wait', null, { ...ROOMY, memoryMb: 250 })).toBe('rested');
  });

  it('keeps a process that was large from its start', async () => {
    const large = createProcessPool(resolve('test/operations/support/large-worker.ts'));
    onTestFinished(large.close);
    const first = await large.run('identify', null, ROOMY);
    expect(await large.run('identify', null, ROOMY)).toBe(first);
  });

  it('keeps the server’s secrets from a worker', async () => {
    const fresh = createProcessPool(resolve('test/operations/support/unruly-worker.ts'));
    onTestFinished(fresh.close);
    vi.stubEnv('PGPASSWORD', 'hunter2');
    const names = await fresh.run('listVariables', null, ROOMY).finally(vi.unstubAllEnvs);
    expect(names).toContain('PATH');
    expect(names).not.toContain('PGPASSWORD');
  });

  it('keeps one process for a caller’s tasks, and then has it forget them', async () => {
    await pool.hold(async run => {
      const own = await run('identify', null, ROOMY);
      expect(await pool.run('identify', null, ROOMY)).not.toBe(own);
      expect([await run('count', null, ROOMY), await run('count', null, ROOMY)]).toEqual([1, 2]);
    });
    expect(await pool.run('count', null, ROOMY)).toBe(1);
  });

  it('fails the next task of a held process that died, and uses it no more', async () => {
    const holding = pool.hold(async run => {
      const pid = await run('identify', null, ROOMY);
      process.kill(pid, 'SIGKILL');
      await eventually(() => expect(() => process.kill(pid, 0)).toThrow('ESRCH'));
      return run('count', null, ROOMY);
    });
    await expect(holding).rejects.toThrow();
    expect(await pool.run('count', null, ROOMY)).toBe(1);
  });

  it('passes a refusal on, and keeps the process', async () => {
    const before = await pool.run('identify', null, ROOMY);
    await expect(pool.run('refuse', null, ROOMY)).rejects.toMatchObject({
      problem: 'pdf_damaged',
      details: { field: 'file' },
    });
    expect(await pool.run('identify', null, ROOMY)).toBe(before);
  });
});
