import type { EnvelopeDocument } from '@core/schemas/document';
import type { Locator, Page } from 'playwright-core';

export const documentPath = ({ envelopeId, id }: EnvelopeDocument, query = '') =>
  `/envelope/${envelopeId}/document/${id}${query}`;

export const viewerIn = (page: Page) => page.frameLocator('iframe:not([hidden])');

export const drawnPage = (page: Page, number: number, layer = 'whole') =>
  viewerIn(page).locator(`[data-page="${number}"] canvas.${layer}`);

export const marksPath = ({ envelopeId, id }: EnvelopeDocument) =>
  `/envelope/${envelopeId}/marks/${id}`;

export async function middleOf(target: Locator) {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function dragByMouse(target: Locator, right: number, down: number) {
  const { mouse } = target.page();
  await target.hover();
  const { x, y } = await middleOf(target);
  await mouse.down();
  await mouse.move(x + right, y + down, { steps: 4 });
  await mouse.up();
}
