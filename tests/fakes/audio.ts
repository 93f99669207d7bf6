export const RECORDED_BYTES = Uint8Array.from({ length: 256 }, (_, index) => index);

export function createFakeVoiceFiles() {
  const files = new Map();
  return {
    files,
    hasFile: async (fileName) => files.has(fileName),
    readFile: async (fileName) => files.get(fileName),
    writeFile: async (fileName, bytes) => void files.set(fileName, bytes),
    deleteFile: async (fileName) => void files.delete(fileName),
    async deleteAllExcept(keptFileNames) {
      for (const name of files.keys()) if (!keptFileNames.includes(name)) files.delete(name);
    },
  };
}

/** Set `isRecording` to false to interrupt a recording, as a call does. */
export function createFakeMicrophone() {
  const microphone = {
    isRecording: false,
    recordedBytes: RECORDED_BYTES,
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    startRecording: jest.fn(async () => {
      const startedAt = Date.now();
      microphone.isRecording = true;
      return {
        getStatus: () => ({
          isRecording: microphone.isRecording,
          durationMs: microphone.isRecording ? Date.now() - startedAt : 0,
          level: 0.5,
        }),
        async stop() {
          microphone.isRecording = false;
          return microphone.recordedBytes;
        },
      };
    }),
  };
  return microphone;
}

export function createFakeAudioPlayer() {
  const player = {
    isPlaying: false,
    listeners: null,
    async openVoiceFile(_fileName, listeners) {
      player.listeners = listeners;
      function setPlaying(isPlaying) {
        player.isPlaying = isPlaying;
        listeners.onProgress({ positionMs: 0, isPlaying });
      }
      return {
        play: () => setPlaying(true),
        pause: () => setPlaying(false),
        release: () => void (player.isPlaying = false),
      };
    },
  };
  return player;
}
