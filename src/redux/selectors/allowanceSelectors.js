import { FREE_TRIP_COUNT } from "@common/limits";
import { selectUser } from "../slices/sessionSlice";

export const Allowance = Object.freeze({
  SUBSCRIPTION: "subscription",
  FREE_TRIP: "freeTrip",
  PASS: "pass",
  NONE: "none",
});

/** What the server will spend on the user's next trip. */
export const selectAllowance = (state) => {
  const user = selectUser(state);
  if (!user) return Allowance.NONE;
  if (user.isSubscriber) return Allowance.SUBSCRIPTION;
  if (user.freeTripsUsed < FREE_TRIP_COUNT) return Allowance.FREE_TRIP;
  return user.tripPasses > 0 ? Allowance.PASS : Allowance.NONE;
};

export const selectHasAllowance = (state) => selectAllowance(state) !== Allowance.NONE;
