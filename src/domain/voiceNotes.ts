export const MIN_VOICE_DURATION_MS = 1000;
export const MAX_VOICE_DURATION_MS = 60_000;
/** How long the phone and the server keep the audio of a deleted record. */
export const DELETED_AUDIO_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export interface VoiceNote {
  id: string;
  durationMs: number;
  /** The file's name. Null while the audio is not on this phone. */
  localPath: string | null;
  /** Null while the audio is not on the server. */
  remoteKey: string | null;
}

/** A finished recording: it has a file, and no row until its record is saved. */
export interface Recording {
  kind: 'recorded';
  id: string;
  durationMs: number;
}

export type VoiceNoteChoice = Recording | { kind: 'stored'; id: string };

export function getVoiceFileName(voiceNoteId: string): string {
  return `${voiceNoteId}.m4a`;
}

/** Formats as m:ss. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
