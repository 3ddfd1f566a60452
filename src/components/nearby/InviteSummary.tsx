import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { IconTile } from '@/components/ui/IconTile';
import { IdSuffixChip } from '@/components/ui/IdSuffixChip';
import { useContacts } from '@/hooks/useContacts';
import { useIsLargeText } from '@/hooks/useFontScale';
import { getIdSuffix, getSameNameSuffixes } from '@/utils/id-suffix';
import { foldForSearch } from '@/utils/text';

import type { InvitePrompt } from './useInvitePrompt';

interface InviteSummaryProps {
  prompt: InvitePrompt;
  title: string;
  text: string;
}

/** The warning about a stranger with a contact's name comes first, so that large text cannot push it out of view. */
export function InviteSummary({ prompt, title, text }: InviteSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { invite, phase, waitingCount } = prompt;
  const hasEnded = phase === 'ended';
  const avatarSize = useIsLargeText() ? 48 : 80;
  const foldedName = foldForSearch(invite.displayName);
  const sameNameContacts = useContacts().filter(
    ({ installId, displayName, known }) =>
      known && installId !== invite.installId && foldForSearch(displayName) === foldedName,
  );
  const suffixes = getSameNameSuffixes([invite, ...sameNameContacts]);

  return (
    <View style={styles.summary}>
      {!hasEnded && !invite.isKnown && sameNameContacts.length > 0 && (
        <Banner
          tone="warning"
          icon="warning"
          title={t('nearby.incoming.sameNameTitle')}
          text={t('nearby.incoming.sameNameText', {
            name: invite.displayName,
            suffixes: sameNameContacts.map(({ installId }) => suffixes.get(installId)).join(' / '),
          })}
          style={styles.warning}
        />
      )}
      {waitingCount > 0 && (
        <Badge tone="neutral" text={t('nearby.incoming.waiting', { count: waitingCount })} />
      )}
      {hasEnded ? (
        <IconTile round icon="hourglass-outline" tone="neutral" size={avatarSize} />
      ) : (
        <Avatar id={invite.installId} name={invite.displayName} size={avatarSize} />
      )}
      <AppText centered role="heading" aria-live="polite" variant="title" style={styles.text}>
        {title}
      </AppText>
      {!hasEnded && <IdSuffixChip suffix={suffixes.get(invite.installId) ?? getIdSuffix(invite.installId)} />}
      <AppText centered variant="detail" color="textMuted" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { alignItems: 'center', gap: theme.spacing.md },
  warning: { alignSelf: 'stretch', marginBottom: theme.spacing.xs },
  text: { width: '100%', maxWidth: 320 },
}));
