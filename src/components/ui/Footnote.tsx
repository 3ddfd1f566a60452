import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';

/** The explanation below a card or a field, with the margins around it. */
export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="footnote" color="textMuted" style={styles.footnote}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create((theme) => ({
  footnote: { marginTop: theme.spacing.sm, marginHorizontal: theme.spacing.lg },
}));
