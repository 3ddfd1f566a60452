import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { HEADER_HEIGHT } from '@/theme/tokens';

/** The largest scale at which the Turkish title fits beside both buttons on a 320-point phone. */
const MAX_TITLE_FONT_SCALE = 1.25;

export function ChatsHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="display"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.title}
      >
        {t('chats.title')}
      </AppText>
      <IconButton
        variant="surface"
        icon="people-outline"
        label={t('chats.newGroup')}
        onPress={() => navigation.navigate('NewGroup')}
      />
      <IconButton
        variant="surface"
        icon="settings-outline"
        label={t('chats.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    minHeight: HEADER_HEIGHT,
    paddingLeft: theme.spacing.xl,
    paddingRight: theme.spacing.lg,
    paddingBottom: theme.spacing.xs,
  },
  title: { flex: 1 },
}));
