import type { ReactElement } from 'react';

import { Icon } from './Icon';

/** Decorative: the row around it has the role and `aria-checked`. */
export function Checkbox({ checked }: { checked: boolean }): ReactElement {
  return checked ? (
    <Icon name="checkmark-circle" size={24} color="primary" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="textMuted" />
  );
}
