import { createAudioPlayer } from 'expo-audio';

import { audioPlayer } from './audioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

it.each([
  [{ currentTime: 1.5, playing: true }, 'onProgress', [{ positionMs: 1500, isPlaying: true }]],
  [{ didJustFinish: true }, 'onEnd', []],
  [{ error: 'Source error' }, 'onError', []],
])('reports the status %j to %s', async (status, listenerName, expectedArguments) => {
  const addListener = jest.fn();
  createAudioPlayer.mockReturnValue({ addListener });
  const listener = jest.fn();
  await audioPlayer.openVoiceFile('note.m4a', { [listenerName]: listener });

  const [, emitStatus] = addListener.mock.lastCall;
  emitStatus(status);

  expect(listener).toHaveBeenCalledWith(...expectedArguments);
});
