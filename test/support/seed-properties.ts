import fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.LACRE_TEST_SEED ?? 151) });
