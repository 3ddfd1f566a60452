import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { buildNearbyItems, type NearbyItem } from '@/components/nearby/nearby-items';
import { NearbyHelp } from '@/components/nearby/NearbyHelp';
import { NearbyOverview } from '@/components/nearby/NearbyOverview';
import { NearbyPersonRow } from '@/components/nearby/NearbyPersonRow';
import { CardList } from '@/components/ui/CardList';
import { CardListItem } from '@/components/ui/CardListItem';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useContacts } from '@/hooks/useContacts';
import { useIsSustained } from '@/hooks/useIsSustained';
import { useNearby } from '@/hooks/useNearby';
import { useOpenDirectChat } from '@/hooks/useOpenChat';

const HELP_DELAY_MS = 10_000;

export function NearbyScreen(): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const openDirectChat = useOpenDirectChat();
  const contacts = useContacts();
  const peers = useNearby((state) => state.peers);
  const isSearching = useNearby((state) => state.availability === 'ready');
  const hasFoundNobody = useIsSustained(isSearching && Object.keys(peers).length === 0, HELP_DELAY_MS);
  const items = useMemo(() => buildNearbyItems(peers, contacts), [peers, contacts]);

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
      <CardList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        ListHeaderComponent={<NearbyOverview hasFoundNobody={hasFoundNobody} />}
        paddingBottom={bottomInset}
      />
    </Screen>
  );
}
