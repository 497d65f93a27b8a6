/** One repeating timer that also fires while the screen is locked. */
export interface BackgroundTimer {
  /** Replaces the running timer, if any. */
  start(intervalMs: number, onTick: () => Promise<void>): void;
  stop(): void;
}
