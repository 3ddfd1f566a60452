import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import type { VoiceDraft } from '@/services/attachments/voice-draft-files';

import { ComposerField, MAX_FIELD_FONT_SCALE } from './ComposerField';
import { PlayButton } from './PlayButton';
import { useVoicePlayback } from './useVoicePlayback';
import { VoiceScrubber } from './VoiceScrubber';

export function VoiceDraftField({ draft: { uri, levels, durationMs } }: { draft: VoiceDraft }): ReactElement {
  const { formatDuration } = useFormatters();
  const { isPlaying, positionMs, togglePlayback, seekTo } = useVoicePlayback({ uri, messageId: null });

  return (
    <ComposerField>
      <PlayButton isPlaying={isPlaying} color="primary" onPress={togglePlayback} />
      <VoiceScrubber
        levels={levels}
        positionMs={positionMs}
        durationMs={durationMs}
        color="primary"
        onSeek={seekTo}
      />
      <AppText
        variant="mono"
        color="textMuted"
        maxFontSizeMultiplier={MAX_FIELD_FONT_SCALE}
        style={styles.time}
      >
        {formatDuration(positionMs > 0 ? positionMs : durationMs)}
      </AppText>
    </ComposerField>
  );
}

const styles = StyleSheet.create((theme) => ({ time: { marginRight: theme.spacing.md } }));
