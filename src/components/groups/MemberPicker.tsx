import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { PickerScreen } from '@/components/ui/PickerScreen';
import { SearchField } from '@/components/ui/SearchField';
import { SelectionBar } from '@/components/ui/SelectionBar';
import { useDistinctNames } from '@/hooks/useSameNameSuffix';

import { CandidateList } from './CandidateList';
import type { MemberSelection } from './useMemberSelection';

interface MemberPickerProps {
  header: ReactNode;
  selection: MemberSelection;
  submitTitle: string;
  isSubmitting?: boolean;
  onSubmit: () => void;
}

/** The whole screen on which people are chosen for a group. */
export function MemberPicker({
  header,
  selection,
  submitTitle,
  isSubmitting,
  onSubmit,
}: MemberPickerProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { selectedContacts, capacity } = selection;
  const selectedNames = useDistinctNames(selectedContacts);
  const selectedCount = selectedContacts.length;

  return (
    <PickerScreen>
      {header}
      <SearchField value={query} style={styles.search} onChangeText={setQuery} />
      <CandidateList selection={selection} query={query} />
      <SelectionBar
        selectedNames={selectedNames}
        emptyText={t('groups.picker.choosePeople', { count: capacity })}
        countText={t('groups.picker.selected', { selectedCount, capacity })}
      >
        <Button
          title={submitTitle}
          disabled={selectedCount === 0}
          loading={isSubmitting}
          onPress={onSubmit}
        />
      </SelectionBar>
    </PickerScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  search: { marginHorizontal: theme.spacing.lg, marginBottom: theme.spacing.sm },
}));
