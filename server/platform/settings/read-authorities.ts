import { RECORD_PROVIDERS } from '@evidence/authorities/record-providers';
import type { AuthoritySettings, Endpoint, RecordTemplate } from '@evidence/authorities/settings';
import type { Environment } from './environment';
import { isEncryptedOrLocal } from './variables';

/** Answers are signed and questions are hashes, so plain HTTP will do until a secret travels. */
function readEndpoint(
  env: Environment,
  service: 'OCSP' | 'TIMESTAMP' | 'RECORD',
  purpose: string,
): Endpoint {
  const url = env.required(`LACRE_${service}_URL`, purpose);
  const headers = env.optional(`LACRE_${service}_HEADERS`);
  if (url && (headers || new URL(url).username) && !isEncryptedOrLocal(url)) {
    env.refuse(`LACRE_${service}_URL`, 'must use https:// to carry headers or a password');
  }
  return { url, headers };
}

function readTemplate(env: Environment): RecordTemplate | undefined {
  if (!env.has('LACRE_RECORD_TEMPLATE') && !env.has('LACRE_RECORD_REPLY_FIELD')) return undefined;
  const body = env.required('LACRE_RECORD_TEMPLATE', 'the file with the request to the provider');
  const usualType = /^\s*</.test(body) ? 'text/xml; charset=utf-8' : 'application/json';
  return {
    body,
    contentType: env.optional('LACRE_RECORD_CONTENT_TYPE') ?? usualType,
    replyField: env.required('LACRE_RECORD_REPLY_FIELD', 'the field that holds the record'),
  };
}

function readConservation(env: Environment): AuthoritySettings['conservation'] {
  const endpoint = readEndpoint(env, 'RECORD', 'your provider of NOM-151 records');
  const name = env.optional('LACRE_RECORD_PROVIDER');
  const provider = name ? RECORD_PROVIDERS.get(name) : undefined;
  if (name && !provider) {
    env.refuse(
      'LACRE_RECORD_PROVIDER',
      `must be one of ${[...RECORD_PROVIDERS.keys()].join(', ')}`,
    );
  }
  const policy =
    env.optional('LACRE_RECORD_POLICY') ??
    provider?.policy ??
    env.required('LACRE_RECORD_POLICY', 'the policy OID of your provider’s records');
  const template = readTemplate(env);
  if (!provider || !endpoint.url) return { ...endpoint, policy, template };

  const recipe = provider.connect(endpoint.url, field =>
    env.required(`LACRE_RECORD_${field}`, `part of your account with ${name}`),
  );
  const headers = { ...recipe.headers, ...endpoint.headers };
  return { url: recipe.url, headers, policy, template: template ?? recipe.template };
}

export function readAuthorities(env: Environment, timeoutMs: number): AuthoritySettings {
  return {
    ocsp: readEndpoint(env, 'OCSP', 'the responder for signers’ certificates'),
    timestamp: {
      ...readEndpoint(env, 'TIMESTAMP', 'an RFC 3161 time-stamp authority'),
      policy: env.optional('LACRE_TIMESTAMP_POLICY'),
    },
    conservation: readConservation(env),
    timeoutMs,
  };
}
