import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Separator, type SeparatorInset } from './Separator';

interface CardProps {
  separatorInset?: SeparatorInset;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Draws a separator between its direct children. */
export function Card({ separatorInset, style, children }: CardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator inset={separatorInset} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.card,
  },
}));
