import { createContext, type ReactNode } from 'react';

import type { IconName } from '@/theme/icon-name';
import type { Tone } from '@/theme/tones';

import { useRequiredContext } from './useRequiredContext';

export interface Notice {
  title: string;
  /** A preview, cut at two lines. */
  text?: string;
  tone?: Tone;
  /** Replaces the tone's own icon. */
  icon?: IconName;
  /** Replaces the icon, for example with an avatar. */
  leading?: ReactNode;
  /** Says what a press does, such as "Open settings". */
  actionTitle?: string;
  onPress?: () => void;
}

export interface Notices {
  /** Replaces the current notice. */
  showNotice: (notice: Notice) => void;
  /** Shows the text for an `AppError`'s code. Any other error is logged, and shown as unexpected. */
  showError: (error: unknown) => void;
}

export const NoticesContext = createContext<Notices | null>(null);

export function useNotices(): Notices {
  return useRequiredContext(NoticesContext, 'NoticesContext');
}
