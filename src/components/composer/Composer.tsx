import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AttachButton } from '@/components/attachments/AttachButton';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { Banner } from '@/components/ui/Banner';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { IconButton } from '@/components/ui/IconButton';
import { VoiceComposer } from '@/components/voice/VoiceComposer';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useFontScale } from '@/hooks/useFontScale';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { ComposerTargetBar } from './ComposerTargetBar';
import { type ComposerCommands, useComposer } from './useComposer';

/** At the default text size. Larger text shows fewer lines, so that the input still fits above the keyboard. */
const MAX_VISIBLE_LINE_COUNT = 6;

interface ComposerProps {
  chatId: string;
  ref: Ref<ComposerCommands>;
}

export function Composer({ chatId, ref }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const inputRef = useRef<TextInput>(null);
  const composer = useComposer(chatId);
  const { hasUnsavedEdit, isEditing, issue, target } = composer;
  const replyToId = isEditing ? undefined : target?.id;

  useAndroidBack(useIsFocused() && isEditing && !hasUnsavedEdit, composer.cancelTarget);

  function focusInput(): void {
    // Android Back closes the keyboard but keeps the focus, and `focus` has no effect on a focused input.
    if (!Keyboard.isVisible()) inputRef.current?.blur();
    inputRef.current?.focus();
  }

  useImperativeHandle(ref, () => ({
    startReply: (message) => {
      composer.startReply(message);
      focusInput();
    },
    startEdit: (message) => {
      composer.startEdit(message);
      focusInput();
    },
  }));

  const sendButton = (
    <IconButton
      icon={isEditing ? 'checkmark' : 'arrow-up'}
      label={t(isEditing ? 'common.save' : 'common.send')}
      variant="primary"
      disabled={issue !== null}
      onPress={composer.submitText}
    />
  );

  return (
    <View style={styles.composer}>
      {issue === 'tooLong' && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title={t('chat.composer.tooLong')}
          text={t('chat.composer.tooLongHint')}
        />
      )}
      {target && (
        <ComposerTargetBar message={target} isEditing={isEditing} onCancel={composer.cancelTarget} />
      )}
      <VoiceComposer
        chatId={chatId}
        replyToId={replyToId}
        isEditing={isEditing}
        sendButton={isEditing || issue !== 'required' ? sendButton : null}
      >
        {!isEditing && <AttachButton chatId={chatId} replyToId={replyToId} />}
        <AppTextInput
          ref={inputRef}
          multiline
          label={t('chat.composer.message')}
          placeholder={t('chat.composer.message')}
          value={composer.text}
          style={styles.input(fontScale)}
          onChangeText={composer.setText}
        />
      </VoiceComposer>
      <DiscardGuard hasChanges={hasUnsavedEdit} />
    </View>
  );
}

const INPUT_PADDING = 10;
const INPUT_BORDER_WIDTH = 1;

const styles = StyleSheet.create((theme) => ({
  composer: { gap: 6 },
  input: (fontScale: number) => ({
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight:
      Math.round(MAX_VISIBLE_LINE_COUNT / fontScale) * theme.typography.body.lineHeight * fontScale +
      2 * (INPUT_PADDING + INPUT_BORDER_WIDTH),
    // A multiline iOS input ignores `paddingVertical`.
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    paddingHorizontal: theme.spacing.lg,
    lineHeight: theme.typography.body.lineHeight,
    borderWidth: INPUT_BORDER_WIDTH,
    borderColor: theme.colors.border,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: theme.colors.surface,
  }),
}));
