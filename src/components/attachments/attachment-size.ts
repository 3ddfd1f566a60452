import type { ImageSize } from '@/platform/interfaces';
import type { Message } from '@/types/message';

const MAX_WIDTH = 272;
/** The list's padding, a group avatar and the space that shows which side a bubble is on. */
const RESERVED_WINDOW_WIDTH = 92;
const MAX_PHOTO_HEIGHT = 340;
// A photo beyond these ratios is cropped in its bubble. The viewer shows all of it.
const MIN_ASPECT_RATIO = 9 / 16;
const MAX_ASPECT_RATIO = 3;

/** A peer can omit the dimensions; the photo is then square. */
export function getAspectRatio({ width, height }: Partial<ImageSize>): number {
  return width && height ? width / height : 1;
}

function getMaxAttachmentWidth(windowWidth: number): number {
  return Math.min(MAX_WIDTH, windowWidth - RESERVED_WINDOW_WIDTH);
}

/** Uses the metadata only, so a bubble has its final size before the first byte arrives. */
export function getPhotoBubbleSize(photo: Partial<ImageSize>, windowWidth: number): ImageSize {
  const aspectRatio = Math.min(Math.max(getAspectRatio(photo), MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  const width = Math.min(getMaxAttachmentWidth(windowWidth), MAX_PHOTO_HEIGHT * aspectRatio);
  return { width: Math.round(width), height: Math.round(width / aspectRatio) };
}

/** Returns the width of a bubble with an attachment, to which a quote or a caption wraps. */
export function getAttachmentWidth({ kind, attachment }: Message, windowWidth: number): number | undefined {
  if (!attachment) return undefined;
  return kind === 'photo'
    ? getPhotoBubbleSize(attachment, windowWidth).width
    : getMaxAttachmentWidth(windowWidth);
}
