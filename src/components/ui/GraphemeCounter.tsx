import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { AppText } from './AppText';

interface GraphemeCounterProps {
  text: string;
  maxGraphemes: number;
}

export function GraphemeCounter({ text, maxGraphemes }: GraphemeCounterProps): ReactElement {
  const { t } = useTranslation();
  // The schemas trim before they count.
  const length = countGraphemes(text.trim());
  return (
    <AppText
      aria-label={t('common.characterCount', { length, maxLength: maxGraphemes })}
      variant="mono"
      color={length > maxGraphemes ? 'error' : 'textMuted'}
    >
      {`${length}/${maxGraphemes}`}
    </AppText>
  );
}
