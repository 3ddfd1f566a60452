import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsLargeText } from '@/hooks/useFontScale';
import type { IconName } from '@/theme/icon-name';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { type Tone, TONE_COLORS } from '@/theme/tones';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Chevron } from './Chevron';
import { Icon } from './Icon';

interface BannerProps {
  tone: Tone;
  /** Large text takes its width. */
  icon: IconName;
  /** The bold start of the text. */
  title?: string;
  text?: string;
  /** An underlined link. It moves below the text when text is large. */
  action?: { title: string; onPress: () => void };
  /** Makes the whole banner a button with a chevron. Do not combine it with `action`. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ tone, icon, title, text, action, onPress, style }: BannerProps): ReactElement {
  const isLargeText = useIsLargeText();
  const color = TONE_COLORS[tone].content;
  const separator = title && text ? ' ' : '';

  const actionLink = action && (
    <AppPressable
      role="button"
      label={action.title}
      feedback="dim"
      style={styles.action}
      onPress={() => action.onPress()}
    >
      <AppText variant="detailStrong" color={color} style={styles.actionTitle}>
        {action.title}
      </AppText>
    </AppPressable>
  );
  const content = (
    <>
      {!isLargeText && <Icon name={icon} size={20} color={color} />}
      <View style={styles.body}>
        <AppText variant="detail" color={color}>
          {title !== undefined && (
            <AppText variant="detailStrong" color={color}>
              {title}
            </AppText>
          )}
          {separator}
          {text}
        </AppText>
        {isLargeText && actionLink}
      </View>
      {!isLargeText && actionLink}
    </>
  );

  if (!onPress) {
    return (
      <View aria-live="polite" style={[styles.banner(tone), style]}>
        {content}
      </View>
    );
  }
  return (
    <AppPressable
      role="button"
      label={[title, text].join(separator)}
      feedback="dim"
      style={[styles.banner(tone), style]}
      onPress={() => onPress()}
    >
      {content}
      <Chevron color={color} />
    </AppPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: (tone: Tone) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: theme.radius.banner,
    backgroundColor: theme.colors[TONE_COLORS[tone].fill],
  }),
  body: { flex: 1, paddingVertical: 9 },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actionTitle: { textDecorationLine: 'underline' },
}));
