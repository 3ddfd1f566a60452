import { type ReactElement, type ReactNode, useState } from 'react';
import type { LayoutRectangle } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { QUICK_REACTION_BAR_SIZE, QuickReactionBar } from '@/components/reactions/QuickReactionBar';
import { getOwnEmoji } from '@/components/reactions/reaction-groups';
import { useIsLargeText } from '@/hooks/useFontScale';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { ActionList } from './ActionList';
import { LiftedBubble } from './LiftedBubble';
import { computeMenuLayout } from './menu-layout';
import type { MenuTarget } from './menu-target';
import { canChangeMessage, type MessageAction, type MessageState } from './message-actions';

const ACTION_LIST_WIDTH = 250;
const LARGE_TEXT_ACTION_LIST_WIDTH = 296;
const CLOSED_PANEL_SCALE = 0.6;

interface MenuContentProps {
  state: MessageState;
  target: MenuTarget;
  actions: MessageAction[];
  progress: SharedValue<number>;
  onAction: (action: MessageAction) => void;
  onReact: (emoji: string) => void;
  onOpenEmojiPicker: () => void;
}

export function MenuContent({
  state,
  target,
  actions,
  progress,
  onAction,
  onReact,
  onOpenEmojiPicker,
}: MenuContentProps): ReactElement {
  const { chat, message } = state;
  const [bubbleHeight, setBubbleHeight] = useState(target.frame.height);
  // An estimate until the rows are measured.
  const [listHeight, setListHeight] = useState(actions.length * MIN_TOUCH_SIZE);
  const canReact = canChangeMessage(state);
  const alignment = message.isOwn ? 'right' : 'left';

  const layout = computeMenuLayout({
    window: useSafeAreaFrame(),
    insets: useSafeAreaInsets(),
    bubble: { ...target.frame, height: bubbleHeight },
    reactionBar: canReact ? QUICK_REACTION_BAR_SIZE : { width: 0, height: 0 },
    actionList: {
      width: useIsLargeText() ? LARGE_TEXT_ACTION_LIST_WIDTH : ACTION_LIST_WIDTH,
      height: listHeight,
    },
    alignment,
  });

  return (
    <>
      <LiftedBubble
        chat={chat}
        message={message}
        target={target}
        frame={layout.bubble}
        scale={layout.bubbleScale}
        isTruncated={Math.round(bubbleHeight * layout.bubbleScale) > Math.round(layout.bubble.height)}
        progress={progress}
        onHeightChange={setBubbleHeight}
      />
      {canReact && (
        <MenuPanel frame={layout.reactionBar} transformOrigin={`${alignment} bottom`} progress={progress}>
          <QuickReactionBar
            selectedEmoji={getOwnEmoji(message.reactions)}
            onSelect={onReact}
            onOpenPicker={onOpenEmojiPicker}
          />
        </MenuPanel>
      )}
      <MenuPanel frame={layout.actionList} transformOrigin={`${alignment} top`} progress={progress}>
        <ActionList actions={actions} onSelect={onAction} onContentHeightChange={setListHeight} />
      </MenuPanel>
    </>
  );
}

interface MenuPanelProps {
  frame: LayoutRectangle;
  transformOrigin: string;
  progress: SharedValue<number>;
  children: ReactNode;
}

function MenuPanel({
  frame: { x, y, width, height },
  transformOrigin,
  progress,
  children,
}: MenuPanelProps): ReactElement {
  const openingStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [CLOSED_PANEL_SCALE, 1]) }],
  }));
  return (
    <Animated.View style={[styles.panel, { left: x, top: y, width, height, transformOrigin }, openingStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute' },
});
