import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useState } from 'react';

import { spacing } from '@/theme/tokens';

import { ScrollEdge } from './ScrollEdge';

interface CardListProps<Item> extends Omit<FlashListProps<Item>, 'contentContainerStyle' | 'onScroll'> {
  paddingBottom: number;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list of `CardListItem` rows that fills the screen below a header. */
export function CardList<Item>({ paddingBottom, ...listProps }: CardListProps<Item>): ReactElement {
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <>
      <ScrollEdge isVisible={isScrolled} />
      <FlashList
        {...listProps}
        // The default follows the first visible row, which would hide a row that appears above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
      />
    </>
  );
}
