import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { IdSuffixChip } from '@/components/ui/IdSuffixChip';
import { useIsInRange, usePresenceText } from '@/hooks/usePresence';
import { useIdSuffix } from '@/hooks/useSameNameSuffix';
import type { Contact } from '@/types/contact';

export function ContactSummary({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const { installId, displayName, lastSeenAt, blocked } = contact;
  const suffix = useIdSuffix(installId);
  const isInRange = useIsInRange([installId]);
  const presenceText = usePresenceText(installId, lastSeenAt);
  const presenceColor = isInRange ? 'primary' : 'textMuted';

  return (
    <View style={styles.summary}>
      <Avatar id={installId} name={displayName} size={92} isInRange={isInRange} backdrop="background" />
      <View style={styles.nameLine}>
        <AppText centered role="heading" variant="title" style={styles.name}>
          {displayName}
        </AppText>
        <IdSuffixChip suffix={suffix} />
      </View>
      <AppText centered variant="detail" color={blocked ? 'error' : presenceColor}>
        {blocked ? t('settings.blocked.status') : presenceText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { alignItems: 'center', gap: theme.spacing.xs, marginBottom: theme.spacing.xl },
  nameLine: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: theme.spacing.sm,
    marginTop: theme.spacing.sm,
  },
  name: { flexShrink: 1 },
}));
