import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { IconName } from '@/theme/icon-name';
import type { ColorName } from '@/theme/themes';

import { Icon } from './Icon';
import { Rings } from './Rings';

interface EmblemProps {
  icon?: IconName;
  tone?: 'primary' | 'error';
  /** The diameter of the outer ring. */
  size?: number;
  isPulsing?: boolean;
  /** Absolutely positioned decorations. */
  children?: ReactNode;
}

export function Emblem({
  icon = 'radio',
  tone = 'primary',
  size = 200,
  isPulsing,
  children,
}: EmblemProps): ReactElement {
  const bubbleSize = Math.round(size * 0.325);
  return (
    <Rings size={size} color={tone} isPulsing={isPulsing}>
      <View style={styles.bubble(bubbleSize, tone)}>
        <Icon
          name={icon}
          size={Math.round(bubbleSize * 0.53)}
          color={tone === 'error' ? 'onError' : 'onPrimary'}
        />
      </View>
      {children}
    </Rings>
  );
}

const styles = StyleSheet.create((theme) => ({
  bubble: (size: number, fill: ColorName) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size / 2,
    borderBottomLeftRadius: size / 7,
    backgroundColor: theme.colors[fill],
  }),
}));
