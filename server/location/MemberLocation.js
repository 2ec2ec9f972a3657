import { getDistance } from "geolib";
import { MAX_FIX_AGE_MS } from "../../common/limits.js";
import { MemberStatus } from "../../common/protocol.js";

const ARRIVAL_RADIUS_M = 150;
const MAX_DEPARTURE_MARGIN_M = 100;
const STATIONARY_SPEED_MPS = 0.5;
const MIN_STATIONARY_RADIUS_M = 25;
const IDLE_AFTER_MS = 5 * 60_000;
const DISTANCE_PRECISION_M = 0.01;

const toKnownValue = (value) => ((value ?? -1) < 0 ? null : value);

/** A member's newest fix and the state that their status derives from. */
export class MemberLocation {
  isEnabled = true;
  hasArrived = false;
  /** The time of the newest fix. It outlives the fix, since `offline` is counted from it. */
  at = null;
  lat = null;
  lon = null;
  accuracyM = null;
  speedMps = null;
  headingDeg = null;
  stoppedAt = null;
  stopLat = null;
  stopLon = null;

  constructor(storedFields) {
    Object.assign(this, storedFields);
  }

  get hasFix() {
    return this.lat !== null;
  }

  applyFix({ lat, lon, accuracyM, speedMps, headingDeg }, at, destination) {
    const followsGap = this.at !== null && at - this.at > MAX_FIX_AGE_MS;
    this.isEnabled = true;
    this.at = at;
    this.lat = lat;
    this.lon = lon;
    this.accuracyM = accuracyM;
    this.speedMps = toKnownValue(speedMps);
    this.headingDeg = toKnownValue(headingDeg);
    this.updateStop(followsGap);
    this.updateArrival(destination);
  }

  deleteFix() {
    this.lat = this.lon = this.accuracyM = this.speedMps = this.headingDeg = null;
    this.clearStop();
  }

  /** Judges arrival anew, after the destination has changed. */
  resetArrival(destination) {
    this.hasArrived = false;
    if (this.hasFix) this.updateArrival(destination);
  }

  deriveStatus(now, joinedAt) {
    if (now - (this.at ?? joinedAt) > MAX_FIX_AGE_MS) return MemberStatus.OFFLINE;
    if (this.hasArrived) return MemberStatus.ARRIVED;
    const isIdle = this.stoppedAt !== null && now - this.stoppedAt >= IDLE_AFTER_MS;
    return isIdle ? MemberStatus.IDLE : MemberStatus.ON_THE_WAY;
  }

  updateArrival(destination) {
    if (!destination) return;
    const distanceM = this.measureDistanceM(destination.lat, destination.lon);
    this.hasArrived = this.hasArrived
      ? distanceM <= ARRIVAL_RADIUS_M + Math.min(this.accuracyM, MAX_DEPARTURE_MARGIN_M)
      : distanceM <= ARRIVAL_RADIUS_M && this.accuracyM <= ARRIVAL_RADIUS_M;
  }

  /** The speed during a gap between fixes is unknown, whatever the two fixes report. */
  updateStop(followsGap) {
    if (this.speedMps !== null && this.speedMps >= STATIONARY_SPEED_MPS) {
      this.clearStop();
      return;
    }
    const isSpeedUnknown = this.speedMps === null || followsGap;
    if (this.stoppedAt === null || (isSpeedUnknown && !this.isNearStop())) {
      this.stoppedAt = this.at;
      this.stopLat = this.lat;
      this.stopLon = this.lon;
    }
  }

  isNearStop() {
    const radiusM = Math.max(this.accuracyM, MIN_STATIONARY_RADIUS_M);
    return this.measureDistanceM(this.stopLat, this.stopLon) <= radiusM;
  }

  clearStop() {
    this.stoppedAt = this.stopLat = this.stopLon = null;
  }

  measureDistanceM(lat, lon) {
    return getDistance([this.lon, this.lat], [lon, lat], DISTANCE_PRECISION_M);
  }
}
