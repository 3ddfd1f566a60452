import type { ReactElement } from 'react';

import type { IconName } from '@/theme/icon-name';
import type { ColorName } from '@/theme/themes';
import type { MessageStatus } from '@/types/message';

import { Icon } from './Icon';

const TICKS: Record<MessageStatus, { icon: IconName; color: ColorName }> = {
  queued: { icon: 'time-outline', color: 'warning' },
  sent: { icon: 'checkmark', color: 'textMuted' },
  delivered: { icon: 'checkmark-done', color: 'textMuted' },
  read: { icon: 'checkmark-done-circle', color: 'primary' },
  failed: { icon: 'alert-circle', color: 'error' },
};

interface StatusTickProps {
  status: MessageStatus;
  size?: number;
  /** Replaces the status's own colour, for a tick in a bubble. */
  color?: ColorName;
}

/** Decorative: the label of the row or bubble around it must include `messages.status.<status>`. */
export function StatusTick({ status, size = 16, color }: StatusTickProps): ReactElement {
  const tick = TICKS[status];
  return <Icon scalesWithText name={tick.icon} size={size} color={color ?? tick.color} />;
}
