import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/ui/FormTextField';
import type { TextFieldProps } from '@/components/ui/TextField';
import { MAX_DISPLAY_NAME_LENGTH } from '@/protocol/limits';
import { displayNameSchema } from '@/protocol/text-schemas';

export const displayNameFormSchema = z.object({ displayName: displayNameSchema });

interface DisplayNameFieldProps extends Pick<TextFieldProps, 'autoFocus' | 'variant' | 'submitBehavior'> {
  control: Control<z.infer<typeof displayNameFormSchema>>;
  onSubmit: () => void;
}

export function DisplayNameField({ onSubmit, ...fieldProps }: DisplayNameFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...fieldProps}
      name="displayName"
      label={t('onboarding.nameLabel')}
      placeholder={t('onboarding.namePlaceholder')}
      maxGraphemes={MAX_DISPLAY_NAME_LENGTH}
      errorTexts={{
        required: t('onboarding.nameRequired'),
        tooLong: t('onboarding.nameTooLong', { maxLength: MAX_DISPLAY_NAME_LENGTH }),
      }}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
