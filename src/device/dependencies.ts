import type { AppStateSource } from './appState';
import type { AudioPlayer } from './audioPlayer';
import type { BackButton } from './backButton';
import type { DatePicker } from './datePicker';
import type { PickFile } from './filePicker';
import type { GoogleSignIn } from './googleSignIn';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { Microphone } from './microphone';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { PdfSharing } from './pdf';
import type { ScreenLock } from './screenLock';
import type { Sharing } from './sharing';
import type { SqlConnection } from './sqlConnection';
import type { VoiceFiles } from './voiceFiles';
import type { Api } from '../api/api';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Everything that the app needs from outside. An entry point builds it and hands it to `App`. */
export interface AppDependencies {
  openSqlConnection: () => Promise<SqlConnection>;
  keyValueStorage: KeyValueStorage;
  /** The keychain or keystore, for tokens. */
  secureStorage: KeyValueStorage;
  /** Milliseconds since the Unix epoch, by the phone's clock. */
  getCurrentTime: () => number;
  /** Returns a random UUID. */
  generateId: () => string;
  /** The phone's preferred languages, in order, as ISO 639 codes. */
  getLanguageCodes: () => string[];
  readClipboardText: () => Promise<string>;
  hideSplashScreen: () => void;
  pickFile: PickFile;
  api: Api;
  appState: AppStateSource;
  audioPlayer: AudioPlayer;
  backButton: BackButton;
  /** The WhatsApp bot's number in E.164. Null when the build has none. */
  botPhone: string | null;
  datePicker: DatePicker;
  /** Null when the build has no Google client ID. */
  googleSignIn: GoogleSignIn | null;
  haptics: Haptics;
  links: Links;
  microphone: Microphone;
  network: Network;
  notifications: Notifications;
  pdfSharing: PdfSharing;
  screenLock: ScreenLock;
  sharing: Sharing;
  voiceFiles: VoiceFiles;
}
