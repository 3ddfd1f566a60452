import { StyleSheet } from 'react-native-unistyles';

/** A row of a card: a picture, then a column of texts, then a control. */
export const rowStyles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  texts: { flex: 1, gap: theme.spacing.xxs },
}));
