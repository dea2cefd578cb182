const { testEnvironment } = require('@react-native/jest-preset');

/** Gives the simulated phone what lies outside it: the network, and the real server behind it. */
module.exports = class PhoneEnvironment extends require(testEnvironment) {
  timers = [];

  async setup() {
    await super.setup();
    // Caches set timers of several minutes, which would keep Jest from exiting.
    for (const start of [setTimeout, setInterval]) {
      this.global[start.name] = (...timing) => {
        const timer = start(...timing);
        this.timers.push(timer);
        return timer;
      };
    }
    this.global.outside = { fetch, backend: () => (this.backend ??= this.startBackend()) };
  }

  async startBackend() {
    await import('tsx/esm');
    return (await import('./backend.ts')).startBackend();
  }

  async teardown() {
    this.timers.forEach(clearTimeout);
    await (await this.backend)?.sandbox.close();
    await super.teardown();
  }
};
