import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/themes';

import { Icon } from './Icon';

/** Marks a row that opens something. */
export function Chevron({ color = 'textMuted' }: { color?: ColorName }): ReactElement {
  return <Icon name="chevron-forward" size={16} color={color} />;
}
