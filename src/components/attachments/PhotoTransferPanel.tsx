import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { ColorName } from '@/theme/themes';

import { TransferStatusLine } from './TransferStatusLine';
import type { Transfer } from './useTransfer';

interface PhotoTransferPanelProps extends Pick<Transfer, 'progress' | 'status'> {
  colors: { text: ColorName; bar: ColorName; track: ColorName };
  style?: StyleProp<ViewStyle>;
}

/** The state of a transfer, drawn over a photo or in its placeholder. */
export function PhotoTransferPanel({
  progress,
  status,
  colors,
  style,
}: PhotoTransferPanelProps): ReactElement | null {
  if (!progress && !status) return null;
  return (
    <View style={[styles.panel, style]}>
      {status && <TransferStatusLine {...status} color={colors.text} />}
      {progress && (
        <View style={styles.progress}>
          <AppText centered variant="mono" color={colors.text}>
            {progress.text}
          </AppText>
          <ProgressBar
            fraction={progress.fraction}
            label={progress.label}
            color={colors.bar}
            trackColor={colors.track}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: { maxWidth: '100%', gap: theme.spacing.xs },
  // Wider than the text, so that the bar keeps its width while the digits change.
  progress: { minWidth: 136, gap: 6 },
}));
