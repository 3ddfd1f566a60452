import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { useAndroidBack } from '@/hooks/useAndroidBack';

interface SearchBarProps {
  /** Null while search is closed. */
  query: string | null;
  onChangeQuery: (query: string | null) => void;
}

export function SearchBar({ query, onChangeQuery }: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  const isScreenFocused = useIsFocused();
  const isOpen = query !== null;

  function closeSearch(): void {
    Keyboard.dismiss();
    onChangeQuery(null);
  }

  // In a chat that a result opened, Back must return to the results.
  useAndroidBack(isOpen && isScreenFocused, closeSearch);

  return (
    <View style={styles.bar}>
      {isOpen && (
        <IconButton
          icon="chevron-back"
          label={t('search.close')}
          style={styles.closeButton}
          onPress={closeSearch}
        />
      )}
      <SearchField
        value={query ?? ''}
        style={styles.field}
        onFocus={() => onChangeQuery(query ?? '')}
        onChangeText={onChangeQuery}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.xs,
    paddingBottom: theme.spacing.md,
  },
  closeButton: { marginLeft: -theme.spacing.sm },
  field: { flex: 1 },
}));
