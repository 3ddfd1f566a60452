import type { ReactElement } from 'react';

import { AppPressable } from './AppPressable';
import { RowContent, type RowTextProps } from './RowContent';
import { SwitchIndicator } from './SwitchIndicator';

interface ToggleRowProps extends RowTextProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function ToggleRow({ checked, onChange, disabled, ...content }: ToggleRowProps): ReactElement {
  return (
    <AppPressable
      role="switch"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={checked}
      feedback="dim"
      haptic="selection"
      disabled={disabled}
      onPress={() => onChange(!checked)}
    >
      <RowContent {...content} trailing={<SwitchIndicator checked={checked} />} />
    </AppPressable>
  );
}
