import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ProgressBar } from '@/components/ui/ProgressBar';

import type { AttachmentViewProps } from './attachment-view-props';
import { TransferStatusLine } from './TransferStatusLine';

interface TransferFooterProps extends Pick<AttachmentViewProps, 'transfer' | 'colors' | 'meta'> {
  /** Shown beside `meta` unless the transfer has a status. */
  children?: ReactNode;
}

/** The end of a file or voice bubble: the progress bar, then the status beside the time. */
export function TransferFooter({
  transfer: { progress, status },
  colors,
  meta,
  children,
}: TransferFooterProps): ReactElement {
  return (
    <View style={(progress ?? status) !== null && styles.spacedFooter}>
      {progress && (
        <ProgressBar
          fraction={progress.fraction}
          label={progress.label}
          color={colors.accent}
          trackColor={colors.inset}
        />
      )}
      <View style={styles.lastLine}>
        {status ? <TransferStatusLine {...status} color={colors.muted} /> : children}
        <View style={styles.meta}>{meta}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  spacedFooter: { gap: theme.spacing.sm, marginTop: theme.spacing.sm },
  lastLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: theme.spacing.sm },
  meta: { marginLeft: 'auto' },
}));
