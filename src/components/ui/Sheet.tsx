import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { SheetPanel } from './SheetPanel';

interface SheetProps {
  visible: boolean;
  onClose: () => void;
  /** Names the dialog for screen readers, and is its heading unless `hideTitle` is set. */
  title: string;
  hideTitle?: boolean;
  /** Removes the side padding, for rows that have their own. */
  edgeToEdge?: boolean;
  children: ReactNode;
}

export function Sheet({
  visible,
  onClose,
  title,
  hideTitle,
  edgeToEdge,
  children,
}: SheetProps): ReactElement {
  return (
    <Overlay visible={visible} onClose={onClose}>
      {(progress) => (
        <SheetPanel label={title} progress={progress} onClose={onClose}>
          {!hideTitle && (
            <AppText centered role="heading" variant="headline" style={styles.title}>
              {title}
            </AppText>
          )}
          <View style={!edgeToEdge && styles.paddedContent}>{children}</View>
        </SheetPanel>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create((theme) => ({
  title: { marginHorizontal: theme.spacing.xl, marginBottom: theme.spacing.md },
  paddedContent: { paddingHorizontal: theme.spacing.xl },
}));
