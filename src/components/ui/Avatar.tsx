import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { useFormatters } from '@/hooks/useFormatters';
import type { Theme } from '@/theme/themes';

import { Icon } from './Icon';

interface AvatarProps {
  /** A person's installId or a group's chatId. It selects the colour. */
  id: string;
  name: string;
  isGroup?: boolean;
  size?: number;
  isInRange?: boolean;
  /** The colour behind the avatar, which outlines the in-range dot. */
  backdrop?: 'surface' | 'background';
}

/** Decorative: the text or the label beside it gives the name and says who is in range. */
export function Avatar({
  id,
  name,
  isGroup = false,
  size = 48,
  isInRange = false,
  backdrop = 'surface',
}: AvatarProps): ReactElement {
  const { formatUpperCase } = useFormatters();
  const [initial = ''] = splitGraphemes(name);

  return (
    <View aria-hidden style={styles.avatar(id, size, isGroup)}>
      {isGroup ? (
        <Icon name="people" size={Math.round(size * 0.48)} color="onAccent" />
      ) : (
        <Text allowFontScaling={false} style={styles.initial(size)}>
          {formatUpperCase(initial)}
        </Text>
      )}
      {isInRange && <View style={styles.dot(Math.max(17, Math.round(size * 0.28)), backdrop)} />}
    </View>
  );
}

function selectAccent(accents: Theme['accents'], id: string): string | undefined {
  const colors = Object.values(accents);
  return colors[parseInt(id.slice(-2), 16) % colors.length];
}

const styles = StyleSheet.create((theme) => ({
  avatar: (id: string, size: number, isGroup: boolean) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: isGroup ? size / 3 : size / 2,
    backgroundColor: selectAccent(theme.accents, id),
  }),
  initial: (size: number) => ({
    fontSize: Math.round(size * 0.4),
    fontWeight: '600',
    color: theme.colors.onAccent,
  }),
  dot: (dotSize: number, backdrop: 'surface' | 'background') => ({
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: dotSize,
    height: dotSize,
    borderRadius: theme.radius.pill,
    borderWidth: 3,
    borderColor: theme.colors[backdrop],
    backgroundColor: theme.colors.inRange,
  }),
}));
