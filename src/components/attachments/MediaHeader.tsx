import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

interface MediaHeaderProps {
  title?: string;
  subtitle?: string;
  action?: ReactNode;
}

/** The header of the photo preview and the photo viewer, which are black in both themes. */
export function MediaHeader({ title, subtitle, action }: MediaHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const topInset = useSafeAreaInsets().top;

  return (
    <View style={styles.header(topInset)}>
      <IconButton
        icon="close"
        iconSize={26}
        variant="media"
        label={t('common.close')}
        onPress={navigation.goBack}
      />
      <View style={styles.titles}>
        {title !== undefined && (
          <AppText centered role="heading" variant="headline" color="onMedia" numberOfLines={1}>
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText centered variant="footnote" color="onMedia" maxFontSizeMultiplier={1.5}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: (topInset: number) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingTop: topInset + theme.spacing.xs,
    paddingBottom: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    backgroundColor: theme.colors.mediaScrim,
  }),
  titles: { flex: 1 },
  action: { width: MIN_TOUCH_SIZE },
}));
