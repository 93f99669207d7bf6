export const MAX_FILE_RECORDS = 1_000_000;

type BackupFileErrorCode = 'foreign' | 'truncated' | 'damaged' | 'too_new' | 'too_large';

/** A backup file that cannot be read or written. Screens translate `code`. */
export class BackupFileError extends Error {
  override name = 'BackupFileError';
  readonly code: BackupFileErrorCode;

  constructor(code: BackupFileErrorCode, message: string, cause?: unknown) {
    super(message, { cause });
    this.code = code;
  }
}
