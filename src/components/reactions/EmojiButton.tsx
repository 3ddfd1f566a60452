import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { AppPressable } from '@/components/ui/AppPressable';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { Emoji } from './Emoji';

interface EmojiButtonProps {
  emoji: string;
  isSelected: boolean;
  onSelect: (emoji: string) => void;
}

export function EmojiButton({ emoji, isSelected, onSelect }: EmojiButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppPressable
      role="button"
      label={t('actions.reactions.react', { emoji })}
      aria-selected={isSelected}
      haptic="selection"
      style={[styles.button, isSelected && styles.selectedButton]}
      onPress={() => onSelect(emoji)}
    >
      <Emoji emoji={emoji} size={27} />
    </AppPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
  },
  selectedButton: { backgroundColor: theme.colors.textSelection },
}));
