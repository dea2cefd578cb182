import { ACCOUNT_CALLS } from './account-calls';
import { DOCUMENT_CALLS } from './document-calls';
import { ENVELOPE_CALLS } from './envelope-calls';
import { EXPORT_CALLS } from './export-calls';
import { INBOX_CALLS } from './inbox-calls';
import { INTEGRATION_CALLS } from './integration-calls';
import { LOGO_CALLS } from './logo-calls';
import { TEAM_CALLS } from './team-calls';
import { TEMPLATE_CALLS } from './template-calls';

/** The REST API. The server's routes, its OpenAPI document and the typed client are made from it. */
export const CALLS = {
  ...ACCOUNT_CALLS,
  ...INBOX_CALLS,
  ...ENVELOPE_CALLS,
  ...DOCUMENT_CALLS,
  ...INTEGRATION_CALLS,
  ...TEAM_CALLS,
  ...EXPORT_CALLS,
  ...TEMPLATE_CALLS,
  ...LOGO_CALLS,
};
