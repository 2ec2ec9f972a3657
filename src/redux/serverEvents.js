import { createAction } from "@reduxjs/toolkit";
import { ServerEvent } from "@common/protocol";

export const getServerEventActionType = (eventType) => `server/${eventType}`;

const createServerEventAction = (eventType) => createAction(getServerEventActionType(eventType));

// Each payload is the server event's fields plus `tripId` and `isLiveTrip`.
export const snapshotReceived = createServerEventAction(ServerEvent.TRIP_SNAPSHOT);
export const tripUpdateReceived = createServerEventAction(ServerEvent.TRIP_UPDATED);
export const tripClosureReceived = createServerEventAction(ServerEvent.TRIP_CLOSED);
export const chatMessageReceived = createServerEventAction(ServerEvent.CHAT_MESSAGE);
export const chatRejectionReceived = createServerEventAction(ServerEvent.CHAT_REJECTED);
export const locationUpdateReceived = createServerEventAction(ServerEvent.LOCATION_UPDATE);
export const locationRemovalReceived = createServerEventAction(ServerEvent.LOCATION_REMOVE);
export const memberUpdateReceived = createServerEventAction(ServerEvent.MEMBER_UPDATED);
export const memberRemovalReceived = createServerEventAction(ServerEvent.MEMBER_REMOVED);
export const speakerChangeReceived = createServerEventAction(ServerEvent.PTT_SPEAKER);
export const floorBusyReceived = createServerEventAction(ServerEvent.PTT_BUSY);
