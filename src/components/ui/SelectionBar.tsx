import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';

import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useFormatters } from '@/hooks/useFormatters';

import { AppText } from './AppText';

interface SelectionBarProps {
  selectedNames: string[];
  /** Shown while `selectedNames` is empty. */
  emptyText: string;
  countText: string;
  /** The button that submits the selection. */
  children: ReactNode;
}

/** The footer of a multiple-choice list. */
export function SelectionBar({
  selectedNames,
  emptyText,
  countText,
  children,
}: SelectionBarProps): ReactElement | null {
  const { formatList } = useFormatters();
  const isLargeText = useIsLargeText();
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isEmpty = selectedNames.length === 0;

  // The stacked bar and the keyboard together would leave no room for search results.
  if (isLargeText && isKeyboardVisible) return null;
  return (
    <View style={[styles.bar, !isLargeText && styles.inlineBar, { paddingBottom: bottomInset }]}>
      <View aria-live="polite" style={!isLargeText && styles.inlineSummary}>
        {isEmpty ? (
          <AppText variant="detail" color="textMuted" centered={isLargeText}>
            {emptyText}
          </AppText>
        ) : (
          <AppText variant="detailStrong" centered={isLargeText}>
            {countText}
          </AppText>
        )}
        {!isEmpty && !isLargeText && (
          <AppText variant="detail" color="textMuted" numberOfLines={1}>
            {formatList(selectedNames)}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.md,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
  inlineBar: { flexDirection: 'row', alignItems: 'center' },
  inlineSummary: { flex: 1, paddingLeft: theme.spacing.xs },
}));
