import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useFormatters } from '@/hooks/useFormatters';

import { AppText } from './AppText';

/** The small upper-case label above a card, with the margins around it. */
export function SectionHeading({ title }: { title: string }): ReactElement {
  const { formatUpperCase } = useFormatters();
  return (
    <AppText role="heading" variant="caption" color="textMuted" style={styles.heading}>
      {formatUpperCase(title)}
    </AppText>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: {
    marginTop: theme.spacing.xl,
    marginBottom: theme.spacing.sm,
    marginHorizontal: theme.spacing.lg,
    letterSpacing: 0.7,
  },
}));
