import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { FormTextField } from '@/components/ui/FormTextField';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { MAX_DISPLAY_NAME_LENGTH } from '@/protocol/limits';
import { displayNameSchema } from '@/protocol/text-schemas';

const formSchema = z.object({ displayName: displayNameSchema });

interface DisplayNameFormProps {
  displayName: string;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: () => void;
}

export function DisplayNameForm({ displayName, onDirtyChange, onSaved }: DisplayNameFormProps): ReactElement {
  const { t } = useTranslation();
  const { identity } = useServices();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName },
  });
  const saveName = useAction((name: string) => identity.setDisplayName(name), onSaved);

  useEffect(() => {
    onDirtyChange(formState.isDirty);
  }, [formState.isDirty, onDirtyChange]);

  function submitForm(): void {
    void handleSubmit((values) => saveName.mutate(values.displayName))();
  }

  return (
    <>
      <FormTextField
        autoFocus
        control={control}
        name="displayName"
        variant="sheet"
        label={t('settings.name.label')}
        placeholder={t('settings.name.label')}
        maxGraphemes={MAX_DISPLAY_NAME_LENGTH}
        errorTexts={{ required: t('settings.name.required') }}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      <Footnote text={t('settings.name.note')} />
      <Button title={t('common.save')} style={styles.button} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: { marginTop: theme.spacing.xl },
}));
