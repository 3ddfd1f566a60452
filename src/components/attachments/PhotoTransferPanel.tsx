import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';

import { TransferStatusLine } from './TransferStatusLine';
import type { Transfer } from './useTransfer';

/** The state of a transfer, drawn over a photo or its placeholder. */
export function PhotoTransferPanel({
  progress,
  status,
}: Omit<Transfer, 'isFileAvailable'>): ReactElement | null {
  if (!progress && !status) return null;
  return (
    <View style={styles.panel}>
      {status && <TransferStatusLine {...status} color="onMedia" />}
      {progress && (
        <>
          <AppText variant="mono" color="onMedia">
            {progress.text}
          </AppText>
          <ProgressBar
            fraction={progress.fraction}
            label={progress.label}
            color="onMedia"
            trackColor="mediaControl"
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: theme.spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radius.tile,
    backgroundColor: theme.colors.mediaScrim,
  },
}));
