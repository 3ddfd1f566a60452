import { type ReactElement, useEffect } from 'react';
import { useFieldArray, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { FormTextField } from '@/components/ui/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { MAX_POLL_OPTION_LENGTH, MAX_POLL_OPTIONS, MIN_POLL_OPTIONS } from '@/protocol/limits';

import { isBlankOption, type PollFormOutput, type PollFormValues } from './poll-form';

interface PollOptionFieldsProps {
  form: UseFormReturn<PollFormValues, unknown, PollFormOutput>;
}

export function PollOptionFields({ form }: PollOptionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, getFieldState, setFocus, trigger } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });
  const options = useWatch({ control, name: 'options' });
  const remainingCount = MAX_POLL_OPTIONS - fields.length;

  // The form validates only the changed field, but a change can make another option a duplicate, or optional.
  useEffect(() => {
    options.forEach(({ label }, index) => {
      const name = `options.${index}.label` as const;
      if (!isBlankOption(label) || getFieldState(name).invalid) void trigger(name);
    });
  }, [options, getFieldState, trigger]);

  function addOption(): void {
    append({ label: '' });
  }

  function focusNextOption(index: number): void {
    if (index < fields.length - 1) setFocus(`options.${index + 1}.label`);
    else if (remainingCount > 0 && !options.some(({ label }) => isBlankOption(label))) addOption();
    else Keyboard.dismiss();
  }

  return (
    <>
      <SectionHeading title={t('polls.composer.options')} />
      <Card>
        {fields.map((field, index) => (
          <FormTextField
            key={field.id}
            multiline
            control={control}
            name={`options.${index}.label`}
            variant="row"
            label={t('polls.composer.option', { position: index + 1 })}
            errorTexts={{
              required: t('polls.composer.optionRequired', { minOptions: MIN_POLL_OPTIONS }),
              tooLong: t('polls.composer.tooLong', { maxLength: MAX_POLL_OPTION_LENGTH }),
              duplicate: t('polls.composer.optionDuplicate'),
            }}
            enterKeyHint="next"
            submitBehavior="submit"
            trailing={
              fields.length > MIN_POLL_OPTIONS && (
                <IconButton
                  icon="remove-circle-outline"
                  variant="muted"
                  label={t('polls.composer.removeOption', { position: index + 1 })}
                  onPress={() => remove(index)}
                />
              )
            }
            onSubmitEditing={() => focusNextOption(index)}
          />
        ))}
        {remainingCount > 0 && (
          <AppPressable
            role="button"
            label={t('polls.composer.addOption')}
            feedback="dim"
            style={styles.addRow}
            onPress={addOption}
          >
            <Icon name="add-circle" color="primary" />
            <AppText variant="bodyStrong" color="primary" style={styles.addTitle}>
              {t('polls.composer.addOption')}
            </AppText>
          </AppPressable>
        )}
      </Card>
      <Footnote
        text={
          remainingCount > 0
            ? t('polls.composer.remaining', { count: remainingCount })
            : t('polls.composer.full', { maxOptions: MAX_POLL_OPTIONS })
        }
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  addRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    minHeight: 52,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
  },
  addTitle: { flex: 1 },
}));
