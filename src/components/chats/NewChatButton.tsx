import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsLargeText } from '@/hooks/useFontScale';

/** The floating button. With large text it has no title, which would cover a whole row. */
export function NewChatButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const title = t('chats.newChat');
  const openNearby = (): void => navigation.navigate('Nearby');

  if (!isLargeText) return <Button icon="add" title={title} style={styles.shadow} onPress={openNearby} />;
  return (
    <IconButton
      variant="primary"
      icon="add"
      iconSize={36}
      label={title}
      style={[styles.shadow, styles.circle]}
      onPress={openNearby}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  shadow: { boxShadow: theme.shadows.floating },
  circle: { width: 64, height: 64 },
}));
