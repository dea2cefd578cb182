import type { EnvelopeDocument } from '@core/schemas/document';
import type { Page } from 'playwright-core';

export const documentPath = ({ envelopeId, id }: EnvelopeDocument, query = '') =>
  `/envelope/${envelopeId}/document/${id}${query}`;

export const viewerIn = (page: Page) => page.frameLocator('iframe:not([hidden])');

export const drawnPage = (page: Page, number: number, layer = 'whole') =>
  viewerIn(page).locator(`[data-page="${number}"] canvas.${layer}`);
