import { NavigationContext } from '@react-navigation/native';
import {
  memo,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { scheduleOnRN } from 'react-native-worklets';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useIsBehindLock } from '@/hooks/useIsBehindLock';
import { useIsSustained } from '@/hooks/useIsSustained';
import { springs } from '@/theme/tokens';

import { Portal } from './Portal';

/** A tap within this time of opening is the second half of a double tap, and must not confirm anything. */
const TOUCH_DELAY_MS = 350;

type ScrimColor = 'scrim' | 'scrimStrong' | 'mediaBackground';

interface OverlayProps {
  visible: boolean;
  /** Called for a press on the scrim, Android Back, the VoiceOver escape gesture, and when the screen loses focus. */
  onClose: () => void;
  scrimColor?: ScrimColor;
  /** Rendered in a container that fills the window. `progress` springs from 0 (closed) to 1 (open). */
  children: (progress: SharedValue<number>) => ReactNode;
}

/** A modal layer above every screen. It stays mounted until its closing animation ends. */
export function Overlay(props: OverlayProps): ReactElement | null {
  const [isMounted, setIsMounted] = useState(props.visible);
  if (props.visible && !isMounted) setIsMounted(true);

  return isMounted ? <MountedOverlay {...props} setIsMounted={setIsMounted} /> : null;
}

function MountedOverlay({
  visible,
  onClose,
  scrimColor = 'scrim',
  children,
  setIsMounted,
}: OverlayProps & { setIsMounted: (isMounted: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  const screenNavigation = useContext(NavigationContext);
  const isBehindLock = useIsBehindLock();
  const acceptsTouches = useIsSustained(visible, TOUCH_DELAY_MS);
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useAndroidBack(visible && !isBehindLock, onClose);

  useEffect(() => {
    if (visible) return screenNavigation?.addListener('blur', () => onClose());
  }, [visible, screenNavigation, onClose]);

  // A layout effect runs before the portal's content mounts, so an `autoFocus` input there keeps its focus.
  useLayoutEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  useEffect(() => {
    progress.set(
      withSpring(visible ? 1 : 0, springs.overlay, (isFinished) => {
        if (isFinished && !visible) scheduleOnRN(setIsMounted, false);
      }),
    );
  }, [visible, progress, setIsMounted]);

  return (
    <Portal isActive={visible}>
      <View collapsable={false} style={styles.fill} onAccessibilityEscape={() => onClose()}>
        <Animated.View style={[styles.scrim(scrimColor), scrimStyle]}>
          <Pressable
            role="button"
            aria-label={t('common.dismiss')}
            style={styles.fill}
            onPress={() => onClose()}
          />
        </Animated.View>
        <FreezableContent isFrozen={!visible}>{children(progress)}</FreezableContent>
        {!acceptsTouches && <View collapsable={false} style={styles.touchBlocker} />}
      </View>
    </Portal>
  );
}

/** Keeps the last content during the closing animation, when its owner has already cleared the data for it. */
const FreezableContent = memo(
  function FreezableContent({ children }: { isFrozen: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isFrozen,
);

const styles = StyleSheet.create((theme) => ({
  fill: { flex: 1 },
  touchBlocker: { position: 'absolute', inset: 0 },
  scrim: (color: ScrimColor) => ({ position: 'absolute', inset: 0, backgroundColor: theme.colors[color] }),
}));
