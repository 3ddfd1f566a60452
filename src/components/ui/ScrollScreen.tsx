import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';

import { useBottomInset } from '@/hooks/useBottomInset';
import { spacing } from '@/theme/tokens';

import { Screen } from './Screen';
import { ScrollEdge } from './ScrollEdge';
import { useScrollOverflow } from './useScrollOverflow';

/** The space below the caret that keeps the rest of the field and its error in view. */
const CARET_CLEARANCE = 56;
const CONTENT_CONTAINER_STYLE = { flexGrow: 1 };

interface ScrollScreenProps {
  header?: ReactNode;
  /** Stays at the bottom of the screen, and above the keyboard when that is open. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen for a form or a short list. It scrolls the focused field into view. */
export function ScrollScreen({ header, footer, children }: ScrollScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const { hasOverflow, measurementProps } = useScrollOverflow();
  const hasFooter = Boolean(footer);
  // The keyboard covers the home bar, so the footer's padding for it slides beneath the keyboard.
  const coveredPadding = bottomInset - spacing.md;

  return (
    <Screen>
      {header}
      <ScrollEdge isVisible={isScrolled} />
      <KeyboardAwareScrollView
        {...measurementProps}
        bottomOffset={CARET_CLEARANCE + (hasFooter ? footerHeight - coveredPadding : 0)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_CONTAINER_STYLE}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
      >
        <View style={[styles.content, { paddingBottom: hasFooter ? spacing.sm : bottomInset }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: coveredPadding }}>
          <ScrollEdge isVisible={hasOverflow} />
          <View
            style={[styles.footer, { paddingBottom: bottomInset }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { flexGrow: 1, paddingHorizontal: theme.spacing.lg },
  footer: {
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.md,
    backgroundColor: theme.colors.background,
  },
}));
