import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useFormatters } from '@/hooks/useFormatters';
import { MAX_ATTACHMENT_BYTES } from '@/protocol/limits';
import type { Theme } from '@/theme/themes';

const OPTIONS = [
  { name: 'camera', icon: 'camera', accent: 'rust' },
  { name: 'library', icon: 'images', accent: 'blue' },
  { name: 'file', icon: 'document', accent: 'violet' },
  { name: 'poll', icon: 'stats-chart', accent: 'green' },
] as const;

export type AttachOption = (typeof OPTIONS)[number]['name'];

interface AttachMenuProps {
  visible: boolean;
  onSelect: (option: AttachOption) => void;
  onClose: () => void;
}

export function AttachMenu({ visible, onSelect, onClose }: AttachMenuProps): ReactElement {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const isLargeText = useIsLargeText();

  return (
    <Sheet hideTitle visible={visible} title={t('attachments.attach')} onClose={onClose}>
      <View style={styles.options}>
        {OPTIONS.map(({ name, icon, accent }) => (
          <AppPressable
            key={name}
            role="button"
            label={t(`attachments.menu.${name}`)}
            style={styles.option(isLargeText)}
            onPress={() => onSelect(name)}
          >
            <View style={styles.tile(accent)}>
              <Icon name={icon} size={28} color="onAccent" />
            </View>
            <AppText centered variant="detail">
              {t(`attachments.menu.${name}`)}
            </AppText>
          </AppPressable>
        ))}
      </View>
      <AppText centered variant="footnote" color="textMuted">
        {t('attachments.menu.sizeLimit', { size: formatSize(MAX_ATTACHMENT_BYTES) })}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: theme.spacing.lg,
    marginBottom: theme.spacing.xl,
  },
  option: (isLargeText: boolean) => ({
    width: isLargeText ? '50%' : '25%',
    alignItems: 'center',
    gap: theme.spacing.sm,
  }),
  tile: (accent: keyof Theme['accents']) => ({
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.card,
    backgroundColor: theme.accents[accent],
  }),
}));
