import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsLargeText } from '@/hooks/useFontScale';
import { HEADER_HEIGHT, MIN_TOUCH_SIZE } from '@/theme/tokens';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const LEADING_ICONS = { back: 'chevron-back', close: 'close' } as const;
const MAX_ACTION_FONT_SCALE = 1.4;

interface ScreenHeaderProps {
  title?: string;
  /** Both return to the previous screen; `close` suits a form that is abandoned. */
  leading?: keyof typeof LEADING_ICONS;
  /** Replaces the return to the previous screen. */
  onBack?: () => void;
  action?: { title: string; onPress: () => void; disabled?: boolean };
}

export function ScreenHeader({ title, leading = 'back', onBack, action }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const [trailingWidth, setTrailingWidth] = useState(MIN_TOUCH_SIZE);

  return (
    <View style={styles.header}>
      {/* Equal sides centre the title. Large text needs that width for the title itself. */}
      <View style={{ width: isLargeText ? MIN_TOUCH_SIZE : trailingWidth }}>
        <IconButton
          icon={LEADING_ICONS[leading]}
          label={t(`common.${leading}`)}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      </View>
      <View style={styles.title}>
        {title !== undefined && (
          <AppText centered role="heading" variant="headline">
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.trailing} onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}>
        {action && (
          <AppPressable
            role="button"
            label={action.title}
            feedback="dim"
            disabled={action.disabled}
            style={styles.action}
            onPress={() => action.onPress()}
          >
            <AppText variant="bodyStrong" color="primary" maxFontSizeMultiplier={MAX_ACTION_FONT_SCALE}>
              {action.title}
            </AppText>
          </AppPressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: theme.spacing.md,
  },
  title: { flex: 1, paddingVertical: theme.spacing.xs },
  trailing: { minWidth: MIN_TOUCH_SIZE },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: theme.spacing.md },
}));
