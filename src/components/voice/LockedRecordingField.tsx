import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useStores } from '@/hooks/useServices';

import { ComposerField } from './ComposerField';
import { LEVEL_BAR_COUNT, LevelBars } from './LevelBars';
import { RecordingTimer } from './RecordingTimer';

export function LockedRecordingField({ onStop }: { onStop: () => void }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const recentLevels = useStore(useStores().voiceRecorder.store, (state) => state.recentLevels);
  const levels = Array.from(
    { length: LEVEL_BAR_COUNT },
    (_, index) => recentLevels.at(index - LEVEL_BAR_COUNT) ?? 0,
  );

  return (
    <ComposerField>
      <RecordingTimer />
      {!isLargeText && <LevelBars levels={levels} color="primary" />}
      <IconButton
        icon="stop-circle"
        iconSize={28}
        label={t('voice.stop')}
        style={styles.stopButton}
        onPress={onStop}
      />
    </ComposerField>
  );
}

const styles = StyleSheet.create({ stopButton: { marginLeft: 'auto' } });
