import { MAX_FIX_AGE_MS } from "../../common/limits.js";
import { processInSlices } from "../jobs.js";
import { encodeLocationRecord } from "./locationRecord.js";

const countMembers = (room) => room.members.length;
const STATUS_SLICE = { maxCost: 64, getCost: countMembers };
const WRITE_SLICE = { maxCost: 400, getCost: countMembers };
/**
 * A fix waits for others to share its `loc.update`, for this share of the time since the member's
 * previous fix and at most for one broadcast interval. A first fix adds no delay.
 */
const COALESCING_DELAY_SHARE = 0.2;

/** Keeps fixes in the rooms, derives statuses, and writes both behind. */
export const createLocationService = ({ limits, clock, logger, database, queries, rooms }) => {
  /** After a failure the locations stay marked, and the next periodic write retries them. */
  const saveLocations = (members) => {
    const unsavedMembers = members.filter((member) => member.hasUnsavedLocation);
    if (unsavedMembers.length === 0) return;
    try {
      database.runUnsyncedTransaction(() => {
        for (const { id, location } of unsavedMembers) {
          queries.updateLocation.run({ membershipId: id, record: encodeLocationRecord(location) });
        }
      });
    } catch (error) {
      logger.error({ error, locationCount: unsavedMembers.length }, "Location write failed");
      return;
    }
    for (const member of unsavedMembers) member.hasUnsavedLocation = false;
    if (unsavedMembers.some(({ location }) => !location.hasFix)) database.purgeDeletedRows();
  };

  const receiveFix = (member, fix) => {
    const ageMs = Math.max(fix.ageMs ?? 0, 0);
    if (ageMs > MAX_FIX_AGE_MS) return;
    const { room, location } = member;
    const wasEnabled = location.isEnabled;
    const now = clock.now();
    const previousFixAgeMs = location.hasFix ? now - location.at : 0;
    location.applyFix(fix, now - Math.round(ageMs), room.destination);
    member.hasUnsavedLocation = true;
    member.hasUnsentFix = true;
    if (member.refreshStatus(now) || !wasEnabled) room.broadcastMember(member);
    room.fixThrottle.request(
      Math.min(previousFixAgeMs * COALESCING_DELAY_SHARE, limits.fixBroadcastIntervalMs),
    );
  };

  /** Deletes the fix from memory, clients and the database at once, and sets `locationEnabled`. */
  const deleteFix = (member, isEnabled = member.location.isEnabled) => {
    const { room, location } = member;
    const hasEnabledChanged = location.isEnabled !== isEnabled;
    if (!location.hasFix && !hasEnabledChanged) return;
    room.removeFix(member);
    location.isEnabled = isEnabled;
    member.hasUnsavedLocation = true;
    saveLocations([member]);
    if (member.refreshStatus(clock.now()) || hasEnabledChanged) room.broadcastMember(member);
  };

  const disableLocation = (member) => deleteFix(member, false);

  const resetArrivals = (room) => {
    for (const member of room.members) {
      const { hasArrived } = member.location;
      member.location.resetArrival(room.destination);
      member.hasUnsavedLocation ||= member.location.hasArrived !== hasArrived;
    }
    saveLocations(room.members);
    room.refreshStatuses();
  };

  const refreshAllStatuses = () =>
    processInSlices(rooms.iterateRooms(), STATUS_SLICE, (slice) => {
      for (const room of slice) room.refreshStatuses();
    });

  const savePendingLocations = () =>
    processInSlices(rooms.iterateRooms(), WRITE_SLICE, (slice) =>
      saveLocations(slice.flatMap((room) => room.members)),
    );

  return {
    receiveFix,
    deleteFix,
    disableLocation,
    resetArrivals,
    refreshAllStatuses,
    savePendingLocations,
  };
};
