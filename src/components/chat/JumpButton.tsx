import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppPressable } from '@/components/ui/AppPressable';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { useFormatters } from '@/hooks/useFormatters';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { joinLabel } from '@/utils/join-label';

interface JumpButtonProps {
  unreadCount: number;
  onPress: () => void;
}

export function JumpButton({ unreadCount, onPress }: JumpButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const unreadText = t('chat.list.unread', { count: unreadCount, formattedCount: formatCount(unreadCount) });

  return (
    <AppPressable
      role="button"
      label={joinLabel(t('chat.list.jumpToLatest'), unreadCount > 0 && unreadText)}
      style={styles.button}
      onPress={() => onPress()}
    >
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <CountBadge count={unreadCount} />
        </View>
      )}
      <View style={styles.circle}>
        <Icon name="chevron-down" />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: { alignItems: 'center' },
  badge: {
    zIndex: 1,
    marginBottom: -10,
    padding: theme.spacing.xxs,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.surface,
  },
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.floating,
  },
}));
