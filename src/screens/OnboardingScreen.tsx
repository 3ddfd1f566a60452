import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';

import { DisplayNameField, displayNameFormSchema } from '@/components/onboarding/DisplayNameField';
import { OnboardingIllustration } from '@/components/onboarding/OnboardingIllustration';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation();
  const { os } = useAdapters().system;
  const { connections, identity } = useServices();
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName: '' },
  });

  // The identity replaces this screen, so the prompt comes first, while its explanation is still shown.
  const onboarding = useAction(async (displayName: string) => {
    await connections.requestPermission();
    await identity.createIdentity(displayName);
  });
  const submitForm = handleSubmit(({ displayName }) => onboarding.mutate(displayName));

  // With large text or the keyboard, this button in the footer would leave too little room for the field.
  const restoreButton = (
    <Button
      small
      variant="text"
      title={t('onboarding.restore')}
      disabled={onboarding.isPending}
      onPress={() => navigation.navigate('Restore')}
    />
  );
  const footer = (
    <>
      <Button title={t('common.continue')} loading={onboarding.isPending} onPress={submitForm} />
      {!isKeyboardVisible && !isLargeText && restoreButton}
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <View style={styles.introduction}>
        <OnboardingIllustration />
        <AppText role="heading" variant="display" style={styles.title}>
          {t('onboarding.title')}
        </AppText>
        <AppText color="textMuted">{t(`onboarding.introduction.${os}`)}</AppText>
      </View>
      <DisplayNameField control={control} onSubmit={submitForm} />
      <Footnote text={t(`onboarding.permission.${os}`)} />
      {isLargeText && restoreButton}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
  },
  title: { maxWidth: 300, marginTop: theme.spacing.lg },
}));
