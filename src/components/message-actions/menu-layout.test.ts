import fc from 'fast-check';

import { computeMenuLayout, type MenuLayoutInput } from './menu-layout';

const INPUT: MenuLayoutInput = {
  window: { width: 390, height: 844 },
  insets: { top: 50, bottom: 28 },
  bubble: { x: 198, y: 200, width: 180, height: 40 },
  reactionBar: { width: 316, height: 52 },
  actionList: { width: 250, height: 360 },
  alignment: 'right',
};

const anyInput = fc.record({
  window: fc.record({
    width: fc.integer({ min: 320, max: 440 }),
    height: fc.integer({ min: 568, max: 960 }),
  }),
  insets: fc.record({ top: fc.nat(62), bottom: fc.nat(48) }),
  bubble: fc.record({
    x: fc.nat(380),
    y: fc.integer({ min: -5_000, max: 960 }),
    width: fc.integer({ min: 40, max: 320 }),
    height: fc.oneof(fc.integer({ min: 30, max: 400 }), fc.integer({ min: 400, max: 20_000 })),
  }),
  reactionBar: fc.constantFrom(INPUT.reactionBar, { width: 0, height: 0 }),
  actionList: fc.record({ width: fc.constantFrom(250, 296), height: fc.integer({ min: 44, max: 1_000 }) }),
  alignment: fc.constantFrom('left', 'right'),
});

test('keeps every part inside the safe area', () => {
  fc.assert(
    fc.property(anyInput, (input) => {
      const { reactionBar, bubble, actionList } = computeMenuLayout(input);

      for (const { x, y, width, height } of [reactionBar, bubble, actionList]) {
        expect(x).toBeGreaterThanOrEqual(0);
        expect(x + width).toBeLessThanOrEqual(input.window.width);
        expect(y).toBeGreaterThanOrEqual(input.insets.top);
        expect(y + height).toBeLessThanOrEqual(input.window.height - input.insets.bottom);
      }
    }),
  );
});

test('never overlaps two parts', () => {
  fc.assert(
    fc.property(anyInput, (input) => {
      const { reactionBar, bubble, actionList } = computeMenuLayout(input);

      expect(reactionBar.y + reactionBar.height).toBeLessThan(bubble.y);
      expect(bubble.y + bubble.height).toBeLessThan(actionList.y);
    }),
  );
});

test('does not move a bubble around which the menu fits', () => {
  expect(computeMenuLayout(INPUT).bubble).toEqual(INPUT.bubble);
});

test('aligns the action list with the sender’s edge of the bubble', () => {
  const incoming = { ...INPUT, bubble: { ...INPUT.bubble, x: 12 }, alignment: 'left' } as const;

  expect(computeMenuLayout(INPUT).actionList.x).toBe(128);
  expect(computeMenuLayout(incoming).actionList.x).toBe(12);
});

test('shrinks a tall bubble before it shortens the action list', () => {
  const layout = computeMenuLayout({ ...INPUT, bubble: { ...INPUT.bubble, height: 460 } });

  expect(layout.bubbleScale).toBe(0.7);
  expect(layout.actionList.height).toBe(INPUT.actionList.height);
});

test('shortens the action list before it hides a short bubble', () => {
  const layout = computeMenuLayout({ ...INPUT, actionList: { width: 296, height: 900 } });

  expect(layout.bubble.height).toBe(INPUT.bubble.height);
  expect(layout.actionList.height).toBe(642);
});
