import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/RowContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Sheet } from '@/components/ui/Sheet';
import { useAdapters } from '@/hooks/useAdapters';

export function NearbyHelpCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeading title={t('nearby.help.title')} />
      <Card style={styles.card}>
        <HelpTips />
      </Card>
    </View>
  );
}

export function NearbyHelpSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet edgeToEdge visible={visible} title={t('nearby.help.title')} onClose={onClose}>
      <HelpTips />
      <Button variant="tinted" title={t('common.done')} style={styles.doneButton} onPress={onClose} />
    </Sheet>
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
  card: { paddingVertical: theme.spacing.xs },
  doneButton: { marginTop: theme.spacing.lg, marginHorizontal: theme.spacing.lg },
}));
