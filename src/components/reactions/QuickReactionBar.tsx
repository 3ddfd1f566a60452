import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { EmojiButton } from './EmojiButton';
import { QUICK_REACTIONS } from './emojis';

const PADDING = 4;

/** 316 points wide, which fits the narrowest phone. */
export const QUICK_REACTION_BAR_SIZE = {
  width: (QUICK_REACTIONS.length + 1) * MIN_TOUCH_SIZE + 2 * PADDING,
  height: MIN_TOUCH_SIZE + 2 * PADDING,
};

interface QuickReactionBarProps {
  selectedEmoji: string | undefined;
  onSelect: (emoji: string) => void;
  onOpenPicker: () => void;
}

export function QuickReactionBar({
  selectedEmoji,
  onSelect,
  onOpenPicker,
}: QuickReactionBarProps): ReactElement {
  const { t } = useTranslation();
  // A reaction from the full picker replaces the last quick one, so that a second tap can remove it here too.
  const emojis =
    selectedEmoji === undefined || QUICK_REACTIONS.includes(selectedEmoji)
      ? QUICK_REACTIONS
      : [...QUICK_REACTIONS.slice(0, -1), selectedEmoji];

  return (
    <View style={styles.bar}>
      {emojis.map((emoji) => (
        <EmojiButton key={emoji} emoji={emoji} isSelected={emoji === selectedEmoji} onSelect={onSelect} />
      ))}
      <IconButton icon="add" variant="tinted" label={t('actions.reactions.more')} onPress={onOpenPicker} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: 'row',
    padding: PADDING,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.floating,
  },
}));
