import { onePagePdf } from '@test/support/pdfs';
import { eventually, startViewerSuite } from '@test/support/viewer-page';
import { dragByMouse, middleOf } from '@test/support/viewer-screen';
import { expect, test } from 'vitest';

const open = await startViewerSuite();

/** On screen, of the square page. */
const SIDE = 358;
const AREA = { x: 0.1, y: 0.2, width: 0.4, height: 0.2 };
const BOX = {
  id: 'a',
  page: 1,
  area: AREA,
  title: '<i>Ana</i>',
  caption: 'e.firma',
  color: 'blue',
};

const near = area =>
  Object.fromEntries(Object.entries(area).map(([key, share]) => [key, expect.closeTo(share, 2)]));

async function openWith(editing?) {
  const viewer = await open(onePagePdf());
  await eventually(viewer.position).toBeDefined();
  await viewer.send({ type: 'boxes', boxes: { items: [BOX], editing } });
  const box = viewer.page.getByLabel('<i>Ana</i>, e.firma');

  async function shownArea() {
    const page = await viewer.page.locator('.page').boundingBox();
    const { x, y, width, height } = await box.boundingBox();
    const pixels = { x: x - page.x, y: y - page.y, width, height };
    return Object.fromEntries(Object.entries(pixels).map(([key, size]) => [key, size / SIDE]));
  }
  const expectTold = changes =>
    eventually(() => viewer.last('box-changed')?.area).toEqual(near({ ...AREA, ...changes }));
  return { ...viewer, box, shownArea, expectTold };
}

const openEditing = () => openWith({ selectedId: 'a', minSide: 0.02 });

test('a reader sees a box in its place, with its title as text, and cannot move it', async () => {
  const { page, box, shownArea, said } = await openWith();
  const { x, y } = await middleOf(box);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 50, y + 50);
  await page.mouse.up();
  expect(await shownArea()).toEqual(near(AREA));
  expect(await box.textContent()).toContain('<i>Ana</i>');
  expect(said.filter(({ type }) => type.startsWith('box'))).toEqual([]);
});

test('a mouse moves a box as far as the edge, and resizes it down to the least size', async () => {
  const { box, expectTold } = await openEditing();
  await dragByMouse(box, -SIDE / 4, SIDE / 4);
  await expectTold({ x: 0, y: 0.45 });
  await dragByMouse(box.locator('.handle'), SIDE / 10, -SIDE / 2);
  await expectTold({ x: 0, y: 0.45, width: 0.5, height: 0.02 });
});

test('a tap only selects a box, and a finger drags it', async () => {
  const { page, box, last, expectTold } = await openEditing();
  await box.tap();
  await eventually(() => last('box-selected')?.id).toBe('a');
  expect(last('box-changed')).toBeUndefined();

  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const { x, y } = await middleOf(box);
  await touch('touchStart', { x, y });
  await touch('touchMove', { x, y: y + SIDE / 4 });
  await touch('touchMove', { x: x + SIDE / 10, y: y + SIDE / 2 });
  await touch('touchEnd');
  await expectTold({ x: 0.2, y: 0.7 });
});

test('keys move, resize and remove the box that has the focus', async () => {
  const { box, last, expectTold } = await openEditing();
  for (const key of ['ArrowRight', 'ArrowRight', 'Shift+ArrowDown', 'Delete']) await box.press(key);
  await expectTold({ x: 0.1 + 8 / SIDE, height: 0.2 + 4 / SIDE });
  await eventually(() => last('box-removed')?.id).toBe('a');
});

test('a box turns with its page, and still follows the pointer', async () => {
  const { box, send, shownArea, expectTold } = await openEditing();
  await send({ type: 'turn' });
  await eventually(shownArea).toEqual(near({ x: 0.6, y: 0.1, width: 0.2, height: 0.4 }));
  await dragByMouse(box, -SIDE / 2, 0);
  await expectTold({ y: 0.7 });
  expect(await shownArea()).toMatchObject(near({ x: 0.1, y: 0.1 }));
});

test('a new box goes to the middle of the page', async () => {
  const { send, last } = await openEditing();
  await send({ type: 'add-box' });
  await eventually(() => last('box-added')?.area).toEqual(
    near({ x: 0.32, y: 0.445, width: 0.36, height: 0.11 }),
  );
});
