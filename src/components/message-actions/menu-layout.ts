import type { LayoutRectangle } from 'react-native';

const GAP = 8;
const WINDOW_MARGIN = 8;
/** A bubble that does not fit at this scale is cut at its bottom edge. */
const MIN_BUBBLE_SCALE = 0.6;
/** The action list scrolls before it takes this height from the bubble. */
const MIN_BUBBLE_HEIGHT = 64;

type Size = Pick<LayoutRectangle, 'width' | 'height'>;

export interface MenuLayoutInput {
  window: Size;
  insets: { top: number; bottom: number };
  /** The bubble's position in the window, which may extend beyond it. */
  bubble: LayoutRectangle;
  reactionBar: Size;
  /** The size at which the list does not scroll. */
  actionList: Size;
  /** The edge of the bubble with which the other parts align. */
  alignment: 'left' | 'right';
}

export interface MenuLayout {
  reactionBar: LayoutRectangle;
  /** The visible part of the bubble after scaling. */
  bubble: LayoutRectangle;
  bubbleScale: number;
  actionList: LayoutRectangle;
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function getAlignedX({ window, bubble, alignment }: MenuLayoutInput, width: number): number {
  const margin = Math.min(WINDOW_MARGIN, (window.width - width) / 2);
  const x = alignment === 'left' ? bubble.x : bubble.x + bubble.width - width;
  return clamp(x, margin, window.width - margin - width);
}

/** Stacks the reaction bar, the bubble and the action list in the safe area, and moves the bubble as little as possible. */
export function computeMenuLayout(input: MenuLayoutInput): MenuLayout {
  const { window, insets, bubble, reactionBar, actionList } = input;
  const minBubbleY = insets.top + WINDOW_MARGIN + reactionBar.height + GAP;
  const maxBottom = window.height - insets.bottom - WINDOW_MARGIN;
  const sharedHeight = maxBottom - minBubbleY - GAP;

  const listHeight = Math.min(actionList.height, sharedHeight - Math.min(bubble.height, MIN_BUBBLE_HEIGHT));
  const bubbleHeight = Math.min(bubble.height, sharedHeight - listHeight);
  const bubbleScale =
    bubbleHeight < bubble.height ? Math.max(bubbleHeight / bubble.height, MIN_BUBBLE_SCALE) : 1;
  const bubbleY = clamp(bubble.y, minBubbleY, maxBottom - listHeight - GAP - bubbleHeight);

  function createFrame(y: number, width: number, height: number): LayoutRectangle {
    return { x: getAlignedX(input, width), y, width, height };
  }

  return {
    reactionBar: createFrame(bubbleY - GAP - reactionBar.height, reactionBar.width, reactionBar.height),
    bubble: createFrame(bubbleY, bubble.width * bubbleScale, bubbleHeight),
    bubbleScale,
    actionList: createFrame(bubbleY + bubbleHeight + GAP, actionList.width, listHeight),
  };
}
