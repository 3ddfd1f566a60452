import type { ReactElement } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { MessageBubble } from '@/components/chat/MessageBubble';
import type { Chat } from '@/types/chat';
import type { Message } from '@/types/message';

import type { MenuTarget } from './menu-target';

/** Lets a short bubble grow when it is edited or deleted. The list wraps no bubble below this width. */
const MIN_CONTAINER_WIDTH = 220;

interface LiftedBubbleProps {
  chat: Chat;
  message: Message;
  target: MenuTarget;
  /** The visible part of the bubble when the menu is open. */
  frame: LayoutRectangle;
  scale: number;
  isTruncated: boolean;
  progress: SharedValue<number>;
  onHeightChange: (height: number) => void;
}

/** An inert copy of the bubble that moves from its position in the list to `frame`. */
export function LiftedBubble({
  chat,
  message,
  target,
  frame,
  scale,
  isTruncated,
  progress,
  onHeightChange,
}: LiftedBubbleProps): ReactElement {
  const width = Math.max(Math.ceil(target.frame.width), MIN_CONTAINER_WIDTH);
  const offsetY = target.frame.y - frame.y;
  const positionStyle = {
    top: frame.y,
    left: message.isOwn ? frame.x + frame.width - width : frame.x,
    width,
    height: frame.height / scale,
    transformOrigin: message.isOwn ? 'right top' : 'left top',
  };
  const liftStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: interpolate(progress.get(), [0, 1], [offsetY, 0]) },
      { scale: interpolate(progress.get(), [0, 1], [1, scale]) },
    ],
  }));

  return (
    <Animated.View
      aria-hidden
      style={[styles.container, isTruncated && styles.truncated, positionStyle, liftStyle]}
    >
      <View style={styles.bubble} onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}>
        <MessageBubble
          isLifted
          chat={chat}
          message={message}
          startsCluster={target.startsCluster}
          endsCluster={target.endsCluster}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { position: 'absolute', pointerEvents: 'none' },
  truncated: { overflow: 'hidden', borderRadius: theme.radius.card },
  // Absolute, so that the height of the container does not limit the measured height.
  bubble: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
