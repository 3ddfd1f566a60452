import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { rowStyles } from '@/components/ui/row-styles';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useNotices } from '@/hooks/useNotices';
import type { Person } from '@/types/contact';
import { joinLabel } from '@/utils/join-label';

import { formatInstallId } from './format-install-id';

/** The largest scale at which a line of four groups fits a 320-point phone. */
const MAX_ID_FONT_SCALE = 1.35;

export function InstallIdRow({ person, title }: { person: Person; title: string }): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { showNotice } = useNotices();
  const isLargeText = useIsLargeText();
  const formattedId = formatInstallId(person.installId);
  const copyId = useAction(
    () => system.copyText(formattedId),
    () => showNotice({ title: t('settings.chatInfo.idCopied') }),
  );

  return (
    <AppPressable
      role="button"
      label={joinLabel(title, formattedId)}
      accessibilityHint={t('settings.chatInfo.copyId')}
      feedback="dim"
      style={rowStyles.row}
      onPress={() => copyId.mutate()}
    >
      {!isLargeText && <Avatar id={person.installId} name={person.displayName} size={32} />}
      <View style={rowStyles.texts}>
        <AppText variant="footnote" color="textMuted">
          {title}
        </AppText>
        <AppText variant="monoLarge" maxFontSizeMultiplier={MAX_ID_FONT_SCALE}>
          {formattedId}
        </AppText>
      </View>
      {!isLargeText && <Icon name="copy-outline" size={18} color="textMuted" />}
    </AppPressable>
  );
}
