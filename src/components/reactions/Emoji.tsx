import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';

const LINE_HEIGHT_RATIO = 1.3;

/** Like an icon, it keeps its size when the system text grows. */
export function Emoji({ emoji, size }: { emoji: string; size: number }): ReactElement {
  return (
    <AppText
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: Math.round(size * LINE_HEIGHT_RATIO) }}
    >
      {emoji}
    </AppText>
  );
}
