import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';

import type { Recording } from '../domain/voiceNotes';
import { useRuntime } from '../providers/runtime';
import { createVoiceRecorder } from '../services/voice/voiceRecorder';

/**
 * Leaving the app keeps what was said so far, and leaving the screen discards it.
 * `onRecorded` must be memoized, because a new one replaces the recorder.
 */
export function useVoiceRecorder(onRecorded: (recording: Recording) => void) {
  const runtime = useRuntime();
  const recorder = useMemo(() => createVoiceRecorder(runtime, onRecorded), [runtime, onRecorded]);

  useEffect(
    () =>
      runtime.appState.subscribe((state) => {
        if (state === 'background') void recorder.stop();
      }),
    [runtime, recorder],
  );
  useFocusEffect(useCallback(() => () => void recorder.cancel(), [recorder]));
  return recorder;
}
