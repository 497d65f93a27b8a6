import {SAMPLING_PROFILES, type Fix} from '../../models/fix';
import type {
  LocationListener,
  LocationRequest,
  LocationSource,
} from '../../services/LocationSource';
import type {FakeClock} from './FakeClock';

export class FakeLocationSource implements LocationSource {
  /** Null while the source is stopped. */
  request: LocationRequest | null = null;
  startCount = 0;
  private listener: LocationListener | null = null;
  private lastDeliveredAt = -Infinity;

  constructor(private readonly clock: FakeClock) {}

  setListener(listener: LocationListener) {
    this.listener = listener;
  }

  async attachToUi() {}

  async start(request: LocationRequest) {
    this.request = request;
    this.startCount += 1;
  }

  async update(request: LocationRequest) {
    this.request &&= request;
  }

  async stop() {
    this.request = null;
  }

  /** Delivers `fix` if the source is started, without moving the clock. */
  async emitFix(fix: Fix) {
    if (this.request) {
      this.lastDeliveredAt = fix.at;
      await this.listener?.onFix(fix);
    }
  }

  async emitProviderChange() {
    await this.listener?.onProviderChange();
  }

  /** Advances the clock to each fix's timestamp and delivers the fix. */
  async replayFixes(fixes: Iterable<Fix>) {
    for (const fix of fixes) {
      await this.clock.advanceTo(fix.at);
      await this.emitFix(fix);
    }
  }

  /** Like `replayFixes`, but honours the requested interval, as Android does. */
  async replaySampledFixes(fixes: Iterable<Fix>) {
    for (const fix of fixes) {
      await this.clock.advanceTo(fix.at);
      const {intervalMs} =
        SAMPLING_PROFILES[this.request?.profile ?? 'precise'];
      if (Math.abs(fix.at - this.lastDeliveredAt) >= intervalMs) {
        await this.emitFix(fix);
      }
    }
  }
}
