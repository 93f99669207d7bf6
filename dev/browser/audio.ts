import type { AudioPlayer } from '../../src/device/audioPlayer';
import type { Microphone } from '../../src/device/microphone';
import { translateStorageError } from '../../src/device/storageErrors';
import type { VoiceFiles } from '../../src/device/voiceFiles';

const openCache = () => caches.open('voice');
const openStream = () => navigator.mediaDevices.getUserMedia({ audio: true });
const closeStream = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

async function readBlob(fileName: string) {
  const response = await (await openCache()).match(`/${fileName}`);
  if (!response) throw new Error(`no voice file has fileName ${fileName}`);
  return response.blob();
}

export const browserVoiceFiles: VoiceFiles = {
  hasFile: async (fileName) => (await (await openCache()).match(`/${fileName}`)) !== undefined,
  readFile: async (fileName) => new Uint8Array(await (await readBlob(fileName)).arrayBuffer()),
  async writeFile(fileName, bytes) {
    try {
      await (await openCache()).put(`/${fileName}`, new Response(bytes.slice()));
    } catch (error) {
      throw translateStorageError(error);
    }
  },
  async deleteFile(fileName) {
    await (await openCache()).delete(`/${fileName}`);
  },
  async deleteAllExcept(keptFileNames) {
    const cache = await openCache();
    for (const { url } of await cache.keys()) {
      if (!keptFileNames.includes(new URL(url).pathname.slice(1))) await cache.delete(url);
    }
  },
};

/**
 * react-native-web ignores `cancelable={false}` and ends a press on any scroll event, including
 * the one that a layout change causes. While recording, that would release the record button.
 */
const blockScrollEvent = (event: Event) => event.stopPropagation();

export const browserMicrophone: Microphone = {
  hasPermission: async () =>
    (await navigator.permissions.query({ name: 'microphone' })).state === 'granted',
  async requestPermission() {
    const stream = await openStream().catch(() => null);
    if (stream) closeStream(stream);
    return stream !== null;
  },

  async startRecording() {
    const stream = await openStream();
    const audioContext = new AudioContext();
    const analyser = audioContext.createAnalyser();
    audioContext.createMediaStreamSource(stream).connect(analyser);
    const samples = new Float32Array(analyser.fftSize);
    const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 32_000 });
    const audio = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = (event) => resolve(event.data);
    });
    recorder.start();
    addEventListener('scroll', blockScrollEvent, { capture: true });
    const startedAt = performance.now();

    return {
      getStatus() {
        analyser.getFloatTimeDomainData(samples);
        return {
          isRecording: recorder.state === 'recording',
          durationMs: performance.now() - startedAt,
          level: Math.max(0, ...samples),
        };
      },
      async stop() {
        removeEventListener('scroll', blockScrollEvent, { capture: true });
        recorder.stop();
        closeStream(stream);
        await audioContext.close();
        return new Uint8Array(await (await audio).arrayBuffer());
      },
    };
  },
};

export const browserAudioPlayer: AudioPlayer = {
  async openVoiceFile(fileName, { onProgress, onEnd, onError }) {
    const audio = new Audio(URL.createObjectURL(await readBlob(fileName)));
    const controller = new AbortController();
    const { signal } = controller;
    const reportProgress = () =>
      onProgress({ positionMs: audio.currentTime * 1000, isPlaying: !audio.paused });
    for (const type of ['play', 'pause', 'timeupdate']) {
      audio.addEventListener(type, reportProgress, { signal });
    }
    audio.addEventListener('ended', onEnd, { signal });
    audio.addEventListener('error', onError, { signal });

    return {
      // A pause rejects this promise too, and the `error` event reports a real failure.
      play: () => void audio.play().catch(() => undefined),
      pause: () => audio.pause(),
      release() {
        controller.abort();
        audio.pause();
        URL.revokeObjectURL(audio.src);
      },
    };
  },
};
