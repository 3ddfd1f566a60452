import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsLargeText } from '@/hooks/useFontScale';
import type { IconName } from '@/theme/icon-name';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { rowStyles } from './row-styles';

export interface RowTextProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
}

interface RowContentProps extends RowTextProps {
  value?: string;
  tone?: 'primary' | 'error';
  trailing?: ReactNode;
}

/** The layout that `OptionRow`, `ToggleRow` and `ChoiceRow` share. Large text takes the icon's width. */
export function RowContent({ title, subtitle, icon, value, tone, trailing }: RowContentProps): ReactElement {
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <AppText variant="detail" color="textMuted">
      {value}
    </AppText>
  );

  return (
    <View style={[rowStyles.row, styles.row]}>
      {icon && !isLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant={tone === 'primary' ? 'bodyStrong' : 'body'} color={tone}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="footnote" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {isLargeText && valueText}
      </View>
      <View style={styles.trailing}>
        {!isLargeText && valueText}
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { minHeight: 52, paddingVertical: 10 },
  texts: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
}));
