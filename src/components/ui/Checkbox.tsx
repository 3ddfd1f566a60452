import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/themes';

import { Icon } from './Icon';

interface CheckboxProps {
  checked: boolean;
  /** Replaces the colour of both states, for a checkbox on a filled bubble. */
  color?: ColorName;
}

/** Decorative: the row around it has the role and `aria-checked`. */
export function Checkbox({ checked, color }: CheckboxProps): ReactElement {
  return checked ? (
    <Icon name="checkmark-circle" size={24} color={color ?? 'primary'} />
  ) : (
    <Icon name="ellipse-outline" size={24} color={color ?? 'textMuted'} />
  );
}
