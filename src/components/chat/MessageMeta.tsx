import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { StatusTick } from '@/components/ui/StatusTick';
import { useFormatters } from '@/hooks/useFormatters';
import type { ColorName } from '@/theme/themes';
import type { Message } from '@/types/message';

const NO_BREAK_SPACE = '\u00A0';

interface MessageMetaProps {
  message: Message;
  color: ColorName;
}

/** One unbreakable run of text, so it can be nested in a paragraph. The label of the bubble speaks it. */
export function MessageMeta({ message, color }: MessageMetaProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const time = formatTime(message.sentAt);
  const text = message.editedAt !== null && !message.deleted ? `${t('chat.edited')} ${time}` : time;

  return (
    <AppText aria-hidden variant="mono" color={color}>
      {text.replace(/\s/g, NO_BREAK_SPACE)}
      {message.status && (
        <>
          {NO_BREAK_SPACE}
          <StatusTick status={message.status} size={14} color={color} />
        </>
      )}
    </AppText>
  );
}
