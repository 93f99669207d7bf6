import type { components } from './schema.generated';

export type Schemas = components['schemas'];

/** Proof of one identity: a phone number with its SMS code, or a Google ID token. */
export type Credentials = Schemas['PhoneCredentials'] | Schemas['GoogleCredentials'];

/**
 * One function per request. Each rejects with an `ApiError`. Services call them through `callApi`
 * and `callWithSession`, which add the offline check and the token refresh.
 */
export interface Api {
  requestPhoneCode: (body: Schemas['PhoneCodeRequest']) => Promise<Schemas['PhoneCodeResponse']>;
  signIn: (credentials: Credentials) => Promise<Schemas['AuthTokens']>;
  refreshTokens: (refreshToken: string) => Promise<Schemas['AuthTokens']>;
  signOut: (accessToken: string) => Promise<void>;
  signOutOthers: (accessToken: string) => Promise<void>;

  getAccount: (accessToken: string) => Promise<Schemas['Account']>;
  linkIdentity: (accessToken: string, credentials: Credentials) => Promise<Schemas['Account']>;
  deleteAccount: (accessToken: string) => Promise<void>;

  /** `body` comes from `compressPage`. */
  uploadRecords: (accessToken: string, body: Uint8Array) => Promise<Schemas['BackupResult']>;
  downloadRecords: (
    accessToken: string,
    query: { cursor?: string; limit: number },
  ) => Promise<Schemas['RestorePage']>;
  getBackupSummary: (accessToken: string) => Promise<Schemas['BackupSummary']>;

  uploadMedia: (
    accessToken: string,
    voiceNoteId: string,
    bytes: Uint8Array,
  ) => Promise<Schemas['MediaUploadResult']>;
  downloadMedia: (accessToken: string, remoteKey: string) => Promise<Uint8Array>;

  linkBot: (code: string) => Promise<Schemas['BotLinkResult']>;
  listBotDebts: (botToken: string) => Promise<Schemas['BotDebt'][]>;
  acknowledgeBotDebts: (botToken: string, externalIds: string[]) => Promise<void>;
  unlinkBot: (botToken: string) => Promise<void>;
}
