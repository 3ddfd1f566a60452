import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { EmojiKeyboard } from 'rn-emoji-keyboard';

import { Sheet } from '@/components/ui/Sheet';

const WINDOW_HEIGHT_FRACTION = 0.6;

interface EmojiPickerProps {
  visible: boolean;
  onSelect: (emoji: string) => void;
  onClose: () => void;
}

export function EmojiPicker({ visible, onSelect, onClose }: EmojiPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useUnistyles().theme;
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;

  return (
    <Sheet hideTitle edgeToEdge visible={visible} title={t('actions.emojiPicker.title')} onClose={onClose}>
      <View style={{ height }}>
        <EmojiKeyboard
          disableSafeArea
          enableSearchBar
          categoryPosition="bottom"
          translation={t('actions.emojiPicker.categories', { returnObjects: true })}
          theme={{
            container: colors.surface,
            header: colors.textMuted,
            skinTonesContainer: colors.surfaceMuted,
            category: {
              icon: colors.textMuted,
              iconActive: colors.primary,
              container: colors.surface,
              containerActive: colors.primaryTint,
            },
            search: {
              background: colors.surfaceMuted,
              text: colors.text,
              placeholder: colors.textMuted,
              icon: colors.textMuted,
            },
          }}
          onEmojiSelected={({ emoji }) => onSelect(emoji)}
        />
      </View>
    </Sheet>
  );
}
