import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { AttachmentViewProps } from '@/components/attachments/attachment-view-props';
import { TransferFooter } from '@/components/attachments/TransferFooter';
import { AppText } from '@/components/ui/AppText';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useFormatters } from '@/hooks/useFormatters';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { PlayButton } from './PlayButton';
import { SpeedButton } from './SpeedButton';
import { useVoicePlayback } from './useVoicePlayback';
import { VoiceScrubber } from './VoiceScrubber';

export function VoiceContent({
  message,
  attachment,
  transfer,
  colors,
  meta,
  onLongPress,
}: AttachmentViewProps): ReactElement {
  const { formatDuration } = useFormatters();
  const isLargeText = useIsLargeText();
  const { uri, durationMs = 0, levels = [] } = attachment;
  const { isPlaying, positionMs, togglePlayback, seekTo } = useVoicePlayback({ uri, messageId: message.id });
  const times = isPlaying || positionMs > 0 ? [Math.min(positionMs, durationMs), durationMs] : [durationMs];
  // Two times in large text would wrap, and so move the list when playback starts.
  const timeText = times
    .slice(0, isLargeText ? 1 : 2)
    .map(formatDuration)
    .join(' / ');

  return (
    <View style={styles.content}>
      <View style={styles.controls}>
        <PlayButton
          isPlaying={isPlaying}
          color={colors.onAccent}
          fill={colors.accent}
          disabled={!transfer.isFileAvailable}
          onPress={togglePlayback}
          onLongPress={onLongPress}
        />
        <VoiceScrubber
          levels={levels}
          positionMs={positionMs}
          durationMs={durationMs}
          color={colors.accent}
          disabled={!transfer.isFileAvailable}
          onSeek={seekTo}
        />
        {transfer.isFileAvailable && <SpeedButton colors={colors} onLongPress={onLongPress} />}
      </View>
      <TransferFooter transfer={transfer} colors={colors} meta={meta}>
        <AppText
          variant="mono"
          color={colors.muted}
          style={!isLargeText && !transfer.progress && styles.indented}
        >
          {transfer.progress?.text ?? timeText}
        </AppText>
      </TransferFooter>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center' },
  indented: { marginLeft: MIN_TOUCH_SIZE + theme.spacing.md },
}));
