import { type ReactElement, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import type { z } from 'zod';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { FormTextField } from '@/components/ui/FormTextField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { type backupFormSchema, MIN_PASSPHRASE_LENGTH } from '@/services/backup/passphrase-schemas';

import { PassphraseField } from './PassphraseField';

interface ProtectionFieldsProps {
  form: UseFormReturn<z.input<typeof backupFormSchema>, unknown, z.output<typeof backupFormSchema>>;
  editable: boolean;
  onSubmit: () => void;
}

export function ProtectionFields({ form, editable, onSubmit }: ProtectionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const { value: isProtected, onChange: setIsProtected } = useController({
    control,
    name: 'isProtected',
  }).field;
  const [isRevealed, setIsRevealed] = useState(false);
  const rowProps = { control, editable, variant: 'row' } as const;

  return (
    <>
      <SectionHeading title={t('backup.create.protection')} />
      <Card>
        <ToggleRow
          icon="key"
          title={t('backup.create.usePassphrase')}
          checked={isProtected}
          disabled={!editable}
          onChange={setIsProtected}
        />
        {isProtected && (
          <PassphraseField
            {...rowProps}
            name="passphrase"
            label={t('backup.passphrase.label')}
            errorTexts={{
              required: t('backup.passphrase.required'),
              tooShort: t('backup.create.tooShort', { minLength: MIN_PASSPHRASE_LENGTH }),
            }}
            isRevealed={isRevealed}
            returnKeyType="next"
            submitBehavior="submit"
            onRevealChange={setIsRevealed}
            onSubmitEditing={() => setFocus('confirmation')}
          />
        )}
        {isProtected && (
          <PassphraseField
            {...rowProps}
            name="confirmation"
            label={t('backup.create.confirmation')}
            errorTexts={{
              required: t('backup.create.confirmationRequired'),
              mismatch: t('backup.create.mismatch'),
            }}
            isRevealed={isRevealed}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('hint')}
          />
        )}
        {isProtected && (
          <FormTextField
            {...rowProps}
            name="hint"
            label={t('backup.create.hint')}
            errorTexts={{ containsPassphrase: t('backup.create.containsPassphrase') }}
            returnKeyType="done"
            onSubmitEditing={() => onSubmit()}
          />
        )}
      </Card>
      {isProtected ? (
        <Footnote text={t('backup.create.passphraseNote')} />
      ) : (
        <Banner
          tone="warning"
          icon="warning"
          text={t('backup.create.unprotectedWarning')}
          style={styles.warning}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  warning: { marginTop: theme.spacing.md, marginBottom: theme.spacing.xs },
}));
