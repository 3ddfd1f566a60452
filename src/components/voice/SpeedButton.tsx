import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import type { BubbleColors } from '@/components/chat/bubble-colors';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { useStores } from '@/hooks/useServices';
import type { ColorName } from '@/theme/themes';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { joinLabel } from '@/utils/join-label';

/** A larger chip would leave no room for the scrubber. */
const MAX_CHIP_FONT_SCALE = 1.3;

interface SpeedButtonProps {
  colors: BubbleColors;
  onLongPress?: () => void;
}

export function SpeedButton({ colors, onLongPress }: SpeedButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { voicePlayer } = useStores();
  const rate = useStore(voicePlayer.store, (state) => state.rate);
  const rateText = t('voice.rate', { rate: formatCount(rate) });

  return (
    <AppPressable
      role="button"
      label={joinLabel(t('voice.speed'), rateText)}
      style={styles.button}
      onPress={() => voicePlayer.selectNextRate()}
      onLongPress={onLongPress}
    >
      <View style={styles.chip(colors.inset)}>
        <AppText
          centered
          variant="monoStrong"
          color={colors.muted}
          maxFontSizeMultiplier={MAX_CHIP_FONT_SCALE}
        >
          {rateText}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  chip: (fill: ColorName) => ({
    minWidth: 38,
    padding: theme.spacing.xs,
    borderRadius: theme.radius.chip,
    backgroundColor: theme.colors[fill],
  }),
}));
