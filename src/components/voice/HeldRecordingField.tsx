import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';

import { ComposerField, MAX_FIELD_FONT_SCALE } from './ComposerField';
import { CANCEL_DISTANCE } from './RecordButton';
import { RecordingTimer } from './RecordingTimer';

export function HeldRecordingField({ offsetX }: { offsetX: SharedValue<number> }): ReactElement {
  const { t } = useTranslation();
  const dragStyle = useAnimatedStyle(() => ({
    opacity: 1 + offsetX.get() / CANCEL_DISTANCE,
    transform: [{ translateX: offsetX.get() / 2 }],
  }));

  return (
    <ComposerField>
      <RecordingTimer />
      <Animated.View style={[styles.hint, dragStyle]}>
        <Icon name="chevron-back" size={16} color="textMuted" />
        <AppText
          variant="detail"
          color="textMuted"
          maxFontSizeMultiplier={MAX_FIELD_FONT_SCALE}
          style={styles.text}
        >
          {t('voice.slideToCancel')}
        </AppText>
      </Animated.View>
    </ComposerField>
  );
}

const styles = StyleSheet.create((theme) => ({
  hint: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xxs,
    paddingRight: theme.spacing.md,
  },
  text: { flexShrink: 1 },
}));
