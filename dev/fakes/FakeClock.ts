import type {BackgroundTimer} from '../../services/BackgroundTimer';
import type {Clock} from '../../services/Clock';

interface RunningTimer {
  intervalMs: number;
  nextTickAt: number;
  onTick: () => Promise<void>;
}

/** A virtual clock, and the background timer that runs on it. */
export class FakeClock implements Clock, BackgroundTimer {
  private timer: RunningTimer | null = null;

  constructor(
    private nowMs = Date.parse('2027-03-17T08:45:00Z'),
    public utcOffsetMin = 60,
  ) {}

  now() {
    return this.nowMs;
  }

  getUtcOffsetMin() {
    return this.utcOffsetMin;
  }

  start(intervalMs: number, onTick: () => Promise<void>) {
    this.timer = {intervalMs, onTick, nextTickAt: this.nowMs + intervalMs};
  }

  stop() {
    this.timer = null;
  }

  /** Awaits each tick that is due. A `timestampMs` in the past has no effect. */
  async advanceTo(timestampMs: number) {
    while (this.timer && this.timer.nextTickAt <= timestampMs) {
      this.nowMs = this.timer.nextTickAt;
      this.timer.nextTickAt += this.timer.intervalMs;
      await this.timer.onTick();
    }
    this.nowMs = Math.max(this.nowMs, timestampMs);
  }

  advanceBy(durationMs: number) {
    return this.advanceTo(this.nowMs + durationMs);
  }

  /** Sets the wall clock without any time passing, as a user can. */
  setTime(timestampMs: number) {
    if (this.timer) {
      this.timer.nextTickAt += timestampMs - this.nowMs;
    }
    this.nowMs = timestampMs;
  }
}
