import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Overlay } from '@/components/ui/Overlay';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SheetPanel } from '@/components/ui/SheetPanel';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { joinLabel } from '@/utils/join-label';

import { Emoji } from './Emoji';
import { EmojiButton } from './EmojiButton';
import { type EmojiCategory, EmojiCategoryTabs } from './EmojiCategoryTabs';
import { applySkinTone, getNextSkinTone, listEmojis, searchEmojis } from './emojis';

const WINDOW_HEIGHT_FRACTION = 0.58;
const MIN_COLUMN_WIDTH = 46;
const CONTENT_CONTAINER_STYLE = { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm };

interface EmojiBrowserProps {
  selectedEmoji: string | undefined;
  onSelect: (emoji: string) => void;
}

interface EmojiPickerProps extends EmojiBrowserProps {
  visible: boolean;
  onClose: () => void;
}

export function EmojiPicker({ visible, onClose, ...browserProps }: EmojiPickerProps): ReactElement {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  return (
    <Overlay visible={visible} onClose={onClose}>
      {(progress) => (
        <SheetPanel
          label={t('actions.emojiPicker.title')}
          listHeight={height}
          progress={progress}
          onClose={onClose}
        >
          <EmojiBrowser {...browserProps} />
        </SheetPanel>
      )}
    </Overlay>
  );
}

function EmojiBrowser({ selectedEmoji, onSelect }: EmojiBrowserProps): ReactElement {
  const { t } = useTranslation();
  const columnCount = Math.floor((useWindowDimensions().width - 2 * spacing.sm) / MIN_COLUMN_WIDTH);
  const [entries] = useState(listEmojis);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<EmojiCategory>('smileys_emotion');
  const [skinTone, setSkinTone] = useState('');

  const isSearching = query.trim() !== '';
  const visibleEntries = isSearching
    ? searchEmojis(entries, query)
    : entries.filter((entry) => entry.category === category);
  const emojis = visibleEntries.map((entry) => applySkinTone(entry, skinTone));
  const skinToneSample = `✋${skinTone}`;

  return (
    <>
      <View style={styles.toolbar}>
        <SearchField value={query} style={styles.search} onChangeText={setQuery} />
        <AppPressable
          role="button"
          label={joinLabel(t('actions.emojiPicker.skinTone'), skinToneSample)}
          style={styles.skinTone}
          onPress={() => setSkinTone(getNextSkinTone)}
        >
          <Emoji emoji={skinToneSample} size={22} />
        </AppPressable>
      </View>
      <FlashList
        // A new key returns to the top.
        key={`${category}:${query}`}
        data={emojis}
        numColumns={columnCount}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_CONTAINER_STYLE}
        ListHeaderComponent={
          isSearching ? (
            <View style={styles.resultsSpace} />
          ) : (
            <SectionHeading title={t(`actions.emojiPicker.categories.${category}`)} />
          )
        }
        ListEmptyComponent={
          <AppText centered color="textMuted" style={styles.noResults}>
            {t('actions.emojiPicker.noResults')}
          </AppText>
        }
        renderItem={({ item: emoji }) => (
          <View style={styles.cell}>
            <EmojiButton emoji={emoji} isSelected={emoji === selectedEmoji} onSelect={onSelect} />
          </View>
        )}
      />
      {!isSearching && <EmojiCategoryTabs selectedCategory={category} onSelect={setCategory} />}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
  },
  search: { flex: 1 },
  skinTone: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.surfaceMuted,
  },
  resultsSpace: { height: theme.spacing.md },
  noResults: { margin: theme.spacing.xxl },
  cell: { alignItems: 'center', paddingVertical: theme.spacing.xxs },
}));
