// The three NOM-151 providers, as their public clients show them. Sovos's refusal is one that it
// really sent; the others' words are invented.
import { tokenIn } from '@evidence/pki/token';
import { XMLParser } from 'fast-xml-parser';
import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { Declined, type Route } from './serve-routes';
import { readTokenQuery } from './tokens';

export const PROVIDER_ACCOUNT = {
  user: 'sandbox',
  password: 'contraseña <&>',
  entity: 'Pérez & Hijos',
  token: 'sandbox-token',
};

const SOVOS_NAMESPACE = 'www.XMLWebServiceSoapHeaderAuth.net';

type IssueRecord = (digest: Uint8Array) => Buffer;

function soapEnvelope(body: string): string {
  const namespace = 'xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/"';
  return `<?xml version="1.0" encoding="utf-8"?><soap:Envelope ${namespace}><soap:Body>${body}</soap:Body></soap:Envelope>`;
}

function sovosResult(fields: Record<string, string | number>): string {
  const result = Object.entries(fields).map(([name, value]) => `<${name}>${value}</${name}>`);
  return soapEnvelope(
    `<GeneraConstanciaResponse xmlns="${SOVOS_NAMESPACE}"><GeneraConstanciaResult>${result.join('')}</GeneraConstanciaResult></GeneraConstanciaResponse>`,
  );
}

function sovos(issue: IssueRecord): Route['answer'] {
  return (body, { headers }) => {
    if (String(headers.soapaction).replaceAll('"', '') !== `${SOVOS_NAMESPACE}/GeneraConstancia`) {
      const fault = '<soap:Fault><faultstring>Unknown SOAPAction</faultstring></soap:Fault>';
      throw new Declined(500, soapEnvelope(fault));
    }
    const parser = new XMLParser({ removeNSPrefix: true, parseTagValue: false });
    const { Header, Body } = parser.parse(body, true).Envelope;
    const { Usuario, Clave, Entidad } = Header.AuthSoapHd;
    const { user, password, entity } = PROVIDER_ACCOUNT;
    if (Usuario !== user || Clave !== password || Entidad !== entity) {
      const Descripcion = 'Cuenta de usuario o contraseña inválida';
      throw new Declined(200, sovosResult({ Estado: 2, Descripcion, Folio: 0 }));
    }
    const { digest } = readTokenQuery(Buffer.from(Body.GeneraConstancia.solicitud, 'base64'));
    return sovosResult({ Estado: 0, Folio: 1, Constancia: issue(digest).toString('base64') });
  };
}

function checkToken({ headers }: IncomingMessage, otherwise: object): void {
  if (headers.authorization === `Bearer ${PROVIDER_ACCOUNT.token}`) return;
  throw new Declined(401, JSON.stringify(otherwise));
}

/** It sends the token alone, not a whole RFC 3161 answer. */
function codex(issue: IssueRecord): Route['answer'] {
  return (body, request) => {
    checkToken(request, { status: false, error: true, message: 'Token inválido' });
    const hash: string = JSON.parse(body.toString()).nom_hash;
    const file = tokenIn(issue(Buffer.from(hash, 'hex'))).toString('base64');
    return JSON.stringify({ status: true, 'hash-processed': hash, file, uuid: randomUUID() });
  };
}

/** It answers 202 while it makes a record, and from then on always that same record. */
function cincel(issue: IssueRecord): Route['answer'] {
  const records = new Map<string, Buffer>();
  return (_, request) => {
    checkToken(request, { message: 'Token inválido' });
    const [, hash] = /\/([0-9a-f]{64})\.asn1$/.exec(request.url ?? '') ?? [];
    if (!hash) throw new Declined(404);
    const record = records.get(hash);
    if (record) return record;
    records.set(hash, issue(Buffer.from(hash, 'hex')));
    throw new Declined(202);
  };
}

export function providerRoutes(issue: IssueRecord): Record<string, Route> {
  const route = (contentType: string, answer: Route['answer']): Route => ({
    service: 'conservation',
    contentType,
    answer,
  });
  return {
    'POST /wsnom151/webservice.asmx': route('text/xml; charset=utf-8', sovos(issue)),
    'POST /api/certificate/nom-hash': route('application/json', codex(issue)),
    'GET /v3/timestamps/*': route('application/octet-stream', cincel(issue)),
  };
}
