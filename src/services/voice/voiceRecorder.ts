import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import type { AppDependencies } from '../../device/dependencies';
import type { RecordingSession } from '../../device/microphone';
import { LedgerError } from '../../domain/errors';
import {
  getVoiceFileName,
  MAX_VOICE_DURATION_MS,
  MIN_VOICE_DURATION_MS,
  type Recording,
} from '../../domain/voiceNotes';

const POLL_INTERVAL_MS = 100;

interface RecorderState {
  isRecording: boolean;
  durationMs: number;
  /** From 0 to 1. */
  level: number;
  /** Why the last press left no recording. */
  notice: 'granted' | 'denied' | 'tooShort' | 'storageFull' | 'failed' | null;
}

const IDLE_STATE: RecorderState = { isRecording: false, durationMs: 0, level: 0, notice: null };

export type VoiceRecorder = ReturnType<typeof createVoiceRecorder>;

/** Its commands run in order, so a release while the microphone is opening waits for it. */
export function createVoiceRecorder(
  device: Pick<AppDependencies, 'generateId' | 'haptics' | 'microphone' | 'voiceFiles'>,
  onRecorded: (recording: Recording) => void,
) {
  const { generateId, haptics, microphone, voiceFiles } = device;
  const store = createStore(() => IDLE_STATE);
  const queue = new Mutex();
  let session: RecordingSession | null = null;
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  async function startRecording() {
    if (session !== null) return;
    // The permission prompt cancels the press, so this press only requests the permission.
    if (!(await microphone.hasPermission())) {
      showNotice((await microphone.requestPermission()) ? 'granted' : 'denied');
      return;
    }
    haptics.playEffect('light');
    session = await microphone.startRecording();
    store.setState({ ...IDLE_STATE, isRecording: true });
    pollTimer = setInterval(pollSession, POLL_INTERVAL_MS, session);
  }

  function pollSession({ getStatus }: RecordingSession) {
    const status = getStatus();
    const durationMs = Math.min(Math.round(status.durationMs), MAX_VOICE_DURATION_MS);
    // A recorder that has stopped reports a duration of zero.
    if (status.isRecording) store.setState({ durationMs, level: status.level });
    if (!status.isRecording || durationMs === MAX_VOICE_DURATION_MS) void runCommand(keepRecording);
  }

  async function closeSession() {
    const closingSession = session;
    session = null;
    clearInterval(pollTimer);
    return (await closingSession?.stop()) ?? null;
  }

  async function keepRecording() {
    if (session === null) return;
    const { durationMs } = store.getState();
    const bytes = await closeSession();
    if (durationMs < MIN_VOICE_DURATION_MS) return showNotice('tooShort');
    if (bytes === null || bytes.length === 0) return showNotice('failed');

    const id = generateId();
    await voiceFiles.writeFile(getVoiceFileName(id), bytes);
    onRecorded({ kind: 'recorded', id, durationMs });
    store.setState(IDLE_STATE);
  }

  async function discardRecording() {
    await closeSession();
    store.setState(IDLE_STATE);
  }

  function showNotice(notice: RecorderState['notice']) {
    if (notice !== 'granted') haptics.playEffect('error');
    store.setState({ ...IDLE_STATE, notice });
  }

  function runCommand(command: () => Promise<void>) {
    return queue.runExclusive(command).catch((error: unknown) => {
      const isStorageFull = error instanceof LedgerError && error.code === 'storage_full';
      showNotice(isStorageFull ? 'storageFull' : 'failed');
    });
  }

  return {
    store,
    start: () => runCommand(startRecording),
    stop: () => runCommand(keepRecording),
    cancel: () => runCommand(discardRecording),
  };
}
