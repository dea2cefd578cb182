import { vi } from 'vitest';

// A worker that runs one file after another keeps only the libraries that it has loaded.
vi.resetModules();
vi.unstubAllEnvs();
vi.unstubAllGlobals();
vi.useRealTimers();
