export type Tone = 'loud' | 'subtle';

export interface FeedbackPlayer {
  /** Resolves when playback has started. Other apps' audio keeps playing. */
  playTone(tone: Tone): Promise<void>;
  /** Starts the long vibration of a counted load. */
  vibrate(): Promise<void>;
}
