import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsLargeText } from '@/hooks/useFontScale';
import type { IconName } from '@/theme/icon-name';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  visible: boolean;
  icon: IconName;
  title: string;
  text: string;
  confirmTitle: string;
  cancelTitle?: string;
  destructive?: boolean;
  /** While true, the sheet cannot be dismissed. */
  loading?: boolean;
  /** The owner hides the sheet, at once or when the work has ended. */
  onConfirm: () => void;
  onClose: () => void;
  /** Details between the text and the buttons. */
  children?: ReactNode;
}

export function ConfirmationSheet({
  visible,
  icon,
  title,
  text,
  confirmTitle,
  cancelTitle,
  destructive = false,
  loading = false,
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  function handleClose(): void {
    if (!loading) onClose();
  }

  const buttons = (
    <>
      <Button
        title={confirmTitle}
        variant={destructive ? 'destructive' : 'primary'}
        haptic={destructive ? 'medium' : undefined}
        loading={loading}
        onPress={onConfirm}
      />
      <Button
        title={cancelTitle ?? t('common.cancel')}
        variant="tinted"
        disabled={loading}
        onPress={onClose}
      />
    </>
  );

  return (
    <Sheet hideTitle visible={visible} title={title} footer={buttons} onClose={handleClose}>
      <View style={styles.content}>
        <View style={styles.summary}>
          {!isLargeText && <IconTile round icon={icon} size={60} tone={destructive ? 'error' : 'primary'} />}
          <AppText centered role="heading" variant="title" style={styles.text}>
            {title}
          </AppText>
          <AppText centered variant="detail" color="textMuted" style={styles.text}>
            {text}
          </AppText>
        </View>
        {children}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.spacing.lg },
  summary: { alignItems: 'center', gap: theme.spacing.md },
  text: { alignSelf: 'stretch' },
}));
