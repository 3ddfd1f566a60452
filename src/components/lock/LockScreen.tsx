import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

import { useUnlockPrompt } from './useUnlockPrompt';

interface LockScreenProps {
  scope: 'app' | 'chat';
  /** False beneath another screen, where it must not prompt. */
  isInFront?: boolean;
  header?: ReactNode;
  onUnlock: () => void;
}

export function LockScreen({ scope, isInFront = true, header, onUnlock }: LockScreenProps): ReactElement {
  const { t } = useTranslation();
  const { result, requestUnlock } = useUnlockPrompt(t(`lock.${scope}.prompt`), isInFront, onUnlock);
  const hasNoCredential = result === 'noCredential';

  const footer = hasNoCredential ? (
    <Button title={t('lock.noCredential.action')} onPress={requestUnlock} />
  ) : (
    <>
      {result === 'failed' && (
        <Banner tone="error" icon="alert-circle" text={t('lock.failed')} style={styles.banner} />
      )}
      <Button icon="finger-print" title={t('lock.unlock')} onPress={requestUnlock} />
    </>
  );

  return (
    <View style={styles.layer}>
      <ScrollScreen header={header} footer={footer}>
        {hasNoCredential ? (
          <EmptyState
            icon="lock-open"
            title={t('lock.noCredential.title')}
            text={t('lock.noCredential.text')}
          />
        ) : (
          <EmptyState
            icon="lock-closed"
            title={t(`lock.${scope}.title`)}
            text={result === 'cancelled' ? t('lock.cancelled') : t(`lock.${scope}.text`)}
          />
        )}
      </ScrollScreen>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  layer: { position: 'absolute', inset: 0 },
  banner: { marginBottom: theme.spacing.sm },
}));
