import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useAnnouncement } from '@/hooks/useAnnouncement';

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
  const resultText = result === 'failed' || result === 'cancelled' ? t(`lock.${result}`) : undefined;
  useAnnouncement(resultText);

  const footer = hasNoCredential ? (
    <Button title={t('lock.noCredential.action')} onPress={requestUnlock} />
  ) : (
    <Button icon="finger-print" title={t('lock.unlock')} onPress={requestUnlock} />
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
            tone={result === 'failed' ? 'error' : 'primary'}
            title={t(`lock.${scope}.title`)}
            text={resultText ?? t(`lock.${scope}.text`)}
          />
        )}
      </ScrollScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0 },
});
