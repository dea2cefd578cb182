import type { Reporter, TestModule } from 'vitest/node';

/** Names each test that passed only on its second try, with what failed the first. */
export default class RetryReporter implements Reporter {
  onTestRunEnd(modules: readonly TestModule[]) {
    for (const test of modules.flatMap(module => [...module.children.allTests('passed')])) {
      if (!test.diagnostic()?.flaky) continue;
      console.error(`\nPassed only on a retry: ${test.module.relativeModuleId} > ${test.fullName}`);
      for (const { stack, message } of test.result().errors ?? []) console.error(stack ?? message);
    }
  }
}
