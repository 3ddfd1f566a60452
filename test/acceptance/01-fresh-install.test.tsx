import { createAppNetwork, renderNewInstall } from '../helpers/render-app';

test('finishing Onboarding shows the empty Chats screen with the hint', async () => {
  const app = await renderNewInstall(await createAppNetwork());

  await app.enterText('Your name', 'Deniz');
  await app.press('Continue');

  expect(await app.findByText('No chats yet — find people nearby.')).toBeOnTheScreen();
  expect(app.identity.getIdentity()?.displayName).toBe('Deniz');
});
