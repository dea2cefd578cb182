import type { FastifyInstance } from 'fastify';
import { readFile } from 'node:fs/promises';
import { CREDENTIAL_KINDS, type IssuedCredential } from '../authorities/credentials';
import type { SandboxAuthorities } from '../authorities/start-authorities';
import { sampleContract } from '../sample-contract';
import { TEST_KEY_PASSWORD, TEST_LOGINS } from '../test-logins';

const BYTES = 'application/octet-stream';

export function registerDownloads(fastify: FastifyInstance, authorities: SandboxAuthorities): void {
  function offer(name: string, type: string, load: () => Promise<Uint8Array>): void {
    fastify.get(`/${name}`, async (_request, reply) => reply.type(type).send(await load()));
  }

  offer('console.css', 'text/css', () => readFile(new URL('console.css', import.meta.url)));
  offer('contrato.pdf', 'application/pdf', () => sampleContract());
  offer(
    'lacre-sandbox-ca.crt',
    'application/x-x509-ca-cert',
    async () => authorities.identities.tlsRoot.certificate.der,
  );

  for (const [slug, login] of Object.entries(TEST_LOGINS)) {
    for (const kind of CREDENTIAL_KINDS) {
      // Issued once, so that the two files are a pair.
      let issued: Promise<IssuedCredential> | undefined;
      const request = {
        ...login,
        name: login.name.toUpperCase(),
        kind,
        password: TEST_KEY_PASSWORD,
      };
      const credential = (): Promise<IssuedCredential> =>
        (issued ??= authorities.issueCredential(request));
      offer(`${slug}-${kind}.cer`, BYTES, async () => (await credential()).certificate);
      offer(`${slug}-${kind}.key`, BYTES, async () => (await credential()).key);
    }
  }
}
