import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import {
  EMPTY_POLL_FORM,
  hasPollText,
  type PollFormOutput,
  pollFormSchema,
} from '@/components/polls/poll-form';
import { PollOptionFields } from '@/components/polls/PollOptionFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import { MAX_POLL_QUESTION_LENGTH } from '@/protocol/limits';

export function NewPollScreen({ navigation, route }: ScreenProps<'NewPoll'>): ReactElement {
  const { t } = useTranslation();
  const { chatId, replyToId } = route.params;
  const { messages } = useServices();
  const form = useForm({
    resolver: zodResolver(pollFormSchema),
    defaultValues: EMPTY_POLL_FORM,
    mode: 'onChange',
  });
  const hasText = useWatch({ control: form.control, compute: hasPollText });
  const hasVisibleError = Object.keys(form.formState.errors).length > 0;
  const sendPoll = useAction(
    (poll: PollFormOutput) => messages.sendPoll(chatId, poll, replyToId),
    () => navigation.popTo('Chat', { chatId }, { merge: true }),
  );

  return (
    <ScrollScreen
      header={<ScreenHeader leading="close" title={t('polls.composer.title')} />}
      footer={
        // It stays enabled for an incomplete poll, so that a press can show what is missing.
        <Button
          title={t('polls.composer.send')}
          disabled={!hasText || hasVisibleError}
          loading={sendPoll.isPending || sendPoll.isSuccess}
          haptic="light"
          onPress={form.handleSubmit((poll) => sendPoll.mutate(poll))}
        />
      }
    >
      <FormTextField
        autoFocus
        multiline
        control={form.control}
        name="question"
        label={t('polls.composer.question')}
        placeholder={t('polls.composer.questionPlaceholder')}
        maxGraphemes={MAX_POLL_QUESTION_LENGTH}
        errorTexts={{
          required: t('polls.composer.questionRequired'),
          tooLong: t('polls.composer.tooLong', { maxLength: MAX_POLL_QUESTION_LENGTH }),
        }}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('options.0.label')}
      />
      <PollOptionFields form={form} />
      <Card style={styles.settings}>
        <Controller
          control={form.control}
          name="multi"
          render={({ field }) => (
            <ToggleRow
              icon="checkbox"
              title={t('polls.composer.multipleChoice')}
              checked={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <DiscardGuard hasChanges={hasText} title={t('polls.composer.discardTitle')} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  settings: { marginTop: theme.spacing.xl },
}));
