import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppPressable } from '@/components/ui/AppPressable';
import { Icon } from '@/components/ui/Icon';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

const TABS = [
  { category: 'smileys_emotion', icon: 'happy' },
  { category: 'animals_nature', icon: 'paw' },
  { category: 'food_drink', icon: 'pizza' },
  { category: 'travel_places', icon: 'airplane' },
  { category: 'activities', icon: 'football' },
  { category: 'objects', icon: 'bulb' },
  { category: 'symbols', icon: 'shapes' },
  { category: 'flags', icon: 'flag' },
] as const;

export type EmojiCategory = (typeof TABS)[number]['category'];

interface EmojiCategoryTabsProps {
  selectedCategory: EmojiCategory;
  onSelect: (category: EmojiCategory) => void;
}

export function EmojiCategoryTabs({ selectedCategory, onSelect }: EmojiCategoryTabsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.tabs}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: spacing.sm }}
      >
        {TABS.map(({ category, icon }) => {
          const isSelected = category === selectedCategory;
          return (
            <AppPressable
              key={category}
              role="tab"
              label={t(`actions.emojiPicker.categories.${category}`)}
              aria-selected={isSelected}
              feedback="dim"
              style={styles.tab}
              onPress={() => onSelect(category)}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                color={isSelected ? 'primary' : 'textMuted'}
              />
            </AppPressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tabs: { borderTopWidth: 1, borderTopColor: theme.colors.border },
  tab: {
    flexGrow: 1,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
