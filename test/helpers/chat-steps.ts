import type { FlashListRef } from '@shopify/flash-list';
import { fireEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { MessageRowData } from '@/components/chat/message-rows';

import { insertLargeHistory } from '../../dev/scenarios/large-history';
import { renderAppWithPeer, type RenderedApp } from './render-app';

/** Covers a scroll or a jump, the page load that follows it, and its rendering. */
const SCROLL_TIME_MS = 1_000;

/** Renders Deniz's app on the chat with Elif, whose read messages end with "#1" to "#`messageCount`". */
export async function renderOpenChat(messageCount = 0) {
  const setup = await renderAppWithPeer();
  if (messageCount > 0) insertLargeHistory(setup.app, setup.peer, { chatCount: 1, messageCount });
  await setup.app.openScreen('Chat', { chatId: setup.chatId });
  await waitForScroll();
  return setup;
}

export async function sendText(app: RenderedApp, text: string) {
  await app.enterText('Message', text);
  await app.press('Send');
}

/** `label` is matched against the sentence that a screen reader speaks. */
export function findBubble(app: RenderedApp, label: RegExp) {
  return app.findByRole('article', { name: label });
}

export async function runBubbleAction(app: RenderedApp, label: RegExp, actionName: string) {
  fireEvent(await findBubble(app, label), 'accessibilityAction', { nativeEvent: { actionName } });
  await waitForScroll();
}

/** Only one rendered app may have the message on screen, because gestures are found by a global test id. */
export async function swipeMessage(messageId: string, translationX: number) {
  fireGestureHandler(getByGestureTestId(`swipe-${messageId}`), [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { translationX: translationX - 1 },
    { translationX },
    { state: State.END, translationX },
  ]);
  await waitForScroll();
}

export function waitForScroll() {
  return jest.advanceTimersByTimeAsync(SCROLL_TIME_MS);
}

export function getMessageList(app: RenderedApp): FlashListRef<MessageRowData> {
  return app.getByTestId('message-list').props.getList();
}

export async function scrollMessagesBy(app: RenderedApp, distance: number) {
  const list = getMessageList(app);
  list.scrollToOffset({ offset: list.getAbsoluteLastScrollOffset() + distance });
  await waitForScroll();
}

/** Returns the texts in the viewport from top to bottom. Recycling leaves the rendered rows in any order. */
export function listVisibleTexts(app: RenderedApp) {
  const list = getMessageList(app);
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return (list.props.data ?? []).slice(startIndex, endIndex + 1).map((row) => row.message.text);
}
