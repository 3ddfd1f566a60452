import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import FlashMessage, { FlashMessageTransition } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '@/hooks/useAdapters';
import { useIsBehindLock } from '@/hooks/useIsBehindLock';
import { type Notice, type Notices, NoticesContext } from '@/hooks/useNotices';
import { HEADER_HEIGHT } from '@/theme/tokens';
import { getErrorCode } from '@/utils/app-error';
import { joinLabel } from '@/utils/join-label';

import { NoticeCard } from './NoticeCard';

const NOTICE_DURATION_MS = 4000;

/** Behind the app lock a notice is neither drawn nor spoken. The latest one is shown after unlocking. */
export function NoticeProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const flashMessageRef = useRef<FlashMessage>(null);
  const isLocked = useIsBehindLock();
  const deferredNotice = useRef<Notice | null>(null);

  const notices = useMemo<Notices>(() => {
    function showNotice(notice: Notice): void {
      if (!flashMessageRef.current) {
        deferredNotice.current = notice;
        return;
      }
      const label = joinLabel(notice.title, notice.text, notice.actionTitle);

      function handlePress(): void {
        flashMessageRef.current?.hideMessage();
        notice.onPress?.();
      }

      AccessibilityInfo.announceForAccessibility(label);
      flashMessageRef.current.showMessage({
        message: label,
        renderCustomContent: () => <NoticeCard notice={notice} label={label} onPress={handlePress} />,
      });
    }

    function showError(error: unknown): void {
      const code = getErrorCode(error);
      if (code === null) system.logError(error);
      system.playHaptic('error');
      showNotice({ tone: 'error', title: t(`errors.${code ?? 'unexpected'}`) });
    }

    return { showNotice, showError };
  }, [system, t]);

  useEffect(() => {
    if (isLocked || !deferredNotice.current) return;
    notices.showNotice(deferredNotice.current);
    deferredNotice.current = null;
  }, [isLocked, notices]);

  return (
    <NoticesContext value={notices}>
      {children}
      {!isLocked && (
        <FlashMessage
          ref={flashMessageRef}
          canRegisterAsDefault={false}
          // Below the header, so that Back stays within reach.
          position={{ top: top + HEADER_HEIGHT }}
          duration={NOTICE_DURATION_MS}
          animated={!isMotionReduced}
          transitionConfig={(progress) => FlashMessageTransition(progress, 'top')}
          MessageComponent={CustomContent}
        />
      )}
    </NoticesContext>
  );
}

/** Replaces the library's own bar, so that only the content of `showNotice` is drawn. */
function CustomContent({ renderCustomContent }: { renderCustomContent: () => ReactNode }): ReactNode {
  return renderCustomContent();
}
