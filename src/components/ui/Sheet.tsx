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
  /** The buttons, which stay in view when large text makes `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  visible,
  onClose,
  title,
  hideTitle,
  edgeToEdge,
  footer,
  children,
}: SheetProps): ReactElement {
  const hasFooter = Boolean(footer);
  return (
    <Overlay visible={visible} onClose={onClose}>
      {(progress) => (
        <SheetPanel
          label={title}
          progress={progress}
          footer={hasFooter && <View style={styles.footer}>{footer}</View>}
          onClose={onClose}
        >
          {!hideTitle && (
            <AppText centered role="heading" variant="headline" style={styles.title}>
              {title}
            </AppText>
          )}
          <View style={[!edgeToEdge && styles.paddedContent, hasFooter && styles.contentAboveFooter]}>
            {children}
          </View>
        </SheetPanel>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create((theme) => ({
  title: { marginHorizontal: theme.spacing.xl, marginBottom: theme.spacing.md },
  paddedContent: { paddingHorizontal: theme.spacing.xl },
  contentAboveFooter: { paddingBottom: theme.spacing.sm },
  footer: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.xl, paddingTop: theme.spacing.md },
}));
