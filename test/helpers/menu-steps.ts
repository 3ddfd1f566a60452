import { renderOpenChat, runBubbleAction } from './chat-steps';
import type { RenderedApp } from './render-app';

/** Renders Deniz's open chat with Elif, in which `sender` has sent "Bring the torch". */
export async function renderChatWithMessage(sender: 'app' | 'peer') {
  const setup = await renderOpenChat();
  const messageId = setup[sender].messages.sendText(setup.chatId, 'Bring the torch');
  await setup.network.settleTraffic();
  return { ...setup, messageId };
}

export function openMenu(app: RenderedApp, bubbleLabel: RegExp) {
  return runBubbleAction(app, bubbleLabel, 'longpress');
}

export async function selectMenuItem(app: RenderedApp, bubbleLabel: RegExp, itemName: string) {
  await openMenu(app, bubbleLabel);
  await app.press(itemName);
}
