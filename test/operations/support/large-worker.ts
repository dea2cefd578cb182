export const ballast = Buffer.alloc(300 * 2 ** 20, 1);

await import('./unruly-worker');
