import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { deleteIfExists } from './deleteIfExists';
import { showSystemUi } from './systemUi';
import { waitWithTimeout } from './waitWithTimeout';
import { MAX_VOICE_DURATION_MS } from '../domain/voiceNotes';

export interface RecordingSession {
  /** `isRecording` turns false at the time limit and during a call. `level` is from 0 to 1. */
  getStatus: () => { isRecording: boolean; durationMs: number; level: number };
  /** Frees the microphone and returns the audio, or null when the system could not finish it. */
  stop: () => Promise<Uint8Array | null>;
}

export interface Microphone {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  startRecording: () => Promise<RecordingSession>;
}

const SILENCE_DECIBELS = -60;
/** iOS may send no final status after a call has interrupted the recording. */
const FINAL_STATUS_TIMEOUT_MS = 1000;

/** Mono AAC, 240 kB a minute. */
const RECORDING_OPTIONS = {
  extension: '.m4a',
  sampleRate: 22_050,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
  ...(Platform.OS === 'ios'
    ? { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MEDIUM }
    : { outputFormat: 'mpeg4', audioEncoder: 'aac' }),
};

export const microphone: Microphone = {
  hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
  requestPermission: async () => (await showSystemUi(requestRecordingPermissionsAsync)).granted,

  async startRecording() {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    // One recorder for each recording, because Android refuses to prepare one twice.
    const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
    try {
      await recorder.prepareToRecordAsync();
      recorder.record({ forDuration: MAX_VOICE_DURATION_MS / 1000 });
    } catch (error) {
      await releaseRecorder(recorder);
      throw error;
    }
    return createSession(recorder);
  },
};

function createSession(recorder: AudioRecorder): RecordingSession {
  // A failed stop resolves on Android, and reports the failure only in this event.
  const finalStatus = new Promise<{ hasError: boolean }>((resolve) => {
    recorder.addListener('recordingStatusUpdate', (status) => {
      if (status.isFinished) resolve(status);
    });
  });

  return {
    getStatus() {
      const { isRecording, durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
      const level = Math.max(1 - metering / SILENCE_DECIBELS, 0);
      return { isRecording, durationMs: durationMillis, level };
    },

    async stop() {
      try {
        await recorder.stop();
        const status = await waitWithTimeout(finalStatus, FINAL_STATUS_TIMEOUT_MS);
        if (status?.hasError || !recorder.uri) return null;
        return await new File(recorder.uri).bytes();
      } finally {
        await releaseRecorder(recorder);
      }
    },
  };
}

async function releaseRecorder(recorder: AudioRecorder) {
  const { uri } = recorder;
  recorder.release();
  if (uri) deleteIfExists(new File(uri));
  // While recording is allowed, iOS plays through the earpiece.
  await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
}
