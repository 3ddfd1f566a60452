import type { ReactElement } from 'react';

import { AppPressable } from './AppPressable';
import { Checkbox } from './Checkbox';
import { RowContent, type RowTextProps } from './RowContent';

interface ChoiceRowProps extends RowTextProps {
  checked: boolean;
  onPress: () => void;
}

/** One of several mutually exclusive choices. */
export function ChoiceRow({ checked, onPress, ...content }: ChoiceRowProps): ReactElement {
  return (
    <AppPressable
      role="radio"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={checked}
      feedback="dim"
      haptic="selection"
      onPress={() => onPress()}
    >
      <RowContent {...content} trailing={<Checkbox checked={checked} />} />
    </AppPressable>
  );
}
