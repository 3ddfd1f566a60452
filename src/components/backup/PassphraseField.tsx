import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';

type PassphraseFieldProps<Values extends FieldValues, Output> = ComponentProps<
  typeof FormTextField<Values, Output>
> & {
  isRevealed: boolean;
  /** Adds the button that shows and hides the text. */
  onRevealChange?: (isRevealed: boolean) => void;
};

export function PassphraseField<Values extends FieldValues, Output>({
  isRevealed,
  onRevealChange,
  ...fieldProps
}: PassphraseFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const revealButton = onRevealChange && (
    <IconButton
      variant="muted"
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={t(isRevealed ? 'backup.passphrase.hide' : 'backup.passphrase.show')}
      onPress={() => onRevealChange(!isRevealed)}
    />
  );

  return (
    <FormTextField
      {...fieldProps}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      trailing={revealButton}
    />
  );
}
