import { pathOf } from '@core/api/call';
import { createApiClient, throwIfRefused, type ApiClient } from '@core/api/client';
import { readCertificate } from '@core/credential/certificate';
import { signEnvelope } from '@core/credential/sign-envelope';
import { unlockKey } from '@core/credential/unlock-key';
import { participantOf } from '@core/rules/state';
import type { Envelope } from '@core/schemas/envelope';
import type { Services } from '@server/platform/services';
import { issueToken } from '@server/store/accounts/tokens';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { SandboxAuthorities } from '../authorities/start-authorities';
import { sampleContract } from '../sample-contract';
import { TEST_KEY_PASSWORD, type TestLogin } from '../test-logins';

export interface Stage {
  /** Of the API, over plain HTTP. */
  url: string;
  services: Services;
  authorities: SandboxAuthorities;
}

/** A test login that uses the API as its app would. */
export interface Actor extends TestLogin {
  api: ApiClient;
  upload(envelopeId: string, title: string): Promise<void>;
  sign(envelope: Envelope): Promise<unknown>;
}

export async function signInAs(login: TestLogin, stage: Stage): Promise<Actor> {
  const { database, clock } = stage.services;
  const { email, name: fullName, taxId } = login;
  const createdAt = clock().toISOString();
  const user = await database
    .insertInto('users')
    .values({ id: randomUUID(), email, fullName, taxId, locale: 'es', createdAt })
    .onConflict(conflict => conflict.column('email').doUpdateSet({ fullName }))
    .returning(['id', 'email'])
    .executeTakeFirstOrThrow();
  const session = { userId: user.id, kind: 'session', name: '', createdAt } as const;
  const authorization = `Bearer ${(await issueToken(database, session)).token}`;
  const api = createApiClient((path, request) =>
    fetch(stage.url + path, { ...request, headers: { ...request.headers, authorization } }),
  );

  const holder = { ...login, name: fullName.toUpperCase(), password: TEST_KEY_PASSWORD };
  const issued = await stage.authorities.issueCredential(holder);
  const certificate = readCertificate(issued.certificate);
  const key = unlockKey(issued.key, TEST_KEY_PASSWORD, certificate);

  return {
    ...login,
    api,
    async upload(envelopeId, title) {
      const body = new FormData();
      body.append('envelopeId', envelopeId);
      body.append('file', new Blob([Buffer.from(await sampleContract(title))]), `${title}.pdf`);
      const request = { method: 'POST', headers: { authorization }, body };
      await throwIfRefused(await fetch(stage.url + pathOf('uploadDocument', {}), request));
    },
    async sign(envelope) {
      const participantId = participantOf(envelope, user)?.id ?? '';
      const documentHashes = Object.fromEntries(
        envelope.documents.map(({ id, sha256 }) => [id, sha256]),
      );
      const body = await signEnvelope(
        { envelope, participantId, certificate, key, documentHashes },
        { sha256: bytes => createHash('sha256').update(bytes).digest(), randomBytes },
      );
      return api('signEnvelope', { id: envelope.id, body });
    },
  };
}
