const { testEnvironment } = require('@react-native/jest-preset');

/** Gives the simulated phone what lies outside it: the network, and the real server behind it. */
module.exports = class PhoneEnvironment extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.global.outside = { fetch, backend: () => (this.backend ??= this.startBackend()) };
  }

  async startBackend() {
    await import('tsx/esm');
    return (await import('./backend.ts')).startBackend();
  }

  async teardown() {
    await (await this.backend)?.sandbox.close();
    await super.teardown();
  }
};
