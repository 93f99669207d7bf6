import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { getVoiceFile } from './voiceFiles';

export interface PlaybackListeners {
  onProgress: (progress: { positionMs: number; isPlaying: boolean }) => void;
  onEnd: () => void;
  onError: () => void;
}

export interface Playback {
  play: () => void;
  pause: () => void;
  release: () => void;
}

export interface AudioPlayer {
  openVoiceFile: (fileName: string, listeners: PlaybackListeners) => Promise<Playback>;
}

const PROGRESS_INTERVAL_MS = 200;

export const audioPlayer: AudioPlayer = {
  async openVoiceFile(fileName, { onProgress, onEnd, onError }) {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    const player = createAudioPlayer(getVoiceFile(fileName).uri, {
      updateInterval: PROGRESS_INTERVAL_MS,
      // Otherwise iOS deactivates the session 100 ms after a pause, which stops a new recording.
      keepAudioSessionActive: true,
    });
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) onError();
      else if (status.didJustFinish) onEnd();
      else onProgress({ positionMs: status.currentTime * 1000, isPlaying: status.playing });
    });

    return {
      play() {
        try {
          player.play();
        } catch {
          // iOS throws when it cannot activate the audio session, as during a call.
          onError();
        }
      },
      pause: () => player.pause(),
      release() {
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
      },
    };
  },
};
