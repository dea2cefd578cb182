import type { RecordTemplate } from '@evidence/authorities/settings';
import { readTokenQuery } from './tokens';

/** The header that the SOAP and JSON fronts ask for, as a provider would. */
export const FRONT_HEADERS = { authorization: 'Bearer sandbox' };

interface RecordFront {
  /** What a client's settings must say to use it. */
  template: RecordTemplate;
  digestIn(request: string): Uint8Array;
  wrap(recordBase64: string): string;
}

function soapEnvelope(body: string): string {
  const namespaces =
    'xmlns:s="http://schemas.xmlsoap.org/soap/envelope/" xmlns:n="urn:example:nom151"';
  return `<?xml version="1.0"?><s:Envelope ${namespaces}><s:Body>${body}</s:Body></s:Envelope>`;
}

export const RECORD_FRONTS: Record<'soap' | 'json', RecordFront> = {
  soap: {
    template: {
      body: soapEnvelope('<n:Genera><n:Solicitud>{{request}}</n:Solicitud></n:Genera>'),
      contentType: 'text/xml; charset=utf-8',
      replyField: 'Constancia',
    },
    digestIn(request) {
      const [, query = ''] = /Solicitud>([^<]+)</.exec(request) ?? [];
      return readTokenQuery(Buffer.from(query, 'base64')).digest;
    },
    wrap(record) {
      const lines = record.replace(/.{76}/g, '$&&#13;\n');
      return soapEnvelope(
        `<n:Respuesta><n:Estado>0</n:Estado><n:Constancia>${lines}</n:Constancia></n:Respuesta>`,
      );
    },
  },
  json: {
    template: {
      body: '{"hash":"{{hashHex}}"}',
      contentType: 'application/json',
      replyField: 'data.constancia',
    },
    digestIn: request => Buffer.from(JSON.parse(request).hash, 'hex'),
    wrap: constancia => JSON.stringify({ status: 'ok', data: { constancia } }),
  },
};
