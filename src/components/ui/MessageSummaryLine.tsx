import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { describeMessage } from '@/i18n/describe-message';
import type { ColorName } from '@/theme/themes';
import type { MessageSummary } from '@/types/message';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface MessageSummaryLineProps {
  message: MessageSummary;
  color?: ColorName;
  numberOfLines?: number;
}

/** The icon and text of a message in a chat row, a quote or the pinned bar. */
export function MessageSummaryLine({
  message,
  color = 'textMuted',
  numberOfLines = 1,
}: MessageSummaryLineProps): ReactElement {
  const { t } = useTranslation();
  const { icon, text } = describeMessage(t, message);
  return (
    <AppText variant="detail" color={color} numberOfLines={numberOfLines} style={styles.line}>
      {icon && (
        <>
          <Icon scalesWithText name={icon} size={13} color={color} />{' '}
        </>
      )}
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1 },
});
