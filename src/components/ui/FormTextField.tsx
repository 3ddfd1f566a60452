import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** The text for each issue message of the schema. `required` and `tooLong` have defaults. */
  errorTexts?: Record<string, string>;
}

/** A `TextField` bound to react-hook-form. Focus it with the form's `setFocus(name)`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  errorTexts,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const textsByIssue: Record<string, string> = {
    required: t('common.validation.required'),
    tooLong: t('common.validation.tooLong'),
    ...errorTexts,
  };

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      error={error && (textsByIssue[error.message ?? ''] ?? t('errors.invalidInput'))}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
