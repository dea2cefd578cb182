import type { Clock } from '@core/clock';
import type { AuthoritySettings } from '@evidence/authorities/settings';
import type { Certificate } from '@evidence/pki/certificate';
import { readCertificatesAt } from '@evidence/trust/certificate-files';
import { addTrustNotes } from '@evidence/trust/trust-notes';
import { saveAnchor } from '@evidence/trust/trust-store';
import path from 'node:path';
import { issueCredential, type CredentialRequest, type IssuedCredential } from './credentials';
import { loadIdentities, type Identities } from './identities';
import { providerRoutes } from './provider-routes';
import { answerOcsp, UNAUTHORIZED } from './responder';
import { serveRoutes, type Route, type RouteServer } from './serve-routes';
import { issueTlsCertificate, type TlsCertificate } from './tls-certificate';
import { readTokenQuery, RECORD_POLICY, TIMESTAMP_POLICY, writeTokenResponse } from './tokens';

const TIMEOUT_MS = 10_000;
const TIMESTAMP_REPLY = 'application/timestamp-reply';

export interface AuthorityOptions {
  dataDir: string;
  clock: Clock;
  /** More test CAs to trust for signers. The responder answers "good" for all that they issued. */
  extraTrustFolder?: string;
  port?: number;
}

export interface SandboxAuthorities extends Omit<RouteServer, 'url'> {
  settings: AuthoritySettings;
  trustFolder: string;
  identities: Identities;
  issueCredential(request: CredentialRequest): Promise<IssuedCredential>;
  issueTlsCertificate(hosts: string[]): Promise<TlsCertificate>;
}

async function fillTrustFolder(
  folder: string,
  own: Identities,
  extra: Certificate[],
): Promise<void> {
  await Promise.all([
    saveAnchor(folder, 'signers', own.signerRoot.certificate.der),
    saveAnchor(folder, 'signers', own.signerIssuer.certificate.der),
    ...extra.map(({ der }) => saveAnchor(folder, 'signers', der)),
    saveAnchor(folder, 'ocsp', own.directResponder.certificate.der),
    saveAnchor(folder, 'timestamps', own.timestampRoot.certificate.der),
    saveAnchor(folder, 'records', own.recordRoot.certificate.der),
    saveAnchor(folder, 'records', own.recordProvider.certificate.der),
  ]);
  await addTrustNotes(folder, { recordPolicies: [RECORD_POLICY] });
}

function routesFor(own: Identities, extra: Certificate[], clock: Clock): Record<string, Route> {
  // Like real records, these echo no nonce.
  const record = (digest: Uint8Array): Buffer =>
    writeTokenResponse({ digest, policy: RECORD_POLICY, time: clock() }, own.recordProvider);
  return {
    'POST /ocsp': {
      service: 'ocsp',
      contentType: 'application/ocsp-response',
      answer: request => answerOcsp(request, own, extra, clock()),
    },
    'POST /ocsp/restricted': {
      service: 'ocsp',
      contentType: 'application/ocsp-response',
      answer: () => UNAUTHORIZED,
    },
    'POST /timestamp': {
      service: 'timestamp',
      contentType: TIMESTAMP_REPLY,
      answer(request) {
        const terms = { ...readTokenQuery(request), policy: TIMESTAMP_POLICY, time: clock() };
        return writeTokenResponse(terms, own.timestamper);
      },
    },
    'POST /records': {
      service: 'conservation',
      contentType: TIMESTAMP_REPLY,
      answer: request => record(readTokenQuery(request).digest),
    },
    ...providerRoutes(record),
  };
}

/** Stand-ins for SAT, a time-stamp authority and a NOM-151 provider, on loopback. */
export async function startAuthorities(options: AuthorityOptions): Promise<SandboxAuthorities> {
  const { dataDir, clock, extraTrustFolder, port } = options;
  const trustFolder = path.join(dataDir, 'trust');
  const extra = extraTrustFolder ? await readCertificatesAt(extraTrustFolder) : [];
  const identities = await loadIdentities(dataDir);
  await fillTrustFolder(trustFolder, identities, extra);
  const trustedIssuers = await readCertificatesAt(path.join(trustFolder, 'signers'));
  const { url, ...server } = await serveRoutes(routesFor(identities, trustedIssuers, clock), port);
  return {
    ...server,
    settings: {
      ocsp: { url: `${url}/ocsp` },
      timestamp: { url: `${url}/timestamp` },
      conservation: { url: `${url}/records`, policy: RECORD_POLICY },
      timeoutMs: TIMEOUT_MS,
    },
    trustFolder,
    identities,
    issueCredential: request => issueCredential(request, identities.signerIssuer, clock()),
    issueTlsCertificate: async hosts => issueTlsCertificate(hosts, identities.tlsRoot),
  };
}
