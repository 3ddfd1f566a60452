import { createRecording, getAttachment } from '../../test/helpers/attachments';
import { createConnectedPair } from '../../test/helpers/test-network';
import { VoicePlayer } from './voice-player.store';

/** Both tracks last 12.5 s. */
async function createPlayer() {
  const { network, sender, recipient, chatId } = await createConnectedPair();
  async function receiveTrack() {
    const messageId = await sender.attachments.sendVoice(chatId, createRecording(sender));
    await network.settleTraffic();
    return { messageId, uri: getAttachment(recipient, messageId).uri };
  }
  const { device } = recipient;
  const player = new VoicePlayer(device, recipient);
  const [track, otherTrack] = [await receiveTrack(), await receiveTrack()];
  return { network, sender, device, playbacks: device.audio.playbacks, player, track, otherTrack };
}

async function createRunningPlayer() {
  const setup = await createPlayer();
  await setup.player.play(setup.track);
  await jest.advanceTimersByTimeAsync(2000);
  return setup;
}

test('resumes from the paused position', async () => {
  const { player, track } = await createRunningPlayer();
  player.pause();
  await jest.advanceTimersByTimeAsync(5000);

  await player.play(track);
  await jest.advanceTimersByTimeAsync(1000);

  expect(player.store.getState()).toMatchObject({ isPlaying: true, positionMs: 3000 });
});

test('releases the playing track when another starts', async () => {
  const { player, playbacks, otherTrack } = await createRunningPlayer();

  await player.play(otherTrack);

  expect(playbacks).toMatchObject([{ isReleased: true }, { isPlaying: true, positionMs: 0 }]);
});

test('plays only the later of two tracks that load at the same time', async () => {
  const { player, playbacks, track, otherTrack } = await createPlayer();

  await Promise.all([player.play(track), player.play(otherTrack)]);

  expect(playbacks).toMatchObject([{ isReleased: true }, { isPlaying: true }]);
});

test('starts from a position that was chosen before playing', async () => {
  const { player, playbacks, track } = await createPlayer();
  await player.seekTo(track, 8000);

  await player.play(track);

  expect(playbacks).toMatchObject([{ isPlaying: true, positionMs: 8000 }]);
});

test('keeps the speed for the next track', async () => {
  const { player, playbacks, otherTrack } = await createRunningPlayer();

  player.selectNextRate();
  await player.play(otherTrack);

  expect(playbacks).toMatchObject([{ rate: 1.5 }, { rate: 1.5 }]);
});

test('returns to the start and lets the screen sleep at the end', async () => {
  const { player, device } = await createRunningPlayer();
  expect(device.system.keepAwakeTags.size).toBe(1);

  await jest.advanceTimersByTimeAsync(11_000);

  expect(player.store.getState()).toMatchObject({ isPlaying: false, positionMs: 0 });
  expect(device.system.keepAwakeTags.size).toBe(0);
});

test('releases the player in the background and keeps the position', async () => {
  const { player, playbacks, device } = await createRunningPlayer();

  device.appState.setStatus('background');

  expect(playbacks).toMatchObject([{ isReleased: true }]);
  expect(player.store.getState()).toMatchObject({ isPlaying: false, positionMs: 2000 });
});

test('stops when the sender deletes the message', async () => {
  const { network, sender, playbacks, track } = await createRunningPlayer();

  sender.messages.deleteForEveryone(track.messageId);
  await network.settleTraffic();

  expect(playbacks[0].isReleased).toBe(true);
  expect(playbacks[0].positionMs).toBeLessThan(12_500);
});
