import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';

interface FootnoteProps {
  text: string;
  color?: 'textMuted' | 'warning' | 'error';
}

/** The explanation below a card or a field, with the margins around it. */
export function Footnote({ text, color = 'textMuted' }: FootnoteProps): ReactElement {
  return (
    <AppText variant="footnote" color={color} style={styles.footnote}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create((theme) => ({
  footnote: { marginTop: theme.spacing.sm, marginHorizontal: theme.spacing.lg },
}));
