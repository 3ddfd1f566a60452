import type { ColorName } from '@/theme/themes';
import type { Message } from '@/types/message';

export interface BubbleColors {
  background: ColorName;
  text: ColorName;
  muted: ColorName;
  /** Controls, links and progress. */
  accent: ColorName;
  onAccent: ColorName;
  /** The fill of a quote, a tile or a track inside the bubble. */
  inset: ColorName;
}

export const BUBBLE_COLORS = {
  incoming: {
    background: 'surface',
    text: 'text',
    muted: 'textMuted',
    accent: 'primary',
    onAccent: 'onPrimary',
    inset: 'surfaceMuted',
  },
  outgoing: {
    background: 'bubbleOutgoing',
    text: 'onBubbleOutgoing',
    muted: 'onBubbleOutgoingMuted',
    accent: 'onBubbleOutgoing',
    onAccent: 'bubbleOutgoing',
    inset: 'bubbleOutgoingInset',
  },
  queued: {
    background: 'primaryTint',
    text: 'text',
    muted: 'textMuted',
    accent: 'primary',
    onAccent: 'onPrimary',
    inset: 'surface',
  },
} as const satisfies Record<string, BubbleColors>;

export function getBubbleColors({ isOwn, status }: Message): BubbleColors {
  if (!isOwn) return BUBBLE_COLORS.incoming;
  return status === 'queued' || status === 'failed' ? BUBBLE_COLORS.queued : BUBBLE_COLORS.outgoing;
}
