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

it('reports a play that throws to onError', async () => {
  const play = () => {
    throw new Error('Session activation failed');
  };
  createAudioPlayer.mockReturnValue({ addListener: jest.fn(), play });
  const onError = jest.fn();

  (await audioPlayer.openVoiceFile('note.m4a', { onError })).play();

  expect(onError).toHaveBeenCalled();
});

it('leaves the audio session active for a recording that follows', async () => {
  createAudioPlayer.mockReturnValue({ addListener: jest.fn() });

  await audioPlayer.openVoiceFile('note.m4a', {});

  expect(createAudioPlayer.mock.lastCall[1]).toMatchObject({ keepAudioSessionActive: true });
});
