import { Fragment, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Separator } from '@/components/ui/Separator';
import type { IconName } from '@/theme/icon-name';
import type { ColorName } from '@/theme/themes';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import type { MessageAction } from './message-actions';

const APPEARANCES: Record<MessageAction, { icon: IconName; color?: ColorName }> = {
  retry: { icon: 'refresh-outline' },
  reply: { icon: 'arrow-undo-outline' },
  edit: { icon: 'create-outline' },
  forward: { icon: 'arrow-redo-outline' },
  pin: { icon: 'pin-outline' },
  unpin: { icon: 'close-circle-outline' },
  copy: { icon: 'copy-outline' },
  info: { icon: 'information-circle-outline' },
  deleteForMe: { icon: 'trash-outline', color: 'error' },
  deleteForEveryone: { icon: 'trash-outline', color: 'error' },
};

interface ActionListProps {
  actions: MessageAction[];
  onSelect: (action: MessageAction) => void;
  onContentHeightChange: (height: number) => void;
}

/** Fills its parent, and scrolls when that is shorter than the rows. */
export function ActionList({ actions, onSelect, onContentHeightChange }: ActionListProps): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <View role="dialog" aria-label={t('actions.menu.title')} style={styles.list}>
      <ScrollView
        ref={scrollViewRef}
        persistentScrollbar
        alwaysBounceVertical={false}
        onLayout={() => scrollViewRef.current?.flashScrollIndicators()}
        onContentSizeChange={(_width, height) => onContentHeightChange(height)}
      >
        {actions.map((action, index) => (
          <Fragment key={action}>
            {index > 0 && <Separator inset="none" />}
            <AppPressable
              role="button"
              label={t(`actions.menu.${action}`)}
              feedback="dim"
              style={styles.row}
              onPress={() => onSelect(action)}
            >
              <AppText color={APPEARANCES[action].color} style={styles.title}>
                {t(`actions.menu.${action}`)}
              </AppText>
              <Icon name={APPEARANCES[action].icon} size={20} color={APPEARANCES[action].color} />
            </AppPressable>
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.floating,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: 6,
  },
  title: { flex: 1 },
}));
