// Each recipe follows public clients of its provider. None has been tried against the live service.
import escapeHtml from 'escape-html';
import type { Endpoint, RecordTemplate } from './settings';

export type AccountField = 'USER' | 'PASSWORD' | 'ENTITY' | 'TOKEN';

export interface RecordProvider {
  /** The policy of its records, where that is public. */
  policy?: string;
  connect(
    url: string,
    account: (field: AccountField) => string,
  ): Endpoint & { template?: RecordTemplate };
}

/** An operator may give the provider's origin alone, or any part of the path with it. */
function withPath(url: string, path: string): string {
  const { origin, pathname } = new URL(url);
  const [prefix = ''] = `${pathname}/`.split(new RegExp(`/${path.split('/')[0]}/`, 'i'));
  return `${origin}${prefix.replace(/\/+$/, '')}/${path}`;
}

function bearer(token: string): Record<string, string> {
  return { authorization: `Bearer ${token.replace(/^Bearer\s+/i, '')}` };
}

const SOVOS_NAMESPACE = 'www.XMLWebServiceSoapHeaderAuth.net';

const sovos: RecordProvider = {
  policy: '2.16.484.101.10.316.2.1.1.2.1',
  connect: (url, account) => ({
    url: withPath(url, 'wsnom151/webservice.asmx'),
    headers: { soapaction: `"${SOVOS_NAMESPACE}/GeneraConstancia"` },
    template: {
      contentType: 'text/xml; charset=utf-8',
      replyField: 'Constancia',
      body: `<?xml version="1.0" encoding="utf-8"?>
<soap:Envelope xmlns:soap="http://schemas.xmlsoap.org/soap/envelope/" xmlns="${SOVOS_NAMESPACE}">
  <soap:Header>
    <AuthSoapHd>
      <Usuario>${escapeHtml(account('USER'))}</Usuario>
      <Clave>${escapeHtml(account('PASSWORD'))}</Clave>
      <Entidad>${escapeHtml(account('ENTITY'))}</Entidad>
    </AuthSoapHd>
  </soap:Header>
  <soap:Body>
    <GeneraConstancia>
      <referencia>{{hashHex}}</referencia>
      <solicitud>{{request}}</solicitud>
    </GeneraConstancia>
  </soap:Body>
</soap:Envelope>`,
    },
  }),
};

const codex: RecordProvider = {
  connect: (url, account) => ({
    url: withPath(url, 'api/certificate/nom-hash'),
    headers: bearer(account('TOKEN')),
    template: {
      contentType: 'application/json',
      replyField: 'file',
      body: '{"nom_hash":"{{hashHex}}"}',
    },
  }),
};

const cincel: RecordProvider = {
  connect: (url, account) => ({
    url: withPath(url, 'v3/timestamps/{{hashHex}}.asn1'),
    headers: { ...bearer(account('TOKEN')), accept: 'application/octet-stream' },
  }),
};

export const RECORD_PROVIDERS = new Map(Object.entries({ sovos, codex, cincel }));
