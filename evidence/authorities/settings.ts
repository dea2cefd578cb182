export interface Endpoint {
  url: string;
  /** Sent with every request: a provider's API key or password, for instance. */
  headers?: Record<string, string>;
}

/** How a provider wraps the RFC 3161 exchange in SOAP or JSON. */
export interface RecordTemplate {
  /** The request body, with `{{request}}` (base64), `{{hashHex}}` or `{{hashBase64}}` in it. */
  body: string;
  contentType: string;
  /** The XML element or JSON field (`a.b` for a nested one) that holds the record in base64. */
  replyField: string;
}

export interface AuthoritySettings {
  ocsp: Endpoint;
  timestamp: Endpoint & { policy?: string };
  /** With `{{hashHex}}` in its URL and no template, a record is fetched with GET. */
  conservation: Endpoint & { policy: string; template?: RecordTemplate };
  /** For each call, from connecting to the last byte. */
  timeoutMs: number;
}
