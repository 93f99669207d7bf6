import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInlineAction } from './useInlineAction';
import type { Playback } from '../device/audioPlayer';
import { useRuntime } from '../providers/runtime';
import { loadAudio } from '../services/voice/loadAudio';

const INITIAL_PROGRESS = { positionMs: 0, isPlaying: false };

/** Plays one voice note. Leaving the screen or the app stops it. */
export function useVoicePlayback(voiceNoteId: string) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const playbackRef = useRef<Playback | null>(null);
  // A download that ends after a stop must not start the sound.
  const isStoppedRef = useRef(false);

  const stopPlayback = useCallback(() => {
    isStoppedRef.current = true;
    playbackRef.current?.release();
    playbackRef.current = null;
    setProgress(INITIAL_PROGRESS);
  }, []);

  const { run, isRunning, errorMessage, setErrorMessage } = useInlineAction(
    async (onError: () => void) => {
      isStoppedRef.current = false;
      const fileName = await loadAudio(runtime, voiceNoteId);
      // Opening a player changes the audio mode, which on iOS stops a recording begun meanwhile.
      if (fileName === null || isStoppedRef.current) return;
      const listeners = { onProgress: setProgress, onEnd: stopPlayback, onError };
      playbackRef.current = await runtime.audioPlayer.openVoiceFile(fileName, listeners);
      if (isStoppedRef.current) stopPlayback();
      else playbackRef.current.play();
    },
  );

  function handlePlaybackError() {
    stopPlayback();
    setErrorMessage(t('voice.playFailed'));
  }

  function togglePlayback() {
    if (playbackRef.current === null) run(handlePlaybackError);
    else if (progress.isPlaying) playbackRef.current.pause();
    else playbackRef.current.play();
  }

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = runtime.appState.subscribe((state) => {
        if (state === 'background') stopPlayback();
      });
      return () => {
        unsubscribe();
        stopPlayback();
      };
    }, [runtime, stopPlayback]),
  );
  return { ...progress, isLoading: isRunning, errorMessage, togglePlayback };
}
