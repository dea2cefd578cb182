if (!process.env.TEST_INTEROP) throw new Error('Run these tests with "npm run test:interop".');

/** Where that command has put the outside programs, and the files of its private CA. */
export const { programs, tls } = JSON.parse(process.env.TEST_INTEROP);
