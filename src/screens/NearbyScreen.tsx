import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { buildNearbyItems, type NearbyItem } from '@/components/nearby/nearby-items';
import { NearbyHelpCard, NearbyHelpSheet } from '@/components/nearby/NearbyHelp';
import { NearbyOverview } from '@/components/nearby/NearbyOverview';
import { NearbyPersonRow } from '@/components/nearby/NearbyPersonRow';
import { useIsSustained } from '@/components/nearby/useIsSustained';
import { Button } from '@/components/ui/Button';
import { CardListItem } from '@/components/ui/CardListItem';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useContacts } from '@/hooks/useContacts';
import { useNearby } from '@/hooks/useNearby';
import { useOpenDirectChat } from '@/hooks/useOpenChat';
import { spacing } from '@/theme/tokens';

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
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  function renderItem({ item }: { item: NearbyItem }): ReactElement {
    switch (item.type) {
      case 'heading':
        return <SectionHeading title={t(`nearby.sections.${item.key}`)} />;
      case 'person':
        return (
          <CardListItem isFirst={item.isFirst} isLast={item.isLast}>
            <NearbyPersonRow {...item.person} onOpenChat={openDirectChat} />
          </CardListItem>
        );
      case 'help':
        if (hasFoundNobody) return <NearbyHelpCard />;
        return (
          <Button
            small
            variant="text"
            title={t('nearby.help.title')}
            style={styles.helpButton}
            onPress={() => setIsHelpOpen(true)}
          />
        );
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('nearby.title')} />
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<NearbyOverview hasFoundNobody={hasFoundNobody} />}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomInset }}
      />
      <NearbyHelpSheet visible={isHelpOpen} onClose={() => setIsHelpOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  helpButton: { marginTop: theme.spacing.sm },
}));
