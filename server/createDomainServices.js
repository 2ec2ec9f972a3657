import { createAccountService } from "./accounts/accountService.js";
import { prepareEntitlementQueries } from "./accounts/entitlementQueries.js";
import { createEntitlementService } from "./accounts/entitlementService.js";
import { prepareUserQueries } from "./accounts/userQueries.js";
import { createUserService } from "./accounts/userService.js";
import { createChatService } from "./chat/chatService.js";
import { prepareMessageQueries } from "./chat/messageQueries.js";
import { prepareLocationQueries } from "./location/locationQueries.js";
import { createLocationService } from "./location/locationService.js";
import { createRoomRegistry } from "./realtime/roomRegistry.js";
import { prepareMembershipQueries } from "./trips/membershipQueries.js";
import { createMembershipService } from "./trips/membershipService.js";
import { createTripAccess } from "./trips/tripAccess.js";
import { prepareTripQueries } from "./trips/tripQueries.js";
import { createTripService } from "./trips/tripService.js";
import { createTransmissionStore } from "./voice/transmissionStore.js";

/**
 * A change is one synchronous call in a fixed order: commit the pending chat batch if a membership
 * ends, write to the database, then update the room and broadcast. A failed write therefore leaves
 * memory and clients unchanged.
 */
export const createDomainServices = ({ config, clock, logger, database, verifyReceipt }) => {
  const queries = {
    ...prepareEntitlementQueries(database.orm),
    ...prepareLocationQueries(database.orm),
    ...prepareMembershipQueries(database.orm),
    ...prepareMessageQueries(database.orm),
    ...prepareTripQueries(database.orm),
    ...prepareUserQueries(database.orm),
  };
  const context = { limits: config.limits, clock, logger, database, queries };

  const rooms = createRoomRegistry({ ...context, transmissions: createTransmissionStore(context) });
  const chat = createChatService(context);
  const users = createUserService(context);
  const locations = createLocationService({ ...context, rooms });
  const tripAccess = createTripAccess({ ...context, rooms });
  const trips = createTripService({ ...context, rooms, chat, users, locations });
  const memberships = createMembershipService({ ...context, rooms, chat, users });
  const accounts = createAccountService({ ...context, rooms, chat, locations, trips });
  const entitlements = createEntitlementService({ ...context, users, trips, verifyReceipt });

  return { rooms, chat, users, locations, tripAccess, trips, memberships, accounts, entitlements };
};
