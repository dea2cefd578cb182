import { run } from './run';
import { ensureCondaTool } from './tools';

const pyhanko = await ensureCondaTool('pyhanko=0.17', 'pyhanko');
if (pyhanko) await run('vitest', ['run', '--project', 'interop'], { TEST_PYHANKO: pyhanko });
else console.error('Skipped: pyHanko is installed with micromamba, which is not on PATH.');
