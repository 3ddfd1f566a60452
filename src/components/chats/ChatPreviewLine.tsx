import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { StatusTick } from '@/components/ui/StatusTick';
import { useIsLargeText } from '@/hooks/useFontScale';

import { type ChatPreview, truncatePrefix } from './chat-preview';

export function ChatPreviewLine({ preview }: { preview: ChatPreview }): ReactElement {
  const isLargeText = useIsLargeText();
  const { status, statusText, prefix, isDraft, icon, text } = preview;

  return (
    <AppText variant="detail" color="textMuted" numberOfLines={isLargeText ? 2 : 1} style={styles.line}>
      {status && (
        <>
          <StatusTick status={status} size={15} />{' '}
        </>
      )}
      {statusText !== undefined && (
        <>
          <AppText variant="detailStrong" color={status === 'failed' ? 'error' : 'warning'}>
            {statusText}
          </AppText>
          {' · '}
        </>
      )}
      {prefix !== undefined && (
        <AppText variant={isDraft ? 'detailStrong' : 'detail'} color={isDraft ? 'primary' : 'textMuted'}>
          {`${truncatePrefix(prefix)}: `}
        </AppText>
      )}
      {icon && (
        <>
          <Icon scalesWithText name={icon} size={13} color="textMuted" />{' '}
        </>
      )}
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1 },
});
