import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

/** A replaced module would outlive its file, and a process's memory holds what others left. */
const NEEDS_OWN_PROCESS = /\bvi\.(mock|doMock)\(|\bprocess\.(resourceUsage|memoryUsage)\b/;

/** On a clean clone vitest knows only each file's size, which says little of these. */
const SLOW =
  /every-|acceptance\/(browser|desktop)|credential-faults|batch-sign|stock-tools|evidence\/(marks|odd-pdfs|fuzz)|access-matrix|crashes|outages/;

/** The test files under these folders that cannot follow another in the same process. */
export function needingOwnProcess(root: string, folders: string[]): string[] {
  return folders
    .flatMap(folder =>
      readdirSync(path.join(root, folder), { recursive: true }).map(name => `${folder}/${name}`),
    )
    .filter(file => file.endsWith('.test.ts'))
    .filter(file => NEEDS_OWN_PROCESS.test(readFileSync(path.join(root, file), 'utf8')));
}

/** Projects in the order declared, as a worker is kept only within one; in each, slow files first. */
export class SlowestFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const rank = ({ project, moduleId }: TestSpecification): number =>
      2 * this.ctx.projects.indexOf(project) + (SLOW.test(moduleId) ? 0 : 1);
    return (await super.sort(files)).sort((a, b) => rank(a) - rank(b));
  }
}
