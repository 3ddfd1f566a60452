import { addContact, GROUP_DETAILS } from '../groups/group-network';
import { createAppNetwork, renderApp } from '../helpers/render-app';

export type PopulatedApp = Awaited<ReturnType<typeof renderPopulatedApp>>;

/** The steps that lead to each state, by the description of the state. */
export type StateSteps = Record<string, (setup: PopulatedApp) => Promise<unknown>>;

/**
 * Renders Chats on Deniz's phone. Elif is connected and in Deniz's group, Mert is out of range with a queued
 * message, and Jonas is a stranger nearby. `messageId` is Deniz's "Bring the torch" in the group.
 */
export async function renderPopulatedApp() {
  const network = await createAppNetwork();
  const deniz = await network.addPhone('Deniz');
  const elif = await addContact(network, deniz, 'Elif');
  const mert = await addContact(network, deniz, 'Mert');
  const jonas = await network.addPhone('Jonas');
  await network.setInRange(mert, false);

  const directChatId = deniz.chats.ensureDirectChat(mert.installId);
  deniz.messages.sendText(directChatId, 'Where are you?');
  const groupId = deniz.groups.createGroup(GROUP_DETAILS, [elif.installId]);
  const messageId = deniz.messages.sendText(groupId, 'Bring the torch');

  const app = await renderApp(network, deniz);
  await network.settleTraffic();
  return { network, app, elif, mert, jonas, directChatId, groupId, messageId };
}
