import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Banner } from '@/components/ui/Banner';
import { IdSuffixChip } from '@/components/ui/IdSuffixChip';
import { useContacts } from '@/hooks/useContacts';
import type { IncomingInvite } from '@/services/connections/nearby-state';
import { getIdSuffix, getSameNameSuffixes } from '@/utils/id-suffix';
import { foldForSearch } from '@/utils/text';

/** The inviter's ID suffix, with a warning when a stranger has the name of a known contact. */
export function InviterId({ invite }: { invite: IncomingInvite }): ReactElement {
  const { t } = useTranslation();
  const foldedName = foldForSearch(invite.displayName);
  const sameNameContacts = useContacts().filter(
    ({ installId, displayName, known }) =>
      known && installId !== invite.installId && foldForSearch(displayName) === foldedName,
  );
  const suffixes = getSameNameSuffixes([invite, ...sameNameContacts]);

  return (
    <>
      <IdSuffixChip suffix={suffixes.get(invite.installId) ?? getIdSuffix(invite.installId)} />
      {!invite.isKnown && sameNameContacts.length > 0 && (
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
    </>
  );
}

const styles = StyleSheet.create({
  warning: { alignSelf: 'stretch' },
});
