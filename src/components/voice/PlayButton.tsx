import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { AppPressable } from '@/components/ui/AppPressable';
import { Icon } from '@/components/ui/Icon';
import type { ColorName } from '@/theme/themes';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

interface PlayButtonProps {
  isPlaying: boolean;
  color: ColorName;
  fill?: ColorName;
  disabled?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function PlayButton({ isPlaying, color, fill, ...pressableProps }: PlayButtonProps): ReactElement {
  const { t } = useTranslation();
  const action = isPlaying ? 'pause' : 'play';
  return (
    <AppPressable
      {...pressableProps}
      role="button"
      label={t(`voice.${action}`)}
      style={styles.button(isPlaying, fill)}
    >
      <Icon name={action} color={color} />
    </AppPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (isPlaying: boolean, fill?: ColorName) => ({
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    // Centres the triangle optically.
    paddingLeft: isPlaying ? 0 : theme.spacing.xxs,
    borderRadius: theme.radius.pill,
    backgroundColor: fill ? theme.colors[fill] : 'transparent',
  }),
}));
