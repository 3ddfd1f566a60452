import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { getAttachmentWidth } from '@/components/attachments/attachment-size';
import type { Message } from '@/types/message';

import { BUBBLE_COLORS, getBubbleColors } from './bubble-colors';

const FILL_TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };

interface BubbleFrameProps {
  message: Message;
  /** Squares the bottom corner on the sender's side. */
  hasTail: boolean;
  children: ReactNode;
}

export function BubbleFrame({ message, hasTail, children }: BubbleFrameProps): ReactElement {
  const width = getAttachmentWidth(message, useWindowDimensions().width);
  const tailStyle = message.isOwn ? styles.outgoingTail : styles.incomingTail;
  return (
    <View style={[styles.frame(message.isOwn), hasTail && tailStyle, { width }]}>
      {/* The key keeps a recycled row from animating between the colours of two messages. */}
      {message.isOwn && (
        <OutgoingFill key={message.id} isVisible={getBubbleColors(message) === BUBBLE_COLORS.outgoing} />
      )}
      {children}
    </View>
  );
}

/** Covers the pale background of an own bubble once the message is sent. */
function OutgoingFill({ isVisible }: { isVisible: boolean }): ReactElement {
  const opacity = useSharedValue(Number(isVisible));
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withTiming(Number(isVisible), FILL_TIMING)), [opacity, isVisible]);

  return <Animated.View style={[styles.fill, opacityStyle]} />;
}

const styles = StyleSheet.create((theme) => ({
  frame: (isOwn: boolean) => ({
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors[BUBBLE_COLORS[isOwn ? 'queued' : 'incoming'].background],
  }),
  outgoingTail: { borderBottomRightRadius: theme.radius.chip },
  incomingTail: { borderBottomLeftRadius: theme.radius.chip },
  fill: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    backgroundColor: theme.colors[BUBBLE_COLORS.outgoing.background],
  },
}));
