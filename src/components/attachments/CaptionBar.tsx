import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppTextInput } from '@/components/ui/AppTextInput';
import { IconButton } from '@/components/ui/IconButton';
import { darkTheme } from '@/theme/themes';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

const MAX_INPUT_HEIGHT = 110;

interface CaptionBarProps {
  caption: string;
  photoCount: number;
  onChange: (caption: string) => void;
  onSend: () => void;
}

export function CaptionBar({ caption, photoCount, onChange, onSend }: CaptionBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <AppTextInput
          multiline
          label={t('attachments.preview.caption')}
          placeholder={t('attachments.preview.caption')}
          // The preview is black in both themes.
          placeholderTextColor={darkTheme.colors.textMuted}
          cursorColor={darkTheme.colors.primary}
          keyboardAppearance="dark"
          value={caption}
          style={styles.input}
          onChangeText={onChange}
        />
      </View>
      <IconButton
        icon="arrow-up"
        variant="primary"
        haptic="light"
        label={t('attachments.preview.send', { count: photoCount })}
        onPress={onSend}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
  },
  field: { flex: 1, borderRadius: MIN_TOUCH_SIZE / 2, backgroundColor: theme.colors.mediaControl },
  input: {
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: theme.spacing.lg,
    // A multiline iOS input ignores `paddingVertical`.
    paddingTop: theme.spacing.md,
    paddingBottom: theme.spacing.md,
    color: theme.colors.onMedia,
  },
}));
