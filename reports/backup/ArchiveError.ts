export type ArchiveErrorCode =
  | 'damaged'
  | 'not_a_backup'
  | 'newer_version'
  | 'invalid_records'
  | 'unsafe_path'
  | 'too_large';

/** The archive itself is at fault, so a retry cannot succeed. */
export class ArchiveError extends Error {
  override readonly name = 'ArchiveError';

  constructor(
    readonly code: ArchiveErrorCode,
    message: string,
  ) {
    super(message);
  }
}
