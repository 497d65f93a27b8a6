export interface NotificationText {
  title: string;
  body: string;
}

/** Each kind has one notification; showing it again replaces it. */
export type NotificationKind =
  | 'status'
  | 'load'
  | 'locationWarning'
  | 'storageWarning'
  | 'reminder'
  | 'countingStopped';

/** Names that Android lists in the app's notification settings. */
export interface NotificationChannelNames {
  status: string;
  loads: string;
  warnings: string;
}

export interface NotificationService {
  /** Call before any other method, and again when the language changes. */
  createChannels(names: NotificationChannelNames): Promise<void>;
  /**
   * 'status' is the silent ongoing notification. It expires unless it is shown
   * again every minute, so that it never outlives the process.
   */
  show(kind: NotificationKind, text: NotificationText): Promise<void>;
  /** The system shows it at `timestampMs` even if the process is dead. */
  schedule(
    kind: NotificationKind,
    text: NotificationText,
    timestampMs: number,
  ): Promise<void>;
  /** Cancels the displayed and the scheduled notification of `kind`. */
  cancel(kind: NotificationKind): Promise<void>;
}
