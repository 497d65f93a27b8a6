/**
 * The thresholds of visit tracking and the load review. They apply to every
 * site; `npm run bench:accuracy -- --sensitivity` varies each one.
 */
export const REVIEW_THRESHOLDS = {
  /** Room outside the circle in which a rig turns or queues. */
  visitMarginM: 50,
  /** A shorter absence is a position error, not a trip. */
  minTripMs: 30_000,
  /** A shorter path outside the circle is a manoeuvre, not a trip. */
  minTripPathM: 200,
  /** Spreading or picking up one load takes at least this long. */
  minFieldWorkMs: 120_000,
  /** Three fixes are missing at the saver interval. */
  minGapMs: 30_000,
  /** The position of a standing receiver drifts within this radius. */
  standstillRadiusM: 10,
  /** Time within `standstillRadiusM` at 7 km/h, the pace of unloading on the move. */
  minCrawlMs: 5_000,
  /** Time within `standstillRadiusM` at 3 km/h, below walking pace. */
  minStopMs: 12_000,
  /** Longer than tipping a trailer or giving way at a junction. */
  minLongStopMs: 45_000,
  /** Fewer complete visits do not show what is usual at a site. */
  minReferenceVisitCount: 3,
  /** A route can cross the zone twice per load, so one visit in three stops. */
  minLongStopShareOfVisits: 0.3,
  /** Below this share, brief stops or loading on the move are common. */
  minLongStopShareOfCrawls: 0.66,
  /** Loading takes at least this fraction of the typical standstill. */
  minStandstillRatio: 0.33,
  /** A rig's length: how far outside the circle the cab can be while loading. */
  maxLoadingOffsetM: 25,
  /** A trip takes at least this fraction of the typical trip. */
  minTripRatio: 0.25,
};

export type ReviewThresholds = typeof REVIEW_THRESHOLDS;
