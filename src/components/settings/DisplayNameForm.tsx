import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { DisplayNameField, displayNameFormSchema } from '@/components/onboarding/DisplayNameField';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

interface DisplayNameFormProps {
  displayName: string;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: () => void;
}

export function DisplayNameForm({ displayName, onDirtyChange, onSaved }: DisplayNameFormProps): ReactElement {
  const { t } = useTranslation();
  const { identity } = useServices();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName },
  });
  const saveName = useAction((name: string) => identity.setDisplayName(name), onSaved);

  useEffect(() => {
    onDirtyChange(formState.isDirty);
  }, [formState.isDirty, onDirtyChange]);

  const submitForm = handleSubmit((values) => saveName.mutate(values.displayName));

  return (
    <>
      <DisplayNameField
        autoFocus
        variant="sheet"
        submitBehavior="submit"
        control={control}
        onSubmit={submitForm}
      />
      <Footnote text={t('settings.name.note')} />
      <Button title={t('common.save')} style={styles.button} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: { marginTop: theme.spacing.xl },
}));
