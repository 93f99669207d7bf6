import { useEffect } from 'react';

import { useRuntime } from '../providers/runtime';
import { cleanUpAudio, deleteAudioIfUnused } from '../services/voice/cleanUpAudio';

export function useAudioCleanupAtStart(): void {
  const runtime = useRuntime();
  useEffect(() => {
    // This only frees space, and the next start repeats it.
    cleanUpAudio(runtime).catch(() => undefined);
  }, [runtime]);
}

/** When the id changes or the screen closes, deletes the note's file unless a record has it. */
export function useUnsavedAudioCleanup(voiceNoteId: string | null | undefined): void {
  const runtime = useRuntime();
  useEffect(() => {
    if (!voiceNoteId) return;
    return () => void deleteAudioIfUnused(runtime, voiceNoteId);
  }, [runtime, voiceNoteId]);
}
