import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/RowContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Sheet } from '@/components/ui/Sheet';
import { useAdapters } from '@/hooks/useAdapters';

/** A link that opens the tips in a sheet or, when `isExpanded`, a card with the tips. */
export function NearbyHelp({ isExpanded = false }: { isExpanded?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('nearby.help.title');
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <View>
      {isExpanded ? (
        <>
          <SectionHeading title={title} />
          <Card style={styles.card}>
            <HelpTips />
          </Card>
        </>
      ) : (
        <Button small variant="text" title={title} style={styles.link} onPress={() => setIsSheetOpen(true)} />
      )}
      <Sheet
        edgeToEdge
        visible={isSheetOpen}
        title={title}
        footer={<Button variant="tinted" title={t('common.done')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <View style={styles.sheetTips}>
          <HelpTips />
        </View>
      </Sheet>
    </View>
  );
}

function HelpTips(): ReactElement {
  const { t } = useTranslation();
  const { os } = useAdapters().system;
  return (
    <View>
      <RowContent icon="radio" title={t('nearby.help.open.title')} subtitle={t('nearby.help.open.text')} />
      <RowContent icon="wifi" title={t(`nearby.help.radios.${os}`)} subtitle={t('nearby.help.radios.text')} />
      <RowContent
        icon="eye"
        title={t('nearby.help.visibility.title')}
        subtitle={t('nearby.help.visibility.text')}
      />
      <RowContent
        icon="phone-portrait"
        title={t('nearby.help.platform.title')}
        subtitle={t('nearby.help.platform.text')}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  link: { marginTop: theme.spacing.sm },
  card: { paddingVertical: theme.spacing.xs },
  sheetTips: { paddingHorizontal: theme.spacing.xs },
}));
