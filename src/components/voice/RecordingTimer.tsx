import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { useStores } from '@/hooks/useServices';
import { joinLabel } from '@/utils/join-label';

import { MAX_FIELD_FONT_SCALE } from './ComposerField';

export function RecordingTimer(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const time = useStore(useStores().voiceRecorder.store, (state) => formatDuration(state.durationMs));

  return (
    <View accessible role="timer" aria-label={joinLabel(t('voice.recording'), time)} style={styles.timer}>
      <View style={styles.dot} />
      <AppText variant="monoLarge" maxFontSizeMultiplier={MAX_FIELD_FONT_SCALE}>
        {time}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    marginLeft: theme.spacing.lg,
    marginRight: theme.spacing.md,
  },
  dot: { width: 10, height: 10, borderRadius: theme.radius.pill, backgroundColor: theme.colors.error },
}));
