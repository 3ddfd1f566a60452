import type { ReactElement } from 'react';

import { joinLabel } from '@/utils/join-label';

import { AppPressable } from './AppPressable';
import { Chevron } from './Chevron';
import { RowContent, type RowTextProps } from './RowContent';

interface OptionRowProps extends RowTextProps {
  onPress: () => void;
  value?: string;
  /** A row with a tone is an action, so it has no chevron. */
  tone?: 'primary' | 'error';
}

export function OptionRow({ onPress, ...content }: OptionRowProps): ReactElement {
  return (
    <AppPressable
      role="button"
      label={joinLabel(content.title, content.value)}
      accessibilityHint={content.subtitle}
      feedback="dim"
      onPress={() => onPress()}
    >
      <RowContent {...content} trailing={!content.tone && <Chevron />} />
    </AppPressable>
  );
}
