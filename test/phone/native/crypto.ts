import { createHash, randomFillSync, randomUUID } from 'node:crypto';

export default {
  randomUUID,
  getRandomValues: randomFillSync,
  digest: (algorithm, output, data) => output.set(createHash(algorithm).update(data).digest()),
};
