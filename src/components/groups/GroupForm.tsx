import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { MAX_GROUP_DESCRIPTION_LENGTH, MAX_GROUP_NAME_LENGTH } from '@/protocol/limits';
import { groupDescriptionSchema, groupNameSchema } from '@/protocol/text-schemas';

const groupFormSchema = z.object({ name: groupNameSchema, description: groupDescriptionSchema });

export type GroupFormValues = z.infer<typeof groupFormSchema>;

interface GroupFormProps {
  header: ReactNode;
  defaultValues: GroupFormValues;
  submitTitle: string;
  isSubmitting: boolean;
  onSubmit: (values: GroupFormValues) => void;
  /** Shown below the fields. */
  children: ReactNode;
}

/** The whole screen on which a group's name and description are entered. */
export function GroupForm({
  header,
  defaultValues,
  submitTitle,
  isSubmitting,
  onSubmit,
  children,
}: GroupFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(groupFormSchema),
    defaultValues,
    mode: 'onChange',
  });
  const { isDirty } = formState;
  const hasInitialName = defaultValues.name !== '';

  return (
    <ScrollScreen
      header={header}
      footer={
        // It stays enabled for invalid input, so that a press can focus the field and show its error.
        <Button
          title={submitTitle}
          disabled={!isDirty}
          loading={isSubmitting}
          onPress={handleSubmit((values) => onSubmit(values))}
        />
      }
    >
      <FormTextField
        autoFocus={!hasInitialName}
        control={control}
        name="name"
        label={t('groups.form.name')}
        placeholder={t('groups.form.namePlaceholder')}
        maxGraphemes={MAX_GROUP_NAME_LENGTH}
        errorTexts={{ required: t('groups.form.nameRequired') }}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('description')}
      />
      <FormTextField
        multiline
        autoFocus={hasInitialName && defaultValues.description === ''}
        control={control}
        name="description"
        label={t('groups.form.description')}
        placeholder={t('groups.form.descriptionPlaceholder')}
        maxGraphemes={MAX_GROUP_DESCRIPTION_LENGTH}
      />
      {children}
      <DiscardGuard hasChanges={isDirty} />
    </ScrollScreen>
  );
}
