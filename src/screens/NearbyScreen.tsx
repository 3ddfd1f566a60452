import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { buildNearbyItems, type NearbyItem } from '@/components/nearby/nearby-items';
import { NearbyHelp } from '@/components/nearby/NearbyHelp';
import { NearbyOverview } from '@/components/nearby/NearbyOverview';
import { NearbyPersonRow } from '@/components/nearby/NearbyPersonRow';
import { NoMatchingPeople } from '@/components/nearby/NoMatchingPeople';
import { CardList } from '@/components/ui/CardList';
import { CardListItem } from '@/components/ui/CardListItem';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useContacts } from '@/hooks/useContacts';
import { useIsSustained } from '@/hooks/useIsSustained';
import { useNearby } from '@/hooks/useNearby';
import { useOpenDirectChat } from '@/hooks/useOpenChat';

const HELP_DELAY_MS = 10_000;
/** Peers are listed in order of discovery, so in a crowd a name cannot be found by scrolling. */
const MIN_PEER_COUNT_FOR_FILTER = 10;

export function NearbyScreen(): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const openDirectChat = useOpenDirectChat();
  const contacts = useContacts();
  const peers = useNearby((state) => state.peers);
  const isSearching = useNearby((state) => state.availability === 'ready');
  const peerCount = Object.keys(peers).length;
  const hasFoundNobody = useIsSustained(isSearching && peerCount === 0, HELP_DELAY_MS);
  const [query, setQuery] = useState('');
  const items = useMemo(() => buildNearbyItems(peers, contacts, query), [peers, contacts, query]);

  function renderListHeader(): ReactElement | null {
    if (query === '') return <NearbyOverview hasFoundNobody={hasFoundNobody} />;
    return items.some((item) => item.type === 'row') ? null : <NoMatchingPeople />;
  }

  function renderItem({ item }: { item: NearbyItem }): ReactElement {
    switch (item.type) {
      case 'heading':
        return <SectionHeading title={t(`nearby.sections.${item.key}`)} />;
      case 'row':
        return (
          <CardListItem isFirst={item.isFirst} isLast={item.isLast}>
            <NearbyPersonRow {...item.person} onOpenChat={openDirectChat} />
          </CardListItem>
        );
      case 'help':
        return <NearbyHelp isExpanded={hasFoundNobody} />;
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('nearby.title')} />
      {(peerCount >= MIN_PEER_COUNT_FOR_FILTER || query !== '') && (
        <SearchField value={query} style={styles.search} onChangeText={setQuery} />
      )}
      <CardList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        ListHeaderComponent={renderListHeader()}
        paddingBottom={bottomInset}
      />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  search: { marginHorizontal: theme.spacing.lg, marginBottom: theme.spacing.sm },
}));
