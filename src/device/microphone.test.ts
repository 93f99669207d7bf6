import { AudioModule, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { microphone } from './microphone';
import { isSystemUiOpen } from './systemUi';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  AudioQuality: { MEDIUM: 64 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.useFakeTimers();

const getCachedFile = () => new File(Paths.cache, 'recording.m4a');

function mockRecorder({ hasError = false } = {}) {
  let emitStatus;
  AudioModule.AudioRecorder.mockImplementation(() => ({
    uri: getCachedFile().uri,
    prepareToRecordAsync: async () => getCachedFile().create(),
    record: () => getCachedFile().write(Uint8Array.of(1, 2)),
    addListener: (_name, listener) => (emitStatus = listener),
    stop: async () => emitStatus({ isFinished: true, hasError }),
    release: jest.fn(),
  }));
}

const recordAudio = async () => (await microphone.startRecording()).stop();

beforeEach(() => mockRecorder());

it('records mono AAC', async () => {
  await recordAudio();

  const outputFormat = Platform.select({ ios: 'aac ', android: 'mpeg4' });
  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({ extension: '.m4a', numberOfChannels: 1, outputFormat }),
  );
});

it('takes the audio out of the cache', async () => {
  expect([...(await recordAudio())]).toEqual([1, 2]);
  expect(getCachedFile().exists).toBe(false);
});

it('returns null after a stop that resolves and reports an error', async () => {
  mockRecorder({ hasError: true });

  expect(await recordAudio()).toBeNull();
});

it('leaves recording mode afterwards', async () => {
  await recordAudio();

  expect(setAudioModeAsync.mock.lastCall).toMatchObject([{ allowsRecording: false }]);
});

it('counts the permission prompt as system UI', async () => {
  requestRecordingPermissionsAsync.mockImplementation(async () => ({ granted: isSystemUiOpen() }));

  expect(await microphone.requestPermission()).toBe(true);
});
