import { parseCertificate } from '@evidence/pki/certificate';
import { commonName } from '@evidence/pki/issue-certificate';
import { id_kp_OCSPSigning, id_kp_timeStamping, KeyUsageFlags } from '@peculiar/asn1-x509';
import { createPrivateKey } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  authority,
  extendedUsage,
  keyUsage,
  makeIdentity,
  newRsaKey,
  NOT_AN_AUTHORITY,
  type Identity,
} from './identity';

type Role =
  | 'signerRoot'
  | 'signerIssuer'
  | 'delegatedResponder'
  | 'directResponder'
  | 'timestampRoot'
  | 'timestamper'
  | 'recordRoot'
  | 'recordProvider'
  | 'tlsRoot';

export type Identities = Record<Role, Identity>;

interface SavedIdentity {
  key: string;
  certificate: string;
  chain: string[];
}

/** RSA where the real thing's quirks need it; elsewhere P-256, whose keys take no time to make. */
export async function makeIdentities(): Promise<Identities> {
  const [issuerKey, serviceKey] = await Promise.all([newRsaKey(), newRsaKey()]);
  const signing = [
    NOT_AN_AUTHORITY,
    keyUsage(KeyUsageFlags.digitalSignature | KeyUsageFlags.nonRepudiation),
  ];
  const responding = [NOT_AN_AUTHORITY, extendedUsage([id_kp_OCSPSigning])];
  const signerRoot = makeIdentity('Lacre Sandbox Signer Root', { extensions: authority(1) });
  const timestampRoot = makeIdentity('Lacre Sandbox Time Stamp Root', { extensions: authority(0) });
  const recordRoot = makeIdentity('Lacre Sandbox Record Root', { extensions: authority(0) });
  const signerIssuer = makeIdentity('Lacre Sandbox Signer CA', {
    issuer: signerRoot,
    privateKey: issuerKey,
    extensions: authority(0),
  });
  return {
    signerRoot,
    signerIssuer,
    delegatedResponder: makeIdentity('Lacre Sandbox OCSP', {
      issuer: signerIssuer,
      privateKey: serviceKey,
      extensions: responding,
    }),
    directResponder: makeIdentity('Lacre Sandbox OCSP for Other CAs', { extensions: responding }),
    timestampRoot,
    timestamper: makeIdentity('Lacre Sandbox Time Stamps', {
      issuer: timestampRoot,
      extensions: [...signing, extendedUsage([id_kp_timeStamping], true)],
    }),
    recordRoot,
    recordProvider: makeIdentity('Lacre Sandbox NOM-151 Provider', {
      issuer: recordRoot,
      extensions: signing,
    }),
    tlsRoot: makeIdentity('Lacre Sandbox TLS Root', { extensions: authority(0) }),
  };
}

function mapRoles<A, B>(all: Record<Role, A>, convert: (one: A) => B): Record<Role, B> {
  const entries = Object.entries(all).map(([role, one]) => [role, convert(one)]);
  return Object.fromEntries(entries);
}

function toSaved({ privateKey, certificate, chain }: Identity): SavedIdentity {
  return {
    key: privateKey.export({ format: 'pem', type: 'pkcs8' }).toString(),
    certificate: certificate.der.toString('base64'),
    chain: chain.map(der => der.toString('base64')),
  };
}

function fromSaved(saved: SavedIdentity): Identity {
  const certificate = parseCertificate(Buffer.from(saved.certificate, 'base64'));
  return {
    name: commonName(certificate.name),
    privateKey: createPrivateKey(saved.key),
    certificate,
    chain: saved.chain.map(der => Buffer.from(der, 'base64')),
  };
}

/** The authorities' keys, made at first start and kept so that earlier evidence still verifies. */
export async function loadIdentities(dataDir: string): Promise<Identities> {
  const file = path.join(dataDir, 'authorities.json');
  if (existsSync(file)) return mapRoles(JSON.parse(await readFile(file, 'utf8')), fromSaved);
  const identities = await makeIdentities();
  await mkdir(dataDir, { recursive: true });
  await writeFile(`${file}.new`, JSON.stringify(mapRoles(identities, toSaved)), { mode: 0o600 });
  await rename(`${file}.new`, file);
  return identities;
}
