import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Emblem } from '@/components/ui/Emblem';
import { useIsLargeText } from '@/hooks/useFontScale';
import type { IconName } from '@/theme/icon-name';

interface BackupHeadingProps {
  icon?: IconName;
  title: string;
  text?: string;
  isPulsing?: boolean;
}

/** Large text needs the emblem's height for the form below. */
export function BackupHeading({ icon, title, text, isPulsing }: BackupHeadingProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      {icon && !isLargeText && <Emblem icon={icon} size={152} isPulsing={isPulsing} />}
      <AppText centered role="heading" variant="title">
        {title}
      </AppText>
      {text !== undefined && (
        <AppText centered variant="detail" color="textMuted">
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { gap: theme.spacing.sm, paddingTop: theme.spacing.xs },
}));
