import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runTool } from './pdf-tools';

/** In an unpacked evidence file, types the commands that its instructions give for their script. */
export function followInstructions(folder: string, trustFolder: string, file = 'README.txt') {
  const commands = readFileSync(path.resolve(folder, file), 'utf8').match(/^ {2}(sed|TRUST=).*/gm);
  const typed = commands
    .join('\n')
    .replace(/TRUST=\S+/, '')
    .replace('README.txt', file);
  const env = { ...process.env, TRUST: trustFolder };
  const { status, stdout, stderr } = runTool('sh', ['-c', typed], { cwd: folder, env });
  const verified = status === 0 && stdout.toString().endsWith('VERIFICADO / VERIFIED\n');
  return { verified, output: `${stdout}${stderr}` };
}
