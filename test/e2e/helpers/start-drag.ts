import type { Locator } from '@playwright/test';

/** Presses the mouse button on the centre of `target`, and returns the steps that continue the gesture. */
export async function startDrag(target: Locator) {
  const { mouse } = target.page();
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('target has no bounding box');
  const { x, y, width, height } = box;
  await mouse.down();
  return {
    moveBy: (deltaX: number, deltaY: number) =>
      mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 10 }),
    release: () => mouse.up(),
  };
}
