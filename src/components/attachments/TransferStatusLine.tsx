import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useIsLargeText } from '@/hooks/useFontScale';
import type { IconName } from '@/theme/icon-name';
import type { ColorName } from '@/theme/themes';

interface TransferStatusLineProps {
  icon: IconName;
  text: string;
  color: ColorName;
}

export function TransferStatusLine({ icon, text, color }: TransferStatusLineProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.line}>
      {!isLargeText && <Icon scalesWithText name={icon} size={16} color={color} />}
      <AppText variant="footnote" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
  text: { flexShrink: 1 },
}));
