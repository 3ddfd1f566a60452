import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { PermissionSheet } from '@/components/attachments/PermissionSheet';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';

import { HeldRecordingField } from './HeldRecordingField';
import { LockedRecordingField } from './LockedRecordingField';
import { RecordButton } from './RecordButton';
import { useVoiceRecording } from './useVoiceRecording';
import { VoiceDraftField } from './VoiceDraftField';

interface VoiceComposerProps {
  chatId: string;
  replyToId?: string;
  isEditing: boolean;
  /** Null shows the microphone instead. */
  sendButton: ReactNode | null;
  /** The attach button and the text input. They stay mounted, so the keyboard does not move during a hold. */
  children: ReactNode;
}

/** The composer's input row, which a recording covers until it is sent or discarded. */
export function VoiceComposer({
  chatId,
  replyToId,
  isEditing,
  sendButton,
  children,
}: VoiceComposerProps): ReactElement {
  const { t } = useTranslation();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const offsetX = useSharedValue(0);
  const { mode, draft, startRecording, endHold, stopRecording, sendRecording, discardRecording } =
    useVoiceRecording({
      chatId,
      replyToId,
      isEditing,
      onPermissionDenied: () => setIsPermissionDenied(true),
    });
  const isHeld = mode === 'held';
  const hasRecordingButtons = mode === 'locked' || draft !== undefined;
  const isInputCovered = isHeld || hasRecordingButtons;

  useEffect(() => {
    if (hasRecordingButtons) Keyboard.dismiss();
  }, [hasRecordingButtons]);

  function renderTrailingButton(): ReactNode {
    if (hasRecordingButtons) {
      return (
        <IconButton
          icon="arrow-up"
          variant="primary"
          haptic="light"
          label={t('voice.send')}
          onPress={sendRecording}
        />
      );
    }
    if (sendButton && !isHeld) return sendButton;
    return <RecordButton isHeld={isHeld} offsetX={offsetX} onStart={startRecording} onHoldEnd={endHold} />;
  }

  return (
    <View style={styles.composer}>
      {draft && draft.reason !== 'stopped' && (
        <Banner
          tone="warning"
          icon="mic-outline"
          title={t(`voice.draft.${draft.reason}`)}
          text={t('voice.draft.text')}
        />
      )}
      <View style={styles.row}>
        <View
          collapsable={false}
          aria-hidden={isInputCovered}
          style={[styles.row, isInputCovered ? styles.coveredInput : styles.input]}
        >
          {children}
        </View>
        {hasRecordingButtons && (
          <IconButton
            icon="trash-outline"
            variant="destructive"
            label={t('voice.discard')}
            onPress={discardRecording}
          />
        )}
        {isHeld && <HeldRecordingField offsetX={offsetX} />}
        {mode === 'locked' && <LockedRecordingField onStop={stopRecording} />}
        {draft && <VoiceDraftField draft={draft} />}
        {renderTrailingButton()}
      </View>
      <PermissionSheet
        permission="microphone"
        visible={isPermissionDenied}
        onClose={() => setIsPermissionDenied(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  composer: { gap: theme.spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: theme.spacing.sm },
  input: { flex: 1 },
  coveredInput: { position: 'absolute', left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
}));
