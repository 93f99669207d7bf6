import { createVoiceRecorder } from './voiceRecorder';
import { createTestDevice } from '../../../tests/helpers/testDevice';
import { listVoiceFiles } from '../../../tests/helpers/voiceNotes';
import { LedgerError } from '../../domain/errors';

let device;
let onRecorded;
let recorder;
beforeEach(() => {
  jest.useFakeTimers();
  device = createTestDevice(null);
  onRecorded = jest.fn();
  recorder = createVoiceRecorder(device, onRecorded);
});
afterEach(() => jest.useRealTimers());

async function startAndWait(durationMs) {
  await recorder.start();
  await jest.advanceTimersByTimeAsync(durationMs);
}

it('stops automatically at 60 s', async () => {
  await startAndWait(70_000);

  expect(onRecorded.mock.calls).toMatchObject([[{ durationMs: 60_000 }]]);
});

it('keeps the audio recorded before an interruption', async () => {
  await startAndWait(3000);

  device.microphone.isRecording = false;
  await jest.advanceTimersByTimeAsync(500);

  expect(onRecorded.mock.calls).toMatchObject([[{ durationMs: 3000 }]]);
});

it('only asks for permission on the first press', async () => {
  device.microphone.hasPermission.mockResolvedValue(false);

  await recorder.start();

  expect(recorder.store.getState()).toMatchObject({ isRecording: false, notice: 'granted' });
});

it('releases the microphone when stopped while it is starting', async () => {
  await Promise.all([recorder.start(), recorder.stop()]);

  expect(device.microphone.isRecording).toBe(false);
});

it('leaves no file when cancelled', async () => {
  await startAndWait(3000);

  await recorder.cancel();

  expect(listVoiceFiles(device)).toEqual([]);
});

const failWrite = () => Promise.reject(new LedgerError('storage_full', 'full disk'));

it.each([
  ['a press under 1 s', 'tooShort', 900, () => undefined],
  ['a failed stop', 'failed', 2000, () => (device.microphone.recordedBytes = null)],
  ['a busy microphone', 'failed', 2000, () => device.microphone.startRecording.mockRejectedValue()],
  ['a full disk', 'storageFull', 2000, () => (device.voiceFiles.writeFile = failWrite)],
])('reports %s as %s, with no file', async (_name, expectedNotice, durationMs, arrangeFault) => {
  arrangeFault();
  await startAndWait(durationMs);

  await recorder.stop();

  expect(recorder.store.getState().notice).toBe(expectedNotice);
  expect(listVoiceFiles(device)).toEqual([]);
});
