export interface Clock {
  /** Milliseconds since the Unix epoch. The user can set it back. */
  now(): number;
  /** Minutes east of UTC in the device's time zone at `timestampMs`. */
  getUtcOffsetMin(timestampMs: number): number;
}
