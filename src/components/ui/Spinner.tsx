import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { withUnistyles } from 'react-native-unistyles';

import type { ColorName } from '@/theme/themes';

const ThemedActivityIndicator = withUnistyles(ActivityIndicator);

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'primary', size = 'small' }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ThemedActivityIndicator
      aria-label={t('common.loading')}
      size={size}
      uniProps={(theme) => ({ color: theme.colors[color] })}
    />
  );
}
