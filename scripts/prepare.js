// npm runs this before packing, when installing from a git URL, and after every install in the
// checkout. Only the first two need a build.
import { execSync } from 'node:child_process';
import path from 'node:path';

const { INIT_CWD = '.', npm_command: command } = process.env;
const isInCheckout = !path.relative('.', INIT_CWD).startsWith('..');

if (!isInCheckout || ['pack', 'publish'].includes(command)) {
  // Standard output is npm's own: it prints the tarball's name there.
  execSync('npm run build', { stdio: ['ignore', 2, 2] });
}
