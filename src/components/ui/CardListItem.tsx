import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Separator } from './Separator';

interface CardListItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive items look like one `Card`. */
export function CardListItem({ isFirst, isLast, children }: CardListItemProps): ReactElement {
  return (
    <View style={styles.item(isFirst, isLast)}>
      {!isFirst && (
        <View style={styles.separator}>
          <Separator inset="avatar" />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  item: (isFirst: boolean, isLast: boolean) => ({
    borderTopLeftRadius: isFirst ? theme.radius.card : 0,
    borderTopRightRadius: isFirst ? theme.radius.card : 0,
    borderBottomLeftRadius: isLast ? theme.radius.card : 0,
    borderBottomRightRadius: isLast ? theme.radius.card : 0,
    backgroundColor: theme.colors.surface,
  }),
  // It adds no height. FlashList ignores a change of one point, which would leave a gap below a row that became first.
  separator: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
