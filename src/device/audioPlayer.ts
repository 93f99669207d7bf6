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
    });
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) onError();
      else if (status.didJustFinish) onEnd();
      else onProgress({ positionMs: status.currentTime * 1000, isPlaying: status.playing });
    });

    return {
      play: () => player.play(),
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
